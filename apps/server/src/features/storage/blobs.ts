import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';

import { MINUTE, shiftInstant } from '@office/core/common';
import { and, eq, isNotNull, isNull, lte, sql, type SQL } from 'drizzle-orm';

import { blobs, blobStoreOf, type Chunks } from '../../db/blobs';
import type { Database, Db } from '../../db/database';
import { someRowsOf } from '../../db/shortTransactions';
import { isAnyOf, onlyRow } from '../../db/sql';
import type { MemberRequestContext } from '../../http/context';
import { LONGEST_UPLOAD_MS } from '../../http/upload';
import type { Job, Services } from '../../services';
import { addToTotal, takeFromTotal } from './totals';

// Bytes can't be part of a transaction. So a blob is written first, and is due to be discarded until
// a transaction keeps it. Discarding only marks it, and its bytes are swept after the commit.

const UNKEPT_FOR_MS = LONGEST_UPLOAD_MS + 10 * MINUTE;
const AT_ONCE = new Date(0).toISOString();
const SWEPT_TOGETHER = 20;
const DISCARDED_TOGETHER = 1000;

export interface StoredBlob {
  id: string;
  size: number;
}

export type WriteBlob = (chunks: Chunks) => Promise<StoredBlob>;

function sizeOf(some: { size: number }[]): number {
  return some.reduce((sum, { size }) => sum + size, 0);
}

/** Erases some of the discarded blobs that meet a condition. Gives whether more may remain. */
async function sweepSome(database: Database, which: SQL): Promise<boolean> {
  const due = await database.connection(async (db) =>
    db
      .select({ id: blobs.id })
      .from(blobs)
      .where(and(isNotNull(blobs.discardAt), which))
      .limit(SWEPT_TOGETHER),
  );
  const ids = due.map(({ id }) => id);
  if (ids.length === 0 || !(await blobStoreOf(database).remove(ids))) return false;

  await database.transaction(async (db) => {
    const swept = await db.delete(blobs).where(isAnyOf(blobs.id, ids)).returning();
    for (const orgId of new Set(swept.map((blob) => blob.orgId).sort())) {
      await takeFromTotal(db, orgId, sizeOf(swept.filter((blob) => blob.orgId === orgId)));
    }
  });
  return ids.length === SWEPT_TOGETHER;
}

export const sweepBlobs: Job = async ({ database, clock }, stopping) => {
  while (!stopping?.aborted && (await sweepSome(database, lte(blobs.discardAt, clock())))) {
    await nextTurn();
  }
};

/** Lets `work` write blobs, outside any transaction. Those that it does not keep are erased. */
export async function withNewBlobs<T>(
  { database, clock }: Services,
  orgId: string,
  work: (write: WriteBlob) => Promise<T>,
): Promise<T> {
  const ids: string[] = [];

  const write: WriteBlob = async (chunks) => {
    const blob = { id: randomUUID(), size: 0 };
    async function* counted(): AsyncGenerator<Uint8Array> {
      for await (const chunk of chunks) {
        blob.size += chunk.length;
        yield chunk;
      }
    }

    const discardAt = shiftInstant(clock(), UNKEPT_FOR_MS);
    await database.connection(async (db) => db.insert(blobs).values({ ...blob, orgId, discardAt }));
    ids.push(blob.id);
    await blobStoreOf(database).write(blob.id, counted());
    return blob;
  };

  // What can't be erased now falls due for `sweepBlobs`.
  return work(write).finally(() => sweepSome(database, isAnyOf(blobs.id, ids)).catch(() => false));
}

/** Call it last in the transaction that stores what uses them. Refuses what there is no room for. */
export async function keepBlobs(context: MemberRequestContext, kept: StoredBlob[]): Promise<void> {
  for (const { id, size } of kept) {
    await context.db
      .update(blobs)
      .set({ size, discardAt: null })
      .where(eq(blobs.id, id))
      .returning({ id: blobs.id })
      .then(onlyRow);
  }
  await addToTotal(context, sizeOf(kept));
}

/** Gives how many. */
async function discard(db: Db, which: SQL): Promise<number | null> {
  return (await db.update(blobs).set({ discardAt: AT_ONCE }).where(which)).rowCount;
}

export async function discardBlobs(db: Db, ids: string[]): Promise<void> {
  if (ids.length > 0) await discard(db, isAnyOf(blobs.id, ids));
}

/** Discards one transaction's worth of an organization's blobs. Gives whether any may remain. */
export async function discardSomeBlobsOf(db: Db, orgId: string): Promise<boolean> {
  const isKept = sql`${eq(blobs.orgId, orgId)} and ${isNull(blobs.discardAt)}`;
  return (await discard(db, someRowsOf(blobs, isKept, DISCARDED_TOGETHER))) === DISCARDED_TOGETHER;
}
