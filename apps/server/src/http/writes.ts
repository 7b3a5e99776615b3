import { changedFields, isEmpty } from '@office/core/common';
import { and, eq, getTableColumns, sql, type Column, type SQL } from 'drizzle-orm';

import type { KeyedTable } from '../db/columns';
import type { Db } from '../db/database';
import { insertIfNew } from '../db/insert';
import { conflict, type Refusal } from './refusal';

export function idTaken(): Refusal {
  return conflict('id_taken', 'This id belongs to something else.');
}

/** For a client-made id that is taken. It passes when the stored row is the caller's own. */
export async function assertRetry(
  db: Db,
  table: KeyedTable,
  id: string,
  isOwn: SQL | undefined,
): Promise<void> {
  if ((await db.$count(table, and(eq(table.id, id), isOwn))) === 0) throw idTaken();
}

/**
 * Stores a row under its client-made id. Gives false when one with the same id and `ownership` is
 * there already: the request is then a retry, to be answered with what is stored.
 */
export async function createOnce<Table extends KeyedTable>(
  db: Db,
  table: Table,
  ownership: (keyof Table['$inferInsert'] & string)[],
  row: Table['$inferInsert'] & { id: string },
): Promise<boolean> {
  if (await insertIfNew(db, table, row)) return true;
  const columns = getTableColumns(table) as Record<keyof typeof row, Column>;
  const isOwn = and(...ownership.map((name) => eq(columns[name], row[name])));
  await assertRetry(db, table, row.id, isOwn);
  return false;
}

/** What an edit changes. A stale version is refused, unless the edit's values are already stored. */
export function freshChanges<Edit extends { version?: number }>(
  stored: { [Field in keyof Edit]?: unknown } & { version: number },
  { version = stored.version, ...edit }: Edit,
): Partial<Omit<Edit, 'version'>> {
  const changes = changedFields<Omit<Edit, 'version'>>(stored, edit);
  if (version !== stored.version && !isEmpty(changes)) {
    throw conflict('conflict', 'Someone else changed this while you were editing.');
  }
  return changes;
}

/** For a statement that edits many rows, or one that it has not read. */
export function nextVersion({ version }: { version: Column }): SQL {
  return sql`${version} + 1`;
}
