import type { Notice, Unread } from '@office/core/inbox';
import { SubjectKind } from '@office/core/subjects';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useInForeground } from '@/api/connection';
import type { PagedQuery } from '@/api/paging';
import { queryClient, type Mutation } from '@/api/queryClient';
import type { ChangePattern } from '@/api/watches';
import { markNoticesSeen } from '@/features/reminders';
import { usePagedList } from '@/hooks/usePagedList';

import { inboxService } from '../services/inbox';

const UNREAD_KEY = ['inbox', 'unread'];
/** A task goes out of sight with its board, which no notice names. */
const LOST_BOARDS: ChangePattern = { kind: 'board', accessChanged: true };
const RENAMES = SubjectKind.options.map((kind) => ({ kind, ifShown: true, countsOnly: false }));

export function useNotices(): PagedQuery<Notice> {
  return usePagedList({
    key: ['inbox', 'list'],
    fetchPage: (query) => inboxService.list({ query }),
    watches: ['notice', ...RENAMES, LOST_BOARDS],
  });
}

/** Every app always has this query, so it moves only for my notices, and when I lose their subject. */
export function useUnreadCount(): number {
  const subjects = queryClient.getQueryData<Unread>(UNREAD_KEY)?.subjects ?? [];
  const boards = subjects.some(({ kind }) => kind === 'task') ? [LOST_BOARDS] : [];
  const { data } = useQuery({
    queryKey: UNREAD_KEY,
    queryFn: () => inboxService.unread(),
    meta: { watches: ['notice', ...boards] },
  });
  const seenAt = useInForeground() && data?.newestAt;
  useEffect(() => {
    if (seenAt) void markNoticesSeen(seenAt);
  }, [seenAt]);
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
