import { isNull } from 'drizzle-orm';

import { blobs, type BlobStore } from '../blobs';
import type { Db } from '../database';
import type { Part, Snapshot } from './format';

/** The bytes of every blob that is in use. */
export async function* blobParts(db: Db, store: BlobStore): Snapshot {
  const used = await db
    .select({ blob: blobs.id, size: blobs.size })
    .from(blobs)
    .where(isNull(blobs.discardAt));
  for (const heading of used) {
    yield heading;
    for await (const piece of store.read(heading.blob, { start: 0, end: heading.size })) {
      yield { bytes: piece.toString('base64') };
    }
  }
}

async function* nextBytes(parts: AsyncIterator<Part, void>, size: number): AsyncGenerator<Buffer> {
  for (let left = size; left > 0;) {
    const { value: part } = await parts.next();
    if (!part || !('bytes' in part)) throw new Error('A file in the backup is cut short.');
    const piece = Buffer.from(part.bytes, 'base64');
    left -= piece.length;
    yield piece;
  }
}

/** Puts a snapshot's blobs in a store as they come. Each heading is passed on once it is stored. */
export async function* storingBlobs(snapshot: Snapshot, store: BlobStore): Snapshot {
  const parts = snapshot[Symbol.asyncIterator]() as AsyncIterator<Part, void>;
  for await (const part of { [Symbol.asyncIterator]: () => parts }) {
    if ('blob' in part) await store.write(part.blob, nextBytes(parts, part.size));
    yield part;
  }
}
