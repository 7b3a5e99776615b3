import { randomBytes, randomUUID } from 'node:crypto';
import { readdirSync, writeFileSync } from 'node:fs';
import { open, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';

import fc from 'fast-check';
import { beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';

import { openTestDatabase } from '../../testing/database';
import { folderForTests } from '../../testing/folder';
import { holdingOff } from '../embedded/holds';
import { folderStore, prepareFolderStore } from './folderStore';
import { tableStore } from './tableStore';

const dataDir = folderForTests();
const CONTENT = randomBytes(2.5 * 1024 * 1024);
const WHOLE = { start: 0, end: CONTENT.length };

let database;
let lent = 0;
beforeAll(async () => {
  await prepareFolderStore(dataDir);
  database = await openTestDatabase();
  return database.close;
});

function counting(work) {
  lent += 1;
  return database.connection(work).finally(() => (lent -= 1));
}

async function stored(store, chunks = [CONTENT.subarray(0, 7), CONTENT.subarray(7)]) {
  const id = randomUUID();
  await store.write(id, chunks);
  return id;
}

describe.each([
  ['a folder', folderStore(dataDir)],
  ['a table', tableStore(counting)],
])('blobs in %s', (_name, store) => {
  it('give back any range of what was written', async () => {
    const id = await stored(store);
    const nearAnEdge = fc
      .tuple(fc.nat(10), fc.integer({ min: -1, max: 1 }))
      .map(([piece, off]) => Math.min(Math.max(piece * 256 * 1024 + off, 0), CONTENT.length));

    await fc.assert(
      fc.asyncProperty(nearAnEdge, nearAnEdge, async (start, end) => {
        fc.pre(start < end);
        const read = await buffer(store.read(id, { start, end }));
        return read.equals(CONTENT.subarray(start, end));
      }),
      { seed: 1, numRuns: 20, examples: [[0, CONTENT.length]] },
    );
    await expect(buffer(store.read(id, { ...WHOLE, end: WHOLE.end + 1 }))).rejects.toThrow(
      'cut short',
    );
  });

  it('hold no connection while they wait for a sender or a reader', async () => {
    const lentWhileWaiting = new Set();
    async function* slowly() {
      for (let at = 0; at < CONTENT.length; at += 300_000) {
        lentWhileWaiting.add(lent);
        yield CONTENT.subarray(at, at + 300_000);
      }
    }
    const reading = store.read(await stored(store, slowly()), WHOLE)[Symbol.asyncIterator]();
    while (!(await reading.next()).done) await expect.poll(() => lent).toBe(0);

    expect([...lentWhileWaiting]).toEqual([0]);
  });

  it('keep nothing of a write that was cut off, or of what was removed', async () => {
    const [cutOff, removed] = [randomUUID(), await stored(store)];
    function* breaking() {
      yield CONTENT;
      throw new Error('Cut off');
    }
    await expect(store.write(cutOff, breaking())).rejects.toThrow('Cut off');
    expect(await store.remove([removed, randomUUID()])).toBe(true);

    for (const id of [cutOff, removed]) {
      await expect(buffer(store.read(id, { start: 0, end: 1 }))).rejects.toThrow('missing');
    }
    expect(readdirSync(join(dataDir, 'files/incoming'))).toEqual([]);
  });
});

describe('the folder', () => {
  const store = folderStore(dataDir);

  it('syncs a file, and the folders that name it, before a write returns', async () => {
    const handle = await open(dataDir);
    const synced = [];
    const spy = vi.spyOn(Object.getPrototypeOf(handle), 'sync');
    spy.mockImplementation(async function () {
      synced.push((await this.stat()).ino);
    });
    onTestFinished(() => handle.close().then(() => spy.mockRestore()));
    const id = await stored(store);

    for (const path of ['', id.slice(0, 2), `${id.slice(0, 2)}/${id}`]) {
      expect(synced).toContain((await stat(join(dataDir, 'files', path))).ino);
    }
  });

  it('leaves the last of the disk to the database', async () => {
    await expect(stored(folderStore(dataDir, Infinity))).rejects.toMatchObject({ code: 'ENOSPC' });
    expect(readdirSync(join(dataDir, 'files/incoming'))).toEqual([]);
  });

  it('removes nothing while a backup runs', async () => {
    const id = await stored(store);

    expect(await holdingOff(dataDir, 'removals', () => store.remove([id]))).toBe(false);
    expect(await buffer(store.read(id, WHOLE))).toHaveLength(CONTENT.length);
    expect(await store.remove([id])).toBe(true);
  });

  it('clears what a crash left half written', async () => {
    writeFileSync(join(dataDir, 'files/incoming', randomUUID()), 'half');
    await prepareFolderStore(dataDir);

    expect(readdirSync(join(dataDir, 'files/incoming'))).toEqual([]);
  });
});
