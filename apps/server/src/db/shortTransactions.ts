import { setTimeout as pause } from 'node:timers/promises';

import { Mutex } from 'async-mutex';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';

import type { Job } from '../services';
import type { Database, Db } from './database';

/** For the requests that have waited meanwhile. */
export const PAUSE_BETWEEN_PARTS_MS = 20;

const turns = new Mutex();

/**
 * For a piece of long work on the embedded database, which answers nobody meanwhile and never yields
 * by itself. A pause comes before each piece, however many such works are under way.
 */
export function afterOthers<T>(
  piece: () => Promise<T>,
  pauseMs = PAUSE_BETWEEN_PARTS_MS,
): Promise<T> {
  return turns.runExclusive(() => pause(pauseMs).then(piece));
}

/** Does long work part by part, until `part` says that none is left. */
export async function inShortTransactions(
  database: Database,
  part: (db: Db) => Promise<boolean>,
  stopping?: AbortSignal,
): Promise<void> {
  let pauseMs = PAUSE_BETWEEN_PARTS_MS;
  async function doPart(): Promise<boolean> {
    const began = performance.now();
    const remains = await database.transaction(part);
    pauseMs = Math.min(performance.now() - began, PAUSE_BETWEEN_PARTS_MS);
    return remains;
  }

  for (let remains = true; remains && !stopping?.aborted;) {
    remains = await (database.connections === 1 ? afterOthers(doPart, pauseMs) : doPart());
  }
}

/** A condition that picks one part's worth of a table's rows. It leaves any that are in use. */
export function someRowsOf(table: SQLWrapper, which: SQL, most: number): SQL {
  return sql`ctid = any(array(
    select ctid from ${table} where ${which} limit ${most} for update skip locked))`;
}

/**
 * The job for a table in which a huge write leaves the parts that it has yet to do. Each is taken
 * out and done in one transaction. The request runs this before it replies, and as one of the
 * server's jobs it finishes what a crash cut short.
 */
export function doingPendingParts<Table extends PgTable>(
  table: Table,
  doPart: (db: Db, part: Table['$inferSelect']) => Promise<unknown>,
  which = sql`true`,
): Job {
  async function doNext(db: Db): Promise<boolean> {
    const [part] = await db
      .delete(table)
      .where(someRowsOf(table, which, 1))
      .returning();
    if (part) await doPart(db, part);
    return part !== undefined;
  }
  return ({ database }, stopping) => inShortTransactions(database, doNext, stopping);
}
