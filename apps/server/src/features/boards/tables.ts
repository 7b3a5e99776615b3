import {
  CARD_LIMIT,
  type BoardKind,
  type DescriptionFormat,
  type LabelColor,
  type TaskChange,
  type TaskRepeat,
} from '@office/core/boards';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { audience, belongsTo, instant, primaryId, sortableText, version } from '../../db/columns';
import { members, organizations } from '../organization/tables';
import { entriesTable } from '../threads/tables';

export const WITHIN_CARD_LIMIT = 'boards_within_card_limit';

export const boards = pgTable(
  'boards',
  {
    id: primaryId(),
    orgId: belongsTo(organizations),
    ownerId: belongsTo(members),
    name: text().notNull(),
    /** The name's `searchForm`. */
    sortName: sortableText().notNull(),
    kind: text().$type<BoardKind>().notNull(),
    /** Who works on it, besides its owner, who is never named. */
    audience: audience()
      .notNull()
      .default(sql`'{}'`),
    /** Who may only read it and comment. */
    viewers: audience()
      .notNull()
      .default(sql`'{}'`),
    // The `tallyOf` its tasks, kept by every write, so that a list of boards reads no task.
    cardCount: integer().notNull().default(0),
    archivedCount: integer().notNull().default(0),
    taskCount: integer().notNull().default(0),
    doneCount: integer().notNull().default(0),
    createdAt: instant().notNull(),
    archivedAt: instant(),
    /** Hides it while it is imported, and once it is deleted. From this time a job deletes it in parts. */
    deletedAt: instant(),
    version: version(),
  },
  (table) => [
    index('boards_organization').on(table.orgId),
    index('boards_owner').on(table.ownerId),
    index('boards_audience')
      .using('gin', table.audience, table.viewers)
      .with({ fastupdate: false }),
    index('boards_deleted')
      .on(table.deletedAt)
      .where(sql`deleted_at is not null`),
    check(WITHIN_CARD_LIMIT, sql.raw(`card_count <= ${CARD_LIMIT}`)),
  ],
);

export const boardColumns = pgTable(
  'board_columns',
  {
    id: primaryId(),
    boardId: belongsTo(boards),
    name: text().notNull(),
    /** From 0, with no gaps. */
    position: integer().notNull(),
    isDone: boolean().notNull().default(false),
    /** Set on a deleted column, whose row stays for its archived tasks: where its cards went. */
    replacementId: uuid(),
    version: version(),
  },
  (table) => [index('board_columns_board').on(table.boardId, table.position)],
);

/** Columns that have started or stopped counting as done, and whose many cards have yet to follow. */
export const pendingColumns = pgTable('pending_columns', {
  id: primaryId(),
  columnId: belongsTo(boardColumns),
  /** Who changed it and when, for the cards' history. */
  actorId: uuid().notNull(),
  at: instant().notNull(),
});

export const boardLabels = pgTable(
  'board_labels',
  {
    id: primaryId(),
    boardId: belongsTo(boards),
    name: text().notNull(),
    color: text().$type<LabelColor>().notNull(),
    version: version(),
  },
  (table) => [index('board_labels_board').on(table.boardId)],
);

/** Each member's last change to several cards of a board, kept so that they can take it back. */
export const boardUndos = pgTable(
  'board_undos',
  {
    boardId: belongsTo(boards),
    memberId: uuid().notNull(),
    changeId: uuid().notNull(),
    cards: jsonb().notNull(),
  },
  (table) => [primaryKey({ columns: [table.boardId, table.memberId] })],
);

/** What a board was imported from, so that no card of it is imported twice. */
export const boardImports = pgTable('board_imports', {
  boardId: belongsTo(boards).primaryKey(),
  /** The id of a Trello board. Null for a spreadsheet. */
  sourceId: text(),
  cardKeys: text().array().notNull(),
});

export const tasks = pgTable(
  'tasks',
  {
    id: primaryId(),
    boardId: belongsTo(boards),
    columnId: belongsTo(boardColumns),
    /** A fractional index: there is always room for another key between two. */
    sortKey: sortableText().notNull(),
    title: text().notNull(),
    /** Its `taskSearchText`. */
    searchText: text().notNull(),
    description: text(),
    /** Whatever is written now is Markdown. Older descriptions stay plain until they are edited. */
    descriptionFormat: text().$type<DescriptionFormat>().notNull().default('markdown'),
    assigneeId: uuid().references(() => members.id, { onDelete: 'set null' }),
    /** Who gave it to its owner. Null when they took it themselves. */
    assignerId: uuid(),
    dueDate: date(),
    /** Its repeat rule, counted from its due date. Null when it has none. */
    repeat: jsonb().$type<TaskRepeat>(),
    /** The task that finishing this one made. It stays set if that is deleted, so none follows. */
    successorId: uuid(),
    labelIds: uuid().array().notNull().default([]),
    /** Who watches it besides its creator and its owner, and who has chosen to stop. */
    watcherIds: uuid().array().notNull().default([]),
    mutedIds: uuid().array().notNull().default([]),
    // Kept by every write, so that a board's cards are read from this table alone.
    stepCount: integer().notNull().default(0),
    doneStepCount: integer().notNull().default(0),
    commentCount: integer().notNull().default(0),
    fileCount: integer().notNull().default(0),
    /** As last entered. A done task shows 100, and this again when it is reopened. */
    ownProgress: integer().notNull().default(0),
    /** Set while it is in a done column. An archived task keeps what it had. */
    doneAt: instant(),
    /** Its `doneAt` from before its column stopped counting as done, until it leaves the column. */
    formerDoneAt: instant(),
    archivedAt: instant(),
    creatorId: uuid().notNull(),
    updatedAt: instant().notNull(),
    version: version(),
  },
  (table) => [
    index('tasks_order')
      .on(table.columnId, table.sortKey, table.id)
      .where(sql`archived_at is null`),
    index('tasks_column').on(table.columnId),
    index('tasks_board').on(table.boardId, table.archivedAt, table.id),
    index('tasks_assignee')
      .on(table.assigneeId, table.archivedAt, table.dueDate)
      .where(sql`assignee_id is not null`),
    index('tasks_assigner')
      .on(table.assignerId)
      .where(sql`assigner_id is not null and archived_at is null`),
  ],
);

export const taskSteps = pgTable(
  'task_steps',
  {
    id: primaryId(),
    taskId: belongsTo(tasks),
    text: text().notNull(),
    done: boolean().notNull().default(false),
    position: integer().notNull(),
    version: version(),
  },
  (table) => [index('task_steps_task').on(table.taskId, table.position)],
);

export const taskComments = entriesTable('task_comments', tasks);

/** Values and no sentence, so that the app can translate a change and say "Former member". */
export const taskEvents = pgTable(
  'task_events',
  {
    id: uuid().notNull().defaultRandom(),
    taskId: belongsTo(tasks),
    /** Orders a task's events, even those of one instant. */
    number: integer().notNull(),
    actorId: uuid().notNull(),
    change: text().$type<TaskChange>().notNull(),
    from: text('from_value'),
    to: text('to_value'),
    at: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.taskId, table.number] })],
);
