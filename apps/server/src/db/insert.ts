import { getTableColumns, sql, type Column } from 'drizzle-orm';

import type { KeyedTable } from './columns';
import type { Db } from './database';
import { preparedForEach, type Fields } from './prepared';

function forEachColumn(
  table: KeyedTable,
  valueOf: (name: string, column: Column) => unknown,
): Fields {
  const columns = Object.entries<Column>(getTableColumns(table));
  return Object.fromEntries(columns.map(([name, column]) => [name, valueOf(name, column)]));
}

const insertRow = preparedForEach((db, _slots: object, table: KeyedTable) =>
  db
    .insert(table)
    .values(forEachColumn(table, (name) => sql.placeholder(name)))
    .onConflictDoNothing({ target: table.id })
    .returning({ id: table.id }),
);

/** Stores a row, and gives false when its id is taken. Fields that are no column are passed over. */
export async function insertIfNew(db: Db, table: KeyedTable, row: Fields): Promise<boolean> {
  const values = forEachColumn(table, (name, column) => row[name] ?? column.default ?? null);
  return (await insertRow(db, values, table)).length > 0;
}
