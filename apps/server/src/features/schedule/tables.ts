import type {
  Answer,
  OwnField,
  ReminderMinutes,
  RepeatRule,
  RepeatWeek,
  Share,
} from '@office/core/schedule';
import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  foreignKey,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';

import { belongsTo, instant, primaryId, version } from '../../db/columns';
import { departments, members, organizations } from '../organization/tables';
import { rooms } from '../rooms/tables';
import { entriesTable } from '../threads/tables';

/** A calendar file that a member brought in. */
export const scheduleImports = pgTable(
  'schedule_imports',
  {
    id: primaryId(),
    ownerId: belongsTo(members),
    name: text().notNull(),
    eventCount: integer().notNull(),
    createdAt: instant().notNull(),
    /** Hides its items, while they are being stored and once it is taken back. */
    deletedAt: instant(),
  },
  (table) => [
    index('schedule_imports_owner').on(table.ownerId, table.createdAt, table.id),
    index('schedule_imports_deleted')
      .on(table.deletedAt)
      .where(sql`deleted_at is not null`),
  ],
);

export const scheduleItems = pgTable(
  'schedule_items',
  {
    id: primaryId(),
    ownerId: belongsTo(members),
    title: text().notNull(),
    description: text(),
    location: text(),
    roomId: uuid().references(() => rooms.id, { onDelete: 'set null' }),
    startAt: instant().notNull(),
    endAt: instant().notNull(),
    timeZone: text().notNull(),
    allDay: boolean().notNull().default(false),
    away: boolean().notNull().default(false),
    standInId: uuid(),
    reminderMinutes: integer().$type<ReminderMinutes>(),
    repeatRule: text().$type<RepeatRule>().notNull().default('none'),
    repeatEvery: integer().notNull().default(1),
    repeatWeekdays: integer().array(),
    repeatWeek: integer().$type<RepeatWeek>(),
    repeatUntil: date(),
    repeatCount: integer(),
    seriesExceptions: date().array().notNull().default([]),
    wallTime: text().notNull(),
    monthDay: integer().notNull(),
    /** Of an occurrence that was edited alone: its series, and the date that it stands in for. */
    seriesId: uuid().references((): AnyPgColumn => scheduleItems.id, { onDelete: 'set null' }),
    seriesDate: date(),
    ownFields: text().array().$type<OwnField[]>().notNull().default([]),
    /** The series that goes on where this one was split. */
    nextSeriesId: uuid().references((): AnyPgColumn => scheduleItems.id, { onDelete: 'set null' }),
    /** No occurrence ends after this, so a range query can pass over what is past. */
    endsBy: instant().notNull(),
    /** The `titledSearchForm` of its title, location and description. */
    searchText: text().notNull(),
    sourceActivityId: uuid(),
    sourceTemplateId: uuid(),
    done: boolean().notNull().default(false),
    importId: uuid().references(() => scheduleImports.id, { onDelete: 'set null' }),
    /** Names the event of a calendar file that it was made from. */
    importKey: text(),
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
      .on(table.seriesId, table.endsBy, table.startAt)
      .where(sql`series_id is not null`),
    index('schedule_items_next_series')
      .on(table.nextSeriesId)
      .where(sql`next_series_id is not null`),
    index('schedule_items_room')
      .on(table.roomId)
      .where(sql`room_id is not null`),
    index('schedule_items_away')
      .on(table.endsBy, table.startAt)
      .where(sql`away`),
    index('schedule_items_import')
      .on(table.importId)
      .where(sql`import_id is not null`),
    index('schedule_items_import_key')
      .on(table.ownerId, table.importKey)
      .where(sql`import_key is not null`),
    index('schedule_items_cancelled')
      .on(table.cancelledAt)
      .where(sql`cancelled_at is not null`),
  ],
);

/**
 * A member's `Share` in an item. Those in an invited department have a row once they answer. A date
 * edited alone has rows only where it differs from its series, so read them through `shares.ts`.
 */
export const scheduleParticipants = pgTable(
  'schedule_participants',
  {
    itemId: uuid().notNull(),
    memberId: belongsTo(members),
    /** The item's, kept true by the foreign key, so that a range reads only its own meetings. */
    startAt: instant().notNull(),
    endsBy: instant().notNull(),
    named: boolean().notNull().default(true),
    answer: text().$type<Answer>(),
    ownAnswer: text().$type<Answer>(),
    formerAnswer: jsonb().$type<Share['formerAnswer']>(),
    skippedDates: date().array().notNull().default([]),
    hasOwnReminder: boolean().notNull().default(false),
    reminderMinutes: integer().$type<ReminderMinutes>(),
    lastTitle: text(),
    /** Whether the item has dates that were edited alone, which may lie outside its own range. */
    hasSingles: boolean().notNull().default(false),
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
    index('schedule_participants_with_singles')
      .on(table.memberId)
      .where(sql`has_singles`),
  ],
);

/** A department that is invited to an item, or without one, the whole organization. */
export const scheduleInvitations = pgTable(
  'schedule_invitations',
  {
    id: primaryId(),
    itemId: uuid().notNull(),
    orgId: belongsTo(organizations),
    departmentId: uuid().references(() => departments.id, { onDelete: 'cascade' }),
    /** The item's, kept true by the foreign key. */
    startAt: instant().notNull(),
    endsBy: instant().notNull(),
  },
  (table) => [
    foreignKey({
      name: 'schedule_invitations_item',
      columns: [table.itemId, table.startAt, table.endsBy],
      foreignColumns: [scheduleItems.id, scheduleItems.startAt, scheduleItems.endsBy],
    })
      .onUpdate('cascade')
      .onDelete('cascade'),
    index('schedule_invitations_of_item').on(table.itemId, table.departmentId),
    index('schedule_invitations_department').on(table.departmentId, table.endsBy, table.startAt),
    index('schedule_invitations_everyone')
      .on(table.orgId, table.endsBy, table.startAt)
      .where(sql`department_id is null`),
  ],
);

export const scheduleComments = entriesTable('schedule_comments', scheduleItems);

/** Members whose items of an activity have yet to follow a change that was too large for one go. */
export const pendingActivityItems = pgTable('pending_activity_items', {
  id: primaryId(),
  activityId: uuid().notNull(),
  ownerIds: uuid().array().notNull(),
  plan: jsonb().notNull(),
});

/** Deleted accounts whose items are still being erased. */
export const pendingErasures = pgTable('pending_erasures', {
  memberId: belongsTo(members).primaryKey(),
});
