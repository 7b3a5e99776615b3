import type { SubjectKind } from '@office/core/subjects';
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';

import type { Db } from '../../db/database';
import { isAnyOf, onlyRow } from '../../db/sql';
import type { Context } from '../../http/context';
import { publishToMembers } from '../live';
import type { NoticeEntry } from './markRead';
import type { Recipients } from './notify';
import { writePendingParts } from './pendingNotices';
import { noticePreferences, notices } from './tables';

/** Those about some subjects that meet a condition. */
async function deleteNotices(db: Db, subjectIds: string[], which: SQL | undefined): Promise<void> {
  await writePendingParts(db, 'subjects', subjectIds);
  const deleted = db.$with('deleted').as(
    db
      .delete(notices)
      .where(and(isAnyOf(notices.subjectId, subjectIds), which))
      .returning({ recipientId: notices.recipientId, subjectId: notices.subjectId }),
  );
  const { memberIds, id } = await db
    .with(deleted)
    .select({
      memberIds: sql<string[] | null>`json_agg(distinct ${deleted.recipientId})`,
      id: sql<string>`(array_agg(${deleted.subjectId}))[1]`,
    })
    .from(deleted)
    .then(onlyRow);
  if (memberIds) publishToMembers(db, memberIds, { kind: 'notice', id });
}

/** Those to some members, or all. */
export function deleteNoticesAbout(
  db: Db,
  kind: SubjectKind,
  ids: string[],
  recipients?: Recipients,
): Promise<void> {
  return deleteNotices(
    db,
    ids,
    and(eq(notices.subjectKind, kind), recipients && inArray(notices.recipientId, recipients)),
  );
}

/** Takes back the notices of one comment or post: those to some members, or all. */
export function withdrawNotices(
  { db }: Context,
  entry: NoticeEntry,
  recipientIds?: string[],
): Promise<void> {
  return deleteNotices(
    db,
    [entry.subjectId],
    and(
      eq(notices.subjectKind, entry.subjectKind),
      eq(notices.entryNumber, entry.entryNumber),
      recipientIds && isAnyOf(notices.recipientId, recipientIds),
    ),
  );
}

/** Erases a member's notices and switches, when their account is deleted. */
export async function eraseNotices({ db }: Context, memberId: string): Promise<void> {
  await writePendingParts(db, 'recipients', [memberId]);
  await db.delete(notices).where(eq(notices.recipientId, memberId));
  await db.delete(noticePreferences).where(eq(noticePreferences.memberId, memberId));
}
