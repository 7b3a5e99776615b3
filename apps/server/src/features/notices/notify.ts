import { MINUTE, shiftInstant } from '@office/core/common';
import type { NoticeKind, SubjectKind } from '@office/core/notices';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { Bound } from '../../db/prepared';
import { idArray } from '../../db/sql';
import type { MemberContext, Viewer } from '../../http/context';
import { publish } from '../live';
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

/** Tells members what the caller did. Never the caller, nor anyone who switched the kind off. */
export async function notify(
  { db, now, caller }: MemberContext,
  recipients: Recipients,
  { kind, subjectKind, subjectId, entryNumber }: Cause,
): Promise<void> {
  if (Array.isArray(recipients) && recipients.every((id) => id === caller.memberId)) return;
  const ids = Array.isArray(recipients) ? sql`select unnest(${idArray(recipients)})` : recipients;
  const { rows } = await db.execute<{ id: string }>(sql`
    insert into ${notices}
      (recipient_id, actor_id, kind, subject_kind, subject_id, entry_number, created_at, mail_at)
    select id, ${caller.memberId}, ${kind}, ${subjectKind}, ${subjectId}, ${entryNumber ?? null},
      ${now}, ${shiftInstant(now, MAIL_DELAY_MS)}
    from (select distinct id from (${ids}) as named (id)) as recipient
    where id <> ${caller.memberId} and not exists (
      select from ${preferences}
      where ${preferences.memberId} = recipient.id and ${preferences.kinds} ->> ${kind}::text = 'false')
    ${entryNumber ? sql`on conflict do nothing` : undefined}
    returning recipient_id as id`);
  await publish(db, { memberIds: rows.map(({ id }) => id) }, { kind: 'notice', id: subjectId });
}
