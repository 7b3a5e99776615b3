import { sql } from 'drizzle-orm';

import type { Database, Db } from '../database';
import { prepared, type Slots } from '../prepared';
import { isAnyOf } from '../sql';
import { inPieces, inTurn, readAhead, type BlobStore } from './store';
import { blobPieces as pieces } from './tables';

/** Stored pieces have this size, so changing it needs a migration. */
const PIECE_BYTES = 256 * 1024;

type Piece = typeof pieces.$inferSelect;

const insertPiece = prepared((db, { blobId, number, content }: Slots<Piece>) =>
  db.insert(pieces).values({ blobId, number, content }),
);

async function fill(db: Db, blobId: string, buffer: Buffer, position: number): Promise<number> {
  const first = Math.floor(position / PIECE_BYTES);
  const last = Math.floor((position + buffer.length - 1) / PIECE_BYTES);
  let filled = 0;
  await db.selectBytes(
    sql`select ${pieces.content} from ${pieces}
      where ${pieces.blobId} = ${blobId} and ${pieces.number} between ${first} and ${last}
      order by ${pieces.number}`,
    (piece) => (filled += piece.subarray(filled ? 0 : position % PIECE_BYTES).copy(buffer, filled)),
  );
  return filled;
}

/** Blobs in the database. It borrows a connection only while bytes move, so none waits for a client. */
export function tableStore(connection: Database['connection']): BlobStore {
  async function remove(ids: string[]): Promise<boolean> {
    await connection(async (db) => db.delete(pieces).where(isAnyOf(pieces.blobId, ids)));
    return true;
  }

  return {
    remove,

    async write(blobId, chunks) {
      try {
        let number = 0;
        for await (const content of inPieces(chunks, PIECE_BYTES)) {
          await inTurn(() => connection((db) => insertPiece(db, { blobId, number, content })));
          number += 1;
        }
      } catch (error) {
        await remove([blobId]).catch(() => undefined);
        throw error;
      }
    },

    read: (blobId, range) =>
      readAhead(blobId, range, (buffer, position) =>
        connection((db) => fill(db, blobId, buffer, position)),
      ),
  };
}
