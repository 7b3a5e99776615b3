import type { SQL } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import pg from 'pg';

/** In a binary COPY, the first value follows a header, its row's number of values, and its length. */
const VALUE_AT = 19 + 2 + 4;

const dialect = new PgDialect({ casing: 'snake_case' });

/** node-postgres reads a result's bytes as hexadecimal text. COPY is four times as quick. */
export function selectBytesOn(client: pg.Client, select: SQL): Promise<Buffer | undefined> {
  const copy = `copy (${dialect.sqlToQuery(select.inlineParams()).sql}) to stdout (format binary)`;
  let bytes: Buffer | undefined;

  // PostgreSQL sends the header with the first row, and a short trailer by itself.
  function handleCopyData({ chunk }: { chunk: Buffer }): void {
    // The chunk is the driver's own memory, which it writes over.
    if (chunk.length >= VALUE_AT) bytes ??= Buffer.from(chunk.subarray(VALUE_AT));
  }

  return new Promise((resolve, reject) => {
    const query = new pg.Query(copy, (error) => (error ? reject(error) : resolve(bytes)));
    // Not pg-copy-streams, which a pipelined connection refuses.
    client.query(Object.assign(query, { handleCopyData }));
  });
}
