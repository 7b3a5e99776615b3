import {
  labelsAmong,
  type BoardColumn,
  type BoardOutline,
  type Label,
  type Task,
  type TransferPreview,
} from '@office/core/boards';
import { namesakeIn } from '@office/core/common';
import { eq } from 'drizzle-orm';

import { lockRow } from '../../db/locks';
import type { MemberContext } from '../../http/context';
import { found, invalid } from '../../http/refusal';
import { publishChange } from '../live';
import { peopleOnlyIn } from '../organization';
import { movedToEnd } from './cardOrder';
import { changeCards } from './changeCards';
import { adjustCounts } from './counts';
import { getTask, lockTask } from './getTask';
import { namesOf, recordHistory } from './history';
import { findWorker } from './members';
import { chosenColumn, findOutline } from './outline';
import { assertEditable, assertOwner, assertWorkable, audienceOf } from './policy';
import { selectCards } from './storedCards';
import { taskSubject } from './subject';
import { boards, tasks } from './tables';

async function chosenTarget(
  context: MemberContext,
  task: Task,
  boardId: string,
): Promise<BoardOutline> {
  const { caller } = context;
  assertOwner(task.board, caller);
  assertEditable(task, caller);
  const target = await findOutline(context, boardId);
  if (!target) throw invalid({ boardId: 'Choose a board that you work on.' });
  assertWorkable(target, caller);
  return target;
}

function lostLabels({ board, labelIds }: Task, target: BoardOutline): Label[] {
  return labelsAmong(board.labels, labelIds).filter(({ name }) => !namesakeIn(target.labels, name));
}

function labelIdsOn(target: BoardOutline, { board, labelIds }: Task): string[] {
  return labelsAmong(board.labels, labelIds)
    .flatMap(({ name }) => namesakeIn(target.labels, name)?.id ?? [])
    .sort();
}

async function losesOwner(
  context: MemberContext,
  { assigneeId }: Task,
  target: BoardOutline,
): Promise<boolean> {
  return assigneeId !== null && !(await findWorker(context, target, assigneeId));
}

/** One that leaves the task as done or as open as it is, and by its own column's name if possible. */
function likeliestColumn({ columns }: BoardOutline, task: Task): BoardColumn {
  const own = chosenColumn(task.board.columns, task.columnId, 'columnId');
  const alike = columns.filter(({ isDone }) => isDone === own.isDone);
  return namesakeIn(alike, own.name) ?? found([...alike, ...columns]);
}

export async function previewTransfer(
  context: MemberContext,
  id: string,
  boardId: string,
): Promise<TransferPreview> {
  const task = await getTask(context, id);
  const target = await chosenTarget(context, task, boardId);
  const [before, after] = [audienceOf(task.board), audienceOf(target)];
  return {
    gainSight: await peopleOnlyIn(context, after, before),
    loseSight: await peopleOnlyIn(context, before, after),
    losesOwner: await losesOwner(context, task, target),
    lostLabels: lostLabels(task, target),
  };
}

/** Locks a task's board and another in order of id, so that two opposite moves can't deadlock. */
export async function lockForTransfer(
  context: MemberContext,
  id: string,
  targetId: string,
): Promise<Task> {
  const { boardId } = await getTask(context, id);
  for (const lockedId of [boardId, targetId].sort()) lockRow(context.db, boards, lockedId);
  return lockTask(context, id);
}

/** The task keeps its id, so its link and all that belongs to it go along. */
export async function transferTask(
  context: MemberContext,
  task: Task,
  boardId: string,
  columnId?: string,
): Promise<void> {
  const { id } = task;
  if (task.boardId === boardId) return;
  const target = await chosenTarget(context, task, boardId);
  const column = columnId
    ? chosenColumn(target.columns, columnId, 'columnId')
    : likeliestColumn(target, task);

  await context.db
    .update(tasks)
    .set({ boardId, labelIds: labelIdsOn(target, task) })
    .where(eq(tasks.id, id));
  // The history names neither board, since its readers need not see both.
  recordHistory(context, [{ taskId: id, change: 'board' }]);
  const lost = namesOf(lostLabels(task, target));
  if (lost) recordHistory(context, [{ taskId: id, change: 'labelsRemoved', from: lost }]);
  adjustCounts(context, task.boardId, [task], []);
  adjustCounts(context, boardId, [], [task]);
  publishChange(context, taskSubject, task, { ...task, board: target });

  const owner = (await losesOwner(context, task, target)) && { assigneeId: null, assignerId: null };
  const moves = await movedToEnd(context, await selectCards(context, eq(tasks.id, id)), column);
  await changeCards(
    context,
    target,
    moves.map(({ before, after }) => ({ before, after: { ...after, ...owner } })),
  );
}
