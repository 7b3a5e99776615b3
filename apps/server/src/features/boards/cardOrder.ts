import type { BoardColumn, CardMove } from '@office/core/boards';
import type { Instant } from '@office/core/common';
import { and, eq, lt, ne, sql } from 'drizzle-orm';
import { generateKeyBetween, generateNKeysBetween } from 'fractional-indexing';

import { prepared, type Slots } from '../../db/prepared';
import { onlyRow, subquery } from '../../db/sql';
import type { Context } from '../../http/context';
import { cardsIn } from './getTask';
import { boardColumns, tasks } from './tables';

const PAST_EVERY_KEY = '~';
const LONG_KEY = 24;

/** The room between two neighbours in a column. A key is null at the column's end. */
export interface Gap {
  keyAbove: string | null;
  keyBelow: string | null;
  position: number;
}

interface Place {
  id: string;
  columnId: string;
  sortKey: string;
  doneAt: Instant | null;
}

const cardsAbove = {
  keyAbove: sql<string | null>`max(${tasks.sortKey})`,
  position: sql<number>`count(*)::int`,
};

const selectGap = prepared((db, { id, columnId, beforeTaskId }: Slots<CardMove>) => {
  const others = and(cardsIn(columnId), ne(tasks.id, id));
  const keyBelow = subquery<string | null>(
    sql`select ${tasks.sortKey} from ${tasks} where ${tasks.id} = ${beforeTaskId} and ${others}`,
  );
  return db
    .select({ ...cardsAbove, keyBelow })
    .from(tasks)
    .where(and(others, lt(tasks.sortKey, sql`coalesce(${keyBelow}, ${PAST_EVERY_KEY})`)));
});

const selectEnd = prepared(
  (db, { boardId, columnId }: Slots<{ boardId: string; columnId: string | null }>) => {
    const firstColumn = sql`select ${boardColumns.id} from ${boardColumns}
    where ${boardColumns.boardId} = ${boardId} and ${boardColumns.position} = 0`;
    return db
      .select({ ...cardsAbove, keyBelow: sql<null>`null` })
      .from(tasks)
      .where(cardsIn(sql`coalesce(${columnId}, (${firstColumn}))`));
  },
);

/** The end of a column, or of the board's first. */
export function findEnd(
  { db }: Context,
  boardId: string,
  columnId: string | null = null,
): Promise<Gap> {
  return selectEnd(db, { boardId, columnId }).then(onlyRow);
}

/** Where a card would land. It is the column's end when the neighbour is not there. */
export function findGap({ db }: Context, move: CardMove): Promise<Gap> {
  return selectGap(db, move).then(onlyRow);
}

export function keyIn({ keyAbove, keyBelow }: Gap): string {
  return generateKeyBetween(keyAbove, keyBelow);
}

/** Going from one done column to another does not finish a task again. */
export function doneAtIn(
  column: BoardColumn,
  doneAt: Instant | null,
  now: Instant,
): Instant | null {
  return column.isDone ? (doneAt ?? now) : null;
}

/** Lays cards into a gap, in their order and evenly spaced. */
export async function layOut(
  { db }: Context,
  cards: Omit<Place, 'sortKey'>[],
  gap: Omit<Gap, 'position'>,
): Promise<void> {
  const keys = generateNKeysBetween(gap.keyAbove, gap.keyBelow, cards.length);
  const places = JSON.stringify(cards.map((card, index) => ({ ...card, sortKey: keys[index] })));
  await db
    .update(tasks)
    .set({
      columnId: sql`place."columnId"`,
      sortKey: sql`place."sortKey"`,
      doneAt: sql`place."doneAt"`,
    })
    .from(
      sql`json_to_recordset(${places}::text::json)
      as place (id uuid, "columnId" uuid, "sortKey" text, "doneAt" timestamptz)`,
    )
    .where(eq(tasks.id, sql`place.id`));
}

/**
 * Drop after drop into one gap makes keys long. This spreads out the cards around such a key: as
 * many on each side as it has characters, however long the column is.
 */
export async function loosenAround(
  context: Context,
  { columnId, sortKey }: Place,
  position: number,
): Promise<void> {
  const reach = sortKey.length;
  if (reach < LONG_KEY) return;
  const first = Math.max(0, position - reach);
  const wanted = position + reach + 1 - first;
  const cards = await context.db
    .select({
      id: tasks.id,
      columnId: tasks.columnId,
      sortKey: tasks.sortKey,
      doneAt: tasks.doneAt,
    })
    .from(tasks)
    .where(cardsIn(columnId))
    .orderBy(tasks.sortKey)
    .offset(first)
    .limit(wanted);
  // The outermost cards stay as bounds, unless the column ends there.
  const below = cards.length === wanted ? cards.pop() : undefined;
  const above = first > 0 ? cards.shift() : undefined;
  await layOut(context, cards, {
    keyAbove: above?.sortKey ?? null,
    keyBelow: below?.sortKey ?? null,
  });
}
