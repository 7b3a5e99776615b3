import { changedFields, isEmpty } from '@office/core/common';
import { eq, getTableName, gt, sql } from 'drizzle-orm';

import type { KeyedTable } from './columns';
import type { Db } from './database';
import type { Fields } from './prepared';

export const REBUILDS_TABLE = 'applied_rebuilds';
const applied = sql.identifier(REBUILDS_TABLE);
const BATCH_ROWS = 200;

/** Raise it when `fold` or `searchForm` changes. Every rebuild then runs. */
export const FOLD_VERSION = 3;

/**
 * Computes anew what JavaScript stores beside the data, which a migration's SQL can't. It also runs
 * after every restore, so a second run must change nothing.
 */
export interface Rebuild {
  name: string;
  /** Raise it when the same data would give other values. */
  version: number;
  run(db: Db): Promise<void>;
}

/** Visits every row of a table, holding one batch at a time. */
async function forEachRow<Table extends KeyedTable>(
  db: Db,
  table: Table,
  visit: (row: Table['$inferSelect']) => Promise<void>,
): Promise<void> {
  const source: KeyedTable = table;
  let rows: Fields[] = [];
  do {
    const last = rows.at(-1);
    const after = last && gt(table.id, last.id);
    rows = await db.select().from(source).where(after).orderBy(table.id).limit(BATCH_ROWS);
    await Promise.all(rows.map(visit));
  } while (rows.length === BATCH_ROWS);
}

/** A rebuild that gives each row of a table the columns that `compute` returns. */
export function rebuildOf<Table extends KeyedTable>(
  table: Table,
  version: number,
  compute: (
    row: Table['$inferSelect'],
    db: Db,
  ) => Partial<Table['$inferInsert']> | Promise<Partial<Table['$inferInsert']>>,
): Rebuild {
  const target: KeyedTable = table;
  return {
    name: getTableName(table),
    version,
    run: (db) =>
      forEachRow(db, table, async (row) => {
        const changes = changedFields<Fields>(row, await compute(row, db));
        if (!isEmpty(changes)) await db.update(target).set(changes).where(eq(table.id, row.id));
      }),
  };
}

/** Runs those that have not run at their version. Call it after `applyMigrations`, under its lock. */
export async function applyRebuilds(db: Db, rebuilds: Rebuild[]): Promise<void> {
  await db.execute(
    sql`create table if not exists ${applied} (name text primary key, version text not null)`,
  );
  for (const rebuild of rebuilds) {
    const { rowCount } = await db.execute(sql`
      insert into ${applied} values (${rebuild.name}, ${`${FOLD_VERSION}.${rebuild.version}`})
      on conflict (name) do update set version = excluded.version
      where ${applied}.version <> excluded.version`);
    if (rowCount) await rebuild.run(db);
  }
}

/** Makes every rebuild due, for rows that came from elsewhere. */
export async function forgetRebuilds(db: Db): Promise<void> {
  await db.execute(sql`drop table if exists ${applied}`);
}
