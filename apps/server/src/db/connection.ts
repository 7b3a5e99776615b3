import { setImmediate as nextTurn } from 'node:timers/promises';

import type { DrizzleConfig } from 'drizzle-orm';

import type { Database, Db } from './database';

export interface Connection extends Pick<Database, 'transaction'> {
  db: Db;
}

/** Puts Drizzle and transactions over one driver connection, which its caller holds alone. */
export function connectionOver(
  drizzle: (config: DrizzleConfig) => Db,
  run: (statement: string) => Promise<unknown>,
  beforeStatement?: () => void,
): Connection {
  let isRollingBack = false;
  // When one branch of a `Promise.all` fails, the others run on, and their later statements
  // would commit by themselves. The logger is Drizzle's one hook before every statement.
  function logQuery(): void {
    if (isRollingBack) throw new Error('The transaction has already failed');
    beforeStatement?.();
  }
  const db = drizzle({ casing: 'snake_case', logger: { logQuery } });

  async function rollBack(): Promise<void> {
    isRollingBack = true;
    try {
      await run('rollback');
    } finally {
      await nextTurn();
      isRollingBack = false;
    }
  }

  return {
    db,
    async transaction(work) {
      try {
        beforeStatement?.();
        const [, result] = await Promise.all([run('begin'), work(db)]);
        await run('commit');
        return result;
      } catch (error) {
        await rollBack();
        throw error;
      }
    },
  };
}
