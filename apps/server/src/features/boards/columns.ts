import { randomUUID } from 'node:crypto';

import {
  COLUMN_LIMIT,
  progressOf,
  type BoardColumn,
  type BoardOutline,
  type ColumnEdit,
  type NewColumn,
  type Task,
} from '@office/core/boards';
import { changedFields, isEmpty } from '@office/core/common';
import { eq, sql } from 'drizzle-orm';

import { idArray } from '../../db/sql';
import type { Context, MemberContext } from '../../http/context';
import { conflict, found, invalid } from '../../http/refusal';
import { createOnce } from '../../http/writes';
import { publishChange } from '../live';
import { doneAtIn, findEnd, layOut } from './cardOrder';
import { adjustCounts } from './counts';
import { cardsIn } from './getTask';
import { recordHistory } from './history';
import { chosenColumn, lockBoard } from './outline';
import { assertManageable } from './policy';
import { boardSubject } from './subject';
import { boardColumns, tasks } from './tables';

export interface ColumnPath {
  /** The board's. */
  id: string;
  columnId: string;
}

type CardState = Pick<Task, 'id' | 'ownProgress' | 'doneAt' | 'archivedAt'>;

export async function lockColumn(
  context: MemberContext,
  { id, columnId }: ColumnPath,
): Promise<{ board: BoardOutline; column: BoardColumn }> {
  const board = await lockBoard(context, id);
  return { board, column: found(board.columns.filter((column) => column.id === columnId)) };
}

function cardsOf({ db }: Context, column: BoardColumn): Promise<CardState[]> {
  return db
    .select({
      id: tasks.id,
      ownProgress: tasks.ownProgress,
      doneAt: tasks.doneAt,
      archivedAt: tasks.archivedAt,
    })
    .from(tasks)
    .where(cardsIn(column.id))
    .orderBy(tasks.sortKey);
}

async function storeOrder({ db }: Context, boardId: string, columns: BoardColumn[]): Promise<void> {
  const ids = idArray(columns.map(({ id }) => id));
  await db
    .update(boardColumns)
    .set({ position: sql`array_position(${ids}, ${boardColumns.id}) - 1` })
    .where(eq(boardColumns.boardId, boardId));
}

export async function createColumn(
  context: MemberContext,
  boardId: string,
  { id = randomUUID(), name, isDone = false }: NewColumn,
): Promise<BoardColumn> {
  const { db, caller } = context;
  const board = await lockBoard(context, boardId);
  assertManageable(board, caller);

  const column = { id, boardId, name, isDone, position: board.columns.length };
  const isNew = await createOnce(db, boardColumns, ['boardId'], column);
  if (!isNew) return chosenColumn(board.columns, id, 'id');
  if (column.position >= COLUMN_LIMIT) {
    throw conflict('too_many_columns', `A board has at most ${COLUMN_LIMIT} columns.`);
  }
  publishChange(context, boardSubject, board);
  return column;
}

/** Finishes or reopens the cards of a column whose meaning has just changed. */
async function settleCards(context: MemberContext, column: BoardColumn): Promise<void> {
  const { db, now } = context;
  const cards = await cardsOf(context, column);
  const doneAt = doneAtIn(column, null, now);
  const change = column.isDone ? 'columnMarkedDone' : 'columnMarkedOpen';
  await db.update(tasks).set({ doneAt, updatedAt: now }).where(cardsIn(column.id));
  recordHistory(
    context,
    cards.map((card) => ({
      taskId: card.id,
      change,
      from: progressOf(card),
      to: progressOf({ ...card, doneAt }),
    })),
  );
  adjustCounts(
    context,
    column.boardId,
    cards,
    cards.map((card) => ({ ...card, doneAt })),
  );
}

export async function editColumn(
  context: MemberContext,
  path: ColumnPath,
  edit: ColumnEdit,
): Promise<BoardColumn> {
  const { board, column: stored } = await lockColumn(context, path);
  assertManageable(board, context.caller);
  const changes = changedFields(stored, edit);
  if (isEmpty(changes)) return stored;

  const column = { ...stored, ...changes };
  if (column.position >= board.columns.length) {
    throw invalid({ position: `Choose a position from 0 to ${board.columns.length - 1}.` });
  }
  await context.db.update(boardColumns).set(changes).where(eq(boardColumns.id, column.id));
  if ('position' in changes) {
    const columns = board.columns.filter((other) => other !== stored);
    columns.splice(column.position, 0, column);
    await storeOrder(context, board.id, columns);
  }
  if ('isDone' in changes) await settleCards(context, column);
  publishChange(context, boardSubject, board);
  return column;
}

/** Moves all of a column's cards, in their order, to the end of another. */
async function moveCards(
  context: MemberContext,
  cards: CardState[],
  from: BoardColumn,
  to: BoardColumn,
): Promise<void> {
  const { db, now } = context;
  const moved = cards.map((card) => ({
    ...card,
    columnId: to.id,
    doneAt: doneAtIn(to, card.doneAt, now),
  }));
  if (moved.length === 0) return;
  await db.update(tasks).set({ updatedAt: now }).where(cardsIn(from.id));
  await layOut(context, moved, await findEnd(context, to.boardId, to.id));
  recordHistory(
    context,
    cards.map(({ id }) => ({ taskId: id, change: 'column', from: from.name, to: to.name })),
  );
  adjustCounts(context, from.boardId, cards, moved);
}

export async function deleteColumn(
  context: MemberContext,
  path: ColumnPath,
  replacementId?: string,
): Promise<void> {
  const { db, caller } = context;
  const { board, column } = await lockColumn(context, path);
  assertManageable(board, caller);
  const others = board.columns.filter((other) => other !== column);
  if (others.length === 0) throw conflict('last_column', 'A board needs at least one column.');
  const cards = await cardsOf(context, column);
  if (cards.length > 0 && !replacementId) {
    throw invalid({ replacementId: 'Choose the column that its cards go to.' });
  }

  const replacement = chosenColumn(others, replacementId ?? others[0]?.id, 'replacementId');
  await moveCards(context, cards, column, replacement);
  // Only archived tasks are left, and they need a column to come back to.
  await db.update(tasks).set({ columnId: replacement.id }).where(eq(tasks.columnId, column.id));
  await db.delete(boardColumns).where(eq(boardColumns.id, column.id));
  await storeOrder(context, board.id, others);
  publishChange(context, boardSubject, board);
}
