import { HOUR, shiftInstant, type Instant } from '@office/core/common';
import type { PgTable } from 'drizzle-orm/pg-core';

import type { Db } from './database';
import { insertRows } from './insertRows';

/** As much as the embedded database writes in about a tenth of a second. */
export type Part = (db: Db) => Promise<void>;

/**
 * A write that is too large for one transaction, during which the embedded database answers nobody.
 * Its parts are stored out of sight, each in a transaction of its own, and then shown all at once.
 */
export interface Staged<Context> {
  parts: Iterable<Part>;
  reveal: (context: Context) => Promise<void>;
}

const ROWS_AT_ONCE = 1000;
/** So much searched text takes as long as a row does. Text that has an index costs far more. */
const CHARACTERS_PER_ROW = { plain: 150, indexed: 15 };

type TextKind = keyof typeof CHARACTERS_PER_ROW;

/** What is being staged counts as deleted from a time to come, so a job clears it if it is cut short. */
export function stagingDeadline(now: Instant): Instant {
  return shiftInstant(now, HOUR);
}

function weightOf({ searchText = '' }: { searchText?: string }, text: TextKind): number {
  return 1 + searchText.length / CHARACTERS_PER_ROW[text];
}

/** It takes rows only as they are needed, so making them holds up no request for long either. */
export function* inParts<Table extends PgTable>(
  table: Table,
  rows: Iterable<Table['$inferInsert']>,
  text: TextKind = 'plain',
): Iterable<Part> {
  const insert =
    (part: Table['$inferInsert'][]): Part =>
    (db) =>
      insertRows(db, table, part);
  const gathered: Table['$inferInsert'][] = [];
  let weight = 0;
  for (const row of rows) {
    gathered.push(row);
    weight += weightOf(row, text);
    if (weight < ROWS_AT_ONCE) continue;
    yield insert(gathered.splice(0));
    weight = 0;
  }
  if (gathered.length > 0) yield insert(gathered);
}
