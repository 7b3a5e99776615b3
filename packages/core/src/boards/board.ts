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
  wholeNumber,
} from '../common';
import { NAME_LIMIT, Person } from '../organization';

export const COLUMN_LIMIT = 30;
/** Tasks on one board that are not archived. */
export const CARD_LIMIT = 5000;
const SHARE_LIMIT = 1000;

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
  /** Its index in its column. */
  position: z.int(),
});
export type BoardCard = z.infer<typeof BoardCard>;

/** Someone who owns tasks on a board. Once they have no access, those tasks need an owner. */
export const Assignee = z.object({ member: Person, hasAccess: z.boolean() });
export type Assignee = z.infer<typeof Assignee>;

const BoardIdentity = z.object({
  id: Id,
  ownerId: Id,
  name: z.string(),
  kind: BoardKind,
  archivedAt: Instant.nullable(),
});

/** A board's columns, and whom it is shared with. */
export const BoardOutline = BoardIdentity.extend({
  columns: z.array(BoardColumn),
  departmentIds: z.array(Id),
  memberIds: z.array(Id),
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

export const BoardEdit = BoardFields.extend({ ownerId: Id, archived: z.boolean() }).partial();
export type BoardEdit = z.infer<typeof BoardEdit>;

/** Without `memberIds`, the named members stay as they are. */
export const BoardShares = z.object({
  departmentIds: idList(SHARE_LIMIT),
  memberIds: idList(SHARE_LIMIT).optional(),
});
export type BoardShares = z.infer<typeof BoardShares>;

export function isShared({ departmentIds, memberIds }: Required<BoardShares>): boolean {
  return departmentIds.length + memberIds.length > 0;
}

const ColumnFields = z.object({ name: text(1, NAME_LIMIT), isDone: z.boolean().optional() });

export const NewColumn = ColumnFields.extend({ id: Id.optional() });
export type NewColumn = z.infer<typeof NewColumn>;

export const ColumnEdit = ColumnFields.extend({
  position: wholeNumber(0, COLUMN_LIMIT - 1),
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
