import { sql } from 'drizzle-orm';

import type { Database, Db } from '../database';
import { prepared, type Slots } from '../prepared';
import { isAnyOf } from '../sql';
import { inPieces, inTurn, missingBytes, type BlobStore } from './store';
import { blobPieces as pieces } from './tables';

/** Stored pieces have this size, so changing it needs a migration. */
const PIECE_BYTES = 256 * 1024;

type Piece = typeof pieces.$inferSelect;

const insertPiece = prepared((db, { blobId, number, content }: Slots<Piece>) =>
  db.insert(pieces).values({ blobId, number, content }),
);

function selectPiece(db: Db, blobId: string, number: number): Promise<Buffer | undefined> {
  return db.selectBytes(sql`select ${pieces.content} from ${pieces}
    where ${pieces.blobId} = ${blobId} and ${pieces.number} = ${number}`);
}

/** Blobs in the database. It borrows a connection for each piece, so none waits for a client. */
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

    async *read(blobId, { start, end }) {
      for (let number = Math.floor(start / PIECE_BYTES); number * PIECE_BYTES < end; number += 1) {
        const piece = await inTurn(() => connection((db) => selectPiece(db, blobId, number)));
        const offset = number * PIECE_BYTES;
        const needed = Math.min(end - offset, PIECE_BYTES);
        if (!piece || piece.length < needed) throw missingBytes(blobId);
        yield piece.subarray(Math.max(start - offset, 0), needed);
      }
    },
  };
}
