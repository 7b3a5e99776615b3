import type { Department } from '@office/core/organization';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { departmentsService } from '../services/organization';

export function useDepartments(): UseQueryResult<Department[]> {
  return useQuery({
    queryKey: ['departments'],
    queryFn: async () => (await departmentsService.list()).items,
    meta: { watches: ['department', 'member'] },
  });
}
