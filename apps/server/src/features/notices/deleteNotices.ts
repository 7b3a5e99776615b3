import type { SubjectKind } from '@office/core/subjects';
import { and, eq, inArray, type SQL } from 'drizzle-orm';

import type { Db } from '../../db/database';
import { isAnyOf } from '../../db/sql';
import type { Context } from '../../http/context';
import { publishToMembers } from '../live';
import { about, type NoticeEntry } from './markRead';
import type { Recipients } from './notify';
import { noticePreferences, notices } from './tables';

async function deleteNotices(db: Db, which: SQL | undefined): Promise<void> {
  const deleted = await db
    .delete(notices)
    .where(which)
    .returning({ recipientId: notices.recipientId, subjectId: notices.subjectId });
  const recipientIds = deleted.map(({ recipientId }) => recipientId);
  if (deleted[0]) publishToMembers(db, recipientIds, { kind: 'notice', id: deleted[0].subjectId });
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
    and(
      eq(notices.subjectKind, kind),
      isAnyOf(notices.subjectId, ids),
      recipients && inArray(notices.recipientId, recipients),
    ),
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
    and(
      about(entry),
      eq(notices.entryNumber, entry.entryNumber),
      recipientIds && isAnyOf(notices.recipientId, recipientIds),
    ),
  );
}

/** Erases a member's notices and switches, when their account is deleted. */
export async function eraseNotices({ db }: Context, memberId: string): Promise<void> {
  await db.delete(notices).where(eq(notices.recipientId, memberId));
  await db.delete(noticePreferences).where(eq(noticePreferences.memberId, memberId));
}
