import { getTableName, sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';

import type { Db } from './database';
import { someRowsOf } from './shortTransactions';

// A cascade is one statement, however many rows it takes along. This does the same work in parts,
// from the leaves up. It follows the database's own foreign keys, so it knows of every table.

/** Deleting a row costs one step, and one more for each foreign key that points at its table. */
export const STEPS_AT_ONCE = 2000;

/** Deletes one transaction's worth of some table's rows. Gives whether any may remain. */
type DeletePart = (db: Db) => Promise<boolean>;

/** Its columns are quoted, and joined by commas. */
type ForeignKey = Record<'child' | 'columns' | 'parent' | 'parentColumns', string> & {
  onDelete: 'cascade' | 'set null' | 'refuse';
};

async function listForeignKeys(db: Db): Promise<ForeignKey[]> {
  const namesOf = (table: SQL, columns: SQL): SQL => sql`(
    select string_agg(quote_ident(attname), ', ' order by array_position(${columns}, attnum))
    from pg_attribute where attrelid = ${table} and attnum = any(${columns}))`;
  // In the order that they were made, which is the order that cascades fire in.
  const { rows } = await db.execute<ForeignKey>(sql`
    select conrelid::regclass::text as child, ${namesOf(sql`conrelid`, sql`conkey`)} as columns,
      confrelid::regclass::text as parent, ${namesOf(sql`confrelid`, sql`confkey`)} as "parentColumns",
      case confdeltype when 'c' then 'cascade' when 'n' then 'set null' else 'refuse' end as "onDelete"
    from pg_constraint
    where contype = 'f' and connamespace = quote_ident(current_schema())::regnamespace
    order by oid`);
  return rows;
}

function partsBelow(keys: ForeignKey[], table: string, which: SQL): DeletePart[] {
  const keysTo = (name: string): ForeignKey[] => keys.filter(({ parent }) => parent === name);

  return keysTo(table).flatMap(({ child, columns, parentColumns, onDelete }) => {
    if (onDelete !== 'cascade') return [];
    const belongs = sql`(${sql.raw(columns)}) in (
      select ${sql.raw(parentColumns)} from ${sql.raw(table)} where ${which})`;
    const below = partsBelow(keys, child, belongs);
    // Such rows may have to go together, as a department does with those under it.
    if (keysTo(child).some((key) => key.onDelete === 'refuse')) return below;

    const most = Math.ceil(STEPS_AT_ONCE / (1 + keysTo(child).length));
    const deletion = sql`delete from ${sql.raw(child)} where ${someRowsOf(sql.raw(child), belongs, most)}`;
    return [...below, async (db: Db) => (await db.execute(deletion)).rowCount === most];
  });
}

/** Repeat each of these in turn until it is done. Deleting the rows themselves is then quick. */
export async function cascadeInParts(db: Db, table: PgTable, which: SQL): Promise<DeletePart[]> {
  return partsBelow(await listForeignKeys(db), getTableName(table), which);
}
