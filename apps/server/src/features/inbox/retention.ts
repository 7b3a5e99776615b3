import { DAY, shiftInstant } from '@office/core/common';
import { inArray, lt, lte, type SQL } from 'drizzle-orm';

import type { Db } from '../../db/database';
import { inShortTransactions } from '../../db/shortTransactions';
import type { Job } from '../../services';
import { notices, NOTICES_AT_ONCE } from '../notices';

const KEPT_MS = 90 * DAY;

/** One transaction's worth of the notices that meet a condition. Any that are in use are left. */
function partOf(db: Db, which: SQL): SQL {
  const part = db
    .select({ id: notices.id })
    .from(notices)
    .where(which)
    .limit(NOTICES_AT_ONCE)
    .for('update', { skipLocked: true });
  return inArray(notices.id, part);
}

function wasFull({ rowCount }: { rowCount: number | null }): boolean {
  return rowCount === NOTICES_AT_ONCE;
}

export const clearOldNotices: Job = ({ database, clock }, stopping) => {
  const isOld = lt(notices.createdAt, shiftInstant(clock(), -KEPT_MS));
  return inShortTransactions(
    database,
    (db) => db.delete(notices).where(partOf(db, isOld)).then(wasFull),
    stopping,
  );
};

/** For a server that sends no mail. Otherwise they would all go out on the day that SMTP is set. */
export const leaveNoticesUnmailed: Job = ({ database, clock }, stopping) => {
  const isDue = lte(notices.mailAt, clock());
  return inShortTransactions(
    database,
    (db) => db.update(notices).set({ mailAt: null }).where(partOf(db, isDue)).then(wasFull),
    stopping,
  );
};
