import { CARD_LIMIT, type BoardColumn, type BoardOutline } from '@office/core/boards';
import { and, eq, isNotNull, isNull, type SQL } from 'drizzle-orm';

import type { Db } from '../../db/database';
import { doingPendingParts, inShortTransactions } from '../../db/shortTransactions';
import { onlyRow } from '../../db/sql';
import type { MemberContext } from '../../http/context';
import type { Job } from '../../services';
import { callerFields, members } from '../organization';
import { inColumn } from './cardOrder';
import { changeCards } from './changeCards';
import { cardsIn } from './getTask';
import { outlineFields } from './outline';
import { selectCards, type StoredCard } from './storedCards';
import { repeatsWhenDone } from './successors';
import { boardColumns, boards, pendingColumns, tasks } from './tables';

// A label or a column can have thousands of cards. Changing them in one transaction would hold up
// everyone else on the embedded database, so there it goes on in short ones before the reply.

export const CARDS_AT_ONCE = 1000;

/** The cards that meet a condition, or as many of the first as one transaction should change. */
export async function selectPart(
  context: MemberContext,
  which: SQL | undefined,
): Promise<{ cards: StoredCard[]; moreRemain: boolean }> {
  const most = context.isEmbedded ? CARDS_AT_ONCE : CARD_LIMIT;
  const cards = await selectCards(context, which, most + 1);
  return { cards: cards.slice(0, most), moreRemain: cards.length > most };
}

/**
 * Runs an operation again, for the cards that remain. Nothing does so after a crash, so this is for
 * those that leave a sound board wherever they stop.
 */
export function carryOn(
  context: MemberContext,
  operation: (context: MemberContext) => Promise<unknown>,
): void {
  context.beforeReplying?.(({ database }) =>
    inShortTransactions(database, (db) => operation({ ...context, db }).then(() => false)),
  );
}

function outOfStepIn({ id, isDone }: BoardColumn): SQL | undefined {
  return and(cardsIn(id), isDone ? isNull(tasks.doneAt) : isNotNull(tasks.doneAt));
}

/** Finishes or reopens a column's cards, once it has started or stopped counting as done. */
export async function followColumn(
  context: MemberContext,
  board: BoardOutline,
  column: BoardColumn,
): Promise<void> {
  const { db, now, caller, beforeReplying } = context;
  const { cards, moreRemain } = await selectPart(context, outOfStepIn(column));
  // Those that repeat go first, since the whole change is refused if their next tasks don't fit.
  const repeating =
    moreRemain && column.isDone
      ? await selectCards(context, and(outOfStepIn(column), repeatsWhenDone))
      : [];
  const first = repeating.length > 0 ? repeating : cards;
  await changeCards(
    context,
    board,
    first.map((before) => ({ before, after: inColumn(before, column, now) })),
  );
  if (!moreRemain) return;
  await db
    .insert(pendingColumns)
    .values({ columnId: column.id, actorId: caller.memberId, at: now });
  beforeReplying?.(followPendingColumns);
}

async function followPendingColumn(
  db: Db,
  { columnId, actorId, at }: typeof pendingColumns.$inferSelect,
): Promise<void> {
  const boardId = db
    .select({ id: boardColumns.boardId })
    .from(boardColumns)
    .where(eq(boardColumns.id, columnId));
  const [board] = await db
    .select(outlineFields)
    .from(boards)
    .where(eq(boards.id, boardId))
    .for('no key update');
  const column = board?.columns.find(({ id }) => id === columnId);
  if (!board || !column) return;
  const actor = await db.select(callerFields).from(members).where(eq(members.id, actorId));
  const caller = { ...onlyRow(actor), permissions: [] };
  await followColumn({ db, now: at, caller, isEmbedded: true }, board, column);
}

export const followPendingColumns: Job = doingPendingParts(pendingColumns, followPendingColumn);
