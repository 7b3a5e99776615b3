import { sql } from 'drizzle-orm';

import { blobStoreOf } from '../blobs';
import type { Database, Db } from '../database';
import {
  applyMigrations,
  lastMigration,
  migrationsUpTo,
  readMigrations,
  type Migration,
} from '../migrate';
import { applyRebuilds, forgetRebuilds, type Rebuild } from '../rebuild';
import { storingBlobs } from './blobs';
import { listTables, withoutForeignKeys, type Table } from './catalogue';
import type { Batch, Snapshot } from './format';

interface LoadPlan {
  /** The migrations that give the snapshot's own schema. */
  before: Migration[];
  all: Migration[];
}

/** Reads a snapshot to its end, so that a bad one is refused before any database is opened. */
export async function planLoad(snapshot: Snapshot, all = readMigrations()): Promise<LoadPlan> {
  let before: Migration[] = [];
  for await (const part of snapshot) {
    if ('migration' in part) before = migrationsUpTo(all, part.migration);
  }
  return { before, all };
}

async function assertEmpty(db: Db, { before }: LoadPlan): Promise<void> {
  const advice = 'Restore into a new, empty DATA_DIR or database.';
  for (const { name } of await listTables(db)) {
    await db.execute(sql`lock table ${sql.identifier(name)} in exclusive mode`);
    const { rows } = await db.execute(sql`select 1 from ${sql.identifier(name)} limit 1`);
    if (rows.length > 0) throw new Error(`This database already holds data. ${advice}`);
  }
  const last = await lastMigration(db);
  if (last && !before.some(({ id }) => id === last.id)) {
    throw new Error(`This database was set up by a later release than the backup. ${advice}`);
  }
}

async function insert(db: Db, tables: Table[], { table, columns, rows }: Batch): Promise<void> {
  const types = new Map(Object.entries(tables.find(({ name }) => name === table)?.types ?? {}));
  const values = columns.map((column, index) => {
    const type = types.get(column);
    if (!type) throw new Error(`The backup holds ${table}.${column}, which no migration makes.`);
    return sql.raw(`(value ->> ${index})::${type}`);
  });
  await db.execute(sql`
    insert into ${sql.identifier(table)} ${columns.map((column) => sql.identifier(column))}
    select ${sql.join(values, sql`, `)}
    from jsonb_array_elements(${JSON.stringify(rows)}::text::jsonb)`);
}

/** Fills an empty database, in one transaction: a failure leaves it as it was. */
export async function loadSnapshot(
  database: Database,
  plan: LoadPlan,
  snapshot: Snapshot,
  rebuilds: Rebuild[] = [],
): Promise<void> {
  const blobIds: string[] = [];

  async function load(db: Db): Promise<void> {
    await assertEmpty(db, plan);
    await applyMigrations(db, plan.before);
    const tables = await listTables(db);
    await withoutForeignKeys(db, async () => {
      for await (const part of storingBlobs(snapshot, blobStoreOf(database, db))) {
        if ('rows' in part) await insert(db, tables, part);
        if ('blob' in part) blobIds.push(part.blob);
      }
      for (const { name } of tables) await db.execute(sql`analyze ${sql.identifier(name)}`);
    });
    await applyMigrations(db, plan.all);
    await forgetRebuilds(db);
    await applyRebuilds(db, rebuilds);
  }

  try {
    await database.transaction(load);
  } catch (error) {
    await database.blobFolder?.remove(blobIds);
    throw error;
  }
}
