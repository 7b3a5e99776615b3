import { DAY, shiftInstant } from '@office/core/common';
import { inArray, lt, type SQL } from 'drizzle-orm';

import type { Db } from '../../db/database';
import type { Job } from '../../services';
import { notices } from '../notices';

const KEPT_MS = 90 * DAY;
/** Keeps a run short: the embedded database answers nobody else meanwhile. */
const MOST_IN_A_RUN = 5000;

/** One run's worth of the notices that meet a condition. Any that are in use wait for the next. */
export function batchOf(db: Db, which: SQL): SQL {
  const batch = db
    .select({ id: notices.id })
    .from(notices)
    .where(which)
    .limit(MOST_IN_A_RUN)
    .for('update', { skipLocked: true });
  return inArray(notices.id, batch);
}

export const clearOldNotices: Job = async ({ database, clock }) => {
  const isOld = lt(notices.createdAt, shiftInstant(clock(), -KEPT_MS));
  await database.connection((db) => db.delete(notices).where(batchOf(db, isOld)));
};
