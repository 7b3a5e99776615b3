import { DAY, HOUR, shiftInstant, wallClockAt, type Instant, type TimeRange } from '../common';
import {
  byStart,
  clashing,
  datesOf,
  durationOf,
  endsBy,
  firstDateOf,
  isoWeekdayOf,
  NEVER,
  rangeOf,
  sinceMidnight,
  timesIn,
  wholeDays,
  type Occurrence,
  type Series,
  type Span,
} from '../schedule';

const WEEK = 7 * DAY;
const YEAR = 366 * DAY;
const ENDLESS_COMPARED_FOR = 2 * YEAR;
const LONGEST_COMPARISON = 20 * YEAR;

/** The time for which a room is held, from its first occurrence to its last. */
export interface Booking {
  startAt: Instant;
  endsBy: Instant;
  /** Null unless it repeats. */
  series: Series | null;
}

/** An all-day item holds its room from midnight to midnight in its own zone. */
export function bookingOf(series: Series): Booking {
  const reach = { startAt: series.startAt, endAt: endsBy(series) };
  const { startAt, endAt } = series.allDay
    ? wholeDays(datesOf(reach, 'UTC'), series.timeZone)
    : reach;
  return {
    startAt,
    endsBy: reach.endAt === NEVER ? NEVER : endAt,
    series: series.repeatRule === 'none' ? null : series,
  };
}

export function bookedTimes(
  { startAt, endsBy, series }: Booking,
  range: TimeRange,
): (Span & Partial<Occurrence>)[] {
  return series ? timesIn(series, range) : [{ startAt, endAt: endsBy }];
}

/** A wish for a room, with its occurrences worked out once for all that it is compared with. */
export interface Claim {
  series: Series;
  /** From now on for a series, since its past dates are nobody's obstacle. */
  range: TimeRange;
  /** Its occurrences up to `expandedTo`: all of them, or an endless series' first two years. */
  times: Occurrence[];
  expandedTo: Instant;
}

const earlier = (one: Instant, other: Instant): Instant => (one < other ? one : other);
const later = (one: Instant, other: Instant): Instant => (one > other ? one : other);

function compared({ from, to }: TimeRange): TimeRange {
  const length = to === NEVER ? ENDLESS_COMPARED_FOR : LONGEST_COMPARISON;
  return { from, to: earlier(to, shiftInstant(from, length)) };
}

export function claimOf(series: Series, now: Instant): Claim {
  const booking = bookingOf(series);
  const range = {
    from: booking.series ? later(booking.startAt, now) : booking.startAt,
    to: booking.endsBy,
  };
  const expanded = compared(range);
  return { series, range, times: timesIn(series, expanded), expandedTo: expanded.to };
}

/** Where in the week something starts, by the clocks of a zone. */
function placeInWeek(weekday: number, time: string): number {
  return (weekday - 1) * DAY + sinceMidnight(time);
}

function placesOf(series: Series): number[] {
  const keepsWeekday = series.repeatRule === 'weekly' || series.repeatWeek !== null;
  const weekdays = keepsWeekday
    ? (series.repeatWeekdays ?? [isoWeekdayOf(firstDateOf(series))])
    : [1, 2, 3, 4, 5, 6, 7];
  return weekdays.map((weekday) => placeInWeek(weekday, series.wallTime));
}

function placesIn(zone: string, { series, times }: Claim): number[] {
  if (zone === series.timeZone) return placesOf(series);
  const clocks = times.map(({ startAt }) => wallClockAt(startAt, zone));
  return [...new Set(clocks.map(({ date, time }) => placeInWeek(isoWeekdayOf(date), time)))];
}

/**
 * A quick test of whether a series can meet a claim, by weekday and time. Most can't, and so need
 * not be expanded. It allows an hour for a clock change.
 */
function nearnessTo(claim: Claim): (other: Series) => boolean {
  const byZone = new Map<string, number[]>();
  const length = durationOf(claim.series) + HOUR;
  return (other) => {
    const places = byZone.get(other.timeZone) ?? placesIn(other.timeZone, claim);
    byZone.set(other.timeZone, places);
    const otherLength = durationOf(other) + HOUR;
    return placesOf(other).some((start) =>
      places.some((place) => {
        const lead = (start - place + WEEK) % WEEK;
        return lead < length || WEEK - lead < otherLength;
      }),
    );
  };
}

/** The occurrences of a claim at which any of a room's bookings holds it, in order. */
export function takenTimes(claim: Claim, bookings: Booking[]): Occurrence[] {
  const { series, range, times, expandedTo } = claim;
  const isNear = nearnessTo(claim);
  const taken = bookings.flatMap((booking) => {
    const shared = compared(
      rangeOf({
        startAt: later(range.from, booking.startAt),
        endAt: earlier(range.to, booking.endsBy),
      }),
    );
    const isExpanded = shared.to <= expandedTo;
    const canTell = isExpanded || booking.series?.timeZone === series.timeZone;
    if (booking.series && canTell && !isNear(booking.series)) return [];
    return clashing(isExpanded ? times : timesIn(series, shared), bookedTimes(booking, shared));
  });
  return [...new Map(taken.map((time) => [time.date, time])).values()].sort(byStart);
}
