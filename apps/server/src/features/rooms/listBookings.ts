import type { Page, PlainDate, TimeRange } from '@office/core/common';
import { bookedTimes, type BookedTime, type Booking } from '@office/core/rooms';
import {
  byStart,
  expandUpToLimit,
  OCCURRENCE_LIMIT,
  occurrenceErrors,
  type Span,
} from '@office/core/schedule';
import { and, eq, gt, lt, not, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import { isAnyOf } from '../../db/sql';
import type { MemberContext } from '../../http/context';
import { wholePage } from '../../http/paging';
import { assertValid, found, invalid } from '../../http/refusal';
import { personOf } from '../organization';
import type { Subject } from '../subjects';
import { assertKeepsRooms, visibleRoom } from './policy';
import { roomBookings as bookings, rooms } from './tables';

/** A kind of subject that books rooms. */
export interface Booker {
  subject: Subject;
  /** The column of its table that says whose booking it is. */
  ownerId: PgColumn;
  /** Takes the room from one thing, or from one date of it, and tells its owner. */
  release(context: MemberContext, id: string, date?: PlainDate): Promise<void>;
}

const timeFields = { startAt: bookings.startAt, endsBy: bookings.endsBy, series: bookings.series };

function fallsIn({ caller }: MemberContext, { from, to }: TimeRange): SQL | undefined {
  return and(visibleRoom(caller), gt(bookings.endsBy, from), lt(bookings.startAt, to));
}

/** Each time of each booking, with that booking's row. The rows are read up to one past the limit. */
function expand<Row extends Booking>(
  rows: Row[],
  range: TimeRange,
): (Span & { date?: PlainDate; row: Row })[] {
  const times = expandUpToLimit(rows, (row) =>
    bookedTimes(row, range).map((time) => ({ ...time, row })),
  );
  assertValid(occurrenceErrors(Math.max(rows.length, times.length)));
  return times;
}

/** A value from the row of whatever a booking is for. */
function ofSubject<T>(bookers: Booker[], valueOf: (booker: Booker) => SQL | PgColumn): SQL<T> {
  const cases = bookers.map((booker) => {
    const { kind, table } = booker.subject;
    return sql`when ${kind} then
      (select ${valueOf(booker)} from ${table} where ${table.id} = ${bookings.subjectId})`;
  });
  return sql<T>`case ${bookings.subjectKind} ${sql.join(cases, sql` `)} end`;
}

export async function listBookings(
  context: MemberContext,
  bookers: Booker[],
  range: TimeRange,
): Promise<Page<BookedTime>> {
  const { db, caller } = context;
  const rows = await db
    .select({
      ...timeFields,
      bookingId: bookings.id,
      roomId: bookings.roomId,
      kind: bookings.subjectKind,
      id: bookings.subjectId,
      owner: personOf(ofSubject(bookers, ({ ownerId }) => ownerId)),
      title: ofSubject<string | null>(
        bookers,
        ({ subject }) =>
          sql`case when ${subject.visibleTo(caller, bookings.subjectId)} then ${subject.title(caller)} end`,
      ),
    })
    .from(bookings)
    .innerJoin(rooms, eq(rooms.id, bookings.roomId))
    .where(fallsIn(context, range))
    .limit(OCCURRENCE_LIMIT + 1);

  const times = expand(rows, range).map(({ startAt, endAt, date = null, row }) => {
    const { bookingId, roomId, owner, kind, id, title } = row;
    const subject = title === null ? null : { kind, id, title };
    return { bookingId, roomId, startAt, endAt, occurrence: date, owner, subject };
  });
  return wholePage(times.sort(byStart));
}

/** When some rooms are taken, leaving out the bookings that `isIgnored` picks by their subject's id. */
export async function takenTimesOf(
  context: MemberContext,
  roomIds: string[],
  range: TimeRange,
  isIgnored: (subjectId: PgColumn) => SQL,
): Promise<{ roomId: string; taken: Span[] }[]> {
  const { db, caller } = context;
  const isChosen = isAnyOf(rooms.id, roomIds);
  const [known, rows] = await Promise.all([
    db.$count(rooms, and(isChosen, visibleRoom(caller))),
    db
      .select({ ...timeFields, roomId: bookings.roomId })
      .from(bookings)
      .innerJoin(rooms, eq(rooms.id, bookings.roomId))
      .where(and(isChosen, fallsIn(context, range), not(isIgnored(bookings.subjectId)))),
  ]);
  if (known < new Set(roomIds).size) {
    throw invalid({ roomIds: 'Choose from the rooms of your organization.' });
  }
  const times = expand(rows, range);
  return roomIds.map((roomId) => ({
    roomId,
    taken: times.filter(({ row }) => row.roomId === roomId),
  }));
}

export async function releaseBooking(
  context: MemberContext,
  bookers: Booker[],
  id: string,
  date?: PlainDate,
): Promise<void> {
  const { db, caller } = context;
  const { kind, subjectId } = found(
    await db
      .select({ kind: bookings.subjectKind, subjectId: bookings.subjectId })
      .from(bookings)
      .innerJoin(rooms, eq(rooms.id, bookings.roomId))
      .where(and(eq(bookings.id, id), visibleRoom(caller))),
  );
  assertKeepsRooms(caller);
  const booker = found(bookers.filter(({ subject }) => subject.kind === kind));
  await booker.release(context, subjectId, date);
}
