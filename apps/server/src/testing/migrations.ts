import { onTestFinished } from 'vitest';

import { openBlankDatabase } from './database';

export const migration = (id, ...statements) => ({ id, hash: `hash of ${id}`, statements });

export const rowsOf = (database, query) =>
  database.connection(async (db) => (await db.execute(query)).rows);

export async function blankForTest() {
  const database = await openBlankDatabase();
  onTestFinished(database.close);
  return database;
}
