import pg from 'pg';
import { vi } from 'vitest';

/** How many statements reach the database's driver while `work` runs. */
export async function countStatements(work) {
  const query = vi.spyOn(pg.Client.prototype, 'query');
  try {
    await work();
    return query.mock.calls.length;
  } finally {
    query.mockRestore();
  }
}
