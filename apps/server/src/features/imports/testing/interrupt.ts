import { onTestFinished } from 'vitest';

import { DatabaseUnavailable } from '../../../db/database';

/** Cuts a request short after the first of its transactions that adds rows to a table. */
export async function failOnceRowsArrive({ services: { database } }, table) {
  const count = () => database.connection((db) => db.$count(table));
  const { transaction } = database;
  const restore = () => void (database.transaction = transaction);
  const before = await count();
  database.transaction = async (work) => {
    const result = await transaction(work);
    if ((await count()) === before) return result;
    restore();
    throw new DatabaseUnavailable();
  };
  onTestFinished(restore);
}
