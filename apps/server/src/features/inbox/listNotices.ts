import { Id, Instant, type Page } from '@office/core/common';
import { UNREAD_COUNT_LIMIT, type InboxQuery, type Notice, type Unread } from '@office/core/inbox';
import { and, eq, isNull } from 'drizzle-orm';
import { z } from 'zod';

import { prepared, preparedList, type Slots } from '../../db/prepared';
import type { MemberContext, Viewer } from '../../http/context';
import { keyset, toPage } from '../../http/paging';
import { found } from '../../http/refusal';
import { markNoticesRead, notices } from '../notices';
import { personOf } from '../organization';
import { subjectTitle, visibleNotice } from './policy';

const newestFirst = keyset('desc', [notices.createdAt, notices.id], z.tuple([Instant, Id]));
const isUnread = isNull(notices.readAt);

const selectUnreadSubjects = prepared((db, viewer: Slots<Viewer>) =>
  db
    .select({ kind: notices.subjectKind, id: notices.subjectId })
    .from(notices)
    .where(and(visibleNotice(viewer), isUnread))
    .orderBy(...newestFirst.order)
    .limit(UNREAD_COUNT_LIMIT),
);

export const selectNotices = preparedList((db, viewer: Slots<Viewer>, narrowing) =>
  db
    .select({
      id: notices.id,
      kind: notices.kind,
      subjectKind: notices.subjectKind,
      subjectId: notices.subjectId,
      title: subjectTitle(viewer),
      entryNumber: notices.entryNumber,
      actorId: notices.actorId,
      actor: personOf(notices.actorId),
      createdAt: notices.createdAt,
      readAt: notices.readAt,
    })
    .from(notices)
    .where(and(visibleNotice(viewer), narrowing))
    .orderBy(...newestFirst.order),
);

export async function listNotices(
  { db, caller }: MemberContext,
  { unread, cursor, limit }: InboxQuery,
): Promise<Page<Notice>> {
  const narrowing = and(unread ? isUnread : undefined, newestFirst.after(cursor));
  const rows = await selectNotices(db, caller, limit + 1, narrowing);
  return toPage(rows, limit, ({ createdAt, id }) => [createdAt, id]);
}

export async function countUnread({ db, caller }: MemberContext): Promise<Unread> {
  const subjects = await selectUnreadSubjects(db, caller);
  return { count: subjects.length, subjects };
}

export async function markNoticeRead(context: MemberContext, id: string): Promise<void> {
  const which = eq(notices.id, id);
  found(await selectNotices(context.db, context.caller, 1, which));
  await markNoticesRead(context, which);
}
