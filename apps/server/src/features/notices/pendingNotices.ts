import { sql, type SQL } from 'drizzle-orm';

import type { Db } from '../../db/database';
import { preparedForEach, type Slots } from '../../db/prepared';
import { doingPendingParts } from '../../db/shortTransactions';
import { idArray, isAnyOf } from '../../db/sql';
import type { Context } from '../../http/context';
import type { Job } from '../../services';
import { pendingNotices as pending } from './tables';
import { writeNotices, type Draft } from './writeNotices';

// Notices for a whole company would hold up everyone else. So the transaction that causes them only
// stores who is to be told, and they are written in short ones before its reply.

export const NOTICES_AT_ONCE = 250;

const IDS_OF_A_PART = { recipients: pending.recipientIds, subjects: pending.subjectIds };
type Key = keyof typeof IDS_OF_A_PART;

const takeParts = preparedForEach((db, { ids }: Slots<{ ids: string[] }>, key: Key) =>
  db
    .delete(pending)
    .where(sql`${IDS_OF_A_PART[key]} && ${idArray(ids)}`)
    .returning(),
);

function writePart(db: Db, { draft, ...pairs }: typeof pending.$inferSelect): Promise<void> {
  return writeNotices(db, draft as Draft, pairs);
}

/** Call it before notices are read or taken back, or a pending one would turn up afterwards. */
export async function writePendingParts(db: Db, key: Key, ids: string[]): Promise<void> {
  for (const part of await takeParts(db, { ids }, key)) await writePart(db, part);
}

/** `pairs` selects a recipient's id and a subject's. */
export async function deferNotices(
  { db, beforeReplying }: Context,
  draft: Draft,
  pairs: SQL,
): Promise<void> {
  const { rows: parts } = await db.execute<{ id: string }>(sql`
    insert into ${pending} (recipient_ids, subject_ids, draft)
    select array_agg(recipient_id), array_agg(subject_id), ${JSON.stringify(draft)}::text::jsonb
    from (
      select *, (row_number() over () - 1) / ${NOTICES_AT_ONCE}::int as part
      from (${pairs}) as pair (recipient_id, subject_id)) as numbered
    group by part
    returning id`);
  const ids = parts.map(({ id }) => id);
  beforeReplying?.(doingPendingParts(pending, writePart, isAnyOf(pending.id, ids)));
}

export const writePendingNotices: Job = doingPendingParts(pending, writePart);
