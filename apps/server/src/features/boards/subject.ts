import { taskThread, type BoardOutline, type Task } from '@office/core/boards';
import { sql } from 'drizzle-orm';

import type { Subject } from '../subjects';
import type { ThreadedSubject } from '../threads';
import { getTask } from './getTask';
import { getOutline } from './outline';
import { archiveRefusal, audienceOf, visibleBoard } from './policy';
import { boards, taskComments, tasks } from './tables';

export const taskSubject: ThreadedSubject<Task> = {
  kind: 'task',
  table: tasks,
  title: () => tasks.title,
  visibleTo: (viewer) =>
    sql`(select ${visibleBoard(viewer)} from ${boards} where ${boards.id} = ${tasks.boardId})`,
  get: getTask,
  audienceOf: ({ board }) => audienceOf(board),
  refusalToAdd: (task) => archiveRefusal(task.board, task),
  parentOf: ({ boardId }) => boardId,
  thread: {
    kind: taskThread,
    entries: taskComments,
    rulesFor: ({ creatorId, assigneeId }) => ({
      followers: assigneeId ? [creatorId, assigneeId] : [creatorId],
    }),
  },
};

export const boardSubject = {
  kind: 'board',
  table: boards,
  title: () => boards.name,
  visibleTo: visibleBoard,
  get: getOutline,
  audienceOf,
  audienceColumns: [boards.audience, boards.viewers],
  children: [{ subject: taskSubject, parentId: tasks.boardId }],
} satisfies Subject<BoardOutline>;
