import { eq } from 'drizzle-orm';

import type { Db } from '../../db/database';
import { Refusal } from '../../http/refusal';
import { dropMailTo } from '../../mail/queue';
import { addressOf } from './addresses';
import { endSessions } from './sessions';
import { removedSessions, sessions } from './tables';

/** Ends the sessions of an account whose member is leaving, and drops the mail that waits for it. */
export async function shutOut(
  db: Db,
  accountId: string,
  { wasRemoved }: { wasRemoved: boolean },
): Promise<void> {
  if (wasRemoved) {
    const { id, expiresAt } = sessions;
    await db
      .insert(removedSessions)
      .select(db.select({ id, expiresAt }).from(sessions).where(eq(sessions.accountId, accountId)));
  }
  await endSessions(db, accountId);
  await dropMailTo(db, await addressOf(db, accountId));
}

export async function assertNotRemoved(db: Db, sessionId: string): Promise<void> {
  if ((await db.$count(removedSessions, eq(removedSessions.id, sessionId))) === 0) return;
  throw new Refusal(401, 'removed', 'An administrator removed you from your organization.');
}
