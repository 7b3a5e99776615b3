import { MINUTE, shiftInstant, type PlainDate } from '@office/core/common';
import type { NoticeKind } from '@office/core/notices';
import type { SubjectKind } from '@office/core/subjects';
import { sql, type SQLWrapper } from 'drizzle-orm';

import type { Db } from '../../db/database';
import { idArray } from '../../db/sql';
import type { MemberContext } from '../../http/context';
import { deferNotices, NOTICES_AT_ONCE } from './pendingNotices';
import { writeNotices, type Draft, type Pairs } from './writeNotices';

/** How long a notice stays unread before it goes out by e-mail. */
export const MAIL_DELAY_MS = 5 * MINUTE;

/** Members, as ids or as a select of ids. */
export type Recipients = string[] | SQLWrapper;

export interface NoticeSubject {
  subjectKind: SubjectKind;
  subjectId: string;
}

interface Cause extends NoticeSubject {
  kind: NoticeKind;
  /** The comment or post that it is about. A member gets only the first notice about each. */
  entryNumber?: number;
  /** The dates of a series that it is about. */
  firstDate?: PlainDate | null;
  lastDate?: PlainDate | null;
}

function draftOf({ now, caller }: MemberContext, cause: Omit<Cause, 'subjectId'>): Draft {
  const mailAt = shiftInstant(now, MAIL_DELAY_MS);
  return {
    entryNumber: null,
    firstDate: null,
    lastDate: null,
    ...cause,
    actorId: caller.memberId,
    now,
    mailAt,
  };
}

/** All of them, or of a crowd just enough to know that it is one. */
async function firstOf(db: Db, recipients: SQLWrapper): Promise<string[]> {
  const { rows } = await db.execute<{ id: string }>(
    sql`select id from (${recipients}) as named (id) limit ${NOTICES_AT_ONCE + 1}`,
  );
  return rows.map(({ id }) => id);
}

function notifyPairs(context: MemberContext, draft: Draft, pairs: Pairs): Promise<void> {
  const { recipientIds, subjectIds } = pairs;
  if (recipientIds.length <= NOTICES_AT_ONCE) return writeNotices(context.db, draft, pairs);
  const listed = sql`select * from unnest(${idArray(recipientIds)}, ${idArray(subjectIds)})`;
  return deferNotices(context, draft, listed);
}

/** Tells members what the caller did. Never the caller, nor anyone who switched the kind off. */
export async function notify(
  context: MemberContext,
  recipients: Recipients,
  { subjectId, ...cause }: Cause,
): Promise<void> {
  const draft = draftOf(context, cause);
  const isListed = Array.isArray(recipients);
  const recipientIds = isListed ? recipients : await firstOf(context.db, recipients);
  if (!isListed && recipientIds.length > NOTICES_AT_ONCE) {
    const pairs = sql`select id, ${subjectId}::uuid from (${recipients}) as named (id)`;
    return deferNotices(context, draft, pairs);
  }
  const subjectIds = recipientIds.map(() => subjectId);
  return notifyPairs(context, draft, { recipientIds, subjectIds });
}

/** As `notify`, for many subjects at once, each with its own recipient. */
export function notifyEach(
  context: MemberContext,
  kind: NoticeKind,
  subjectKind: SubjectKind,
  pairs: { recipientId: string; subjectId: string }[],
): Promise<void> {
  const recipientIds = pairs.map(({ recipientId }) => recipientId);
  const subjectIds = pairs.map(({ subjectId }) => subjectId);
  return notifyPairs(context, draftOf(context, { kind, subjectKind }), {
    recipientIds,
    subjectIds,
  });
}
