import type { Assignee, Step, Task } from '@office/core/boards';
import { repeatOf } from '@office/core/schedule';
import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { prepared, type Slots } from '../../db/prepared';
import { jsonList, jsonObject, subquery } from '../../db/sql';
import type { MemberContext, Viewer } from '../../http/context';
import { conflict, found } from '../../http/refusal';
import { assigneeOf } from './members';
import { outlineFields, withKnownLabels } from './outline';
import { abilitiesOnTask, visibleBoard, watchersOf } from './policy';
import { boards, tasks, taskSteps as steps } from './tables';

const shownProgress = sql<number>`case when ${tasks.doneAt} is null then ${tasks.ownProgress} else 100 end`;

export function cardsIn(columnId: SQLWrapper | string): SQL {
  return sql`(${tasks.columnId} = ${columnId} and ${tasks.archivedAt} is null)`;
}

export function cardsOn(boardId: SQLWrapper | string): SQL {
  return sql`(${tasks.boardId} = ${boardId} and ${tasks.archivedAt} is null)`;
}

export const cardFields = {
  id: tasks.id,
  columnId: tasks.columnId,
  title: tasks.title,
  assigneeId: tasks.assigneeId,
  dueDate: tasks.dueDate,
  progress: shownProgress,
  labelIds: tasks.labelIds,
  stepCount: tasks.stepCount,
  doneStepCount: tasks.doneStepCount,
  commentCount: tasks.commentCount,
  fileCount: tasks.fileCount,
};

export const taskFields = { ...cardFields, boardId: tasks.boardId, archivedAt: tasks.archivedAt };

const step = jsonObject<Step>({
  id: steps.id,
  text: steps.text,
  done: steps.done,
  version: steps.version,
});

const selectTask = prepared((db, slots: Slots<Viewer & { id: string }>) =>
  db
    .select({
      ...taskFields,
      creatorId: tasks.creatorId,
      description: tasks.description,
      descriptionFormat: tasks.descriptionFormat,
      ownProgress: tasks.ownProgress,
      doneAt: tasks.doneAt,
      repeat: tasks.repeat,
      successorId: tasks.successorId,
      updatedAt: tasks.updatedAt,
      version: tasks.version,
      position: subquery<number>(sql`
        select count(*)::int from ${tasks} as above
        where above.column_id = ${tasks.columnId} and above.archived_at is null
          and above.sort_key < ${tasks.sortKey}`),
      assignee: sql<Assignee | null>`case when ${tasks.assigneeId} is not null then ${assigneeOf(tasks.assigneeId)} end`,
      checklist: subquery<Step[]>(
        sql`select ${jsonList(step, steps.position)} from ${steps} where ${steps.taskId} = ${tasks.id}`,
      ),
      watching: sql<boolean>`${slots.memberId} in ${watchersOf()}`,
      board: outlineFields,
    })
    .from(tasks)
    .innerJoin(boards, eq(boards.id, tasks.boardId))
    .where(and(eq(tasks.id, slots.id), visibleBoard(slots))),
);

const lockItsBoard = prepared((db, { id }: Slots<{ id: string }>) =>
  db
    .select({ id: boards.id })
    .from(boards)
    .where(eq(boards.id, db.select({ id: tasks.boardId }).from(tasks).where(eq(tasks.id, id))))
    .for('no key update'),
);

export async function getTask({ db, caller }: MemberContext, id: string): Promise<Task> {
  const { repeat, ...task } = found(await selectTask(db, { ...caller, id }));
  return {
    ...withKnownLabels(task, task.board),
    ...repeatOf(repeat ?? {}),
    can: abilitiesOnTask(task, caller),
  };
}

/** Takes the lock of the task's board, as `lockBoard` does. */
export async function lockTask(context: MemberContext, id: string): Promise<Task> {
  const [[locked], task] = await Promise.all([
    lockItsBoard(context.db, { id }),
    getTask(context, id),
  ]);
  // It left that board while this waited for the lock. Taking a second one could deadlock.
  if (locked?.id !== task.boardId) {
    throw conflict('task_moved', 'This task has just moved to another board. Try again.');
  }
  return task;
}
