import { shiftInstant } from '@office/core/common';
import { and, eq, gt } from 'drizzle-orm';

import type { Db } from '../../db/database';
import { lockByName } from '../../db/locks';
import { onlyRow } from '../../db/sql';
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

/** Makes whatever issues or spends an address's codes and links take turns. */
export function lockAddress({ db }: Context, email: string): Promise<void> {
  return lockByName(db, digest(email));
}

/** Holds a lock until the transaction ends, so that tries made at once are counted one by one. */
export async function isAtLimit(
  { db, now }: Context,
  limit: AttemptLimit,
  subject: string,
): Promise<boolean> {
  const key = keyOf(limit, subject);
  await lockByName(db, key);
  const made = await db.$count(attempts, and(eq(attempts.key, key), gt(attempts.expiresAt, now)));
  return made >= limit.most;
}

export async function assertUnderLimit(
  context: Context,
  limit: AttemptLimit,
  subject: string,
): Promise<void> {
  if (await isAtLimit(context, limit, subject)) throw tooMany(limit.message);
}

/** Gives the attempt's id. */
export async function countAttempt(
  { db, now }: Context,
  limit: AttemptLimit,
  subject: string,
): Promise<string> {
  const counted = await db
    .insert(attempts)
    .values({ key: keyOf(limit, subject), expiresAt: shiftInstant(now, limit.windowMs) })
    .returning({ id: attempts.id });
  return onlyRow(counted).id;
}

export async function refundAttempt(db: Db, id: string): Promise<void> {
  await db.delete(attempts).where(eq(attempts.id, id));
}
