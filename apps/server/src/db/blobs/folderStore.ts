import { mkdir, open, rename, rm, statfs } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { MEGABYTE } from '@office/core/files';

import { sync } from '../../files';
import { BUFFER_BYTES } from '../../spareBuffers';
import { isHeldOff } from '../embedded/holds';
import { inPieces, inTurn, missingBytes, readAhead, type BlobStore, type Chunks } from './store';

/** Files leave this much of the disk to the database, which stops when it can't write its log. */
const SPARE_BYTES = 64 * MEGABYTE;

const filesIn = (dataDir: string): string => join(dataDir, 'files');
const draftsIn = (dataDir: string): string => join(filesIn(dataDir), 'incoming');

/** Makes the folder, and clears what a crash left half written. Only its one server may call it. */
export async function prepareFolderStore(dataDir: string): Promise<void> {
  if (await mkdir(filesIn(dataDir), { recursive: true })) await sync(dataDir);
  await rm(draftsIn(dataDir), { recursive: true, force: true });
  await mkdir(draftsIn(dataDir));
}

async function assertRoom(path: string, spareBytes: number): Promise<void> {
  const { bavail, bsize } = await statfs(path);
  if (bavail * bsize >= spareBytes) return;
  throw Object.assign(new Error('The disk of DATA_DIR is full.'), { code: 'ENOSPC' });
}

async function writeSynced(path: string, chunks: Chunks, spareBytes: number): Promise<void> {
  const file = await open(path, 'w', 0o600);
  try {
    for await (const piece of inPieces(chunks, BUFFER_BYTES)) {
      await inTurn(() => assertRoom(path, spareBytes).then(() => file.writeFile(piece)));
    }
    await file.sync();
  } finally {
    await file.close();
  }
}

/** Blobs as files under `DATA_DIR`, named by their ids and spread over 256 folders. */
export function folderStore(dataDir: string, spareBytes = SPARE_BYTES): BlobStore {
  const pathOf = (id: string): string => join(filesIn(dataDir), id.slice(0, 2), id);

  return {
    async write(id, chunks) {
      const [draft, path] = [join(draftsIn(dataDir), id), pathOf(id)];
      try {
        await writeSynced(draft, chunks, spareBytes);
        await mkdir(dirname(path), { recursive: true });
        await rename(draft, path);
        await Promise.all([dirname(path), filesIn(dataDir)].map(sync));
      } finally {
        await rm(draft, { force: true });
      }
    },

    async *read(id, range) {
      const file = await open(pathOf(id)).catch((error: NodeJS.ErrnoException) => {
        throw error.code === 'ENOENT' ? missingBytes(id) : error;
      });
      try {
        yield* readAhead(
          id,
          range,
          async (buffer, position) => (await file.read({ buffer, position })).bytesRead,
        );
      } finally {
        await file.close();
      }
    },

    async remove(ids) {
      if (isHeldOff(dataDir, 'removals')) return false;
      for (const id of ids) await rm(pathOf(id), { force: true });
      return true;
    },
  };
}
