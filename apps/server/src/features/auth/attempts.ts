import { shiftInstant } from '@office/core/common';
import { and, eq, gt, sql } from 'drizzle-orm';

import type { Context } from '../../http/context';
import { tooMany } from '../../http/refusal';
import { digest } from '../../secrets';
import { attempts } from './tables';

export interface AttemptLimit {
  name: string;
  most: number;
  windowMs: number;
  message: string;
}

function keyOf(limit: AttemptLimit, subject: string): string {
  return digest(`${limit.name} ${subject}`);
}

/** Holds a lock until the transaction ends, so that tries made at once are counted one by one. */
export async function assertUnderLimit(
  { db, now }: Context,
  limit: AttemptLimit,
  subject: string,
): Promise<void> {
  const key = keyOf(limit, subject);
  await db.execute(sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`);
  const made = await db.$count(attempts, and(eq(attempts.key, key), gt(attempts.expiresAt, now)));
  if (made >= limit.most) throw tooMany(limit.message);
}

export async function countAttempt(
  { db, now }: Context,
  limit: AttemptLimit,
  subject: string,
): Promise<void> {
  await db
    .insert(attempts)
    .values({ key: keyOf(limit, subject), expiresAt: shiftInstant(now, limit.windowMs) });
}

/** For a limit that every try counts against, whatever comes of it. */
export async function spendAttempt(
  context: Context,
  limit: AttemptLimit,
  subject: string,
): Promise<void> {
  await assertUnderLimit(context, limit, subject);
  await countAttempt(context, limit, subject);
}
