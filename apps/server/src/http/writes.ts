import { changedFields, isEmpty } from '@office/core/common';
import { and, eq, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

import type { Db } from '../db/database';
import { conflict } from './refusal';

/**
 * For a create whose insert found its client-made id taken. It passes when the stored row is the
 * caller's own: the request is then a retry, to be answered with what is stored.
 */
export async function assertRetry(
  db: Db,
  table: PgTable & { id: PgColumn },
  id: string,
  isOwn: SQL | undefined,
): Promise<void> {
  if ((await db.$count(table, and(eq(table.id, id), isOwn))) === 0) {
    throw conflict('id_taken', 'This id belongs to something else.');
  }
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
