import type { Instant, PlainDate } from '@office/core/common';
import type { NoticeKind } from '@office/core/notices';
import type { SubjectKind } from '@office/core/subjects';
import { sql } from 'drizzle-orm';

import type { Db } from '../../db/database';
import { prepared, type Slots } from '../../db/prepared';
import { idArray } from '../../db/sql';
import { publishToEach } from '../live';
import { noticePreferences as preferences, notices } from './tables';

/** What some notices have in common. */
export interface Draft {
  kind: NoticeKind;
  subjectKind: SubjectKind;
  entryNumber: number | null;
  firstDate: PlainDate | null;
  lastDate: PlainDate | null;
  actorId: string;
  now: Instant;
  mailAt: Instant;
}

/** `recipientIds[i]` is told about `subjectIds[i]`. */
export interface Pairs {
  recipientIds: string[];
  subjectIds: string[];
}

const insertNotices = prepared((db, slots: Slots<Draft & Pairs>) => {
  const { kind, subjectKind, entryNumber, firstDate, lastDate, actorId, now, mailAt } = slots;
  // Only organizers may know who gave up a seat, so that notice names nobody else.
  const namedId = sql`case ${kind}::text when 'seat_given' then recipient_id else ${actorId} end`;
  const written = db.$with('written', {}).as(sql`
    insert into ${notices}
      (recipient_id, subject_id, actor_id, kind, subject_kind, entry_number, created_at, mail_at,
       first_date, last_date)
    select recipient_id, subject_id, ${namedId}, ${kind}, ${subjectKind}, ${entryNumber}, ${now}, ${mailAt},
      ${firstDate}, ${lastDate}
    from (select distinct * from unnest(${idArray(slots.recipientIds)}, ${idArray(slots.subjectIds)}))
      as pair (recipient_id, subject_id)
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
});

export async function writeNotices(db: Db, draft: Draft, pairs: Pairs): Promise<void> {
  if (pairs.recipientIds.every((id) => id === draft.actorId)) return;
  const told = await insertNotices(db, { ...draft, ...pairs });
  publishToEach(
    db,
    told.map(({ id, memberIds }) => ({ memberIds, change: { kind: 'notice', id } })),
  );
}
