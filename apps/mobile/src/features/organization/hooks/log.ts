import type { LogEntry } from '@office/core/organization';
import { useInfiniteQuery } from '@tanstack/react-query';

import { byCursor, type PagedQuery } from '@/api/paging';

import { logService } from '../services/organization';

export function useLog(): PagedQuery<LogEntry> {
  return useInfiniteQuery({
    queryKey: ['organization', 'log'],
    queryFn: ({ pageParam: cursor }) => logService.list({ query: { cursor } }),
    ...byCursor<LogEntry>(),
    meta: { watches: ['member', 'role', 'department', 'invite'] },
  });
}
