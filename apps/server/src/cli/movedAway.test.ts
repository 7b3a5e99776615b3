import { mkdirSync } from 'node:fs';

import { expect, it, onTestFinished } from 'vitest';

import { claimFolder, clusterIn } from '../db/embedded/folder';
import { folderForTests } from '../testing/folder';
import { backUp } from './backup';
import { assertNotMoved, recordMove } from './movedAway';

const databaseUrl = 'postgres://office@db.test/office';
const dataDir = folderForTests();
mkdirSync(clusterIn(dataDir));

it('refuses to back up a folder that the server has left, until it comes back', async () => {
  await recordMove({ dataDir, databaseUrl });
  await expect(backUp({ dataDir }, `${dataDir}/backup.gz`)).rejects.toThrow('has moved');

  await recordMove({ dataDir });
  expect(() => assertNotMoved(dataDir)).not.toThrow();
});

it('leaves alone a folder that another server is using', async () => {
  onTestFinished(await claimFolder(dataDir));
  await recordMove({ dataDir, databaseUrl });

  expect(() => assertNotMoved(dataDir)).not.toThrow();
});
