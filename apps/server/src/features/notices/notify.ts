import type { NoticeKind, SubjectKind } from '@office/core/notices';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { Bound } from '../../db/prepared';
import { idArray } from '../../db/sql';
import type { MemberContext, Viewer } from '../../http/context';
import { publish } from '../live';
import { notices } from './tables';

/** Each feature gives the inbox one: its subject's title, or null if the viewer may not see it. */
export type SubjectTitle = (viewer: Bound<Viewer>, subjectId: SQLWrapper) => SQL<string | null>;

interface Cause {
  kind: NoticeKind;
  subjectKind: SubjectKind;
  subjectId: string;
  /** The comment or post that the notice is about. */
  entryId?: string;
}

/** Tells members, given as ids or as a select of ids, what the caller did. Never the caller. */
export async function notify(
  { db, now, caller }: MemberContext,
  recipients: string[] | SQLWrapper,
  { kind, subjectKind, subjectId, entryId }: Cause,
): Promise<void> {
  if (Array.isArray(recipients) && recipients.every((id) => id === caller.memberId)) return;
  const ids = Array.isArray(recipients) ? sql`select unnest(${idArray(recipients)})` : recipients;
  const { rows } = await db.execute<{ id: string }>(sql`
    insert into ${notices} (recipient_id, actor_id, kind, subject_kind, subject_id, entry_id, created_at)
    select id, ${caller.memberId}, ${kind}, ${subjectKind}, ${subjectId}, ${entryId ?? null}, ${now}
    from (select distinct id from (${ids}) as named (id)) as recipient
    where id <> ${caller.memberId}
    returning recipient_id as id`);
  await publish(db, { memberIds: rows.map(({ id }) => id) }, { kind: 'notice', id: subjectId });
}
