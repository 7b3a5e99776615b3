import { MINUTE, shiftInstant } from '@office/core/common';
import type { NoticeKind, SubjectKind } from '@office/core/notices';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { Bound } from '../../db/prepared';
import { idArray } from '../../db/sql';
import type { MemberContext, Viewer } from '../../http/context';
import { publishEach } from '../live';
import { noticePreferences as preferences, notices } from './tables';

/** How long a notice stays unread before it goes out by e-mail. */
export const MAIL_DELAY_MS = 5 * MINUTE;

/** Each feature gives the inbox one: its subject's title, or null if the viewer may not see it. */
export type SubjectTitle = (viewer: Bound<Viewer>, subjectId: SQLWrapper) => SQL<string | null>;

/** Members, as ids or as a select of ids. */
export type Recipients = string[] | SQLWrapper;

export interface NoticeSubject {
  subjectKind: SubjectKind;
  subjectId: string;
}

interface Cause extends NoticeSubject {
  kind: NoticeKind;
  /** The comment or post that it is about. Of several notices of one, a member gets the first. */
  entryNumber?: number;
}

/** `addressed` selects pairs of a recipient's id and a subject's. */
async function write(
  { db, now, caller }: MemberContext,
  addressed: SQL,
  { kind, subjectKind, entryNumber }: Omit<Cause, 'subjectId'>,
): Promise<void> {
  // Only organizers may know who gave up a seat, so that notice names nobody else.
  const actorId = kind === 'seat_given' ? sql`recipient_id` : caller.memberId;
  const { rows } = await db.execute<{ id: string; memberIds: string[] }>(sql`
    with written as (
      insert into ${notices}
        (recipient_id, subject_id, actor_id, kind, subject_kind, entry_number, created_at, mail_at)
      select recipient_id, subject_id, ${actorId}, ${kind}, ${subjectKind},
        ${entryNumber ?? null}, ${now}, ${shiftInstant(now, MAIL_DELAY_MS)}
      from (select distinct * from (${addressed}) as pair) as pair (recipient_id, subject_id)
      where recipient_id <> ${caller.memberId} and not exists (
        select from ${preferences}
        where ${preferences.memberId} = recipient_id and ${preferences.kinds} ->> ${kind}::text = 'false')
      ${entryNumber ? sql`on conflict do nothing` : undefined}
      returning recipient_id, subject_id)
    select subject_id as id, json_agg(recipient_id) as "memberIds" from written group by subject_id`);
  if (rows.length === 0) return;
  await publishEach(
    db,
    rows.map(({ id, memberIds }) => ({ audience: { memberIds }, change: { kind: 'notice', id } })),
  );
}

/** Tells members what the caller did. Never the caller, nor anyone who switched the kind off. */
export async function notify(
  context: MemberContext,
  recipients: Recipients,
  cause: Cause,
): Promise<void> {
  if (Array.isArray(recipients) && recipients.every((id) => id === context.caller.memberId)) return;
  const ids = Array.isArray(recipients) ? sql`select unnest(${idArray(recipients)})` : recipients;
  await write(context, sql`select id, ${cause.subjectId}::uuid from (${ids}) as named (id)`, cause);
}

/** As `notify`, for many subjects at once, each with its own recipient. */
export async function notifyEach(
  context: MemberContext,
  kind: NoticeKind,
  subjectKind: SubjectKind,
  pairs: { recipientId: string; subjectId: string }[],
): Promise<void> {
  if (pairs.every(({ recipientId }) => recipientId === context.caller.memberId)) return;
  const recipientIds = idArray(pairs.map(({ recipientId }) => recipientId));
  const subjectIds = idArray(pairs.map(({ subjectId }) => subjectId));
  const addressed = sql`select * from unnest(${recipientIds}, ${subjectIds}) as named (id, subject_id)`;
  await write(context, addressed, { kind, subjectKind });
}
