import { randomUUID } from 'node:crypto';

import { sql } from 'drizzle-orm';

import type { Db } from '../../db/database';
import { preparedForEach, type Slots } from '../../db/prepared';
import { inShortTransactions } from '../../db/shortTransactions';
import { idArray } from '../../db/sql';
import type { Context } from '../../http/context';
import type { Job } from '../../services';
import { pendingNotices as pending } from './tables';
import { writeNotices, type Draft, type Pairs } from './writeNotices';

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

export async function writeOrDefer(
  { db, beforeReplying }: Context,
  draft: Draft,
  pairs: Pairs,
): Promise<void> {
  const length = Math.ceil(pairs.recipientIds.length / NOTICES_AT_ONCE);
  if (length <= 1 || !beforeReplying) return writeNotices(db, draft, pairs);

  const parts = Array.from({ length }, (_, index) => {
    const range = [index * NOTICES_AT_ONCE, (index + 1) * NOTICES_AT_ONCE];
    const recipientIds = pairs.recipientIds.slice(...range);
    return { id: randomUUID(), draft, recipientIds, subjectIds: pairs.subjectIds.slice(...range) };
  });
  await db.insert(pending).values(parts);
  beforeReplying(writing(parts));
}

/** Finishes what a crash cut short. */
export const writePendingNotices: Job = async (services, stopping) => {
  const parts = await services.database.connection((db) =>
    db.select({ id: pending.id }).from(pending),
  );
  if (parts.length > 0) await writing(parts)(services, stopping);
};
