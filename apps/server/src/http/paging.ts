import type { Page } from '@office/core/common';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { z } from 'zod';

import { invalid } from './refusal';

/** A cursor is the sort key of the last row sent, so new rows neither repeat nor skip any. */
export function readCursor<Key>(cursor: string, key: z.ZodType<Key>): Key {
  try {
    return key.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalid({ cursor: 'This cursor is not valid. Start again from the first page.' });
  }
}

function writeCursor(key: unknown): string {
  return Buffer.from(JSON.stringify(key)).toString('base64url');
}

export interface Keyset {
  order: SQL[];
  after(cursor: string | undefined): SQL | undefined;
}

/** An order to page in. The last column must be unique, and `key` checks a cursor's values. */
export function keyset(
  direction: 'asc' | 'desc',
  columns: SQLWrapper[],
  key: z.ZodType<unknown[]>,
): Keyset {
  const beyond = sql.raw(direction === 'asc' ? '>' : '<');
  return {
    order: columns.map((column) => sql`${column} ${sql.raw(direction)}`),
    after: (cursor) => (cursor ? sql`${columns} ${beyond} ${readCursor(cursor, key)}` : undefined),
  };
}

/** Makes a page of rows fetched with `limit + 1`: the extra one tells that more follow. */
export function toPage<Row>(rows: Row[], limit: number, keyOf: (row: Row) => unknown): Page<Row> {
  const items = rows.slice(0, limit);
  const last = items.at(-1);
  return { items, nextCursor: last && rows.length > limit ? writeCursor(keyOf(last)) : null };
}

export function wholePage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}
