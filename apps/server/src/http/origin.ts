import type { Db } from '../db/database';

/** A write that its sender has named, so as to recognize the live events that it causes. */
export interface Origin {
  sessionId: string;
  writeId: string;
}

/** The write that each lent connection is carrying out. */
export const origins = new WeakMap<Db, Origin>();
