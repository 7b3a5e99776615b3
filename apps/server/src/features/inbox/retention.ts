import { DAY, shiftInstant } from '@office/core/common';
import { lt, lte } from 'drizzle-orm';

import { inShortTransactions, someRowsOf } from '../../db/shortTransactions';
import type { Job } from '../../services';
import { notices, NOTICES_AT_ONCE } from '../notices';

const KEPT_MS = 90 * DAY;

function wasFull({ rowCount }: { rowCount: number | null }): boolean {
  return rowCount === NOTICES_AT_ONCE;
}

export const clearOldNotices: Job = ({ database, clock }, stopping) => {
  const isOld = lt(notices.createdAt, shiftInstant(clock(), -KEPT_MS));
  const part = someRowsOf(notices, isOld, NOTICES_AT_ONCE);
  return inShortTransactions(
    database,
    (db) => db.delete(notices).where(part).then(wasFull),
    stopping,
  );
};

/** For a server that sends no mail. Otherwise they would all go out on the day that SMTP is set. */
export const leaveNoticesUnmailed: Job = ({ database, clock }, stopping) => {
  const part = someRowsOf(notices, lte(notices.mailAt, clock()), NOTICES_AT_ONCE);
  return inShortTransactions(
    database,
    (db) => db.update(notices).set({ mailAt: null }).where(part).then(wasFull),
    stopping,
  );
};
