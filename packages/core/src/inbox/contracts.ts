import { z } from 'zod';

import { Id, Instant, pageOf, PageQuery, PlainDate, QueryFlag, type Endpoint } from '../common';
import { NoticeKind } from '../notices';
import { Person } from '../organization';
import { SubjectKind } from '../subjects';
import { NeedPage } from './needs';

/** Unread notices are counted up to here. */
export const UNREAD_COUNT_LIMIT = 100;

export const Notice = z.object({
  id: Id,
  kind: NoticeKind,
  subjectKind: SubjectKind,
  subjectId: Id,
  /** The subject's title as it is now. */
  title: z.string(),
  /** The number of the comment or post that it is about. */
  entryNumber: z.int().nullable(),
  /** The dates of a series that it is about. Without a last one, it is about all that follow. */
  firstDate: PlainDate.nullable(),
  lastDate: PlainDate.nullable(),
  actorId: Id,
  actor: Person,
  createdAt: Instant,
  readAt: Instant.nullable(),
});
export type Notice = z.infer<typeof Notice>;

export const InboxQuery = PageQuery.extend({ unread: QueryFlag.optional() });
export type InboxQuery = z.infer<typeof InboxQuery>;

/** My notices about one subject: the unread ones, or else the latest. Its own fields are the latest's. */
export const NoticeGroup = Notice.extend({
  /** What happened, the latest first, each with its latest actor. */
  happenings: z.array(z.object({ kind: NoticeKind, actor: Person, otherActorCount: z.int() })),
  /** The first comment or post that they are about. */
  firstEntryNumber: z.int().nullable(),
  unreadCount: z.int(),
});
export type NoticeGroup = z.infer<typeof NoticeGroup>;

export const NoticeGroupQuery = PageQuery.extend({ mentions: QueryFlag.optional() });
export type NoticeGroupQuery = z.infer<typeof NoticeGroupQuery>;

export const SubjectReading = z.object({
  /** The notices of its comments or posts stay unread. */
  keepEntries: z.boolean().optional(),
});
export type SubjectReading = z.infer<typeof SubjectReading>;

export const Unread = z.object({
  count: z.int(),
  /** What the counted notices are about. Losing one of these makes its notices vanish. */
  subjects: z.array(z.object({ kind: SubjectKind, id: Id, entryNumber: z.int().nullable() })),
  newestAt: Instant.nullable(),
});
export type Unread = z.infer<typeof Unread>;

export const inboxApi = {
  list: {
    method: 'get',
    path: '/inbox',
    summary: 'List my notices, newest first',
    query: InboxQuery,
    reply: pageOf(Notice),
  },
  groups: {
    method: 'get',
    path: '/inbox/subjects',
    summary: 'List my notices with one item for each subject, newest first',
    query: NoticeGroupQuery,
    reply: pageOf(NoticeGroup),
  },
  markSubjectRead: {
    method: 'put',
    path: '/inbox/subjects/:id/read',
    summary: 'Mark my notices about one subject as read, and count those that are left',
    body: SubjectReading,
    reply: Unread,
  },
  needs: {
    method: 'get',
    path: '/inbox/needs',
    summary: 'List what waits for me',
    query: PageQuery,
    reply: NeedPage,
  },
  unread: {
    method: 'get',
    path: '/inbox/unread',
    summary: 'Count my unread notices',
    reply: Unread,
  },
  markAllRead: { method: 'put', path: '/inbox/read', summary: 'Mark all my notices as read' },
  markRead: { method: 'put', path: '/inbox/:id/read', summary: 'Mark one of my notices as read' },
} as const satisfies Record<string, Endpoint>;
