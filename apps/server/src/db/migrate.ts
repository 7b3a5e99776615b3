import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';

import { MIGRATIONS_FOLDER } from '../paths';
import type { Database } from './database';

/** Applies what is missing in one transaction, under a lock so that servers can start together. */
export async function migrate(database: Database): Promise<void> {
  const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_FOLDER });
  await database.transaction(async (db) => {
    await db.execute(sql`select pg_advisory_xact_lock(hashtext('migrations'), 0)`);
    await db.execute(sql`create extension if not exists pg_trgm`);
    await db.execute(sql`create table if not exists applied_migrations (hash text primary key)`);
    const { rows } = await db.execute<{ hash: string }>(sql`select hash from applied_migrations`);
    for (const migration of migrations) {
      if (rows.some(({ hash }) => hash === migration.hash)) continue;
      for (const statement of migration.sql) await db.execute(sql.raw(statement));
      await db.execute(sql`insert into applied_migrations values (${migration.hash})`);
    }
  });
}
