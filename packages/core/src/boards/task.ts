import { z } from 'zod';

import {
  clearableText,
  DESCRIPTION_LIMIT,
  Id,
  idList,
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
import { LinkTarget } from '../links';
import { Person, SomePeople } from '../organization';
import { Repeat, RepeatEdit } from '../schedule';
import { Assignee, BoardCard, BoardColumn, BoardOutline } from './board';
import { Label, TASK_LABEL_LIMIT } from './label';
import { Step } from './step';

export const DescriptionFormat = z.enum(['markdown', 'plain']);
export type DescriptionFormat = z.infer<typeof DescriptionFormat>;

export const Task = BoardCard.extend({
  boardId: Id,
  creatorId: Id,
  description: z.string().nullable(),
  /** Release 0.1.0 had no Markdown here, so its descriptions stay plain until they are edited. */
  descriptionFormat: DescriptionFormat,
  /** The progress that it has outside a done column. */
  ownProgress: z.int(),
  /** When it entered a done column; null while it is in any other. */
  doneAt: Instant.nullable(),
  ...Repeat.shape,
  /** The task that was made when this repeating one was finished. */
  successorId: Id.nullable(),
  archivedAt: Instant.nullable(),
  updatedAt: Instant,
  version: Version,
  assignee: Assignee.nullable(),
  checklist: z.array(Step),
  /** Whether the caller is told of what happens to it. */
  watching: z.boolean(),
  board: BoardOutline,
  /** Whoever may `remove` it may also move it to another board. */
  can: z.object({ edit: z.boolean(), restore: z.boolean(), remove: z.boolean() }),
});
export type Task = z.infer<typeof Task>;

/** A task as it is listed away from its board. */
export const ListedTask = BoardCard.omit({ position: true }).extend({
  boardId: Id,
  boardName: z.string(),
  column: BoardColumn,
  labels: z.array(Label),
  owner: Person.nullable(),
  done: z.boolean(),
  archivedAt: Instant.nullable(),
});
export type ListedTask = z.infer<typeof ListedTask>;

/** Both dates are included, and either leaves out the tasks that have no due date. */
export const MyTasksQuery = PageQuery.extend({
  dueFrom: PlainDate.optional(),
  dueTo: PlainDate.optional(),
  done: QueryFlag.optional(),
  /** Lists the tasks that I gave to others, in place of my own. */
  given: QueryFlag.optional(),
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
  labelIds: idList(TASK_LABEL_LIMIT).optional(),
  ...RepeatEdit.shape,
});

export const NewTask = TaskFields.extend({
  id: Id.optional(),
  /** What it is made from, such as a post or a meeting. */
  origin: LinkTarget.optional(),
});
export type NewTask = z.infer<typeof NewTask>;

export const TaskEdit = TaskFields.extend({
  /** In a move: the card that it lands above. It lands last without one. */
  beforeTaskId: Id.nullable(),
  /** Moves it to another board first. The other fields then speak of that board. */
  boardId: Id,
  version: Version,
})
  .partial()
  .refine(({ columnId, beforeTaskId }) => columnId !== undefined || !beforeTaskId, {
    path: ['columnId'],
    error: 'Name the column to move the task to.',
  });
export type TaskEdit = z.infer<typeof TaskEdit>;

/** What moving a task to another board would do. */
export const TransferPreview = z.object({
  gainSight: SomePeople,
  loseSight: SomePeople,
  /** Its owner does not work on that board, so it would have none. */
  losesOwner: z.boolean(),
  /** Its labels that have no namesake there. */
  lostLabels: z.array(Label),
});
export type TransferPreview = z.infer<typeof TransferPreview>;

export const TaskChange = z.enum([
  'created',
  'title',
  'description',
  'assigneeId',
  'dueDate',
  'repeat',
  'progress',
  'labelsAdded',
  'labelsRemoved',
  'board',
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
  'stepMoved',
  'stepRemoved',
  'stepMadeTask',
  'fileAdded',
  'fileRemoved',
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
