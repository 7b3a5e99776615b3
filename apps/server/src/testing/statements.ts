import { PGlite } from '@electric-sql/pglite';
import pg from 'pg';
import { vi } from 'vitest';

import { onPostgres } from './database';

/** How many statements reach the database's driver while `work` runs. */
export async function countStatements(work) {
  const query = vi.spyOn((onPostgres ? pg.Client : PGlite).prototype, 'query');
  try {
    await work();
    return query.mock.calls.length;
  } finally {
    query.mockRestore();
  }
}
