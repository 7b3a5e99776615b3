import { DAY, shiftInstant, type Instant, type PlainDate, type TimeRange } from '../common';
import { busyTimes, type Availability } from './availability';
import type { ScheduleItemDetail } from './item';
import { occurrencesIn, type Occurrence, type Series } from './repeats';
import { nearestOccurrence } from './series';
import { overlaps, rangeOf, spanFrom, spanKey, type Span } from './spans';
import { invitesGroups } from './storedItem';

const MOST_DAYS = 365;
const FEWEST_DAYS = 35;
/** Everyone's busy times travel to the device, so a large meeting looks less far ahead. */
const MOST_PERSON_DAYS = 5000;

/** The dates of a series on which a member is busy. */
export interface Clash {
  memberId: string;
  dates: PlainDate[];
}

/** The range in which the repeats of a meeting are checked. */
export function lookAhead(startAt: Instant, headCount: number): TimeRange {
  const days = Math.min(MOST_DAYS, Math.max(FEWEST_DAYS, Math.floor(MOST_PERSON_DAYS / headCount)));
  return rangeOf(spanFrom(shiftInstant(startAt.slice(0, 10), 0), days * DAY));
}

/** The occurrences in a range that come after the next one. */
export function laterRepeats(series: Series, range: TimeRange, now: Instant): Occurrence[] {
  const next = nearestOccurrence(series, now);
  return occurrencesIn(series, range).filter(({ date }) => date > next.date);
}

/** Takes out the times that an item itself accounts for. Another item at the same time stays. */
export function withoutItem(
  { memberId, busy }: Availability,
  item: ScheduleItemDetail,
  range: TimeRange,
): Availability {
  const share = item.participants.find(({ member }) => member.id === memberId);
  if (!share && memberId !== item.ownerId && !invitesGroups(item)) return { memberId, busy };
  const own = new Set(busyTimes({ ...item, ...share }, range, item.timeZone).map(spanKey));
  return { memberId, busy: busy.filter((span) => !own.delete(spanKey(span))) };
}

/** The occurrences that meet a busy time. Both lists are in order, so one pass over each is enough. */
export function clashing(occurrences: Occurrence[], busy: Span[]): Occurrence[] {
  const coming = busy.values();
  let next = coming.next().value;
  return occurrences.filter((occurrence) => {
    while (next && next.endAt <= occurrence.startAt) next = coming.next().value;
    return next && overlaps(next, occurrence);
  });
}

export function clashesOf(occurrences: Occurrence[], people: Availability[]): Clash[] {
  return people
    .map(({ memberId, busy }) => ({
      memberId,
      dates: clashing(occurrences, busy).map(({ date }) => date),
    }))
    .filter(({ dates }) => dates.length > 0);
}
