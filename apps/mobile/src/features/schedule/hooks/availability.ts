import { MINUTE } from '@office/core/common';
import type { ProposedTime, TimeCheck } from '@office/core/schedule';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { availabilityService } from '../services/schedule';

export function useTimeCheck(body: ProposedTime): UseQueryResult<TimeCheck> {
  return useQuery({
    queryKey: ['schedule', 'timeCheck', body],
    queryFn: () => availabilityService.check({ body }),
    placeholderData: keepPreviousData,
    // No live event tells of the items of colleagues, so an answer is never kept for long.
    gcTime: 0,
    refetchInterval: MINUTE,
    meta: { watches: ['scheduleItem', 'member'] },
  });
}
