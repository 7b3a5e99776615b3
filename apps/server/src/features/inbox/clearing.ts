import { DAY, shiftInstant } from '@office/core/common';
import { inArray, lt } from 'drizzle-orm';

import type { Job } from '../../services';
import { notices } from '../notices';

const KEPT_MS = 90 * DAY;
/** Keeps a run short: the embedded database answers nobody else meanwhile. */
const MOST_IN_A_RUN = 5000;

export const clearOldNotices: Job = ({ database, clock }) =>
  database.connection(async (db) => {
    const old = db
      .select({ id: notices.id })
      .from(notices)
      .where(lt(notices.createdAt, shiftInstant(clock(), -KEPT_MS)))
      .limit(MOST_IN_A_RUN)
      .for('update', { skipLocked: true });
    await db.delete(notices).where(inArray(notices.id, old));
  });
