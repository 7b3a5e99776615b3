import { lte } from 'drizzle-orm';

import type { Job } from '../../services';
import { endExpiredSessions } from './sessions';
import { attempts, emailCodes, passkeyChallenges, removedSessions, signInLinks } from './tables';

export const clearExpired: Job = ({ database, clock }) =>
  database.connection(async (db) => {
    const now = clock();
    for (const table of [emailCodes, signInLinks, attempts, passkeyChallenges, removedSessions]) {
      await db.delete(table).where(lte(table.expiresAt, now));
    }
    await endExpiredSessions({ db, now });
  });
