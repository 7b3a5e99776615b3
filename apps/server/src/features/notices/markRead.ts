import { and, eq, inArray, isNull, lte, type SQL } from 'drizzle-orm';

import type { Db } from '../../db/database';
import { isAnyOf } from '../../db/sql';
import type { Context, MemberContext } from '../../http/context';
import { publish } from '../live';
import type { NoticeSubject } from './notify';
import { noticePreferences, notices } from './tables';

export interface NoticeEntry extends NoticeSubject {
  entryNumber: number;
}

function about({ subjectKind, subjectId }: NoticeSubject): SQL | undefined {
  return and(eq(notices.subjectId, subjectId), eq(notices.subjectKind, subjectKind));
}

/** For updating some of a member's unread notices. Reading and mailing lock them in one order. */
export function unreadOf(db: Db, recipientId: string, which?: SQL): SQL {
  const locked = db
    .select({ id: notices.id })
    .from(notices)
    .where(and(eq(notices.recipientId, recipientId), isNull(notices.readAt), which))
    .orderBy(notices.id)
    .for('no key update');
  return inArray(notices.id, locked);
}

/** Marks the caller's notices as read: those that meet a condition, or all. */
export async function markNoticesRead(
  { db, now, caller }: MemberContext,
  which?: SQL,
): Promise<void> {
  const [marked] = await db
    .update(notices)
    .set({ readAt: now, mailAt: null })
    .where(unreadOf(db, caller.memberId, which))
    .returning({ id: notices.subjectId });
  if (marked) publish(db, { memberIds: [caller.memberId] }, { kind: 'notice', id: marked.id });
}

/** Having read a thread up to an entry, the caller needs no telling of those entries. */
export function markEntryNoticesRead(
  context: MemberContext,
  subject: NoticeSubject,
  upToNumber: number,
): Promise<void> {
  return markNoticesRead(context, and(about(subject), lte(notices.entryNumber, upToNumber)));
}

/** Takes back the notices of one comment or post: those to some members, or all. */
export async function withdrawNotices(
  { db }: Context,
  entry: NoticeEntry,
  recipientIds?: string[],
): Promise<void> {
  const withdrawn = await db
    .delete(notices)
    .where(
      and(
        about(entry),
        eq(notices.entryNumber, entry.entryNumber),
        recipientIds && isAnyOf(notices.recipientId, recipientIds),
      ),
    )
    .returning({ id: notices.recipientId });
  publish(
    db,
    { memberIds: withdrawn.map(({ id }) => id) },
    { kind: 'notice', id: entry.subjectId },
  );
}

/** Erases a member's notices and switches, when their account is deleted. */
export async function eraseNotices({ db }: Context, memberId: string): Promise<void> {
  await db.delete(notices).where(eq(notices.recipientId, memberId));
  await db.delete(noticePreferences).where(eq(noticePreferences.memberId, memberId));
}
