import { constants as fileFlags, lstatSync } from 'node:fs';
import { open } from 'node:fs/promises';
import { resolve } from 'node:path';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';
import { constants, gzip } from 'node:zlib';

import { MEGABYTE } from '@office/core/files';

import type { Database } from '../db/database';
import { FolderInUse, holdsDatabase } from '../db/embedded/folder';
import { withLiveCopy } from '../db/embedded/liveCopy';
import { openDatabase, type DatabaseLocation } from '../db/open';
import { isBlobPiece, takeSnapshot, toLines, type Snapshot } from '../db/snapshot';
import { makeAtomically } from '../files';
import { assertNotMoved } from './movedAway';
import { withProgress } from './progress';
import { describeLocation } from './settings';

/** Leaves the other cores to the server. */
const THREADS = 2;
/** Syncing gigabytes at the end would hold up the database's commits on the same disk. */
const NEW_AND_SYNCED =
  fileFlags.O_WRONLY | fileFlags.O_CREAT | fileFlags.O_EXCL | fileFlags.O_DSYNC;

/** Gzipped parts that follow one another are one gzip file. */
function compress(line: string): Promise<Buffer> {
  // Most files are compressed already. Huffman coding alone wins back what base64 added to them.
  const strategy = isBlobPiece(line) ? constants.Z_HUFFMAN_ONLY : constants.Z_DEFAULT_STRATEGY;
  const chunkSize = Math.max(line.length, constants.Z_MIN_CHUNK);
  return promisify(gzip)(line, { level: constants.Z_BEST_SPEED, strategy, chunkSize });
}

function save(path: string, snapshot: Snapshot): Promise<void> {
  return makeAtomically(path, async (draft) => {
    const file = await open(draft, NEW_AND_SYNCED, 0o600);
    const lines = Readable.from(toLines(withProgress('Saving', snapshot)));
    await pipeline(
      lines.map(compress, { concurrency: THREADS }),
      file.createWriteStream({ highWaterMark: 8 * MEGABYTE }),
    );
  });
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
