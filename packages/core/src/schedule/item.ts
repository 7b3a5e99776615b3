import { z } from 'zod';

import {
  clearableText,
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

export const LOCATION_LIMIT = 300;
export const PARTICIPANT_LIMIT = 500;
export const REMINDER_OFFSETS = [0, 5, 15, 30, 60, 1440] as const;

export const ReminderMinutes = z.literal(
  REMINDER_OFFSETS,
  'Choose 0, 5, 15, 30, 60 or 1440 minutes.',
);
export type ReminderMinutes = z.infer<typeof ReminderMinutes>;

export const Answer = z.enum(['yes', 'maybe', 'no'], 'Answer yes, maybe or no.');
export type Answer = z.infer<typeof Answer>;

export const Participant = z.object({ member: Person, answer: Answer.nullable() });
export type Participant = z.infer<typeof Participant>;

export const ScheduleItem = z.object({
  id: Id,
  ownerId: Id,
  title: z.string(),
  description: z.string().nullable(),
  location: z.string().nullable(),
  startAt: Instant,
  endAt: Instant,
  timeZone: z.string(),
  allDay: z.boolean(),
  reminderMinutes: ReminderMinutes.nullable(),
  repeatRule: RepeatRule,
  repeatUntil: PlainDate.nullable(),
  seriesExceptions: z.array(PlainDate),
  wallTime: z.string(),
  monthDay: z.int(),
  participantIds: z.array(Id),
  /** Set on the items that a sign-up made. */
  sourceActivityId: Id.nullable(),
  /** Set on those of them that are tasks. */
  sourceTemplateId: Id.nullable(),
  done: z.boolean(),
  version: Version,
});
export type ScheduleItem = z.infer<typeof ScheduleItem>;

export const ScheduleItemDetail = ScheduleItem.extend({
  owner: Person,
  participants: z.array(Participant),
  can: z.object({ edit: z.boolean() }),
});
export type ScheduleItemDetail = z.infer<typeof ScheduleItemDetail>;

const ItemFields = z.object({
  title: text(1, TITLE_LIMIT),
  startAt: Instant,
  endAt: Instant,
  timeZone: TimeZone.optional(),
  allDay: z.boolean().optional(),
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

export const ScheduleItemEdit = ItemFields.extend({ version: Version }).partial();
export type ScheduleItemEdit = z.infer<typeof ScheduleItemEdit>;
