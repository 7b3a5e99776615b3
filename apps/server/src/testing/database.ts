import { hash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { PGlite } from '@electric-sql/pglite';
import { pg_trgm } from '@electric-sql/pglite/contrib/pg_trgm';
import pg from 'pg';

import { dependencies, version } from '../../../../package.json';
import { folderStore, prepareFolderStore } from '../db/blobs/folderStore';
import { migrate, MIGRATIONS_TABLE, readMigrations } from '../db/migrate';
import { databaseOver } from '../db/pglite';
import { openPostgres } from '../db/postgres';

// Setting a database up takes seconds, so each test's database is a copy of a template.

const CACHE = join(import.meta.dirname, '../../../../node_modules/.cache');
const BLANK = 'template0';
const MIGRATED = `template_${hash('md5', JSON.stringify([version, readMigrations()]))}`;

/** With `TEST_DATABASE_URL` set, tests run on PostgreSQL, the only place where races show. */
export const onPostgres = Boolean(process.env.TEST_DATABASE_URL);

const freshName = () => `test_${randomUUID().replaceAll('-', '')}`;
const openNamed = (name) => openPostgres(new URL(`/${name}`, process.env.TEST_DATABASE_URL).href);

async function administer(work) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await work((statement) => client.query(statement)).finally(() => client.end());
}

async function makePostgresTemplate(run, template) {
  await run(`select pg_advisory_lock(hashtext('${template}'))`);
  if ((await run(`select from pg_database where datname = '${template}'`)).rowCount > 0) return;
  const draft = freshName();
  await run(`create database ${draft}`);
  const database = openNamed(draft);
  await migrate(database).finally(database.close);
  await run(`alter database ${draft} rename to ${template}`);
}

/** A new database beside the one that `TEST_DATABASE_URL` names. */
async function copyOnPostgres(template) {
  const name = freshName();
  await administer((run) => makePostgresTemplate(run, template));
  await administer((run) => run(`create database ${name} template ${template}`));
  const database = openNamed(name);
  const drop = () => administer((run) => run(`drop database ${name} with (force)`));
  return { ...database, close: () => database.close().then(drop) };
}

async function makePgliteTemplate(file, template) {
  const engine = await PGlite.create({ extensions: { pg_trgm } });
  const database = await databaseOver(engine);
  if (template === MIGRATED) await migrate(database);
  await database.connection((db) => db.execute('checkpoint'));
  const draft = `${file}.${randomUUID()}`;
  await mkdir(CACHE, { recursive: true });
  await writeFile(draft, (await engine.dumpDataDir('none')).stream());
  await Promise.all([rename(draft, file), database.close()]);
}

async function startEngine(template) {
  const file = join(CACHE, `pglite-${dependencies['@electric-sql/pglite']}-${template}.tar`);
  if (!existsSync(file)) await makePgliteTemplate(file, template);
  // Read at once, since another worker may replace the file.
  return PGlite.create({ loadDataDir: new Blob([await readFile(file)]), extensions: { pg_trgm } });
}

/** Emptying an engine takes a tenth of the time that starting one does. */
const spareEngines = { [BLANK]: [], [MIGRATED]: [] };
const EMPTYING = {
  [BLANK]: 'drop schema public cascade; create schema public',
  [MIGRATED]: `do $$ begin execute (
    select 'truncate ' || string_agg(quote_ident(tablename), ', ') || ' restart identity'
    from pg_tables where schemaname = 'public' and tablename <> '${MIGRATIONS_TABLE}'); end $$`,
};

async function copyInMemory(template) {
  const engine = spareEngines[template].pop() ?? (await startEngine(template));
  const database = await databaseOver({
    execProtocolRawStream: (...given) => engine.execProtocolRawStream(...given),
    async close() {
      await engine.exec('discard all');
      await engine.exec(EMPTYING[template]);
      spareEngines[template].push(engine);
    },
  });
  const dataDir = await mkdtemp(join(tmpdir(), 'office-test-'));
  await prepareFolderStore(dataDir);
  return {
    ...database,
    blobFolder: folderStore(dataDir),
    close: () => database.close().then(() => rm(dataDir, { recursive: true })),
  };
}

async function openCopyOf(template) {
  const database = await (onPostgres ? copyOnPostgres(template) : copyInMemory(template));
  // The server keeps a failed query out of its log, but whoever reads a failed test needs it.
  const showingFailures =
    (lend) =>
    (...given) =>
      lend(...given).catch((error) => {
        if (error.query) console.error(error.cause?.message, error.query);
        throw error;
      });
  return {
    ...database,
    connection: showingFailures(database.connection),
    transaction: showingFailures(database.transaction),
  };
}

/** A throw-away database with no tables yet. */
export const openBlankDatabase = () => openCopyOf(BLANK);

/** A throw-away database with every table, and no rows. A test that alters a table must undo that. */
export const openTestDatabase = () => openCopyOf(MIGRATED);
