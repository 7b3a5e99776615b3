import type { Instant, Page, PlainDate, TimeRange } from '@office/core/common';
import {
  bookingOf,
  claimOf,
  takenTimes,
  type Booking,
  type Claim,
  type TakenRoom,
  type WantedTimes,
} from '@office/core/rooms';
import { isEndless, NEVER, newSeries, spanKey, timesIn } from '@office/core/schedule';
import { and, gt, isNotNull, lt, or, sql } from 'drizzle-orm';

import type { Db } from '../../db/database';
import { prepared, type Slots } from '../../db/prepared';
import { isAnyOf } from '../../db/sql';
import type { MemberContext } from '../../http/context';
import { wholePage } from '../../http/paging';
import { conflict, invalid, type Refusal } from '../../http/refusal';
import type { AfterCommit } from '../../http/route';
import { flatMapInSlices } from '../../priority';
import { differingUses, type RoomUse } from './bookings';
import { visibleRoom } from './policy';
import { listRooms } from './rooms';
import { roomBookings as bookings, rooms } from './tables';

const DATES_NAMED = 12;

type Rival = Booking & Pick<typeof bookings.$inferSelect, 'roomId' | 'subjectKind' | 'subjectId'>;

interface Clash {
  id: string;
  dates: PlainDate[];
  /** Both series are endless, so they would clash again after these dates. */
  forever: boolean;
}

interface Search extends TimeRange {
  roomIds: string[];
  expandedTo: Instant;
  /** The claim's occurrences, as a multirange. */
  times: string;
}

/** The database sifts the bookings that don't repeat, which are most. */
const selectRivals = prepared((db, search: Slots<Search>) => {
  const { roomId, subjectKind, subjectId, startAt, endsBy, series } = bookings;
  return db
    .select({ roomId, subjectKind, subjectId, startAt, endsBy, series })
    .from(bookings)
    .where(
      and(
        isAnyOf(roomId, search.roomIds),
        gt(endsBy, search.from),
        lt(startAt, search.to),
        or(
          isNotNull(series),
          gt(endsBy, search.expandedTo),
          sql`tstzrange(${startAt}, ${endsBy}) && (select ${search.times}::tstzmultirange)`,
        ),
      ),
    );
});

function rivalsOf(
  db: Db,
  { range, times, expandedTo }: Claim,
  roomIds: string[],
): Promise<Rival[]> {
  const ranges = times.map(({ startAt, endAt }) => `[${startAt},${endAt})`);
  return selectRivals(db, { ...range, roomIds, expandedTo, times: `{${ranges.join()}}` });
}

const lockRooms = prepared((db, slots: Slots<{ orgId: string; ids: string[] }>) =>
  db
    .select({ id: rooms.id, retired: rooms.retired })
    .from(rooms)
    .where(and(isAnyOf(rooms.id, slots.ids), visibleRoom(slots)))
    .orderBy(rooms.id)
    .for('no key update'),
);

/** As when a series is split: its new half asks only for what the whole one had. */
function isHeldAlready({ times, range }: Claim, held: RoomUse[]): boolean {
  const keys = new Set(held.flatMap((use) => timesIn(use, range)).map(spanKey));
  return held.length > 0 && times.every((time) => keys.has(spanKey(time)));
}

/**
 * The dates on which a change would book a room twice, for each thing that has any. The rooms stay
 * locked until the transaction ends, so what is found free can be booked.
 */
export async function findClashes(
  { db, now, caller }: MemberContext,
  kind: Rival['subjectKind'],
  before: RoomUse[],
  after: RoomUse[],
): Promise<Clash[]> {
  const changed = differingUses(after, before);
  if (changed.length === 0) return [];
  const locked = await lockRooms(db, { ...caller, ids: changed.map(({ roomId }) => roomId) });
  const ownIds = new Set(before.map(({ id }) => id));

  const clashes = changed.map(async (use) => {
    const { id, roomId } = use;
    const claim = claimOf(use, now);
    const inRoom = (uses: RoomUse[]): RoomUse[] => uses.filter((other) => other.roomId === roomId);
    const room = locked.find((each) => each.id === roomId);
    if (!room) throw invalid({ roomId: 'Choose from the rooms of your organization.' });
    if (room.retired && !isHeldAlready(claim, inRoom(before))) {
      throw invalid({ roomId: 'This room is retired, and takes no new bookings.' });
    }
    const rivals = await rivalsOf(db, claim, [roomId]);
    const others = [
      ...rivals.filter(
        ({ subjectKind, subjectId }) => subjectKind !== kind || !ownIds.has(subjectId),
      ),
      ...inRoom(after).flatMap((sibling) => (sibling.id === id ? [] : bookingOf(sibling))),
    ];
    const dates = takenTimes(claim, others).map(({ date }) => date);
    const endless = others.filter(({ endsBy }) => endsBy === NEVER);
    const forever = dates.length > 0 && isEndless(use) && takenTimes(claim, endless).length > 0;
    return { id, dates, forever };
  });
  return (await Promise.all(clashes)).filter(({ dates }) => dates.length > 0);
}

export function roomTaken(dates: PlainDate[], canLeaveOut = false): Refusal {
  const named = dates.slice(0, DATES_NAMED).join(', ');
  const more = dates.length - DATES_NAMED;
  const message =
    more > 0
      ? `This room is taken on ${named} and ${more} more.`
      : `This room is taken on ${named}.`;
  const offer = canLeaveOut && { leaveOutTaken: 'Set this to leave those dates out.' };
  return conflict('room_taken', message, { roomId: message, ...offer });
}

export async function checkRooms(
  context: MemberContext,
  { seriesExceptions = [], exceptIds = [], ...timing }: WantedTimes,
): Promise<AfterCommit<Page<TakenRoom>>> {
  const { db, now, caller } = context;
  const series = newSeries({ allDay: false, timeZone: caller.timeZone, ...timing });
  const claim = claimOf({ ...series, seriesExceptions }, now);
  const roomIds = (await listRooms(context)).items.map(({ id }) => id);
  const rivals = await rivalsOf(db, claim, roomIds);

  function clashIn(roomId: string): TakenRoom | [] {
    const taken = takenTimes(
      claim,
      rivals.filter((rival) => rival.roomId === roomId && !exceptIds.includes(rival.subjectId)),
    );
    return taken[0] ? { roomId, firstDate: taken[0].date, dateCount: taken.length } : [];
  }
  return async () => wholePage(await flatMapInSlices(roomIds, clashIn));
}
