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
/** Everyone waits for each part there, and a large company has a hundred of them. */
const EMBEDDED_PART_SIZE = 100;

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
  { db, isEmbedded, beforeReplying }: Context,
  draft: Draft,
  pairs: SQL,
): Promise<void> {
  const size = isEmbedded ? EMBEDDED_PART_SIZE : NOTICES_AT_ONCE;
  const slice = sql`[first:first + ${size}::int - 1]`;
  const { rows: parts } = await db.execute<{ id: string }>(sql`
    insert into ${pending} (recipient_ids, subject_ids, draft)
    select recipient_ids${slice}, subject_ids${slice}, ${JSON.stringify(draft)}::text::jsonb
    from (
      select array_agg(recipient_id), array_agg(subject_id)
      from (${pairs}) as pair (recipient_id, subject_id)) as whole (recipient_ids, subject_ids),
      generate_series(1, cardinality(recipient_ids), ${size}::int) as first
    returning id`);
  const ids = parts.map(({ id }) => id);
  beforeReplying?.(doingPendingParts(pending, writePart, isAnyOf(pending.id, ids)));
}

export const writePendingNotices: Job = doingPendingParts(pending, writePart);
