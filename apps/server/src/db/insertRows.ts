import { getTableColumns, sql, type Column } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';

import type { Db } from './database';

function jsonValueOf(given: unknown, column: Column): unknown {
  const value = column.dataType === 'custom' ? column.mapToDriverValue(given) : given;
  return value instanceof Uint8Array ? `\\x${Buffer.from(value).toString('hex')}` : value;
}

/**
 * Sends rows as one JSON parameter, which is many times faster than a parameter for each value.
 * A column takes its default only if no row names it. Fields that are no column are passed over.
 */
export async function insertRows<Table extends PgTable>(
  db: Db,
  table: Table,
  rows: Table['$inferInsert'][],
): Promise<void> {
  const given = Object.entries(getTableColumns(table))
    .filter(([key]) => rows.some((row) => key in row))
    .map(([key, column]) => [key, toSnakeCase(column.name), column] as const);
  if (given.length === 0) return;
  const records = rows.map((row: Record<string, unknown>) =>
    Object.fromEntries(given.map(([key, name, column]) => [name, jsonValueOf(row[key], column)])),
  );
  const names = sql.join(
    given.map(([, name]) => sql.identifier(name)),
    sql`, `,
  );
  await db.execute(sql`insert into ${table} (${names}) select ${names}
    from json_populate_recordset(null::${table}, ${JSON.stringify(records)}::text::json)`);
}
