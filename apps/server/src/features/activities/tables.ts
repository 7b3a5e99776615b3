import type { ActivityStatus, Question, Standing } from '@office/core/activities';
import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { audience, belongsTo, instant, primaryId, version } from '../../db/columns';
import { searchIndex, titleLine } from '../../db/searchIndex';
import { members, organizations } from '../organization/tables';
import { rooms } from '../rooms/tables';
import { entriesTable } from '../threads/tables';
import type { StoredAnswers } from './storedAnswers';

export const activities = pgTable(
  'activities',
  {
    id: primaryId(),
    orgId: belongsTo(organizations),
    organizerId: belongsTo(members),
    title: text().notNull(),
    description: text().notNull(),
    place: text().notNull(),
    roomId: uuid().references(() => rooms.id, { onDelete: 'set null' }),
    startAt: instant().notNull(),
    endAt: instant().notNull(),
    timeZone: text().notNull(),
    signupDeadline: instant().notNull(),
    /** Who sees it, besides its organizer and whoever holds a seat. */
    audience: audience(),
    capacity: integer(),
    status: text().$type<Exclude<ActivityStatus, 'ended'>>().notNull().default('open'),
    cancelReason: text(),
    questions: jsonb().$type<Question[]>().notNull().default([]),
    // Three tallies, kept under the row's lock so that a list counts nothing.
    signupCount: integer().notNull().default(0),
    feedbackCount: integer().notNull().default(0),
    scoreTotal: integer().notNull().default(0),
    /** The folded title, place and description. */
    searchText: text().notNull(),
    version: version(),
  },
  (table) => [
    index('activities_by_end').on(table.orgId, table.endAt, table.id),
    index('activities_organizer').on(table.organizerId),
    index('activities_room')
      .on(table.roomId)
      .where(sql`room_id is not null`),
    searchIndex('activities_keys', table.searchText),
    searchIndex('activities_title_keys', titleLine(table.searchText)),
    check('activities_within_capacity', sql`signup_count <= capacity`),
  ],
);

export const activityTemplates = pgTable(
  'activity_templates',
  {
    id: primaryId(),
    activityId: belongsTo(activities),
    title: text().notNull(),
    daysBefore: integer().notNull(),
    position: integer().notNull(),
  },
  (table) => [index('activity_templates_activity').on(table.activityId)],
);

const participation = {
  activityId: belongsTo(activities),
  memberId: belongsTo(members),
  createdAt: instant().notNull(),
};

export const signups = pgTable(
  'signups',
  {
    ...participation,
    standing: text().$type<Standing | 'cancelled'>().notNull(),
    /** The order of the line. The clock can't give it: two people may sign up in one millisecond. */
    turn: integer().notNull(),
    /** Null for someone who was enrolled, until they answer. */
    answers: jsonb().$type<StoredAnswers>(),
    checkedInAt: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.memberId, table.activityId] }),
    uniqueIndex('signups_in_turn').on(table.activityId, table.turn),
    index('signups_checked_in')
      .on(table.activityId)
      .where(sql`checked_in_at is not null`),
    index('signups_waiting')
      .on(table.activityId, table.turn)
      .where(sql`standing = 'waiting'`),
  ],
);

export const feedback = pgTable(
  'feedback',
  { ...participation, score: integer().notNull(), comment: text() },
  (table) => [
    primaryKey({ columns: [table.memberId, table.activityId] }),
    index('feedback_activity').on(table.activityId),
  ],
);

export const activityComments = entriesTable('activity_comments', activities);
