import { MINUTE, shiftInstant, type PlainDate } from '@office/core/common';
import type { NoticeKind } from '@office/core/notices';
import type { SubjectKind } from '@office/core/subjects';
import { sql, type SQLWrapper } from 'drizzle-orm';

import type { Db } from '../../db/database';
import { onlyRow } from '../../db/sql';
import type { MemberContext } from '../../http/context';
import { writeOrDefer } from './pendingNotices';
import type { Draft } from './writeNotices';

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

async function idsOf(db: Db, recipients: Recipients): Promise<string[]> {
  if (Array.isArray(recipients)) return recipients;
  const { rows } = await db.execute<{ ids: string[] | null }>(
    sql`select json_agg(id) as ids from (${recipients}) as named (id)`,
  );
  return onlyRow(rows).ids ?? [];
}

/** Tells members what the caller did. Never the caller, nor anyone who switched the kind off. */
export async function notify(
  context: MemberContext,
  recipients: Recipients,
  { subjectId, ...cause }: Cause,
): Promise<void> {
  const recipientIds = await idsOf(context.db, recipients);
  const subjectIds = recipientIds.map(() => subjectId);
  await writeOrDefer(context, draftOf(context, cause), { recipientIds, subjectIds });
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
  return writeOrDefer(context, draftOf(context, { kind, subjectKind }), {
    recipientIds,
    subjectIds,
  });
}
