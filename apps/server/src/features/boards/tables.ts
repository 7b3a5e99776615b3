import type { BoardKind, TaskChange } from '@office/core/boards';
import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { instant, sortableText } from '../../db/columns';
import { departments, members, organizations } from '../organization/tables';
import { entriesTable } from '../threads/tables';

export const boards = pgTable(
  'boards',
  {
    id: uuid().primaryKey().defaultRandom(),
    orgId: uuid()
      .notNull()
      .references(() => organizations.id, { onDelete: 'cascade' }),
    ownerId: uuid()
      .notNull()
      .references(() => members.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    /** The folded name. */
    sortName: sortableText().notNull(),
    kind: text().$type<BoardKind>().notNull(),
    // The `tallyOf` its tasks, kept by every write, so that a list of boards reads no task.
    cardCount: integer().notNull().default(0),
    archivedCount: integer().notNull().default(0),
    taskCount: integer().notNull().default(0),
    doneCount: integer().notNull().default(0),
    createdAt: instant().notNull(),
    archivedAt: instant(),
  },
  (table) => [
    index('boards_organization').on(table.orgId),
    index('boards_owner').on(table.ownerId),
  ],
);

export const boardShares = pgTable(
  'board_shares',
  {
    boardId: uuid()
      .notNull()
      .references(() => boards.id, { onDelete: 'cascade' }),
    departmentId: uuid()
      .notNull()
      .references(() => departments.id, { onDelete: 'cascade' }),
  },
  (table) => [
    primaryKey({ columns: [table.boardId, table.departmentId] }),
    index('board_shares_department').on(table.departmentId, table.boardId),
  ],
);

/** Members who are named on a board. Its owner is never one of them. */
export const boardMembers = pgTable(
  'board_members',
  {
    boardId: uuid()
      .notNull()
      .references(() => boards.id, { onDelete: 'cascade' }),
    memberId: uuid()
      .notNull()
      .references(() => members.id, { onDelete: 'cascade' }),
  },
  (table) => [
    primaryKey({ columns: [table.boardId, table.memberId] }),
    index('board_members_member').on(table.memberId, table.boardId),
  ],
);

export const boardColumns = pgTable(
  'board_columns',
  {
    id: uuid().primaryKey().defaultRandom(),
    boardId: uuid()
      .notNull()
      .references(() => boards.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    /** From 0, with no gaps. */
    position: integer().notNull(),
    isDone: boolean().notNull().default(false),
  },
  (table) => [index('board_columns_board').on(table.boardId, table.position)],
);

export const tasks = pgTable(
  'tasks',
  {
    id: uuid().primaryKey().defaultRandom(),
    boardId: uuid()
      .notNull()
      .references(() => boards.id, { onDelete: 'cascade' }),
    columnId: uuid()
      .notNull()
      .references(() => boardColumns.id, { onDelete: 'cascade' }),
    /** A fractional index: there is always room for another key between two. */
    sortKey: sortableText().notNull(),
    title: text().notNull(),
    /** The folded title. */
    searchText: text().notNull(),
    description: text(),
    assigneeId: uuid().references(() => members.id, { onDelete: 'set null' }),
    dueDate: date(),
    /** As last entered. A done task shows 100, and this again when it is reopened. */
    ownProgress: integer().notNull().default(0),
    /** Set while it is in a done column. An archived task keeps what it had. */
    doneAt: instant(),
    archivedAt: instant(),
    creatorId: uuid().notNull(),
    updatedAt: instant().notNull(),
    version: integer().notNull().default(1),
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
  ],
);

export const taskSteps = pgTable(
  'task_steps',
  {
    id: uuid().primaryKey().defaultRandom(),
    taskId: uuid()
      .notNull()
      .references(() => tasks.id, { onDelete: 'cascade' }),
    text: text().notNull(),
    done: boolean().notNull().default(false),
    position: integer().notNull(),
  },
  (table) => [index('task_steps_task').on(table.taskId, table.position)],
);

export const taskComments = entriesTable('task_comments', tasks);

/** Values and no sentence, so that the app can translate a change and say "Former member". */
export const taskEvents = pgTable(
  'task_events',
  {
    id: uuid().notNull().defaultRandom(),
    taskId: uuid()
      .notNull()
      .references(() => tasks.id, { onDelete: 'cascade' }),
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
