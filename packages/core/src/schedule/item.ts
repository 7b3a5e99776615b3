import { z } from 'zod';

import {
  clearableText,
  DAY,
  DESCRIPTION_LIMIT,
  Id,
  idList,
  Instant,
  PlainDate,
  refineWith,
  text,
  TimeZone,
  TITLE_LIMIT,
  Version,
  type FieldErrors,
} from '../common';
import { Person } from '../organization';
import { firstDateOf, RepeatRule } from './repeats';
import { Extent } from './series';
import { durationOf } from './spans';

export const LOCATION_LIMIT = 300;
export const PARTICIPANT_LIMIT = 500;
const REPEATING_LIMIT_DAYS = 31;
export const REMINDER_OFFSETS = [0, 5, 15, 30, 60, 1440] as const;

export const ReminderMinutes = z.literal(
  REMINDER_OFFSETS,
  'Choose 0, 5, 15, 30, 60 or 1440 minutes.',
);
export type ReminderMinutes = z.infer<typeof ReminderMinutes>;

export const Answer = z.enum(['yes', 'maybe', 'no'], 'Answer yes, maybe or no.');
export type Answer = z.infer<typeof Answer>;

export const Participant = z.object({
  member: Person,
  answer: Answer.nullable(),
  skippedDates: z.array(PlainDate),
});
export type Participant = z.infer<typeof Participant>;

/** An item as one member sees it: the reminder, the answer and the skipped dates are their own. */
export const ScheduleItem = z.object({
  id: Id,
  ownerId: Id,
  title: z.string(),
  location: z.string().nullable(),
  startAt: Instant,
  endAt: Instant,
  timeZone: z.string(),
  allDay: z.boolean(),
  /** Makes an all-day item busy time. */
  away: z.boolean(),
  reminderMinutes: ReminderMinutes.nullable(),
  repeatRule: RepeatRule,
  repeatUntil: PlainDate.nullable(),
  seriesExceptions: z.array(PlainDate),
  wallTime: z.string(),
  monthDay: z.int(),
  participantIds: z.array(Id),
  answer: Answer.nullable(),
  skippedDates: z.array(PlainDate),
  /** Set on the items that a sign-up made. */
  sourceActivityId: Id.nullable(),
  /** Set on those of them that are tasks. */
  sourceTemplateId: Id.nullable(),
  done: z.boolean(),
  version: Version,
  can: z.object({ edit: z.boolean(), answer: z.boolean(), tick: z.boolean() }),
});
export type ScheduleItem = z.infer<typeof ScheduleItem>;

export const ScheduleItemDetail = ScheduleItem.extend({
  description: z.string().nullable(),
  /** Of an occurrence that was edited alone: its series, and the date that it stands in for. */
  seriesId: Id.nullable(),
  seriesDate: PlainDate.nullable(),
  owner: Person,
  participants: z.array(Participant),
});
export type ScheduleItemDetail = z.infer<typeof ScheduleItemDetail>;

const ItemFields = z.object({
  title: text(1, TITLE_LIMIT),
  startAt: Instant,
  endAt: Instant,
  timeZone: TimeZone.optional(),
  allDay: z.boolean().optional(),
  away: z.boolean().optional(),
  description: clearableText(DESCRIPTION_LIMIT).optional(),
  location: clearableText(LOCATION_LIMIT).optional(),
  participantIds: idList(PARTICIPANT_LIMIT).optional(),
  reminderMinutes: ReminderMinutes.nullish(),
  repeatRule: RepeatRule.optional(),
  repeatUntil: PlainDate.nullish(),
});

type Timing = Pick<
  z.infer<typeof ItemFields>,
  'startAt' | 'endAt' | 'timeZone' | 'allDay' | 'repeatRule' | 'repeatUntil'
>;

export function timingErrors(timing: Timing): FieldErrors {
  const { startAt, endAt, timeZone, allDay = false, repeatRule = 'none', repeatUntil } = timing;
  const errors: FieldErrors = {};
  for (const field of ['startAt', 'endAt'] as const) {
    if (allDay && !timing[field].endsWith('T00:00:00.000Z')) {
      errors[field] = 'An all-day item starts and ends at midnight UTC.';
    }
  }
  if (endAt <= startAt) errors.endAt = 'The end must be after the start.';
  if (repeatRule !== 'none' && durationOf(timing) > REPEATING_LIMIT_DAYS * DAY) {
    errors.endAt = `An item that repeats can last at most ${REPEATING_LIMIT_DAYS} days.`;
  }
  if (
    repeatRule !== 'none' &&
    repeatUntil &&
    timeZone &&
    repeatUntil <= firstDateOf({ startAt, timeZone, allDay })
  ) {
    errors.repeatUntil = 'Choose a date after the start.';
  }
  return errors;
}

export const NewScheduleItem = ItemFields.extend({ id: Id.optional() }).superRefine(
  refineWith(timingErrors),
);
export type NewScheduleItem = z.infer<typeof NewScheduleItem>;

export const ScheduleItemEdit = ItemFields.extend({
  done: z.boolean(),
  version: Version,
  /** For the item that an edit of part of a series makes, so that a retry makes no second one. */
  partId: Id,
}).partial();
export type ScheduleItemEdit = z.infer<typeof ScheduleItemEdit>;

/** Without an occurrence, the whole series. With one, that one alone unless `extent` says more. */
export const SeriesPart = z
  .object({ occurrence: PlainDate.optional(), extent: Extent.optional() })
  .refine(({ occurrence, extent }) => occurrence !== undefined || extent === undefined, {
    path: ['occurrence'],
    error: 'Name the occurrence to start from.',
  });
export type SeriesPart = z.infer<typeof SeriesPart>;

export const ParticipationEdit = z
  .object({
    answer: Answer,
    reminderMinutes: ReminderMinutes.nullable(),
    occurrence: z.object({ date: PlainDate, skipped: z.boolean() }),
  })
  .partial();
export type ParticipationEdit = z.infer<typeof ParticipationEdit>;

/** Whether the member goes to the occurrence of a date: they neither declined nor skip it. */
export function attends(
  { answer, skippedDates }: Pick<ScheduleItem, 'answer' | 'skippedDates'>,
  date: PlainDate,
): boolean {
  return answer !== 'no' && !skippedDates.includes(date);
}
