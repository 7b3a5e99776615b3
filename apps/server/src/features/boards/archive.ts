import type { BoardOutline, Task, TaskCount } from '@office/core/boards';
import { eq } from 'drizzle-orm';

import type { MemberContext } from '../../http/context';
import { conflict } from '../../http/refusal';
import { movedToEnd } from './cardOrder';
import { changeCards } from './changeCards';
import { columnToRestoreTo, lockColumn, type ColumnPath } from './columns';
import { cardsIn, getTask, lockTask } from './getTask';
import { carryOn, selectPart } from './manyCards';
import { withKnownLabels } from './outline';
import { assertWorkable } from './policy';
import { selectCards, type StoredCard } from './storedCards';
import { tasks } from './tables';

async function archiveCards(
  context: MemberContext,
  board: BoardOutline,
  cards: StoredCard[],
): Promise<void> {
  await changeCards(
    context,
    board,
    cards.map((before) => ({ before, after: { ...before, archivedAt: context.now } })),
  );
}

export async function archiveTask(context: MemberContext, id: string): Promise<Task> {
  const task = await lockTask(context, id);
  assertWorkable(task.board, context.caller);
  if (task.archivedAt) return task;
  await archiveCards(context, task.board, await selectCards(context, eq(tasks.id, id)));
  return getTask(context, id);
}

export async function archiveDone(context: MemberContext, path: ColumnPath): Promise<TaskCount> {
  const { board, column } = await lockColumn(context, path);
  assertWorkable(board, context.caller);
  if (!column.isDone) {
    throw conflict('not_done', 'Only a column that counts as done can be archived whole.');
  }
  const count = await context.db.$count(tasks, cardsIn(column.id));
  const { cards, moreRemain } = await selectPart(context, cardsIn(column.id));
  await archiveCards(context, board, cards);
  if (moreRemain) carryOn(context, (next) => archiveDone(next, path));
  return { count };
}

export async function restoreTask(context: MemberContext, id: string): Promise<Task> {
  const task = await lockTask(context, id);
  const { board } = task;
  assertWorkable(board, context.caller);
  if (!task.archivedAt) return task;

  const column = await columnToRestoreTo(context, task);
  const moves = await movedToEnd(context, await selectCards(context, eq(tasks.id, id)), column);
  await changeCards(
    context,
    board,
    moves.map(({ before, after }) => ({
      before,
      after: { ...withKnownLabels(after, board), archivedAt: null },
    })),
  );
  return getTask(context, id);
}
