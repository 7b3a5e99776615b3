import { getTableName, sql } from 'drizzle-orm';

import { blobPieces, blobs, blobStoreOf, type BlobStore } from '../blobs';
import type { Database, Db } from '../database';
import { lastMigration } from '../migrate';
import { blobParts } from './blobs';
import { listTables, type Table } from './catalogue';
import { BLOB_COUNT, FORMAT, type Batch, type Snapshot } from './format';

const BATCH_ROWS = 200;

async function* batchesOf(db: Db, { name, types }: Table): AsyncGenerator<Batch> {
  const columns = Object.keys(types);
  const texts = columns.map((column) => sql`${sql.identifier(column)}::text`);
  await db.execute(sql`
    declare snapshot no scroll cursor for
    select to_json(array[${sql.join(texts, sql`, `)}]) as row from ${sql.identifier(name)}`);
  for (;;) {
    const { rows } = await db.execute<{ row: Batch['rows'][number] }>(
      sql.raw(`fetch ${BATCH_ROWS} from snapshot`),
    );
    if (rows.length === 0) break;
    yield { table: name, columns, rows: rows.map(({ row }) => row) };
  }
  await db.execute(sql`close snapshot`);
}

async function* partsOf(db: Db, store?: BlobStore): Snapshot {
  const migration = await lastMigration(db);
  if (!migration) throw new Error('This database holds no office-collab data.');
  yield { migration, format: FORMAT };

  const counts: Record<string, number> = {};
  for (const table of await listTables(db)) {
    if (table.name === getTableName(blobPieces)) continue;
    let count = 0;
    for await (const batch of batchesOf(db, table)) {
      count += batch.rows.length;
      yield batch;
    }
    counts[table.name] = count;
  }

  if (store && getTableName(blobs) in counts) {
    for await (const part of blobParts(db, store)) {
      if ('blob' in part) counts[BLOB_COUNT] = (counts[BLOB_COUNT] ?? 0) + 1;
      yield part;
    }
  }
  yield { counts };
}

/** Hands `read` the whole database, with its blobs, as it stands at one instant. */
export function takeSnapshot<T>(
  database: Database,
  read: (snapshot: Snapshot) => Promise<T>,
  { rowsOnly = false } = {},
): Promise<T> {
  return database.transaction(async (db) => {
    await db.execute(sql`set transaction isolation level repeatable read, read only`);
    return read(partsOf(db, rowsOnly ? undefined : blobStoreOf(database, db)));
  });
}
