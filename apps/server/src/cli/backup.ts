import { createWriteStream, lstatSync } from 'node:fs';
import { resolve } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { constants, createGzip } from 'node:zlib';

import { MEGABYTE } from '@office/core/files';

import type { Database } from '../db/database';
import { FolderInUse, holdsDatabase } from '../db/embedded/folder';
import { withLiveCopy } from '../db/embedded/liveCopy';
import { openDatabase, type DatabaseLocation } from '../db/open';
import { takeSnapshot, toLines, type Snapshot } from '../db/snapshot';
import { makeAtomically } from '../files';
import { assertNotMoved } from './movedAway';
import { withProgress } from './progress';
import { describeLocation } from './settings';

function save(path: string, snapshot: Snapshot): Promise<void> {
  return makeAtomically(path, (draft) =>
    pipeline(
      toLines(withProgress('Saving', snapshot)),
      // Most files are compressed already, so a higher level would only take longer.
      createGzip({ level: constants.Z_BEST_SPEED, chunkSize: MEGABYTE }),
      createWriteStream(draft, { flags: 'wx', mode: 0o600 }),
    ),
  );
}

function assertCurrent(dataDir: string): void {
  if (!holdsDatabase(dataDir)) {
    throw new Error(`${dataDir} holds no database. Set DATA_DIR or DATABASE_URL.`);
  }
  assertNotMoved(dataDir);
}

export async function backUp(location: DatabaseLocation, file: string): Promise<void> {
  console.log(describeLocation(location));
  const path = resolve(file);
  if (lstatSync(path, { throwIfNoEntry: false })?.isFile() === false) {
    throw new Error(`${path} is not a plain file.`);
  }
  if (!location.databaseUrl) assertCurrent(location.dataDir);

  const saveAll = (database: Database): Promise<void> =>
    takeSnapshot(database, (snapshot) => save(path, snapshot));
  try {
    const database = await openDatabase(location, { onlyReads: true });
    await saveAll(database).finally(() => database.close());
  } catch (error) {
    if (!(error instanceof FolderInUse)) throw error;
    // Beside the backup, where it can't fill the server's own disk.
    await withLiveCopy(location.dataDir, `${path}.${process.pid}.database.partial`, saveAll);
  }
  console.log(`Backed up to ${path}`);
}
