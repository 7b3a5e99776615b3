import { Id, Instant, type Page } from '@office/core/common';
import { UNREAD_COUNT_LIMIT, type InboxQuery, type Notice, type Unread } from '@office/core/inbox';
import { and, eq, isNull } from 'drizzle-orm';
import { z } from 'zod';

import type { Db } from '../../db/database';
import { prepared, preparedList, type PreparedList, type Slots } from '../../db/prepared';
import type { MemberContext, Viewer } from '../../http/context';
import { keyset, toPage } from '../../http/paging';
import { found } from '../../http/refusal';
import { markOneNoticeRead, notices } from '../notices';
import { personOf } from '../organization';
import type { Subject } from '../subjects';
import { subjectTitle, visibleNotice } from './policy';

export const noticeFields = {
  id: notices.id,
  kind: notices.kind,
  subjectKind: notices.subjectKind,
  subjectId: notices.subjectId,
  entryNumber: notices.entryNumber,
  firstDate: notices.firstDate,
  lastDate: notices.lastDate,
  actorId: notices.actorId,
  actor: personOf(notices.actorId),
  createdAt: notices.createdAt,
  readAt: notices.readAt,
};

export const newestFirst = keyset('desc', [notices.createdAt, notices.id], z.tuple([Instant, Id]));
const isUnread = isNull(notices.readAt);

/** The statements that read a member's notices, about any of the subjects. */
export interface Inbox {
  selectNotices: PreparedList<Viewer, Notice>;
  selectUnreadSubjects: (
    db: Db,
    viewer: Viewer,
  ) => Promise<(Unread['subjects'][number] & Pick<Notice, 'createdAt'>)[]>;
}

export function inboxOf(subjects: Subject[]): Inbox {
  const selectNotices = preparedList((db, viewer: Slots<Viewer>, narrowing) =>
    db
      .select({ ...noticeFields, title: subjectTitle(subjects, viewer) })
      .from(notices)
      .where(and(visibleNotice(subjects, viewer), narrowing))
      .orderBy(...newestFirst.order),
  );

  const selectUnreadSubjects = prepared((db, viewer: Slots<Viewer>) =>
    db
      .select({
        kind: notices.subjectKind,
        id: notices.subjectId,
        entryNumber: notices.entryNumber,
        createdAt: notices.createdAt,
      })
      .from(notices)
      .where(and(visibleNotice(subjects, viewer), isUnread))
      .orderBy(...newestFirst.order)
      .limit(UNREAD_COUNT_LIMIT),
  );

  return { selectNotices, selectUnreadSubjects };
}

export async function listNotices(
  { db, caller }: MemberContext,
  { selectNotices }: Inbox,
  { unread, cursor, limit }: InboxQuery,
): Promise<Page<Notice>> {
  const narrowing = and(unread ? isUnread : undefined, newestFirst.after(cursor));
  const rows = await selectNotices(db, caller, limit + 1, narrowing);
  return toPage(rows, limit, ({ createdAt, id }) => [createdAt, id]);
}

export async function countUnread(
  { db, caller }: MemberContext,
  { selectUnreadSubjects }: Inbox,
): Promise<Unread> {
  const rows = await selectUnreadSubjects(db, caller);
  const subjects = rows.map(({ kind, id, entryNumber }) => ({ kind, id, entryNumber }));
  return { count: rows.length, subjects, newestAt: rows[0]?.createdAt ?? null };
}

export async function markNoticeRead(
  context: MemberContext,
  { selectNotices }: Inbox,
  id: string,
): Promise<void> {
  found(await selectNotices(context.db, context.caller, 1, eq(notices.id, id)));
  await markOneNoticeRead(context, { id });
}
