import type { LogRecord } from '@office/core/organization';

import type { PagedQuery } from '@/api/paging';
import { usePagedList } from '@/hooks/usePagedList';

import { logService } from '../services/organization';

export function useLog(): PagedQuery<LogRecord> {
  return usePagedList({
    key: ['organization', 'log'],
    fetchPage: (query) => logService.list({ query }),
    watches: ['member', 'role', 'department', 'invite'],
  });
}
