import { z } from 'zod';

import {
  DAY,
  Id,
  idList,
  Instant,
  instantAt,
  MINUTE,
  shiftDate,
  shiftInstant,
  TimeRange,
} from '../common';
import { Person, type Member } from '../organization';
import { eachDate, weekdayOf } from './calendar';
import { attends, PARTICIPANT_LIMIT, type ScheduleItem } from './item';
import { occurrencesIn, type Series } from './repeats';
import { byStart, datesOf, overlaps, roundUp, spanFrom, wholeDays, type Span } from './spans';

export const SLOT_SEARCH_DAYS = 14;
const SLOTS_OFFERED = 4;
const SLOT_GRID = 15 * MINUTE;
const SLOT_SPACING = 60 * MINUTE;
export const AVAILABILITY_LIMIT = 100;

const Times = z.object({ startAt: Instant, endAt: Instant });

export const AvailabilityQuery = TimeRange.safeExtend({
  memberIds: z
    .string('Name the members by their ids, separated by commas.')
    .transform((ids) => [...new Set(ids.toLowerCase().split(','))])
    .refine((ids) => ids.length <= AVAILABILITY_LIMIT, `Ask for at most ${AVAILABILITY_LIMIT}.`)
    .refine((ids) => ids.every((id) => Id.safeParse(id).success), 'One of these ids is not valid.'),
});
export type AvailabilityQuery = z.infer<typeof AvailabilityQuery>;

export const Availability = z.object({ memberId: Id, busy: z.array(Times) });
export type Availability = z.infer<typeof Availability>;

/** A time at which the caller would like to meet these colleagues. */
export const ProposedTime = TimeRange.safeExtend({
  participantIds: idList(PARTICIPANT_LIMIT),
  /** The caller's own item that is being moved, and so is in nobody's way. */
  itemId: Id.optional(),
});
export type ProposedTime = z.infer<typeof ProposedTime>;

export const Presence = z.enum(['busy', 'offHours', 'free']);
export type Presence = z.infer<typeof Presence>;

export const TimeCheck = z.object({
  people: z.array(z.object({ member: Person, timeZone: z.string(), presence: Presence })),
  /** The next times of the same length at which everyone is free and at work. */
  slots: z.array(Times),
});
export type TimeCheck = z.infer<typeof TimeCheck>;

export type Commitment = Series &
  Pick<ScheduleItem, 'away' | 'answer' | 'skippedDates' | 'sourceTemplateId'>;

export interface Diary extends Pick<Member, 'timeZone' | 'workingHours'> {
  busy: Span[];
}

/** Wide enough to hold the all-day items that touch a range in any zone. */
export function withMargin({ from, to }: TimeRange): TimeRange {
  return { from: shiftInstant(from, -DAY), to: shiftInstant(to, DAY) };
}

/** When an item keeps a member busy. Someone who is away is so for whole days in their own zone. */
export function busyTimes(item: Commitment, range: TimeRange, now: Instant, zone: string): Span[] {
  if (item.sourceTemplateId !== null || (item.allDay && !item.away)) return [];
  return occurrencesIn(item, withMargin(range), now)
    .filter(({ date }) => attends(item, date))
    .map(({ startAt, endAt }) => ({ startAt, endAt }))
    .map((span) => (item.allDay ? wholeDays(datesOf(span, 'UTC'), zone) : span))
    .filter((span) => overlaps(span, { startAt: range.from, endAt: range.to }));
}

/** The times between a member's shifts, from the start of a span until after its end. */
function timeOff({ timeZone, workingHours: { days, start, end } }: Diary, span: Span): Span[] {
  const { firstDate, lastDate } = datesOf(span, timeZone);
  const shifts = eachDate({ firstDate: shiftDate(firstDate, -1), lastDate })
    .filter((date) => days.includes(weekdayOf(date)))
    .map((date) => ({
      startAt: instantAt({ date, time: start }, timeZone),
      endAt: instantAt({ date: end > start ? date : shiftDate(date, 1), time: end }, timeZone),
    }));
  return [span.startAt, ...shifts.map(({ endAt }) => endAt)]
    .map((startAt, index) => ({ startAt, endAt: shifts[index]?.startAt ?? span.endAt }))
    .filter(({ startAt, endAt }) => startAt < endAt);
}

export function presenceAt(diary: Diary, span: Span): Presence {
  const isInTheWay = (other: Span): boolean => overlaps(other, span);
  if (diary.busy.some(isInTheWay)) return 'busy';
  return timeOff(diary, span).some(isInTheWay) ? 'offHours' : 'free';
}

/** The first few times within a span at which everyone is free and within their working hours. */
export function freeSlots(diaries: Diary[], within: Span, duration: number): Span[] {
  const obstacles = diaries.flatMap((diary) => [...diary.busy, ...timeOff(diary, within)]);
  const slots: Span[] = [];
  let slot = spanFrom(roundUp(within.startAt, SLOT_GRID), duration);

  for (const { startAt, endAt } of [...obstacles, spanFrom(within.endAt, 0)].sort(byStart)) {
    while (slot.endAt <= startAt && slot.endAt <= within.endAt) {
      if (slots.push(slot) === SLOTS_OFFERED) return slots;
      slot = spanFrom(shiftInstant(slot.startAt, SLOT_SPACING), duration);
    }
    if (endAt > slot.startAt) slot = spanFrom(roundUp(endAt, SLOT_GRID), duration);
  }
  return slots;
}
