import { sql } from 'drizzle-orm';

import type { Database, Db } from '../database';
import type { Rebuild } from '../rebuild';
import type { BlobStore } from './store';
import { blobPieces } from './tables';
import { tableStore } from './tableStore';

export type { BlobStore, ByteRange, Chunks } from './store';
export { blobPieces, blobs } from './tables';

const tableStoreOn = (db: Db): BlobStore => tableStore((work) => work(db));

/** Where a database keeps its blobs. A caller that holds a connection passes it. */
export function blobStoreOf({ blobFolder, connection }: Database, db?: Db): BlobStore {
  return blobFolder ?? (db ? tableStoreOn(db) : tableStore(connection));
}

/** A migration can put bytes only in the table. Where there is a folder, this moves them on. */
export function blobFolderRebuild({ blobFolder }: Database): Rebuild {
  return {
    name: 'blob_folder',
    version: 1,
    async run(db) {
      if (!blobFolder) return;
      const stored = await db
        .select({
          id: blobPieces.blobId,
          end: sql<number>`sum(length(${blobPieces.content}))::int`,
        })
        .from(blobPieces)
        .groupBy(blobPieces.blobId);
      for (const { id, end } of stored) {
        await blobFolder.write(id, tableStoreOn(db).read(id, { start: 0, end }));
      }
      await db.execute(sql`truncate ${blobPieces}`);
    },
  };
}
