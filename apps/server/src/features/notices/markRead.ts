import { and, eq, gte, inArray, isNull, lte, notInArray, or, type SQL } from 'drizzle-orm';

import type { Db } from '../../db/database';
import { inShortTransactions } from '../../db/shortTransactions';
import type { MemberContext } from '../../http/context';
import { publishToMembers } from '../live';
import type { NoticeSubject } from './notify';
import { writePendingParts } from './pendingNotices';
import { notices } from './tables';

export const UPDATED_AT_ONCE = 1000;

export interface NoticeEntry extends NoticeSubject {
  entryNumber: number;
}

function about({ subjectKind, subjectId }: NoticeSubject): SQL | undefined {
  return and(eq(notices.subjectId, subjectId), eq(notices.subjectKind, subjectKind));
}

/**
 * One update's worth of a member's unread notices. It locks them by id, so that reading and mailing
 * can't deadlock.
 */
export function unreadOf(db: Db, recipientId: string, which?: SQL): SQL {
  const locked = db
    .select({ id: notices.id })
    .from(notices)
    .where(and(eq(notices.recipientId, recipientId), isNull(notices.readAt), which))
    .orderBy(notices.id)
    .limit(UPDATED_AT_ONCE)
    .for('no key update');
  return inArray(notices.id, locked);
}

/** Gives whether any may remain. */
async function markSomeRead({ db, now, caller }: MemberContext, which?: SQL): Promise<boolean> {
  const marked = await db
    .update(notices)
    .set({ readAt: now, mailAt: null })
    .where(unreadOf(db, caller.memberId, which))
    .returning({ id: notices.subjectId });
  if (marked[0]) publishToMembers(db, [caller.memberId], { kind: 'notice', id: marked[0].id });
  return marked.length === UPDATED_AT_ONCE;
}

/** Marks the caller's notices as read: those that meet a condition, or all. */
export async function markNoticesRead(context: MemberContext, which?: SQL): Promise<void> {
  await writePendingParts(context.db, 'recipients', [context.caller.memberId]);
  if (!(await markSomeRead(context, which))) return;
  const rest = and(which, lte(notices.createdAt, context.now));
  context.beforeReplying?.(({ database }) =>
    inShortTransactions(database, (db) => markSomeRead({ ...context, db }, rest)),
  );
}

/**
 * Marks as read the notices of the entries that the caller has seen, from one number to another.
 * If they are `caughtUp`, so are the earlier ones, except those that were meant for them alone.
 */
export function markEntryNoticesRead(
  context: MemberContext,
  subject: NoticeSubject,
  { from, to, caughtUp }: { from: number; to: number; caughtUp: boolean },
): Promise<void> {
  const wasSeen = gte(notices.entryNumber, from);
  const isGeneral = notInArray(notices.kind, ['mention', 'reply']);
  return markNoticesRead(
    context,
    and(about(subject), lte(notices.entryNumber, to), caughtUp ? or(wasSeen, isGeneral) : wasSeen),
  );
}
