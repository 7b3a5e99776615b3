import { randomUUID } from 'node:crypto';

import {
  progressOf,
  type Assignee,
  type BoardOutline,
  type NewTask,
  type Task,
  type TaskEdit,
} from '@office/core/boards';
import { fold, isEmpty } from '@office/core/common';
import { eq } from 'drizzle-orm';

import type { Context, MemberContext } from '../../http/context';
import { conflict } from '../../http/refusal';
import { createOnce, freshChanges } from '../../http/writes';
import { deleteSubjects } from '../deletion';
import { publishChange } from '../live';
import { doneAtIn, findEnd, keyIn, type Gap } from './cardOrder';
import { adjustCounts } from './counts';
import { getTask, lockTask } from './getTask';
import { recordHistory } from './history';
import { chosenMember } from './members';
import { moveTask } from './moveTask';
import { notifyAssignee } from './notices';
import { chosenColumn, lockBoard } from './outline';
import { abilitiesOnTask, assertEditable, assertInUse, assertManageable } from './policy';
import { taskSubject } from './subject';
import { tasks } from './tables';

type Revision = Omit<TaskEdit, 'columnId' | 'beforeTaskId'>;

const REVISABLE = ['title', 'description', 'assigneeId', 'dueDate', 'progress'] as const;
const UNSET = { description: null, assigneeId: null, dueDate: null, archivedAt: null, version: 1 };

async function chosenAssignee(
  context: Context,
  board: BoardOutline,
  id: string | null | undefined,
): Promise<Assignee | null> {
  if (!id) return null;
  return { member: await chosenMember(context, board, id, 'assigneeId'), hasAccess: true };
}

/** The task as it will be once stored, so that the reply needs no further read. */
async function draftTask(
  context: MemberContext,
  board: BoardOutline,
  { position }: Gap,
  { id = randomUUID(), progress: ownProgress = 0, ...fields }: NewTask,
): Promise<Task> {
  const { now, caller } = context;
  const column = chosenColumn(board.columns, fields.columnId ?? board.columns[0]?.id, 'columnId');
  const assignee = await chosenAssignee(context, board, fields.assigneeId);
  const doneAt = doneAtIn(column, null, now);
  const task = {
    ...UNSET,
    ...fields,
    id,
    board,
    boardId: board.id,
    creatorId: caller.memberId,
    columnId: column.id,
    position,
    assignee,
    ownProgress,
    progress: progressOf({ ownProgress, doneAt }),
    doneAt,
    checklist: [],
    updatedAt: now,
  };
  return { ...task, can: abilitiesOnTask(task, caller) };
}

export async function createTask(
  context: MemberContext,
  boardId: string,
  fields: NewTask,
): Promise<Task> {
  const [board, gap] = await Promise.all([
    lockBoard(context, boardId),
    findEnd(context, boardId, fields.columnId),
  ]);
  assertInUse(board);
  const task = await draftTask(context, board, gap, fields);

  const row = { ...task, sortKey: keyIn(gap), searchText: fold(task.title) };
  const isNew = await createOnce(context.db, tasks, ['creatorId', 'boardId'], row);
  if (!isNew) return getTask(context, task.id);
  recordHistory(context, [{ taskId: task.id, change: 'created', to: task.title }]);
  adjustCounts(context, boardId, [], [task]);
  publishChange(context, taskSubject, task);
  await notifyAssignee(context, task);
  return task;
}

async function reviseTask(context: MemberContext, stored: Task, revision: Revision): Promise<Task> {
  const { id } = stored;
  assertEditable(stored);
  const changes = freshChanges(stored, revision);
  if (isEmpty(changes)) return stored;

  const { progress: ownProgress, ...fields } = changes;
  if (ownProgress !== undefined && stored.doneAt) {
    const message = 'A task in a done column is at 100%. Move it to change its progress.';
    throw conflict('task_done', message, { progress: message });
  }
  await chosenAssignee(context, stored.board, changes.assigneeId);
  const revised = { ...stored, ...changes };
  await context.db
    .update(tasks)
    .set({
      ...fields,
      ownProgress,
      searchText: fold(revised.title),
      updatedAt: context.now,
      version: stored.version + 1,
    })
    .where(eq(tasks.id, id));
  recordHistory(
    context,
    REVISABLE.filter((field) => field in changes).map((change) => ({
      taskId: id,
      change,
      from: stored[change],
      to: revised[change],
    })),
  );
  if (changes.assigneeId) await notifyAssignee(context, revised);
  publishChange(context, taskSubject, stored);
  return getTask(context, id);
}

export async function editTask(
  context: MemberContext,
  id: string,
  { columnId, beforeTaskId = null, ...revision }: TaskEdit,
): Promise<Task> {
  const task = await (columnId
    ? moveTask(context, { id, columnId, beforeTaskId })
    : lockTask(context, id));
  return reviseTask(context, task, revision);
}

export async function deleteTask(context: MemberContext, id: string): Promise<void> {
  const task = await lockTask(context, id);
  assertManageable(task.board, context.caller);
  await deleteSubjects(context.db, taskSubject, eq(tasks.id, id));
  adjustCounts(context, task.boardId, [task], []);
  publishChange(context, taskSubject, task);
}
