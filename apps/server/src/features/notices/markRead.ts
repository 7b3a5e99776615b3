import type { Instant } from '@office/core/common';
import {
  and,
  eq,
  gte,
  inArray,
  isNull,
  lte,
  notInArray,
  or,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';

import type { Db } from '../../db/database';
import { prepared, type Slots } from '../../db/prepared';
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

/**
 * One update's worth of a member's unread notices. It locks them by id, so that reading and mailing
 * can't deadlock.
 */
export function unreadOf(db: Db, recipientId: string | SQLWrapper, which?: SQL): SQL {
  const locked = db
    .select({ id: notices.id })
    .from(notices)
    .where(and(eq(notices.recipientId, recipientId), isNull(notices.readAt), which))
    .orderBy(notices.id)
    .limit(UPDATED_AT_ONCE)
    .for('no key update');
  return inArray(notices.id, locked);
}

interface Reading {
  memberId: string;
  now: Instant;
  /** Later notices stay unread. */
  until: Instant;
}

/** Makes a function that marks as read those of the caller's notices that `which` picks. */
function markerOf<Values extends object>(
  which: (slots: Slots<Values>) => SQL | undefined,
): (context: MemberContext, values: Values) => Promise<void> {
  const update = prepared((db, slots: Slots<Values & Reading>) =>
    db
      .update(notices)
      .set({ readAt: sql`${slots.now}`, mailAt: null })
      .where(unreadOf(db, slots.memberId, and(which(slots), lte(notices.createdAt, slots.until))))
      .returning({ id: notices.subjectId }),
  );

  return async (context, values) => {
    const { now, caller, beforeReplying } = context;
    const { memberId } = caller;

    /** Gives whether any may remain. */
    async function markSome(db: Db, until: Instant): Promise<boolean> {
      const marked = await update(db, { ...values, memberId, now, until });
      if (marked[0]) publishToMembers(db, [memberId], { kind: 'notice', id: marked[0].id });
      return marked.length === UPDATED_AT_ONCE;
    }

    await writePendingParts(context.db, 'recipients', [memberId]);
    if (!(await markSome(context.db, 'infinity'))) return;
    beforeReplying?.(({ database }) => inShortTransactions(database, (db) => markSome(db, now)));
  };
}

export const markAllNoticesRead = markerOf(() => undefined);

export const markOneNoticeRead = markerOf<{ id: string }>(({ id }) => eq(notices.id, id));

/** With `keepEntries`, the notices of the subject's comments or posts stay unread. */
export const markSubjectNoticesRead = markerOf<{ subjectId: string; keepEntries: boolean }>(
  ({ subjectId, keepEntries }) =>
    and(eq(notices.subjectId, subjectId), or(isNull(notices.entryNumber), sql`not ${keepEntries}`)),
);

/**
 * For the entries that the caller has seen, from one number to another. If they are `caughtUp`, it
 * marks the notices of earlier ones too, except those that were meant for them alone.
 */
export const markEntryNoticesRead = markerOf<
  NoticeSubject & { from: number; to: number; caughtUp: boolean }
>(({ subjectKind, subjectId, from, to, caughtUp }) =>
  and(
    eq(notices.subjectId, subjectId),
    eq(notices.subjectKind, subjectKind),
    lte(notices.entryNumber, to),
    or(
      gte(notices.entryNumber, from),
      and(caughtUp, notInArray(notices.kind, ['mention', 'reply'])),
    ),
  ),
);
