import { open } from 'node:fs/promises';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';

import { MEGABYTE } from '@office/core/files';

import { openDatabase, type DatabaseLocation } from '../db/open';
import { fromLines, loadSnapshot, planLoad, type Snapshot } from '../db/snapshot';
import { rebuildsFor } from '../upgrade';
import { withProgress } from './progress';
import { describeLocation } from './settings';

async function* read(file: string): Snapshot {
  const source = (await open(file)).createReadStream({ highWaterMark: MEGABYTE });
  // An error reaches the reader through the last stream.
  yield* fromLines(pipeline(source, createGunzip({ chunkSize: MEGABYTE }), () => undefined));
}

export async function restore(location: DatabaseLocation, file: string): Promise<void> {
  console.log(describeLocation(location));
  const plan = await planLoad(withProgress('Checking', read(file)));
  const database = await openDatabase(location);
  const snapshot = withProgress('Loading', read(file));
  await loadSnapshot(database, plan, snapshot, rebuildsFor(database)).finally(() =>
    database.close(),
  );
  console.log(`Restored from ${file}`);
}
