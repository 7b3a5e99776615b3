import { limitedTo } from '@office/core/audiences';
import { MINUTE, shiftInstant, type Instant, type PlainDate } from '@office/core/common';
import type { NoticeKind } from '@office/core/notices';
import type { SubjectKind } from '@office/core/subjects';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { Db } from '../../db/database';
import { prepared, type Bound, type Query, type Slots } from '../../db/prepared';
import { idArray } from '../../db/sql';
import type { MemberContext } from '../../http/context';
import { publishEach } from '../live';
import { noticePreferences as preferences, notices } from './tables';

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

interface Draft extends Omit<Cause, 'subjectId' | 'entryNumber'> {
  entryNumber: number | null;
  actorId: string;
  now: Instant;
  mailAt: Instant;
}

/** `recipientIds[i]` is told about `subjectIds[i]`. */
interface Pairs {
  recipientIds: string[];
  subjectIds: string[];
}

/** A subject, and who was told of it. */
interface Told {
  id: string;
  memberIds: string[];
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

/** `pairs` selects a recipient's id and a subject's. */
function insertNotices(
  db: Db,
  draft: Bound<Draft>,
  pairs: SQL,
): Query<Told[]> & PromiseLike<Told[]> {
  const { kind, subjectKind, entryNumber, firstDate, lastDate, actorId, now, mailAt } = draft;
  // Only organizers may know who gave up a seat, so that notice names nobody else.
  const namedId = sql`case ${kind}::text when 'seat_given' then recipient_id else ${actorId} end`;
  const written = db.$with('written', {}).as(sql`
    insert into ${notices}
      (recipient_id, subject_id, actor_id, kind, subject_kind, entry_number, created_at, mail_at,
       first_date, last_date)
    select recipient_id, subject_id, ${namedId}, ${kind}, ${subjectKind}, ${entryNumber}, ${now}, ${mailAt},
      ${firstDate}, ${lastDate}
    from (select distinct * from (${pairs}) as pair) as pair (recipient_id, subject_id)
    where recipient_id <> ${actorId} and not exists (
      select from ${preferences}
      where ${preferences.memberId} = recipient_id and ${preferences.kinds} ->> ${kind}::text = 'false')
    on conflict (subject_id, entry_number, subject_kind, recipient_id) do nothing
    returning recipient_id, subject_id`);
  return db
    .with(written)
    .select({ id: sql<string>`subject_id`, memberIds: sql<string[]>`json_agg(recipient_id)` })
    .from(sql`written`)
    .groupBy(sql`subject_id`);
}

const insertPairs = prepared((db, slots: Slots<Draft & Pairs>) =>
  insertNotices(
    db,
    slots,
    sql`select unnest(${idArray(slots.recipientIds)}) as id, unnest(${idArray(slots.subjectIds)})`,
  ),
);

function publishNotices(context: MemberContext, told: Told[]): void {
  publishEach(
    context,
    told.map(({ id, memberIds }) => ({
      audience: limitedTo({ memberIds }),
      change: { kind: 'notice', id },
    })),
  );
}

async function notifyPairs(
  context: MemberContext,
  cause: Omit<Cause, 'subjectId'>,
  pairs: Pairs,
): Promise<void> {
  const { db, caller } = context;
  if (pairs.recipientIds.every((id) => id === caller.memberId)) return;
  publishNotices(context, await insertPairs(db, { ...draftOf(context, cause), ...pairs }));
}

/** Tells members what the caller did. Never the caller, nor anyone who switched the kind off. */
export async function notify(
  context: MemberContext,
  recipients: Recipients,
  { subjectId, ...cause }: Cause,
): Promise<void> {
  const { db } = context;
  if (Array.isArray(recipients)) {
    const subjectIds = recipients.map(() => subjectId);
    return notifyPairs(context, cause, { recipientIds: recipients, subjectIds });
  }
  const pairs = sql`select id, ${subjectId}::uuid from (${recipients}) as named (id)`;
  publishNotices(context, await insertNotices(db, draftOf(context, cause), pairs));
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
  return notifyPairs(context, { kind, subjectKind }, { recipientIds, subjectIds });
}
