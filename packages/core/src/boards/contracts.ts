import { z } from 'zod';

import { Id, pageOf, PageQuery, type Endpoint } from '../common';
import { Member, MemberQuery } from '../organization';
import type { ThreadKind } from '../threads';
import {
  Board,
  BoardColumn,
  BoardDetail,
  BoardEdit,
  BoardQuery,
  BoardShares,
  ColumnEdit,
  DoneInWeek,
  NewBoard,
  NewColumn,
  WeeksQuery,
} from './board';
import {
  ListedTask,
  MyTasksQuery,
  NewStep,
  NewTask,
  Step,
  StepEdit,
  Task,
  TaskEdit,
  TaskEvent,
} from './task';

export const boardsApi = {
  list: {
    method: 'get',
    path: '/boards',
    summary: 'List the boards that I see, by name',
    query: BoardQuery,
    reply: pageOf(Board),
  },
  create: {
    method: 'post',
    path: '/boards',
    summary: 'Create a board',
    body: NewBoard,
    reply: BoardDetail,
  },
  get: {
    method: 'get',
    path: '/boards/:id',
    summary: 'Get a board with its columns and cards, in order',
    reply: BoardDetail,
  },
  edit: {
    method: 'patch',
    path: '/boards/:id',
    summary: 'Rename, hand over, archive or restore my board',
    body: BoardEdit,
    reply: BoardDetail,
  },
  remove: {
    method: 'delete',
    path: '/boards/:id',
    summary: 'Delete my board and all that is on it',
  },
  share: {
    method: 'put',
    path: '/boards/:id/shares',
    summary: 'Set the departments and members that my board is shared with',
    body: BoardShares,
    reply: BoardDetail,
  },
  members: {
    method: 'get',
    path: '/boards/:id/members',
    summary: 'List the members who see a board',
    query: MemberQuery,
    reply: pageOf(Member),
  },
  doneByWeek: {
    method: 'get',
    path: '/boards/:id/done-by-week',
    summary: 'Count the tasks done in each of the last weeks',
    query: WeeksQuery,
    reply: pageOf(DoneInWeek),
  },
} as const satisfies Record<string, Endpoint>;

export const columnsApi = {
  create: {
    method: 'post',
    path: '/boards/:id/columns',
    summary: 'Add a column at the end of my board',
    body: NewColumn,
    reply: BoardColumn,
  },
  edit: {
    method: 'patch',
    path: '/boards/:id/columns/:columnId',
    summary: 'Rename or move a column, or set whether it counts as done',
    body: ColumnEdit,
    reply: BoardColumn,
  },
  remove: {
    method: 'delete',
    path: '/boards/:id/columns/:columnId',
    summary: 'Delete a column, moving its cards to another',
    query: z.object({ replacementId: Id.optional() }),
  },
} as const satisfies Record<string, Endpoint>;

export const tasksApi = {
  mine: {
    method: 'get',
    path: '/tasks',
    summary: 'List my tasks across boards, by due date',
    query: MyTasksQuery,
    reply: pageOf(ListedTask),
  },
  create: {
    method: 'post',
    path: '/boards/:id/tasks',
    summary: 'Create a task, last in its column',
    body: NewTask,
    reply: Task,
  },
  get: { method: 'get', path: '/tasks/:id', summary: 'Get a task', reply: Task },
  edit: {
    method: 'patch',
    path: '/tasks/:id',
    summary: 'Edit or move a task',
    body: TaskEdit,
    reply: Task,
  },
  remove: { method: 'delete', path: '/tasks/:id', summary: 'Delete a task from my board' },
  history: {
    method: 'get',
    path: '/tasks/:id/events',
    summary: 'List the changes to a task, newest first',
    query: PageQuery,
    reply: pageOf(TaskEvent),
  },
} as const satisfies Record<string, Endpoint>;

export const taskThread: ThreadKind = {
  subjectKind: 'task',
  entryKind: 'comment',
  listPath: '/tasks/:id/comments',
  entryPath: '/task-comments/:id',
  limit: 1000,
};

export const archiveApi = {
  list: {
    method: 'get',
    path: '/boards/:id/archive',
    summary: 'List the archived tasks of a board, newest first',
    query: PageQuery,
    reply: pageOf(ListedTask),
  },
  archiveDone: {
    method: 'post',
    path: '/boards/:id/columns/:columnId/archive',
    summary: 'Archive every task in a done column',
    reply: z.object({ count: z.int() }),
  },
  archive: { method: 'post', path: '/tasks/:id/archive', summary: 'Archive a task', reply: Task },
  restore: {
    method: 'post',
    path: '/tasks/:id/restore',
    summary: 'Put an archived task back, last in its column',
    reply: Task,
  },
} as const satisfies Record<string, Endpoint>;

export const checklistApi = {
  add: {
    method: 'post',
    path: '/tasks/:id/checklist',
    summary: 'Add a step to a task’s checklist',
    body: NewStep,
    reply: Step,
  },
  edit: {
    method: 'patch',
    path: '/tasks/:id/checklist/:stepId',
    summary: 'Reword or tick a step',
    body: StepEdit,
    reply: Step,
  },
  remove: { method: 'delete', path: '/tasks/:id/checklist/:stepId', summary: 'Remove a step' },
} as const satisfies Record<string, Endpoint>;
