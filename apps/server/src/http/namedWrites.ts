import type { Db } from '../db/database';

/** A write that its sender has named, so as to recognize the live events that it causes. */
export interface NamedWrite {
  sessionId: string;
  writeId: string;
}

/** The write that each lent connection is carrying out. */
export const namedWrites = new WeakMap<Db, NamedWrite>();

export async function underName<Result>(
  db: Db,
  name: NamedWrite | undefined,
  write: () => Promise<Result>,
): Promise<Result> {
  if (name) namedWrites.set(db, name);
  try {
    return await write();
  } finally {
    namedWrites.delete(db);
  }
}
