import { isNotNull } from 'drizzle-orm';
import { bigint, index, integer, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';

import { bytes, instant, primaryId } from '../columns';

/** A row is written before its bytes and deleted after them, so that no bytes are ever forgotten. */
export const blobs = pgTable(
  'blobs',
  {
    id: primaryId(),
    /** No foreign key: the row outlasts its organization until the bytes are gone. */
    orgId: uuid().notNull(),
    /** 0 until it is kept. */
    size: bigint({ mode: 'number' }).notNull().default(0),
    /** Null while something uses it. */
    discardAt: instant(),
  },
  (table) => [
    index('blobs_organization').on(table.orgId, table.discardAt),
    index('blobs_to_discard').on(table.discardAt).where(isNotNull(table.discardAt)),
  ],
);

/** The bytes of blobs, where there is no folder for them. */
export const blobPieces = pgTable(
  'blob_pieces',
  {
    blobId: uuid().notNull(),
    /** From 0. All but a blob's last piece are of one size. */
    number: integer().notNull(),
    content: bytes().notNull(),
  },
  (table) => [primaryKey({ name: 'blob_pieces_in_order', columns: [table.blobId, table.number] })],
);
