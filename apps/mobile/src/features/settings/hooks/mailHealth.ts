import { MINUTE } from '@office/core/common';
import type { MailHealth } from '@office/core/health';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { healthService } from '../services/health';

/** No live update tells of it, so it is asked for while its screen shows. */
export function useMailHealth(): UseQueryResult<MailHealth> {
  return useQuery({
    queryKey: ['mailHealth'],
    queryFn: () => healthService.mail(),
    enabled: useIsFocused(),
    staleTime: 0,
    refetchInterval: MINUTE,
    meta: { watches: [] },
  });
}
