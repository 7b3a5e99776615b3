import { randomUUID } from 'node:crypto';

import {
  COLUMN_LIMIT,
  type BoardColumn,
  type BoardOutline,
  type ColumnEdit,
  type NewColumn,
  type Task,
} from '@office/core/boards';
import { isEmpty } from '@office/core/common';
import { and, eq, notExists, or } from 'drizzle-orm';

import { onlyRow } from '../../db/sql';
import type { MemberContext } from '../../http/context';
import { conflict, found, invalid } from '../../http/refusal';
import { createOnce, freshChanges, idTaken } from '../../http/writes';
import { publishChange } from '../live';
import { movedToEnd } from './cardOrder';
import { changeCards } from './changeCards';
import { cardsIn } from './getTask';
import { carryOn, followColumn, selectPart } from './manyCards';
import { assertNameFree, chosenColumn, columnFields, lockBoard } from './outline';
import { assertManageable } from './policy';
import { reordered, storePositions } from './positions';
import { boardSubject } from './subject';
import { boardColumns, tasks } from './tables';

export interface ColumnPath {
  /** The board's. */
  id: string;
  columnId: string;
}

export async function lockColumn(
  context: MemberContext,
  { id, columnId }: ColumnPath,
): Promise<{ board: BoardOutline; column: BoardColumn }> {
  const board = await lockBoard(context, id);
  return { board, column: found(board.columns.filter((column) => column.id === columnId)) };
}

function assertRoomFor({ columns }: BoardOutline, name: string): void {
  if (columns.length >= COLUMN_LIMIT) {
    throw conflict('too_many_columns', `A board has at most ${COLUMN_LIMIT} columns.`);
  }
  assertNameFree(columns, name, 'column');
}

export async function createColumn(
  context: MemberContext,
  boardId: string,
  { id = randomUUID(), name, isDone = false }: NewColumn,
): Promise<BoardColumn> {
  const { db, caller } = context;
  const board = await lockBoard(context, boardId);
  assertManageable(board, caller);
  const stored = board.columns.find((column) => column.id === id);
  if (stored) return stored;

  const column = { id, boardId, name, isDone, position: board.columns.length, version: 1 };
  if (!(await createOnce(db, boardColumns, ['boardId'], column))) throw idTaken();
  assertRoomFor(board, name);
  publishChange(context, boardSubject, board);
  return column;
}

export async function editColumn(
  context: MemberContext,
  path: ColumnPath,
  { position, ...edit }: ColumnEdit,
): Promise<BoardColumn> {
  const { db, caller } = context;
  const { board, column: stored } = await lockColumn(context, path);
  assertManageable(board, caller);
  const changes = freshChanges(stored, edit);
  const column = { ...stored, ...changes, position: position ?? stored.position };
  if (isEmpty(changes) && column.position === stored.position) return stored;

  if (changes.name) {
    const others = board.columns.filter((other) => other !== stored);
    assertNameFree(others, changes.name, 'column');
  }
  if (!isEmpty(changes)) column.version += 1;
  await db.update(boardColumns).set(column).where(eq(boardColumns.id, column.id));
  await storePositions(db, boardColumns, reordered(board.columns, stored, column.position));
  if ('isDone' in changes) {
    const columns = board.columns.map((other) => (other === stored ? column : other));
    await followColumn(context, { ...board, columns }, column);
  }
  publishChange(context, boardSubject, board);
  return column;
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
  const { cards, moreRemain } = await selectPart(context, cardsIn(column.id));
  if (cards.length > 0 && !replacementId) {
    throw invalid({ replacementId: 'Choose the column that its cards go to.' });
  }

  const replacement = chosenColumn(others, replacementId ?? others[0]?.id, 'replacementId');
  // Shown as done, so that the next of a repeating task is not put into it.
  const columns = [...others, { ...column, isDone: true }];
  await changeCards(context, { ...board, columns }, await movedToEnd(context, cards, replacement));
  if (moreRemain) return carryOn(context, (next) => deleteColumn(next, path, replacementId));
  const isIt = eq(boardColumns.id, column.id);
  const ledToIt = eq(boardColumns.replacementId, column.id);
  await db
    .update(boardColumns)
    .set({ replacementId: replacement.id })
    .where(and(eq(boardColumns.boardId, board.id), or(isIt, ledToIt)));
  await storePositions(db, boardColumns, others);
  const archived = db.select({ id: tasks.id }).from(tasks).where(eq(tasks.columnId, column.id));
  await db.delete(boardColumns).where(and(isIt, notExists(archived)));
  publishChange(context, boardSubject, board);
}

/**
 * An archived task's own column. If that was deleted, a done task stays done: it goes to another
 * done column, or brings its own back.
 */
export async function columnToRestoreTo(
  context: MemberContext,
  { board, columnId, doneAt }: Task,
): Promise<BoardColumn> {
  const { db } = context;
  const own = board.columns.find(({ id }) => id === columnId);
  if (own) return own;

  const { replacementId, ...deleted } = await db
    .select({ ...columnFields, replacementId: boardColumns.replacementId })
    .from(boardColumns)
    .where(eq(boardColumns.id, columnId))
    .then(onlyRow);
  const replacement = found(board.columns.filter(({ id }) => id === replacementId));
  const alike = [replacement, ...board.columns].find(({ isDone }) => isDone === Boolean(doneAt));
  if (alike || !doneAt) return alike ?? replacement;

  assertRoomFor(board, deleted.name);
  const column = { ...deleted, isDone: true, position: board.columns.length };
  await db
    .update(boardColumns)
    .set({ ...column, replacementId: null })
    .where(eq(boardColumns.id, columnId));
  publishChange(context, boardSubject, board);
  return column;
}
