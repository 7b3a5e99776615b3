import { GIGABYTE, type StorageUse } from '@office/core/files';
import { eq, sql } from 'drizzle-orm';

import { blobs } from '../../db/blobs';
import type { Db } from '../../db/database';
import { subquery } from '../../db/sql';
import type { MemberRequestContext } from '../../http/context';
import { conflict } from '../../http/refusal';
import { storageTotals as totals } from './tables';

/** What is discarded no longer counts, though it stays in the total until it is swept. */
export async function getStorageUse({
  db,
  caller: { orgId },
  config,
}: MemberRequestContext): Promise<StorageUse> {
  const discarded = subquery(sql`select coalesce(sum(${blobs.size}), 0) from ${blobs}
    where ${blobs.orgId} = ${orgId} and ${blobs.discardAt} is not null`);
  const [total] = await db
    .select({ used: sql`${totals.size} - ${discarded}`.mapWith(Number) })
    .from(totals)
    .where(eq(totals.orgId, orgId));
  return { used: total?.used ?? 0, limit: Math.floor(config.storageLimitGb * GIGABYTE) };
}

export async function assertRoomFor(context: MemberRequestContext, size: number): Promise<void> {
  const { used, limit } = await getStorageUse(context);
  if (used + size <= limit) return;
  throw conflict(
    'storage_full',
    `An organization’s files may take at most ${context.config.storageLimitGb} GB. Remove some, or ask whoever runs the server for more.`,
  );
}

/** Locks the total, so that two uploads can't share the last room. Lock nothing else after it. */
export async function addToTotal(context: MemberRequestContext, size: number): Promise<void> {
  await context.db
    .insert(totals)
    .values({ orgId: context.caller.orgId, size })
    .onConflictDoUpdate({ target: totals.orgId, set: { size: sql`${totals.size} + ${size}` } });
  await assertRoomFor(context, 0);
}

export async function takeFromTotal(db: Db, orgId: string, size: number): Promise<void> {
  await db
    .update(totals)
    .set({ size: sql`${totals.size} - ${size}` })
    .where(eq(totals.orgId, orgId));
}
