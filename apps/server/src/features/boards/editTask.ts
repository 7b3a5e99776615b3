import type { Task, TaskEdit } from '@office/core/boards';
import { isEmpty, isSame } from '@office/core/common';
import { repeatFrom } from '@office/core/schedule';
import { eq } from 'drizzle-orm';

import type { MemberContext } from '../../http/context';
import { conflictAt } from '../../http/refusal';
import { freshChanges } from '../../http/writes';
import { findGap } from './cardOrder';
import { followUp } from './changeCards';
import { getTask, lockTask } from './getTask';
import { recordHistory, type NewTaskEvent } from './history';
import { assignerFor, chosenAssignee } from './members';
import { moveTask } from './moveTask';
import { assertLabels } from './outline';
import { assertEditable } from './policy';
import { chosenRepeat, storedRepeat } from './repeats';
import { taskSearchText } from './search';
import { tasks } from './tables';
import { lockForTransfer, transferTask } from './transferTask';

type Revision = Omit<TaskEdit, 'boardId' | 'columnId' | 'beforeTaskId'>;

/** `followUp` records the changes to every other field. */
function textEvents(before: Task, after: Task): NewTaskEvent[] {
  return (['title', 'description'] as const)
    .filter((field) => before[field] !== after[field])
    .map((change) => ({ taskId: after.id, change, from: before[change], to: after[change] }));
}

async function reviseTask(context: MemberContext, stored: Task, revision: Revision): Promise<Task> {
  const { db, now, caller } = context;
  const changes = freshChanges(stored, revision);
  if (isEmpty(changes)) return stored;

  const { title, description, assigneeId, dueDate, labelIds, progress } = changes;
  if (progress !== undefined && stored.doneAt) {
    throw conflictAt(
      'progress',
      'task_done',
      'A task in a done column is at 100%. Move it to change its progress.',
    );
  }
  assertLabels(stored.board, labelIds, 'labelIds');
  await chosenAssignee(context, stored.board, assigneeId);
  const rule = dueDate ? repeatFrom(stored, dueDate) : stored;
  const repeat = storedRepeat(chosenRepeat(rule, revision, { ...stored, ...changes }.dueDate));
  const former = storedRepeat(stored);
  const isNewRule = !isSame(former, repeat);
  const described =
    description !== undefined && ({ description, descriptionFormat: 'markdown' } as const);
  const isReworded = title !== undefined || description !== undefined;

  await db
    .update(tasks)
    .set({
      ...(isReworded && {
        title,
        searchText: taskSearchText({ ...stored, ...described, ...changes }),
      }),
      ...described,
      ...(assigneeId !== undefined && { assigneeId, assignerId: assignerFor(assigneeId, caller) }),
      ...(isNewRule && { repeat }),
      dueDate,
      labelIds,
      ownProgress: progress,
      updatedAt: now,
      version: stored.version + 1,
    })
    .where(eq(tasks.id, stored.id));
  const revised = await getTask(context, stored.id);
  recordHistory(context, textEvents(stored, revised));
  if (isNewRule) {
    const rules = { from: former?.repeatRule, to: repeat?.repeatRule };
    recordHistory(context, [{ taskId: stored.id, change: 'repeat', ...rules }]);
  }
  return revised;
}

export async function editTask(
  context: MemberContext,
  id: string,
  { boardId, ...edit }: TaskEdit,
): Promise<Task> {
  const { columnId, beforeTaskId = null, ...revision } = edit;
  if (boardId) {
    const task = await lockForTransfer(context, id, boardId);
    // The version is checked now, because losing its owner on the way raises it.
    freshChanges(task, revision);
    await transferTask(context, task, boardId, columnId);
    return editTask(context, id, { ...edit, version: undefined });
  }

  const move = columnId && { id, columnId, beforeTaskId };
  const [before, gap] = await Promise.all([lockTask(context, id), move && findGap(context, move)]);
  assertEditable(before, context.caller);
  const moved = move && gap ? await moveTask(context, before, move, gap) : before;
  const after = await reviseTask(context, moved, revision);
  if (after === before) return before;
  await followUp(context, before.board, [{ before, after }]);
  const mayHaveSuccessor = after.doneAt && after.repeatRule !== 'none';
  return mayHaveSuccessor ? getTask(context, id) : after;
}
