import { eq, sql } from 'drizzle-orm';
import type { LockStrength } from 'drizzle-orm/pg-core';

import type { KeyedTable } from './columns';
import type { Db } from './database';
import { preparedForEach, type Slots } from './prepared';

/** Whatever is read after this call is read under the lock, which lasts until the transaction ends. */
type RowLock = (db: Db, table: KeyedTable, id: string) => void;

function rowLock(strength: LockStrength): RowLock {
  const select = preparedForEach((db, { id }: Slots<{ id: string }>, table: KeyedTable) =>
    db.select({ id: table.id }).from(table).where(eq(table.id, id)).for(strength),
  );
  return (db, table, id) => db.enqueue(select(db, { id }, table));
}

/** Makes a row's writers take turns. */
export const lockRow = rowLock('no key update');

/** Only keeps a row from being deleted, and holds up no writer. */
export const keepRow = rowLock('key share');

/** Makes all transactions that give the same name take turns, on every server. */
export async function lockByName(db: Db, name: string): Promise<void> {
  await db.execute(sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`);
}
