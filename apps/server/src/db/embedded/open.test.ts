import fs from 'node:fs';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';

import { beforeAll, expect, it, onTestFinished, vi } from 'vitest';

import { folderForTests } from '../../testing/folder';
import { migration, rowsOf } from '../../testing/migrations';
import { migrate } from '../migrate';
import { prepareCheckpoint } from './checkpoint';
import { FolderInUse } from './folder';
import { withLiveCopy } from './liveCopy';
import { openEmbedded } from './open';
import { CHECKPOINT_BYTES, tidyUp } from './upkeep';

const root = folderForTests();
const original = join(root, 'original');
const notes = migration('0000_notes', 'create table notes (body text)');

function copyOf(cluster = join(original, 'database')) {
  const dataDir = fs.mkdtempSync(join(root, 'copy-'));
  fs.cpSync(cluster, join(dataDir, 'database'), { recursive: true });
  return dataDir;
}

async function open(dataDir = copyOf()) {
  const database = await openEmbedded(dataDir);
  onTestFinished(database.close);
  return { dataDir, database };
}

/** The names, within the cluster, of the files and folders that are synced while `act` runs. */
async function syncedBy(dataDir, act) {
  const inodes = new Set();
  const { fsyncSync } = fs;
  const spy = vi.spyOn(fs, 'fsyncSync').mockImplementation((descriptor) => {
    fsyncSync(descriptor);
    inodes.add(fs.fstatSync(descriptor).ino);
  });
  await act().finally(() => spy.mockRestore());
  const cluster = join(dataDir, 'database');
  return fs
    .readdirSync(cluster, { recursive: true })
    .filter((name) => inodes.has(fs.statSync(join(cluster, name)).ino));
}

beforeAll(async () => {
  const database = await openEmbedded(original);
  await migrate(database, [notes]);
  await database.close();
});

it('makes a folder that only its owner can read, and leaves no draft in it', () => {
  expect(fs.statSync(original).mode & 0o777).toBe(0o700);
  expect(fs.readdirSync(original)).toEqual([
    'checkpoints.lock',
    'database',
    'files',
    'lock',
    'removals.lock',
  ]);
});

it('syncs the log before a commit returns, and tables and folders at a checkpoint', async () => {
  const { dataDir, database } = await open();
  const write = () => database.transaction((db) => db.execute(`insert into notes values ('a')`));
  const [{ table }] = await rowsOf(database, `select pg_relation_filepath('notes') as table`);

  expect(await syncedBy(dataDir, write)).toEqual([expect.stringMatching(/^pg_wal\/\w{24}$/)]);
  expect(await syncedBy(dataDir, () => rowsOf(database, 'checkpoint'))).toEqual(
    expect.arrayContaining([table, 'global/pg_control', 'pg_xact']),
  );
});

it('can’t be opened twice at once', async () => {
  const { dataDir } = await open(original);

  await expect(openEmbedded(dataDir)).rejects.toBeInstanceOf(FolderInUse);
});

it('stops growing when the same rows are written again and again', async () => {
  const { dataDir, database } = await open();
  await rowsOf(
    database,
    `insert into notes select repeat('a', 1000) from generate_series(1, 5000)`,
  );
  async function sizesAfter(rounds) {
    for (let round = 0; round < rounds; round += 1) {
      await rowsOf(database, 'update notes set body = body');
      // The rest of a 16 MB log file then counts as written.
      await rowsOf(database, 'select pg_switch_wal()');
      await tidyUp(database, dataDir);
    }
    const [sizes] = await rowsOf(
      database,
      `select pg_relation_size('notes')::int as table,
              (pg_current_wal_lsn() - redo_lsn)::int as log from pg_control_checkpoint()`,
    );
    return sizes;
  }

  const [early, late] = [await sizesAfter(1), await sizesAfter(12)];
  expect(late.table).toBeLessThan(early.table * 1.5);
  expect(late.log).toBeLessThanOrEqual(CHECKPOINT_BYTES);
});

it('writes changed pages out before a checkpoint, which would hold up every request for them', async () => {
  const { dataDir, database } = await open();
  const cluster = join(dataDir, 'database');
  const [{ table }] = await rowsOf(database, `select pg_relation_filepath('notes') as table`);
  const isInFile = () => fs.readFileSync(join(cluster, table)).includes('a marked note');
  await rowsOf(database, `insert into notes values ('a marked note')`);
  expect(isInFile()).toBe(false);

  const syncedOnThisThread = await syncedBy(dataDir, () => prepareCheckpoint(database, cluster));

  expect(isInFile()).toBe(true);
  expect(syncedOnThisThread).not.toContain(table);
});

it('keeps a copy that opens, from before a migration', async () => {
  const { dataDir, database } = await open();
  await rowsOf(database, `insert into notes values ('kept')`);
  await migrate(database, [notes, migration('0001_clear', 'delete from notes')]);
  const before = await open(copyOf(join(dataDir, 'before-0001_clear')));

  expect(await rowsOf(database, 'select * from notes')).toEqual([]);
  expect(await rowsOf(before.database, 'select * from notes')).toEqual([{ body: 'kept' }]);
});

it('lends another process a whole copy, while writes go on', async () => {
  const { dataDir, database } = await open();
  const scratch = join(root, 'scratch');
  const count = async (of) => (await rowsOf(of, 'select count(*)::int from notes'))[0].count;
  const addTen = () =>
    rowsOf(database, `insert into notes select repeat('a', 1000) from generate_series(1, 10)`);
  await addTen();

  let copied;
  const copying = withLiveCopy(dataDir, scratch, count).finally(() => (copied = true));
  while (!copied) await addTen().then(() => pause(5));

  expect(await copying).toBeGreaterThanOrEqual(10);
  expect((await copying) % 10).toBe(0);
  expect(await count(database)).toBeGreaterThan(await copying);
  expect(fs.existsSync(scratch)).toBe(false);
});
