import type { Answer, ReminderMinutes, RepeatRule } from '@office/core/schedule';
import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  foreignKey,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';

import { belongsTo, instant, primaryId, version } from '../../db/columns';
import { members } from '../organization/tables';

export const scheduleItems = pgTable(
  'schedule_items',
  {
    id: primaryId(),
    ownerId: belongsTo(members),
    title: text().notNull(),
    description: text(),
    location: text(),
    startAt: instant().notNull(),
    endAt: instant().notNull(),
    timeZone: text().notNull(),
    allDay: boolean().notNull().default(false),
    away: boolean().notNull().default(false),
    reminderMinutes: integer().$type<ReminderMinutes>(),
    repeatRule: text().$type<RepeatRule>().notNull().default('none'),
    repeatUntil: date(),
    seriesExceptions: date().array().notNull().default([]),
    wallTime: text().notNull(),
    monthDay: integer().notNull(),
    /** Of an occurrence that was edited alone: its series, and the date that it stands in for. */
    seriesId: uuid().references((): AnyPgColumn => scheduleItems.id, { onDelete: 'set null' }),
    seriesDate: date(),
    /** No occurrence ends after this, so a range query can pass over what is past. */
    endsBy: instant().notNull(),
    /** The folded title and location. */
    searchText: text().notNull(),
    sourceActivityId: uuid(),
    sourceTemplateId: uuid(),
    done: boolean().notNull().default(false),
    /** A deleted meeting's row stays a while, for the notice that tells of it. */
    cancelledAt: instant(),
    version: version(),
  },
  (table) => [
    unique('schedule_items_reach').on(table.id, table.startAt, table.endsBy),
    index('schedule_items_range').on(table.ownerId, table.endsBy, table.startAt),
    index('schedule_items_activity')
      .on(table.sourceActivityId, table.ownerId)
      .where(sql`source_activity_id is not null`),
    index('schedule_items_series')
      .on(table.seriesId)
      .where(sql`series_id is not null`),
    index('schedule_items_cancelled')
      .on(table.cancelledAt)
      .where(sql`cancelled_at is not null`),
  ],
);

export const scheduleParticipants = pgTable(
  'schedule_participants',
  {
    itemId: uuid().notNull(),
    memberId: belongsTo(members),
    /** The item's, kept true by the foreign key, so that a range reads only its own meetings. */
    startAt: instant().notNull(),
    endsBy: instant().notNull(),
    answer: text().$type<Answer>(),
    skippedDates: date().array().notNull().default([]),
    /** Until a participant chooses a reminder, or none, the item's applies. */
    hasOwnReminder: boolean().notNull().default(false),
    reminderMinutes: integer().$type<ReminderMinutes>(),
  },
  (table) => [
    primaryKey({ columns: [table.itemId, table.memberId] }),
    foreignKey({
      name: 'schedule_participants_item',
      columns: [table.itemId, table.startAt, table.endsBy],
      foreignColumns: [scheduleItems.id, scheduleItems.startAt, scheduleItems.endsBy],
    })
      .onUpdate('cascade')
      .onDelete('cascade'),
    index('schedule_participants_range').on(table.memberId, table.endsBy, table.startAt),
  ],
);
