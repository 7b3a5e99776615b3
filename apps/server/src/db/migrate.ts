import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { z } from 'zod';

import { version } from '../../../../package.json';
import { MIGRATIONS_FOLDER } from '../paths';
import type { Database, Db } from './database';
import { applyRebuilds, type Rebuild } from './rebuild';
import { onlyRow } from './sql';

export const MIGRATIONS_TABLE = 'applied_migrations';
const applied = sql.identifier(MIGRATIONS_TABLE);
const OLDEST_POSTGRES = 15;

/** A migration as a database or a backup records it, with the release that applied it. */
export const AppliedMigration = z.object({ id: z.string(), hash: z.string(), release: z.string() });
export type AppliedMigration = z.infer<typeof AppliedMigration>;

export interface Migration {
  id: string;
  hash: string;
  statements: string[];
}

/** This release's migrations, oldest first. */
export function readMigrations(): Migration[] {
  const journal = readFileSync(join(MIGRATIONS_FOLDER, 'meta/_journal.json'), 'utf8');
  const { entries } = JSON.parse(journal) as { entries: { tag: string }[] };
  return readMigrationFiles({ migrationsFolder: MIGRATIONS_FOLDER }).map((file, index) => ({
    id: onlyRow(entries.slice(index)).tag,
    hash: file.hash,
    statements: file.sql,
  }));
}

/** The migrations that data went through. Data from a newer release is refused. */
export function migrationsUpTo(migrations: Migration[], last: AppliedMigration): Migration[] {
  const index = migrations.findIndex(({ id, hash }) => id === last.id && hash === last.hash);
  if (index >= 0) return migrations.slice(0, index + 1);
  throw new Error(
    `This data is from a newer release, ${last.release}: ` +
      `release ${version} does not know its migration ${last.id}. Upgrade, then try again.`,
  );
}

export async function lastMigration(db: Db): Promise<AppliedMigration | undefined> {
  const table = await db.execute(sql`select 1 where to_regclass(${MIGRATIONS_TABLE}) is not null`);
  if (table.rows.length === 0) return undefined;
  const { rows } = await db.execute<AppliedMigration>(
    sql`select id, hash, release from ${applied} order by id desc limit 1`,
  );
  return rows[0];
}

async function setUp(db: Db): Promise<void> {
  const { rows } = await db.execute<{ major: number; encoding: string }>(sql`
    select current_setting('server_version_num')::int / 10000 as major,
           current_setting('server_encoding') as encoding`);
  const { major, encoding } = onlyRow(rows);
  if (major < OLDEST_POSTGRES || encoding !== 'UTF8') {
    throw new Error(
      `DATABASE_URL must name a UTF8 database on PostgreSQL ${OLDEST_POSTGRES} or later, ` +
        `and this one is ${encoding} on ${major}.`,
    );
  }
  await db.execute(sql`create extension if not exists pg_trgm`);
  await db.execute(
    sql`create table ${applied} (id text primary key, hash text not null, release text not null)`,
  );
}

/** Applies what is missing, inside the caller's transaction. Its lock lets servers start together. */
export async function applyMigrations(
  db: Db,
  migrations: Migration[],
  beforeUpgrade?: (next: Migration) => Promise<void> | undefined,
): Promise<void> {
  await db.execute(sql`select pg_advisory_xact_lock(hashtext('migrations'), 0)`);
  const last = await lastMigration(db);
  const missing = migrations.slice(last ? migrationsUpTo(migrations, last).length : 0);
  if (!last) await setUp(db);
  else if (missing[0]) await beforeUpgrade?.(missing[0]);

  for (const { id, hash, statements } of missing) {
    for (const statement of statements) await db.execute(sql.raw(statement));
    await db.execute(sql`insert into ${applied} values (${id}, ${hash}, ${version})`);
  }
}

/** All in one transaction, so that a failure leaves data that the earlier release still opens. */
export function migrate(
  database: Database,
  migrations = readMigrations(),
  rebuilds: Rebuild[] = [],
): Promise<void> {
  return database.transaction(async (db) => {
    await applyMigrations(db, migrations, ({ id }) => database.keepCopy?.(`before-${id}`));
    await applyRebuilds(db, rebuilds);
  });
}
