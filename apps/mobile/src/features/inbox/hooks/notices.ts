import type { Notice, Unread } from '@office/core/inbox';
import { SubjectKind } from '@office/core/subjects';
import { useMutation, useQuery } from '@tanstack/react-query';

import type { PagedQuery } from '@/api/paging';
import { queryClient, type Mutation } from '@/api/queryClient';
import { usePagedList } from '@/hooks/usePagedList';

import { inboxService } from '../services/inbox';

const UNREAD_KEY = ['inbox', 'unread'];

export function useNotices(): PagedQuery<Notice> {
  return usePagedList({
    key: ['inbox', 'list'],
    fetchPage: (query) => inboxService.list({ query }),
    watches: ['notice', ...SubjectKind.options],
  });
}

/** Every member always has this query, so it watches only what could change its answer. */
export function useUnreadCount(): number {
  const subjects = queryClient.getQueryData<Unread>(UNREAD_KEY)?.subjects ?? [];
  // A task also goes out of sight with its board.
  const boards = subjects.some(({ kind }) => kind === 'task') ? (['board'] as const) : [];
  const { data } = useQuery({
    queryKey: UNREAD_KEY,
    queryFn: () => inboxService.unread(),
    meta: { watches: ['notice', ...subjects, ...boards] },
  });
  return data?.count ?? 0;
}

export function useMarkNoticeRead(): Mutation<string> {
  return useMutation({
    mutationFn: (id) => inboxService.markRead({ params: { id } }),
    meta: { changes: ['notice'] },
  });
}

export function useMarkAllRead(): Mutation {
  return useMutation({
    mutationFn: () => inboxService.markAllRead(),
    meta: { changes: ['notice'] },
  });
}
