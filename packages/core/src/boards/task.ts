import { z } from 'zod';

import {
  clearableText,
  DESCRIPTION_LIMIT,
  Id,
  Instant,
  PageQuery,
  PlainDate,
  QueryFlag,
  SearchText,
  text,
  TITLE_LIMIT,
  Version,
  wholeNumber,
} from '../common';
import { Person } from '../organization';
import { Assignee, BoardCard, BoardColumn, BoardOutline } from './board';

export const CHECKLIST_LIMIT = 100;
export const STEP_TEXT_LIMIT = 200;

/** One line of a task's checklist. */
export const Step = z.object({ id: Id, text: z.string(), done: z.boolean() });
export type Step = z.infer<typeof Step>;

const StepFields = z.object({ text: text(1, STEP_TEXT_LIMIT) });

export const NewStep = StepFields.extend({ id: Id.optional() });
export type NewStep = z.infer<typeof NewStep>;

export const StepEdit = StepFields.extend({ done: z.boolean() }).partial();
export type StepEdit = z.infer<typeof StepEdit>;

export const Task = BoardCard.extend({
  boardId: Id,
  creatorId: Id,
  description: z.string().nullable(),
  /** The progress that it has outside a done column. */
  ownProgress: z.int(),
  /** When it entered a done column; null while it is in any other. */
  doneAt: Instant.nullable(),
  archivedAt: Instant.nullable(),
  updatedAt: Instant,
  version: Version,
  assignee: Assignee.nullable(),
  checklist: z.array(Step),
  board: BoardOutline,
  can: z.object({ edit: z.boolean(), restore: z.boolean(), remove: z.boolean() }),
});
export type Task = z.infer<typeof Task>;

/** A task as it is listed away from its board. */
export const ListedTask = BoardCard.omit({ position: true }).extend({
  boardId: Id,
  boardName: z.string(),
  column: BoardColumn,
  done: z.boolean(),
  archivedAt: Instant.nullable(),
});
export type ListedTask = z.infer<typeof ListedTask>;

/** Both dates are included, and either leaves out the tasks that have no due date. */
export const MyTasksQuery = PageQuery.extend({
  dueFrom: PlainDate.optional(),
  dueTo: PlainDate.optional(),
  done: QueryFlag.optional(),
  q: SearchText.optional(),
});
export type MyTasksQuery = z.infer<typeof MyTasksQuery>;

const TaskFields = z.object({
  title: text(1, TITLE_LIMIT),
  columnId: Id.optional(),
  description: clearableText(DESCRIPTION_LIMIT).optional(),
  assigneeId: Id.nullish(),
  dueDate: PlainDate.nullish(),
  progress: wholeNumber(0, 100).optional(),
});

export const NewTask = TaskFields.extend({ id: Id.optional() });
export type NewTask = z.infer<typeof NewTask>;

export const TaskEdit = TaskFields.extend({
  /** In a move: the card that it lands above. It lands last without one. */
  beforeTaskId: Id.nullable(),
  version: Version,
})
  .partial()
  .refine(({ columnId, beforeTaskId }) => columnId !== undefined || !beforeTaskId, {
    path: ['columnId'],
    error: 'Name the column to move the task to.',
  });
export type TaskEdit = z.infer<typeof TaskEdit>;

export const TaskChange = z.enum([
  'created',
  'title',
  'description',
  'assigneeId',
  'dueDate',
  'progress',
  'column',
  'position',
  'columnMarkedDone',
  'columnMarkedOpen',
  'archived',
  'restored',
  'stepAdded',
  'stepRenamed',
  'stepTicked',
  'stepUnticked',
  'stepRemoved',
]);
export type TaskChange = z.infer<typeof TaskChange>;

export const TaskEvent = z.object({
  id: Id,
  taskId: Id,
  /** Counts up from 1 within the task. */
  number: z.int(),
  actorId: Id,
  actor: Person,
  change: TaskChange,
  /** The values on either side of the change. A column goes by the name that it had then. */
  from: z.string().nullable(),
  to: z.string().nullable(),
  /** Whom those values name, in a change of `assigneeId`. */
  fromPerson: Person.nullable(),
  toPerson: Person.nullable(),
  at: Instant,
});
export type TaskEvent = z.infer<typeof TaskEvent>;
