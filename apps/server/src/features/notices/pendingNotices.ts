import { sql, type SQL } from 'drizzle-orm';

import type { Db } from '../../db/database';
import { preparedForEach, type Slots } from '../../db/prepared';
import { inShortTransactions } from '../../db/shortTransactions';
import { idArray } from '../../db/sql';
import type { Context } from '../../http/context';
import type { Job } from '../../services';
import { pendingNotices as pending } from './tables';
import { writeNotices, type Draft } from './writeNotices';

// Notices for a whole company would hold up everyone else. So the transaction that causes them only
// stores who is to be told, and they are written in short ones before its reply.

export const NOTICES_AT_ONCE = 250;

const IDS_OF_A_PART = {
  own: sql`array[${pending.id}]`,
  recipients: pending.recipientIds,
  subjects: pending.subjectIds,
};
type Key = keyof typeof IDS_OF_A_PART;

const takeParts = preparedForEach((db, { ids }: Slots<{ ids: string[] }>, key: Key) =>
  db
    .delete(pending)
    .where(sql`${IDS_OF_A_PART[key]} && ${idArray(ids)}`)
    .returning(),
);

/** Call it before notices are read or taken back, or a pending one would turn up afterwards. */
export async function writePendingParts(db: Db, key: Key, ids: string[]): Promise<void> {
  for (const { draft, ...pairs } of await takeParts(db, { ids }, key)) {
    await writeNotices(db, draft as Draft, pairs);
  }
}

function writing(parts: { id: string }[]): Job {
  const ids = parts.map(({ id }) => id);
  async function writeNext(db: Db): Promise<boolean> {
    await writePendingParts(db, 'own', ids.splice(0, 1));
    return ids.length > 0;
  }
  return ({ database }, stopping) => inShortTransactions(database, writeNext, stopping);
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
  beforeReplying?.(writing(parts));
}

/** Finishes what a crash cut short. */
export const writePendingNotices: Job = async (services, stopping) => {
  const parts = await services.database.connection((db) =>
    db.select({ id: pending.id }).from(pending),
  );
  if (parts.length > 0) await writing(parts)(services, stopping);
};
