import { randomUUID } from 'node:crypto';

import { progressOf, type BoardOutline, type NewTask, type Task } from '@office/core/boards';
import { NO_REPEAT } from '@office/core/schedule';
import { eq } from 'drizzle-orm';

import type { MemberContext } from '../../http/context';
import { createOnce } from '../../http/writes';
import { deleteSubjects } from '../deletion';
import { recordOrigin } from '../links';
import { publishChange, publishDeletion, publishToMembers } from '../live';
import { notify } from '../notices';
import type { Subject } from '../subjects';
import { doneAtIn, findEnd, keyIn, type Gap } from './cardOrder';
import { adjustCounts } from './counts';
import { getTask, lockTask } from './getTask';
import { recordHistory } from './history';
import { assignerFor, chosenAssignee } from './members';
import { assertLabels, chosenColumn, lockBoard } from './outline';
import { abilitiesOnTask, assertManageable, assertWorkable } from './policy';
import { chosenRepeat, storedRepeat } from './repeats';
import { taskSearchText } from './search';
import { taskSubject } from './subject';
import { tasks } from './tables';

const UNSET = {
  description: null,
  descriptionFormat: 'markdown',
  assigneeId: null,
  dueDate: null,
  labelIds: [],
  checklist: [],
  stepCount: 0,
  doneStepCount: 0,
  commentCount: 0,
  fileCount: 0,
  successorId: null,
  archivedAt: null,
  watching: true,
  version: 1,
} satisfies Partial<Task>;

/** The task as it will be once stored, so that the reply needs no further read. */
async function draftTask(
  context: MemberContext,
  board: BoardOutline,
  { position }: Gap,
  { id = randomUUID(), progress: ownProgress = 0, ...fields }: NewTask,
): Promise<Task> {
  const { now, caller } = context;
  const column = chosenColumn(board.columns, fields.columnId ?? board.columns[0]?.id, 'columnId');
  assertLabels(board, fields.labelIds, 'labelIds');
  const assignee = await chosenAssignee(context, board, fields.assigneeId);
  const doneAt = doneAtIn(column, null, now);
  const task = {
    ...UNSET,
    ...fields,
    ...chosenRepeat(NO_REPEAT, fields, fields.dueDate ?? null),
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
    updatedAt: now,
  };
  return { ...task, can: abilitiesOnTask(task, caller) };
}

export async function createTask(
  context: MemberContext,
  boardId: string,
  fields: NewTask,
): Promise<Task> {
  const { db, caller } = context;
  const [board, gap] = await Promise.all([
    lockBoard(context, boardId),
    findEnd(context, boardId, fields.columnId),
  ]);
  assertWorkable(board, caller);
  const task = await draftTask(context, board, gap, fields);
  const { id, title, assigneeId } = task;

  const isNew = await createOnce(db, tasks, ['creatorId', 'boardId'], {
    ...task,
    sortKey: keyIn(gap),
    searchText: taskSearchText(task),
    repeat: storedRepeat(task),
    assignerId: assignerFor(assigneeId, caller),
  });
  if (!isNew) return getTask(context, id);
  recordHistory(context, [{ taskId: id, change: 'created', to: title }]);
  adjustCounts(context, boardId, [], [task]);
  publishChange(context, taskSubject, task);
  if (assigneeId) {
    publishToMembers(db, [assigneeId], { kind: 'myTask', id });
    await notify(context, [assigneeId], {
      kind: 'task_assigned',
      subjectKind: 'task',
      subjectId: id,
    });
  }
  return task;
}

/** Creates a task, and links it to what it was made from, if anything. */
export async function createTaskFrom(
  context: MemberContext,
  subjects: Subject[],
  boardId: string,
  { origin, ...fields }: NewTask,
): Promise<Task> {
  const task = await createTask(context, boardId, fields);
  if (origin) await recordOrigin(context, subjects, { kind: 'task', id: task.id }, origin);
  return task;
}

export async function deleteTask(context: MemberContext, id: string): Promise<void> {
  const task = await lockTask(context, id);
  assertManageable(task.board, context.caller);
  await deleteSubjects(context.db, taskSubject, eq(tasks.id, id));
  adjustCounts(context, task.boardId, [task], []);
  publishDeletion(context, taskSubject, task);
}
