import type { Task } from '@office/core/boards';
import { eq, type SQL } from 'drizzle-orm';

import type { MemberContext } from '../../http/context';
import { conflict } from '../../http/refusal';
import { publishChange } from '../live';
import { doneAtIn, findEnd, keyIn } from './cardOrder';
import { lockColumn, type ColumnPath } from './columns';
import { adjustCounts } from './counts';
import { cardsIn, getTask, lockTask } from './getTask';
import { recordHistory } from './history';
import { chosenColumn } from './outline';
import { assertInUse } from './policy';
import { boardSubject, taskSubject } from './subject';
import { tasks } from './tables';

async function archiveCards(context: MemberContext, boardId: string, which: SQL): Promise<number> {
  const { db, now } = context;
  const archived = await db
    .update(tasks)
    .set({ archivedAt: now, updatedAt: now })
    .where(which)
    .returning({ id: tasks.id, doneAt: tasks.doneAt, archivedAt: tasks.archivedAt });
  recordHistory(
    context,
    archived.map(({ id }) => ({ taskId: id, change: 'archived' })),
  );
  adjustCounts(
    context,
    boardId,
    archived.map((task) => ({ ...task, archivedAt: null })),
    archived,
  );
  return archived.length;
}

export async function archiveTask(context: MemberContext, id: string): Promise<Task> {
  const task = await lockTask(context, id);
  assertInUse(task.board);
  if (task.archivedAt) return task;
  await archiveCards(context, task.boardId, eq(tasks.id, id));
  publishChange(context, taskSubject, task);
  return getTask(context, id);
}

export async function archiveDone(
  context: MemberContext,
  path: ColumnPath,
): Promise<{ count: number }> {
  const { board, column } = await lockColumn(context, path);
  assertInUse(board);
  if (!column.isDone) {
    throw conflict('not_done', 'Only a column that counts as done can be archived whole.');
  }
  const count = await archiveCards(context, board.id, cardsIn(column.id));
  publishChange(context, boardSubject, board);
  return { count };
}

export async function restoreTask(context: MemberContext, id: string): Promise<Task> {
  const { db, now } = context;
  const task = await lockTask(context, id);
  const { board, columnId } = task;
  assertInUse(board);
  if (!task.archivedAt) return task;

  const restored = {
    archivedAt: null,
    doneAt: doneAtIn(chosenColumn(board.columns, columnId, 'columnId'), task.doneAt, now),
    sortKey: keyIn(await findEnd(context, board.id, columnId)),
    updatedAt: now,
  };
  await db.update(tasks).set(restored).where(eq(tasks.id, id));
  recordHistory(context, [{ taskId: id, change: 'restored' }]);
  adjustCounts(context, board.id, [task], [restored]);
  publishChange(context, taskSubject, task);
  return getTask(context, id);
}
