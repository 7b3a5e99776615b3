import { z } from 'zod';

import {
  Id,
  idList,
  Instant,
  PageQuery,
  PlainDate,
  QueryFlag,
  SearchText,
  text,
  TimeZone,
  TITLE_LIMIT,
  Version,
  wholeNumber,
} from '../common';
import { MemberQuery, NAME_LIMIT, Person } from '../organization';
import { Label } from './label';

export const COLUMN_LIMIT = 30;
/** Tasks on one board that are not archived. */
export const CARD_LIMIT = 5000;
/** The most tasks, and checklist steps, that one request copies or repeats. */
export const COPY_LIMIT = { tasks: 1000, steps: 5000 };
const SHARE_LIMIT = 1000;

export const FIRST_COLUMNS = [
  { name: 'To do', isDone: false },
  { name: 'In progress', isDone: false },
  { name: 'Done', isDone: true },
];

export const BoardKind = z.enum(
  ['project', 'team', 'personal'],
  'Choose project, team or personal.',
);
export type BoardKind = z.infer<typeof BoardKind>;

export const BoardColumn = z.object({
  id: Id,
  boardId: Id,
  name: z.string(),
  position: z.int(),
  isDone: z.boolean(),
  version: Version,
});
export type BoardColumn = z.infer<typeof BoardColumn>;

/** What a board shows of a task. */
export const BoardCard = z.object({
  id: Id,
  columnId: Id,
  title: z.string(),
  assigneeId: Id.nullable(),
  dueDate: PlainDate.nullable(),
  progress: z.int(),
  labelIds: z.array(Id),
  stepCount: z.int(),
  doneStepCount: z.int(),
  commentCount: z.int(),
  fileCount: z.int(),
  /** Its index in its column. */
  position: z.int(),
});
export type BoardCard = z.infer<typeof BoardCard>;

/** Someone who owns tasks on a board. Once they no longer work on it, those tasks need an owner. */
export const Assignee = z.object({ member: Person, hasAccess: z.boolean() });
export type Assignee = z.infer<typeof Assignee>;

const BoardIdentity = z.object({
  id: Id,
  ownerId: Id,
  name: z.string(),
  kind: BoardKind,
  archivedAt: Instant.nullable(),
  /** It covers the shares too. */
  version: Version,
});

export const SharedWith = z.object({ departmentIds: z.array(Id), memberIds: z.array(Id) });
export type SharedWith = z.infer<typeof SharedWith>;

/** A board's columns and labels, who works on it, and who only views it. */
export const BoardOutline = BoardIdentity.extend({
  columns: z.array(BoardColumn),
  labels: z.array(Label),
  ...SharedWith.shape,
  viewers: SharedWith,
});
export type BoardOutline = z.infer<typeof BoardOutline>;

export const Board = BoardIdentity.extend({
  orgId: Id,
  owner: Person,
  createdAt: Instant,
  progress: z.int(),
  /** The tasks that count toward progress, and those of them that are done. */
  taskCount: z.int(),
  doneCount: z.int(),
  archivedCount: z.int(),
  can: z.object({ work: z.boolean(), manage: z.boolean() }),
});
export type Board = z.infer<typeof Board>;

export function isViewOnly({ can, archivedAt }: Board): boolean {
  return !can.work && archivedAt === null;
}

export const BoardDetail = Board.extend({
  ...BoardOutline.shape,
  namedMembers: z.array(Person),
  assignees: z.array(Assignee),
  tasks: z.array(BoardCard),
});
export type BoardDetail = z.infer<typeof BoardDetail>;

export const BoardQuery = PageQuery.extend({
  q: SearchText.optional(),
  kind: BoardKind.optional(),
  archived: QueryFlag.default(false),
});
export type BoardQuery = z.infer<typeof BoardQuery>;

const BoardFields = z.object({ name: text(1, TITLE_LIMIT), kind: BoardKind });

export const NewBoard = BoardFields.extend({ id: Id.optional() });
export type NewBoard = z.infer<typeof NewBoard>;

export const BoardCopy = NewBoard.extend({
  withTasks: z.boolean().optional(),
  /** Where the earliest due date falls in the copy. The others keep their distance from it. */
  startDate: PlainDate.nullish(),
});
export type BoardCopy = z.infer<typeof BoardCopy>;

export const BoardEdit = BoardFields.extend({
  ownerId: Id,
  archived: z.boolean(),
  version: Version,
}).partial();
export type BoardEdit = z.infer<typeof BoardEdit>;

const ShareLists = z.object({ departmentIds: idList(SHARE_LIMIT), memberIds: idList(SHARE_LIMIT) });

/** A list that is left out stays as it is. */
export const BoardShares = ShareLists.partial({ memberIds: true }).extend({
  viewers: ShareLists.partial().optional(),
  version: Version.optional(),
});
export type BoardShares = z.infer<typeof BoardShares>;

export function namesAnyone({ departmentIds, memberIds }: SharedWith): boolean {
  return departmentIds.length + memberIds.length > 0;
}

export function isShared(board: SharedWith & Pick<BoardOutline, 'viewers'>): boolean {
  return namesAnyone(board) || namesAnyone(board.viewers);
}

/** `working` leaves out those who only view the board. */
export const BoardMemberQuery = MemberQuery.extend({ working: QueryFlag.optional() });
export type BoardMemberQuery = z.infer<typeof BoardMemberQuery>;

const ColumnFields = z.object({ name: text(1, NAME_LIMIT), isDone: z.boolean().optional() });

export const NewColumn = ColumnFields.extend({ id: Id.optional() });
export type NewColumn = z.infer<typeof NewColumn>;

export const ColumnEdit = ColumnFields.extend({
  position: wholeNumber(0, COLUMN_LIMIT - 1),
  version: Version,
}).partial();
export type ColumnEdit = z.infer<typeof ColumnEdit>;

export const WeeksQuery = z.object({
  timeZone: TimeZone.optional(),
  /** From 0 for Sunday to 6 for Saturday. */
  firstDayOfWeek: z.coerce.number<number>().pipe(wholeNumber(0, 6)).default(1),
});
export type WeeksQuery = z.infer<typeof WeeksQuery>;

export const DoneInWeek = z.object({ startDate: PlainDate, doneCount: z.int() });
export type DoneInWeek = z.infer<typeof DoneInWeek>;
