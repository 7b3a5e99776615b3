import { randomBytes, randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import { expect, it } from 'vitest';

import { folderForTests } from '../../testing/folder';
import { blankForTest, migration } from '../../testing/migrations';
import { blobs, blobStoreOf } from '../blobs';
import { folderStore, prepareFolderStore } from '../blobs/folderStore';
import { migrate } from '../migrate';
import { fromLines, loadSnapshot, planLoad, takeSnapshot, toLines } from '.';

const root = folderForTests();
const schema = migration(
  '0000_blobs',
  'create table blobs (id uuid, org_id uuid, size bigint, discard_at timestamptz)',
  'create table blob_pieces (blob_id uuid, number int, content bytea)',
);
const CONTENT = randomBytes(1_200_000);
const blob = { id: randomUUID(), orgId: randomUUID(), size: CONTENT.length };

const withTable = async () => ({ ...(await blankForTest()), blobFolder: undefined });
async function withFolder() {
  const dataDir = join(root, randomUUID());
  await prepareFolderStore(dataDir);
  return { ...(await blankForTest()), dataDir, blobFolder: folderStore(dataDir) };
}

async function backupOf(database) {
  await migrate(database, [schema]);
  await blobStoreOf(database).write(blob.id, [CONTENT]);
  const unfinished = { ...blob, id: randomUUID(), discardAt: '2027-03-01T08:00:00Z' };
  await database.connection(async (db) => db.insert(blobs).values([blob, unfinished]));
  return takeSnapshot(database, (snapshot) => Readable.from(toLines(snapshot)).toArray());
}

const read = (lines) => fromLines(Readable.from(lines, { objectMode: false }));

it.each([
  ['a folder to a table', withFolder, withTable],
  ['a table to a folder', withTable, withFolder],
])('moves blobs from %s', async (_way, openSource, openTarget) => {
  const [lines, target] = [await backupOf(await openSource()), await openTarget()];
  await loadSnapshot(target, await planLoad(read(lines), [schema]), read(lines));

  const restored = await buffer(blobStoreOf(target).read(blob.id, { start: 0, end: blob.size }));
  expect(restored.equals(CONTENT)).toBe(true);
});

it('refuses a backup that lacks a piece of a blob, or a whole one', async () => {
  const lines = await backupOf(await withFolder());

  for (const rest of [lines.toSpliced(-2, 1), lines.filter((line) => !line.startsWith('{"b'))]) {
    await expect(planLoad(read(rest), [schema])).rejects.toThrow('cut off or damaged');
  }
});

it('leaves no blob in the folder when a restore fails', async () => {
  const [lines, target] = [await backupOf(await withFolder()), await withFolder()];
  const plan = { before: [schema], all: [schema, migration('0001_broken', 'select 1 / 0')] };

  await expect(loadSnapshot(target, plan, read(lines))).rejects.toThrow('1 / 0');
  expect(readdirSync(join(target.dataDir, 'files', blob.id.slice(0, 2)))).toEqual([]);
});
