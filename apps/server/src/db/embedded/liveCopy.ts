import { constants } from 'node:fs';
import { copyFile, mkdir, readdir, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';

import { ignoreIfGone } from '../../files';
import { folderStore } from '../blobs/folderStore';
import type { Database } from '../database';
import { CONTROL_FILE } from './checkpoint';
import { clusterIn } from './folder';
import { holdingOff } from './holds';
import { openEmbedded } from './open';

const LOG = 'pg_wal';
const ATTEMPTS = 3;

/** A file that goes during the copy was temporary, or its removal is in the log. */
async function copyFolder(from: string, to: string): Promise<void> {
  await mkdir(to, { recursive: true, mode: 0o700 });
  for (const entry of await readdir(from, { withFileTypes: true })) {
    if (entry.name === LOG) continue;
    const [source, target] = [join(from, entry.name), join(to, entry.name)];
    await (
      entry.isDirectory()
        ? copyFolder(source, target)
        : copyFile(source, target, constants.COPYFILE_FICLONE)
    ).catch(ignoreIfGone);
  }
}

/**
 * Tables are copied while they change, and the log after them. Opening the copy replays the log
 * from the last checkpoint, as after a crash, which mends them so long as no checkpoint came between.
 */
async function copyCluster(cluster: string, copy: string): Promise<void> {
  const readControl = (): Promise<Buffer> => readFile(join(cluster, CONTROL_FILE));
  for (let attempt = 0; attempt < ATTEMPTS; attempt += 1) {
    await rm(copy, { recursive: true, force: true });
    const control = await readControl();
    await copyFolder(cluster, copy);
    await copyFolder(join(cluster, LOG), join(copy, LOG));
    if (control.equals(await readControl())) return;
  }
  throw new Error(`${cluster} changed too fast to be copied. Try again shortly.`);
}

/**
 * Only one process may open the embedded database. This lends another a copy of it, which is made
 * in `scratch` and makes no request wait. The blobs are the server's own, and none goes meanwhile.
 */
export function withLiveCopy<T>(
  dataDir: string,
  scratch: string,
  work: (database: Database) => Promise<T>,
): Promise<T> {
  return holdingOff(dataDir, 'removals', async () => {
    await holdingOff(dataDir, 'checkpoints', () =>
      copyCluster(clusterIn(dataDir), clusterIn(scratch)),
    );
    const copy = await openEmbedded(scratch);
    return work({ ...copy, blobFolder: folderStore(dataDir) }).finally(() => copy.close());
  }).finally(() => rm(scratch, { recursive: true, force: true }));
}
