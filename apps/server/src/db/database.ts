import { DrizzleQueryError, type SQL } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';

import type { BlobStore } from './blobs/store';
import type { TakeBytes } from './selectBytes';

/** One connection. It is the same object each time it is lent, so statements stay prepared on it. */
export interface Db extends Omit<NodePgDatabase, 'transaction'> {
  /**
   * Goes on without waiting for one statement, so that it shares a round trip with what follows,
   * or with the commit. Later statements see what it wrote, and the work fails if it does.
   */
  enqueue(statement: Promise<unknown>): void;
  /** Tells a channel's listeners, in every process, once the work is committed. */
  notify(channel: string, payload: string): void;
  /** Runs a query for one column of large `bytea`s, and hands over each row's as it arrives. */
  selectBytes(select: SQL, take: TakeBytes): Promise<void>;
}

export interface Listener {
  onMessage: (payload: string) => void;
  /** The connection is gone, and messages may have been missed. Listen again to resume. */
  onDrop: () => void;
}

/**
 * Lends connections. Operations are handed a `Db` and never this, so none can ask for a second
 * connection while it holds one, which would hang the embedded database.
 */
export interface Database {
  /** How many it can lend at once. */
  connections: number;
  /** Lends a connection outside any transaction: each statement commits by itself. */
  connection: <T>(work: (db: Db) => Promise<T>) => Promise<T>;
  /** Commits when `work` returns, and rolls back when it throws. */
  transaction: <T>(work: (db: Db) => Promise<T>) => Promise<T>;
  listen(channel: string, listener: Listener): Promise<void>;
  /** Holds the blobs of a database that is too slow for them, as the embedded one is. */
  blobFolder?: BlobStore;
  /** Copies the data aside, where the product holds the files. Call it while holding a connection. */
  keepCopy?(name: string): Promise<void>;
  close(): Promise<void>;
}

/** The database can't be reached for now. Requests answer 503. */
export class DatabaseUnavailable extends Error {}

interface DriverError extends Error {
  code?: string;
  constraint?: string;
  severity?: string;
}

/** Takes off Drizzle's wrapper, whose message holds the query's parameters. */
export function driverError(error: unknown): DriverError {
  return (error instanceof DrizzleQueryError ? error.cause : error) as DriverError;
}
