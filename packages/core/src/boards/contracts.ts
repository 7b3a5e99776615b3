import { z } from 'zod';

import { Id, pageOf, PageQuery, type Endpoint } from '../common';
import { Member } from '../organization';
import type { ThreadKind } from '../threads';
import { BatchEdit, BatchResult, TaskCount } from './batch';
import {
  Board,
  BoardColumn,
  BoardCopy,
  BoardDetail,
  BoardEdit,
  BoardMemberQuery,
  BoardQuery,
  BoardShares,
  ColumnEdit,
  DoneInWeek,
  NewBoard,
  NewColumn,
  WeeksQuery,
} from './board';
import { Label, LabelEdit, NewLabel } from './label';
import { NewStep, Step, StepEdit } from './step';
import {
  ListedTask,
  MyTasksQuery,
  NewTask,
  Task,
  TaskEdit,
  TaskEvent,
  TransferPreview,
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
  copy: {
    method: 'post',
    path: '/boards/:id/copy',
    summary: 'Copy a board with its columns, its labels and, if wanted, its tasks',
    body: BoardCopy,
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
    summary: 'Set the departments and members who work on my board, and those who view it',
    body: BoardShares,
    reply: BoardDetail,
  },
  members: {
    method: 'get',
    path: '/boards/:id/members',
    summary: 'List the members who see a board',
    query: BoardMemberQuery,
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

export const labelsApi = {
  create: {
    method: 'post',
    path: '/boards/:id/labels',
    summary: 'Add a label to a board that I work on',
    body: NewLabel,
    reply: Label,
  },
  edit: {
    method: 'patch',
    path: '/boards/:id/labels/:labelId',
    summary: 'Rename or recolour a label of my board',
    body: LabelEdit,
    reply: Label,
  },
  remove: {
    method: 'delete',
    path: '/boards/:id/labels/:labelId',
    summary: 'Delete a label of my board, taking it off its tasks',
  },
} as const satisfies Record<string, Endpoint>;

export const tasksApi = {
  mine: {
    method: 'get',
    path: '/tasks',
    summary: 'List my tasks across boards, or those that I gave to others, by due date',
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
  previewTransfer: {
    method: 'get',
    path: '/tasks/:id/transfer',
    summary: 'See what moving a task to another board would do',
    query: z.object({ boardId: Id }),
    reply: TransferPreview,
  },
  watch: {
    method: 'put',
    path: '/tasks/:id/watching',
    summary: 'Start or stop watching a task',
    body: z.object({ watching: z.boolean() }),
    reply: Task,
  },
} as const satisfies Record<string, Endpoint>;

export const batchApi = {
  edit: {
    method: 'patch',
    path: '/boards/:id/tasks',
    summary: 'Move, finish, assign, label, date or archive several tasks, all or none',
    body: BatchEdit,
    reply: BatchResult,
  },
  undo: {
    method: 'post',
    path: '/boards/:id/undo',
    summary: 'Take back my last such change, on the tasks where nobody has changed it since',
    body: z.object({ changeId: Id }),
    reply: TaskCount,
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
    reply: TaskCount,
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
    summary: 'Reword, tick or move a step',
    body: StepEdit,
    reply: Step,
  },
  remove: { method: 'delete', path: '/tasks/:id/checklist/:stepId', summary: 'Remove a step' },
  makeTask: {
    method: 'post',
    path: '/tasks/:id/checklist/:stepId/task',
    summary: 'Turn a step into a task of the same board, under the step’s id',
    reply: Task,
  },
} as const satisfies Record<string, Endpoint>;
