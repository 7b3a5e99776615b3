import { z } from 'zod';

import { AUDIENCE_LIMIT } from '../audiences';
import {
  DAY,
  Id,
  idList,
  Instant,
  instantAt,
  MINUTE,
  PlainDate,
  shiftDate,
  shiftInstant,
  TimeRange,
  TimeZone,
  wholeNumber,
  type FieldErrors,
} from '../common';
import { MemberQuery, Person, WorkingHours, type Member } from '../organization';
import { eachDate, weekdayOf } from './calendar';
import { attends, PARTICIPANT_LIMIT, type ScheduleItem } from './item';
import { timesIn, type Occurrence, type Series } from './repeats';
import { byStart, datesOf, durationOf, overlaps, roundUp, spanFrom, type Span } from './spans';

export const SLOT_SEARCH_DAYS = 14;
const SLOTS_OFFERED = 4;
const SLOT_GRID = 15 * MINUTE;
const SLOT_SPACING = 60 * MINUTE;
export const AVAILABILITY_LIMIT = 100;
/** The most occurrences that the server works out for one request. */
export const OCCURRENCE_LIMIT = 20_000;

/** The most people for whom a time is looked for: an owner and a full list of participants. */
export const COMPARED_LIMIT = PARTICIPANT_LIMIT + 1;

/** As `flatMap`, but it stops once past the limit, so that such a request is refused in little time. */
export function expandUpToLimit<Item, Time>(items: Item[], expand: (item: Item) => Time[]): Time[] {
  const times: Time[] = [];
  for (const item of items) if (times.push(...expand(item)) > OCCURRENCE_LIMIT) break;
  return times;
}

export function occurrenceErrors(count: number, limit = OCCURRENCE_LIMIT): FieldErrors {
  return count > limit
    ? { to: `This holds more than ${limit} occurrences. Ask for fewer days or people.` }
    : {};
}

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

export const TeamQuery = TimeRange.safeExtend(MemberQuery.shape);
export type TeamQuery = z.infer<typeof TeamQuery>;

export const BusyTime = Times.extend({
  away: z.boolean().optional(),
  /** Only for those who see the item. `occurrence` is its date in a series. */
  item: z.object({ id: Id, title: z.string(), occurrence: PlainDate.optional() }).optional(),
});
export type BusyTime = z.infer<typeof BusyTime>;

export const TeamRow = z.object({
  member: Person,
  timeZone: z.string(),
  workingHours: WorkingHours,
  busy: z.array(BusyTime),
});
export type TeamRow = z.infer<typeof TeamRow>;

/** A time at which the caller would like to meet these colleagues. */
export const ProposedTime = TimeRange.safeExtend({
  participantIds: idList(PARTICIPANT_LIMIT),
  departmentIds: idList(AUDIENCE_LIMIT).optional(),
  /** A time is offered only if one of these is free then, and with the first of them that is. */
  roomIds: z.array(Id).max(AUDIENCE_LIMIT).optional(),
  /** For a series that keeps to these weekdays, from 1 for Monday, in its zone. */
  weekdays: z.object({ days: z.array(wholeNumber(1, 7)).max(7), timeZone: TimeZone }).optional(),
  /** The caller's own item that is being moved, and so is in nobody's way. */
  itemId: Id.optional(),
});
export type ProposedTime = z.infer<typeof ProposedTime>;

export const Presence = z.enum(['busy', 'offHours', 'free']);
export type Presence = z.infer<typeof Presence>;

export const TimeCheck = z.object({
  people: z.array(z.object({ member: Person, timeZone: z.string(), presence: Presence })),
  /** The next times of the same length at which everyone is free and at work. */
  slots: z.array(Times.extend({ roomId: Id.optional() })),
});
export type TimeCheck = z.infer<typeof TimeCheck>;

type Commitment = Series &
  Pick<ScheduleItem, 'away' | 'answer' | 'skippedDates' | 'sourceTemplateId'>;

interface Diary extends Pick<Member, 'timeZone' | 'workingHours'> {
  busy: Span[];
}

/** When an item keeps a member busy. Someone who is away is so for whole days in their own zone. */
export function busyTimes(item: Commitment, range: TimeRange, zone: string): Occurrence[] {
  if (item.sourceTemplateId !== null || (item.allDay && !item.away)) return [];
  return timesIn(item, range, zone).filter(({ date }) => attends(item, date));
}

/** Hours that end before they start run into the next day. */
export function shiftOn(date: PlainDate, { timeZone, workingHours }: Omit<Diary, 'busy'>): Span[] {
  const weekday = weekdayOf(date);
  if (!workingHours.days.includes(weekday)) return [];
  const { start, end } =
    workingHours.otherHours?.find(({ day }) => day === weekday) ?? workingHours;
  return [
    {
      startAt: instantAt({ date, time: start }, timeZone),
      endAt: instantAt({ date: end > start ? date : shiftDate(date, 1), time: end }, timeZone),
    },
  ];
}

/** The times between a member's shifts, from the start of a span until after its end. */
export function timeOff(member: Omit<Diary, 'busy'>, span: Span): Span[] {
  const { firstDate, lastDate } = datesOf(span, member.timeZone);
  const shifts = eachDate({ firstDate: shiftDate(firstDate, -1), lastDate }).flatMap((date) =>
    shiftOn(date, member),
  );
  return [span.startAt, ...shifts.map(({ endAt }) => endAt)]
    .map((startAt, index) => ({ startAt, endAt: shifts[index]?.startAt ?? span.endAt }))
    .filter(({ startAt, endAt }) => startAt < endAt);
}

export function presenceAt(diary: Diary, span: Span): Presence {
  const isInTheWay = (other: Span): boolean => overlaps(other, span);
  if (diary.busy.some(isInTheWay)) return 'busy';
  // Working hours are the same every week.
  const week = spanFrom(span.startAt, Math.min(durationOf(span), 7 * DAY));
  return timeOff(diary, week).some(isInTheWay) ? 'offHours' : 'free';
}

/** The first few times within a span at which everyone is free and within their working hours. */
export function freeSlots(
  diaries: Diary[],
  within: Span,
  duration: number,
  suits: (slot: Span) => boolean = () => true,
): Span[] {
  const obstacles = new Set(diaries.flatMap((diary) => [...diary.busy, ...timeOff(diary, within)]));
  const slots: Span[] = [];
  let slot = spanFrom(roundUp(within.startAt, SLOT_GRID), duration);

  for (const { startAt, endAt } of [...obstacles, spanFrom(within.endAt, 0)].sort(byStart)) {
    while (slot.endAt <= startAt && slot.endAt <= within.endAt) {
      const isOffered = suits(slot);
      if (isOffered && slots.push(slot) === SLOTS_OFFERED) return slots;
      slot = spanFrom(shiftInstant(slot.startAt, isOffered ? SLOT_SPACING : SLOT_GRID), duration);
    }
    if (endAt > slot.startAt) slot = spanFrom(roundUp(endAt, SLOT_GRID), duration);
  }
  return slots;
}
