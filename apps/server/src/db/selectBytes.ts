import type { SQL } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import pg from 'pg';

/** It is given the driver's own memory, so it must copy the bytes before it returns. */
export type TakeBytes = (bytes: Buffer) => void;

// A binary COPY sends each row in a message of its own, after the number of its values and the
// value's length. The first message begins with a header, and the last holds only a short trailer.
const HEADER_BYTES = 19;
const ROW_START_BYTES = 2 + 4;

const dialect = new PgDialect({ casing: 'snake_case' });

/** node-postgres reads a result's bytes as hexadecimal text. COPY is four times as quick. */
export function selectBytesOn(client: pg.Client, select: SQL, take: TakeBytes): Promise<void> {
  const copy = `copy (${dialect.sqlToQuery(select.inlineParams()).sql}) to stdout (format binary)`;
  let valueAt = HEADER_BYTES + ROW_START_BYTES;

  function handleCopyData({ chunk }: { chunk: Buffer }): void {
    if (chunk.length >= valueAt) take(chunk.subarray(valueAt));
    valueAt = ROW_START_BYTES;
  }

  return new Promise((resolve, reject) => {
    const query = new pg.Query(copy, (error) => (error ? reject(error) : resolve()));
    // Not pg-copy-streams, which a pipelined connection refuses.
    client.query(Object.assign(query, { handleCopyData }));
  });
}
