import type { Assignee, Step, Task } from '@office/core/boards';
import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { prepared, type Slots } from '../../db/prepared';
import { jsonList, jsonObject, subquery } from '../../db/sql';
import type { MemberContext, Viewer } from '../../http/context';
import { found } from '../../http/refusal';
import { assigneeOf } from './members';
import { outlineFields } from './outline';
import { abilitiesOnTask, visibleBoard } from './policy';
import { boards, tasks, taskSteps as steps } from './tables';

const shownProgress = sql<number>`case when ${tasks.doneAt} is null then ${tasks.ownProgress} else 100 end`;

export function cardsIn(columnId: SQLWrapper | string): SQL {
  return sql`(${tasks.columnId} = ${columnId} and ${tasks.archivedAt} is null)`;
}

export const cardFields = {
  id: tasks.id,
  columnId: tasks.columnId,
  title: tasks.title,
  assigneeId: tasks.assigneeId,
  dueDate: tasks.dueDate,
  progress: shownProgress,
};

export const taskFields = { ...cardFields, boardId: tasks.boardId, archivedAt: tasks.archivedAt };

const step = jsonObject<Step>({ id: steps.id, text: steps.text, done: steps.done });

const selectTask = prepared((db, slots: Slots<Viewer & { id: string }>) =>
  db
    .select({
      ...taskFields,
      creatorId: tasks.creatorId,
      description: tasks.description,
      ownProgress: tasks.ownProgress,
      doneAt: tasks.doneAt,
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
  const task = found(await selectTask(db, { ...caller, id }));
  return { ...task, can: abilitiesOnTask(task, caller) };
}

/** Takes the lock of the task's board, as `lockBoard` does. */
export function lockTask(context: MemberContext, id: string): Promise<Task> {
  const { db } = context;
  db.enqueue(lockItsBoard(db, { id }));
  return getTask(context, id);
}
