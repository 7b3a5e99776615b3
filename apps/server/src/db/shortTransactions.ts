import { setTimeout as pause } from 'node:timers/promises';

import type { Database, Db } from './database';

/** For the requests that have waited meanwhile. */
export const PAUSE_BETWEEN_PARTS_MS = 20;

/**
 * Does long work part by part, until `part` says that none is left. The embedded database answers
 * nobody during a transaction, and never yields by itself, so there each is preceded by a pause.
 */
export async function inShortTransactions(
  database: Database,
  part: (db: Db) => Promise<boolean>,
  stopping?: AbortSignal,
): Promise<void> {
  let tookMs = Infinity;
  for (let remains = true; remains && !stopping?.aborted;) {
    if (database.connections === 1) await pause(Math.min(tookMs, PAUSE_BETWEEN_PARTS_MS));
    const began = performance.now();
    remains = await database.transaction(part);
    tookMs = performance.now() - began;
  }
}
