import fs from 'node:fs';
import { join } from 'node:path';

import { beforeAll, describe, expect, it } from 'vitest';

import { folderForTests } from '../../testing/folder';
import { rowsOf } from '../../testing/migrations';
import { migrate, readMigrations } from '../migrate';
import { databaseOver } from '../pglite';
import { ENGINE, engineOf, markEngine } from './engine';
import { openEmbedded } from './open';

const root = folderForTests();
const NAMES = [{ name: 'Café 年会' }];
const CONVERTED = [
  expect.stringMatching(/^before-pglite-/),
  'checkpoints.lock',
  'database',
  'files',
  'lock',
  'removals.lock',
];

/** A folder as a server on an earlier PGlite left it when it was killed. */
async function leftBy(engine, packageName) {
  const { PGlite } = await import(packageName);
  const { pg_trgm } = await import(`${packageName}/contrib/pg_trgm`);
  const running = join(root, packageName);
  const database = await databaseOver(await PGlite.create(running, { extensions: { pg_trgm } }));
  await migrate(database, readMigrations().slice(0, 1));
  await rowsOf(
    database,
    `insert into organizations (name, created_at) values ('Café 年会', now())`,
  );
  fs.cpSync(running, join(root, engine), { recursive: true });
  fs.writeFileSync(join(root, engine, 'PGLITE_VERSION'), engine);
  await database.close();
}

/** A data folder that holds an engine's cluster under each of the names. */
function dataDirWith(engine, names = ['database']) {
  const dataDir = fs.mkdtempSync(join(root, 'data-'));
  for (const name of names) fs.cpSync(join(root, engine), join(dataDir, name), { recursive: true });
  return dataDir;
}

async function namesIn(dataDir) {
  const database = await openEmbedded(dataDir);
  await migrate({ ...database, keepCopy: undefined });
  return rowsOf(database, 'select name from organizations').finally(database.close);
}

const controlFileOf = (cluster) => fs.readFileSync(join(cluster, 'global/pg_control'), 'hex');

beforeAll(async () => {
  await leftBy('0.6.1', 'pglite-0.6.1');
  await leftBy('0.5.17', 'pglite-0.5');
});

it.each([
  ['a patch release', '0.6.1'],
  ['PostgreSQL 18', '0.5.17'],
])('converts a folder from %s, and keeps the original as it was', async (_case, engine) => {
  const dataDir = dataDirWith(engine);

  expect(await namesIn(dataDir)).toEqual(NAMES);
  expect(await engineOf(join(dataDir, 'database'))).toBe(ENGINE);
  const names = fs.readdirSync(dataDir);
  expect(names).toEqual(CONVERTED);
  expect(controlFileOf(join(dataDir, names[0]))).toBe(controlFileOf(join(root, engine)));
});

describe('after an interruption', () => {
  it('starts again while the original is in place, since that may have been used', async () => {
    const dataDir = dataDirWith('0.6.1');
    for (const name of ['database.converted', 'database.converted.1.partial']) {
      fs.mkdirSync(join(dataDir, name, 'outdated'), { recursive: true });
    }

    expect(await namesIn(dataDir)).toEqual(NAMES);
    expect(fs.readdirSync(dataDir)).toEqual(CONVERTED);
  });

  it('finishes once the original has moved aside, and makes no empty database', async () => {
    const dataDir = dataDirWith('0.6.1', ['before-pglite-1', 'database.converted']);
    await markEngine(join(dataDir, 'database.converted'));

    expect(await namesIn(dataDir)).toEqual(NAMES);
    expect(fs.readdirSync(dataDir)).toEqual(CONVERTED);
  });
});

it('refuses, by name, a folder of a series that it has no engine for', async () => {
  const dataDir = dataDirWith('0.6.1');
  fs.writeFileSync(join(dataDir, 'database/PGLITE_VERSION'), '99.0.0');

  await expect(openEmbedded(dataDir)).rejects.toThrow(/made by PGlite 99\.0\.0.*Take a backup/);
  expect(fs.readdirSync(dataDir)).toEqual(['database', 'lock']);
});
