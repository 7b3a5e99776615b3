import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { PGlite } from '@electric-sql/pglite';
import pg from 'pg';

import { dependencies } from '../../../../package.json';
import { migrate } from '../db/migrate';
import { openPglite } from '../db/pglite';
import { openPostgres } from '../db/postgres';

const BLANK_CLUSTER = join(
  import.meta.dirname,
  `../../../../node_modules/.cache/pglite-${dependencies['@electric-sql/pglite']}.tar`,
);

/** With `TEST_DATABASE_URL` set, tests run on PostgreSQL, the only place where races show. */
export const onPostgres = Boolean(process.env.TEST_DATABASE_URL);

/** A new, empty PostgreSQL database beside the one that `TEST_DATABASE_URL` names. */
async function createPostgresDatabase() {
  async function administer(statement) {
    const client = new pg.Client(process.env.TEST_DATABASE_URL);
    await client.connect();
    await client.query(statement).finally(() => client.end());
  }
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  return {
    url: new URL(`/${name}`, process.env.TEST_DATABASE_URL).href,
    drop: () => administer(`drop database ${name} with (force)`),
  };
}

// Initialising a cluster takes seconds, and loading one a fraction of that.
async function blankCluster() {
  if (!existsSync(BLANK_CLUSTER)) {
    const client = await PGlite.create();
    const partial = `${BLANK_CLUSTER}.${randomUUID()}`;
    await mkdir(dirname(partial), { recursive: true });
    await writeFile(partial, (await client.dumpDataDir('none')).stream());
    await Promise.all([rename(partial, BLANK_CLUSTER), client.close()]);
  }
  // Read at once, since another worker may replace the file.
  return new Blob([await readFile(BLANK_CLUSTER)]);
}

/** A throw-away database with no tables yet. */
export async function openBlankDatabase() {
  const postgres = onPostgres ? await createPostgresDatabase() : undefined;
  const database = postgres
    ? openPostgres(postgres.url)
    : await openPglite({ loadDataDir: await blankCluster() });

  // The server keeps a failed query out of its log, but whoever reads a failed test needs it.
  const showingFailures = (lend) => (work) =>
    lend(work).catch((error) => {
      if (error.query) console.error(error.cause?.message, error.query);
      throw error;
    });
  return {
    ...database,
    connection: showingFailures(database.connection),
    transaction: showingFailures(database.transaction),
    async close() {
      await database.close();
      await postgres?.drop();
    },
  };
}

export async function openTestDatabase() {
  const database = await openBlankDatabase();
  await migrate(database);
  return database;
}
