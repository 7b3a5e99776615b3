import type { BoardColumn, CardMove } from '@office/core/boards';
import type { Instant } from '@office/core/common';
import { and, isNull, lt, ne, not, sql } from 'drizzle-orm';
import { generateKeyBetween, generateNKeysBetween } from 'fractional-indexing';

import { prepared, type Slots } from '../../db/prepared';
import { isAnyOf, onlyRow, subquery } from '../../db/sql';
import type { Context } from '../../http/context';
import { cardsIn } from './getTask';
import { columnsOn } from './outline';
import { updateTasks, type CardChange, type StoredCard } from './storedCards';
import { boardColumns, tasks } from './tables';

const PAST_EVERY_KEY = '~';
const LONG_KEY = 24;

/** The room between two neighbours in a column. A key is null at the column's end. */
export interface Gap {
  keyAbove: string | null;
  keyBelow: string | null;
  position: number;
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
    where ${columnsOn(boardId)} and ${boardColumns.position} = 0`;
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

/** A card as it is in a column. It remembers when it was done while its own stops counting as done. */
export function inColumn(card: StoredCard, column: BoardColumn, now: Instant): StoredCard {
  const stays = card.columnId === column.id;
  const wasDoneAt = card.doneAt ?? (stays ? card.formerDoneAt : null);
  return {
    ...card,
    columnId: column.id,
    doneAt: doneAtIn(column, wasDoneAt, now),
    formerDoneAt: stays && !column.isDone ? wasDoneAt : null,
  };
}

/** The changes that put cards last in a column, in their order. */
export async function movedToEnd(
  context: Context,
  cards: StoredCard[],
  column: BoardColumn,
): Promise<CardChange<StoredCard>[]> {
  let { keyAbove } = await findEnd(context, column.boardId, column.id);
  return cards.map((before) => {
    const sortKey = generateKeyBetween(keyAbove, null);
    keyAbove = sortKey;
    return { before, after: { ...inColumn(before, column, context.now), sortKey } };
  });
}

/** For cards that get their former keys back. One whose key was taken meanwhile goes just above it. */
export async function inFormerPlaces(
  { db }: Context,
  changes: CardChange<StoredCard>[],
): Promise<CardChange<StoredCard>[]> {
  const returning = changes.map(({ after }) => after);
  const columnIds = [...new Set(returning.map(({ columnId }) => columnId))];
  const ids = returning.map(({ id }) => id);
  const others = await db
    .select({ columnId: tasks.columnId, sortKey: tasks.sortKey })
    .from(tasks)
    .where(
      and(
        isAnyOf(tasks.columnId, columnIds),
        isNull(tasks.archivedAt),
        not(isAnyOf(tasks.id, ids)),
      ),
    );
  const keysByColumn = new Map(columnIds.map((id) => [id, [] as string[]]));
  for (const card of [...others, ...returning]) keysByColumn.get(card.columnId)?.push(card.sortKey);
  for (const keys of keysByColumn.values()) keys.sort();

  return changes.map(({ before, after }) => {
    const keys = keysByColumn.get(after.columnId) ?? [];
    const index = keys.indexOf(after.sortKey);
    if (keys[index + 1] !== after.sortKey) return { before, after };
    const sortKey = generateKeyBetween(keys[index - 1], after.sortKey);
    keys[index] = sortKey;
    return { before, after: { ...after, sortKey } };
  });
}

/**
 * Drop after drop into one gap makes keys long. This spreads out the cards around such a key: as
 * many on each side as it has characters, however long the column is.
 */
export async function loosenAround(
  context: Context,
  { columnId, sortKey }: Pick<StoredCard, 'columnId' | 'sortKey'>,
  position: number,
): Promise<void> {
  const reach = sortKey.length;
  if (reach < LONG_KEY) return;
  const first = Math.max(0, position - reach);
  const wanted = position + reach + 1 - first;
  const cards = await context.db
    .select({ id: tasks.id, sortKey: tasks.sortKey })
    .from(tasks)
    .where(cardsIn(columnId))
    .orderBy(tasks.sortKey)
    .offset(first)
    .limit(wanted);
  // The outermost cards stay as bounds, unless the column ends there.
  const below = cards.length === wanted ? cards.pop() : undefined;
  const above = first > 0 ? cards.shift() : undefined;
  const keys = generateNKeysBetween(above?.sortKey, below?.sortKey, cards.length);
  await updateTasks(
    context,
    cards.map(({ id }, index) => ({ id, sortKey: keys[index] })),
  );
}
