import type { Session } from '@office/core/auth';
import { DAY, MINUTE, shiftInstant } from '@office/core/common';
import { eq, lte, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { Db } from '../../db/database';
import type { Context } from '../../http/context';
import { digest, randomToken } from '../../secrets';
import { closeSessionStreams } from '../live';
import { sessions } from './tables';

const SESSION_MS = 30 * DAY;

export async function startSession({ db, now }: Context, accountId: string): Promise<Session> {
  const token = randomToken();
  const expiresAt = shiftInstant(now, SESSION_MS);
  await db.insert(sessions).values({ id: digest(token), accountId, expiresAt });
  return { token, expiresAt };
}

/** Whether a row of `sessions` was last extended a minute ago or more. So reads seldom write. */
export function isDueForExtension(now: SQLWrapper): SQL<boolean> {
  const life = sql.raw(`interval '${(SESSION_MS - MINUTE) / MINUTE} minutes'`);
  return sql`${sessions.expiresAt} <= ${now}::timestamptz + ${life}`;
}

/** Counts a session's life from this use. */
export async function extendSession({ db, now }: Context, id: string): Promise<void> {
  const expiresAt = shiftInstant(now, SESSION_MS);
  await db.update(sessions).set({ expiresAt }).where(eq(sessions.id, id));
}

async function endWhere(db: Db, condition: SQL): Promise<void> {
  const ended = await db.delete(sessions).where(condition).returning({ id: sessions.id });
  closeSessionStreams(
    db,
    ended.map(({ id }) => id),
  );
}

export function endSession(db: Db, id: string): Promise<void> {
  return endWhere(db, eq(sessions.id, id));
}

/** For a device that has already forgotten its token, and kept only this. */
export function revokeSession(db: Db, tokenHash: string): Promise<void> {
  return endSession(db, Buffer.from(tokenHash, 'hex').toString('base64url'));
}

export function endSessions(db: Db, accountId: string): Promise<void> {
  return endWhere(db, eq(sessions.accountId, accountId));
}

export function endExpiredSessions({ db, now }: Context): Promise<void> {
  return endWhere(db, lte(sessions.expiresAt, now));
}
