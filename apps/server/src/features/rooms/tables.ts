import type { Series } from '@office/core/schedule';
import type { SubjectKind } from '@office/core/subjects';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { belongsTo, instant, primaryId, sortableText, version } from '../../db/columns';
import { organizations } from '../organization/tables';

export const rooms = pgTable(
  'rooms',
  {
    id: primaryId(),
    orgId: belongsTo(organizations),
    name: text().notNull(),
    /** The folded name. */
    sortName: sortableText().notNull(),
    seats: integer(),
    note: text(),
    retired: boolean().notNull().default(false),
    /** Tells a retried create from somebody else's id. */
    creatorId: uuid(),
    version: version(),
  },
  (table) => [uniqueIndex('rooms_by_name').on(table.orgId, table.sortName)],
);

/** The times for which any kind of subject holds a room, so that one query finds every clash. */
export const roomBookings = pgTable(
  'room_bookings',
  {
    id: primaryId(),
    roomId: belongsTo(rooms),
    subjectKind: text().$type<SubjectKind>().notNull(),
    subjectId: uuid().notNull(),
    startAt: instant().notNull(),
    /** The end of its last occurrence. */
    endsBy: instant().notNull(),
    /** Null unless it repeats. */
    series: jsonb().$type<Series>(),
  },
  (table) => [
    uniqueIndex('room_bookings_subject').on(table.subjectId, table.subjectKind),
    index('room_bookings_range').on(table.roomId, table.endsBy, table.startAt),
  ],
);
