import type { Answer, ReminderMinutes, RepeatRule } from '@office/core/schedule';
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

import { instant } from '../../db/columns';
import { members } from '../organization/tables';

export const scheduleItems = pgTable(
  'schedule_items',
  {
    id: uuid().primaryKey().defaultRandom(),
    ownerId: uuid()
      .notNull()
      .references(() => members.id, { onDelete: 'cascade' }),
    title: text().notNull(),
    description: text(),
    location: text(),
    startAt: instant().notNull(),
    endAt: instant().notNull(),
    timeZone: text().notNull(),
    allDay: boolean().notNull().default(false),
    reminderMinutes: integer().$type<ReminderMinutes>(),
    repeatRule: text().$type<RepeatRule>().notNull().default('none'),
    repeatUntil: date(),
    seriesExceptions: date().array().notNull().default([]),
    wallTime: text().notNull(),
    monthDay: integer().notNull(),
    /** No occurrence ends after this, so a range query can pass over what is past. */
    endsBy: instant().notNull(),
    /** The folded title and location. */
    searchText: text().notNull(),
    sourceActivityId: uuid(),
    sourceTemplateId: uuid(),
    done: boolean().notNull().default(false),
    /** A deleted meeting's row stays a while, for the notice that tells of it. */
    cancelledAt: instant(),
    version: integer().notNull().default(1),
  },
  (table) => [
    index('schedule_items_range').on(table.ownerId, table.endsBy, table.startAt),
    index('schedule_items_activity')
      .on(table.sourceActivityId, table.ownerId)
      .where(sql`source_activity_id is not null`),
  ],
);

export const scheduleParticipants = pgTable(
  'schedule_participants',
  {
    itemId: uuid()
      .notNull()
      .references(() => scheduleItems.id, { onDelete: 'cascade' }),
    memberId: uuid()
      .notNull()
      .references(() => members.id, { onDelete: 'cascade' }),
    answer: text().$type<Answer>(),
  },
  (table) => [
    primaryKey({ columns: [table.itemId, table.memberId] }),
    index('schedule_participants_member').on(table.memberId, table.itemId),
  ],
);
