import type { NoticeGroup, SubjectReading, Unread } from '@office/core/inbox';
import type { Route } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useInForeground, useOnline } from '@/api/connection';
import type { PagedQuery } from '@/api/paging';
import { queryClient, type Mutation } from '@/api/queryClient';
import { BOARD_ACCESS, SUBJECTS_SHOWN } from '@/api/watches';
import { markNoticesSeen } from '@/features/reminders';
import { usePagedList } from '@/hooks/usePagedList';
import { useSave } from '@/hooks/useSave';
import { subjectOn, subjects as subjectViews, type SubjectView } from '@/navigation/subjects';

import { inboxService } from '../services/inbox';

const UNREAD_KEY = ['inbox', 'unread'];

export function useNoticeGroups(mentions: boolean): PagedQuery<NoticeGroup> {
  return usePagedList({
    key: ['inbox', 'groups', mentions],
    fetchPage: (query) => inboxService.groups({ query: { ...query, mentions } }),
    watches: ['notice', ...SUBJECTS_SHOWN, BOARD_ACCESS],
  });
}

/** Every app always has this query, so it moves only for my notices, and when I lose their subject. */
function useUnread(): Unread | undefined {
  const subjects = queryClient.getQueryData<Unread>(UNREAD_KEY)?.subjects ?? [];
  const boards = subjects.some(({ kind }) => kind === 'task') ? [BOARD_ACCESS] : [];
  return useQuery({
    queryKey: UNREAD_KEY,
    queryFn: () => inboxService.unread(),
    meta: { watches: ['notice', ...boards] },
  }).data;
}

export function useUnreadCount(): number {
  const data = useUnread();
  const seenAt = useInForeground() && data?.newestAt;
  useEffect(() => {
    if (seenAt) void markNoticesSeen(seenAt);
  }, [seenAt]);
  return data?.count ?? 0;
}

export function useMarkSubjectRead(): Mutation<SubjectReading & { id: string }, Unread> {
  return useSave(
    () => UNREAD_KEY,
    ['notice'],
    ({ id, ...body }) => inboxService.markSubjectRead({ params: { id }, body }),
  );
}

/** Marks the notices about the subject on screen as read, however it was reached. */
export function useReadOnOpening(route: Route<string> | undefined): void {
  const { kind, id } = subjectOn(route);
  const view: SubjectView | undefined = kind && subjectViews[kind];
  const keepEntries = view?.marksEntriesRead;
  const { mutate: markRead } = useMarkSubjectRead();
  const online = useOnline();
  const isLooking = useInForeground() && online && view !== undefined;
  const unread = useUnread()?.subjects ?? [];
  const count = unread.filter(
    (about) => about.id === id && !(keepEntries && about.entryNumber),
  ).length;

  useEffect(() => {
    if (id && isLooking && count > 0) markRead({ id, keepEntries });
  }, [id, isLooking, count, keepEntries, markRead]);
}

export function useMarkAllRead(): Mutation {
  return useMutation({
    mutationFn: () => inboxService.markAllRead(),
    meta: { changes: ['notice'] },
  });
}
