import { getTableColumns, getTableName, sql, type Column, type SQL } from 'drizzle-orm';

import type { KeyedTable } from './columns';
import type { Db } from './database';
import { prepared, type Fields } from './prepared';

type Insert = (db: Db, row: Fields) => Promise<unknown[]>;
type NamedColumn = [name: string, column: Column];

/** One statement for each table and set of given columns, so that the others take their defaults. */
const inserts = new Map<string, Insert>();

// A bare placeholder hands null to the column's encoder, which fails on it or makes it JSON's null.
function slotFor([name, column]: NamedColumn): [string, SQL] {
  const mapToDriverValue = (value: unknown): unknown =>
    value === null ? null : column.mapToDriverValue(value);
  return [name, sql`${sql.param(sql.placeholder(name), { mapToDriverValue })}`];
}

function insertOf(table: KeyedTable, given: NamedColumn[]): Insert {
  return prepared((db) =>
    db
      .insert(table)
      .values(Object.fromEntries(given.map(slotFor)))
      .onConflictDoNothing({ target: table.id })
      .returning({ id: table.id }),
  );
}

/** Stores a row, and gives false when its id is taken. Fields that are no column are passed over. */
export async function insertIfNew(db: Db, table: KeyedTable, row: Fields): Promise<boolean> {
  const columns = Object.entries<Column>(getTableColumns(table));
  const given = columns.filter(([name]) => row[name] !== undefined);
  const key = [getTableName(table), ...given.map(([name]) => name)].join();
  const insert = inserts.get(key) ?? insertOf(table, given);
  inserts.set(key, insert);
  return (await insert(db, row)).length > 0;
}
