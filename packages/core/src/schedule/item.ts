import { z } from 'zod';

import { AUDIENCE_LIMIT } from '../audiences';
import {
  clearableText,
  ClockTime,
  DAY,
  DESCRIPTION_LIMIT,
  HOUR,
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
import { Person, type Permission } from '../organization';
import { anchorOf, patternOf, sinceMidnight, type Series } from './repeats';
import { NO_REPEAT, Repeat, RepeatEdit, repeatErrors } from './rule';
import { editSeries, Extent, newSeries } from './series';
import { durationOf } from './spans';

export const LOCATION_LIMIT = 2000;
export const PARTICIPANT_LIMIT = 500;
export const REPEATING_LIMIT_DAYS = 31;
/** By how much two editions of the zone rules may disagree about a time. */
const ZONE_RULES_SLACK = 2 * HOUR;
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
  roomId: Id.nullable(),
  roomName: z.string().nullable(),
  startAt: Instant,
  endAt: Instant,
  timeZone: z.string(),
  allDay: z.boolean(),
  /** Makes an all-day item busy time. */
  away: z.boolean(),
  standInId: Id.nullable(),
  reminderMinutes: ReminderMinutes.nullable(),
  ...Repeat.shape,
  seriesExceptions: z.array(PlainDate),
  wallTime: z.string(),
  monthDay: z.int(),
  /** Those who are invited by name. */
  participantIds: z.array(Id),
  /** Whoever is in one of these at the moment is invited too. */
  departmentIds: z.array(Id),
  everyone: z.boolean(),
  answer: Answer.nullable(),
  skippedDates: z.array(PlainDate),
  /** Set on the items that a sign-up made. */
  sourceActivityId: Id.nullable(),
  /** Set on those of them that are tasks. */
  sourceTemplateId: Id.nullable(),
  done: z.boolean(),
  fileCount: z.int(),
  version: Version,
  can: z.object({ edit: z.boolean(), answer: z.boolean(), tick: z.boolean() }),
});
export type ScheduleItem = z.infer<typeof ScheduleItem>;

export const ScheduleItemDetail = ScheduleItem.extend({
  description: z.string().nullable(),
  /** Of an occurrence that was edited alone: its series, and the date that it stands in for. */
  seriesId: Id.nullable(),
  seriesDate: PlainDate.nullable(),
  /** Of a series: the items that stand in for its dates, as far as the member sees them. */
  editedDates: z.array(z.object({ date: PlainDate, itemId: Id })),
  /** The series that goes on where this one was split, if the member sees it. */
  nextSeriesId: Id.nullable(),
  /** The series that it was split or taken from, if the member sees it and it has comments or files. */
  originId: Id.nullable(),
  commentCount: z.int(),
  owner: Person,
  standIn: Person.nullable(),
  /** Those who are invited by name, and those others who have answered. */
  participants: z.array(Participant),
});
export type ScheduleItemDetail = z.infer<typeof ScheduleItemDetail>;

/** One occurrence in a member's calendar. */
export const ListedOccurrence = z.object({
  itemId: Id,
  title: z.string(),
  startAt: Instant,
  endAt: Instant,
  allDay: z.boolean(),
  date: PlainDate,
  /** False if the member declined or skips it. */
  attends: z.boolean(),
});
export type ListedOccurrence = z.infer<typeof ListedOccurrence>;

export const TimingFields = RepeatEdit.extend({
  startAt: Instant,
  endAt: Instant,
  timeZone: TimeZone.optional(),
  allDay: z.boolean().optional(),
  localTime: ClockTime.optional().meta({
    description:
      'What the start reads in `timeZone` by the client’s zone rules. A series keeps this time of day.',
  }),
});
export type TimingFields = z.infer<typeof TimingFields>;

const ItemFields = TimingFields.extend({
  title: text(1, TITLE_LIMIT),
  away: z.boolean().optional(),
  standInId: Id.nullish(),
  description: clearableText(DESCRIPTION_LIMIT).optional(),
  location: clearableText(LOCATION_LIMIT).optional(),
  roomId: Id.nullish(),
  participantIds: idList(PARTICIPANT_LIMIT).optional(),
  departmentIds: idList(AUDIENCE_LIMIT).optional(),
  everyone: z.boolean().optional(),
  reminderMinutes: ReminderMinutes.nullish(),
  leaveOutTaken: z.boolean().optional().meta({
    description: 'Deletes the dates on which the room is taken, in place of refusing the series.',
  }),
});
export type ItemFields = z.infer<typeof ItemFields>;

function seriesErrors(series: Series, localTime?: string): FieldErrors {
  const errors: FieldErrors = {};
  for (const field of ['startAt', 'endAt'] as const) {
    if (series.allDay && !series[field].endsWith('T00:00:00.000Z')) {
      errors[field] = 'An all-day item starts and ends at midnight UTC.';
    }
  }
  if (series.endAt <= series.startAt) errors.endAt = 'The end must be after the start.';
  if (series.repeatRule !== 'none' && durationOf(series) > REPEATING_LIMIT_DAYS * DAY) {
    errors.endAt = `An item that repeats can last at most ${REPEATING_LIMIT_DAYS} days.`;
  }
  if (patternOf(series).length === 0) errors.repeatUntil = 'Choose a date after the first one.';

  const gap = Math.abs(sinceMidnight(series.wallTime) - sinceMidnight(anchorOf(series).wallTime));
  if (localTime && Math.min(gap, DAY - gap) > ZONE_RULES_SLACK) {
    errors.localTime = 'This is not the time of the start in its zone.';
  }
  return errors;
}

/** What is wrong with the times of a new item. Without a zone, its dates can't be judged yet. */
export function timingErrors({ timeZone, allDay = false, ...timing }: TimingFields): FieldErrors {
  const repeatUntil = timeZone ? timing.repeatUntil : null;
  // A refinement also runs on fields that have failed their own checks.
  const rule = RepeatEdit.safeParse(timing).success ? { repeatUntil } : NO_REPEAT;
  const series = newSeries({ ...timing, ...rule, allDay, timeZone: timeZone ?? 'UTC' });
  return { ...seriesErrors(series, timeZone && timing.localTime), ...repeatErrors(timing) };
}

/** The same, for an edit of a stored one. */
export function editErrors(before: Series, edit: Partial<TimingFields>): FieldErrors {
  return {
    ...seriesErrors(editSeries(before, edit), edit.localTime),
    ...repeatErrors(edit, before),
  };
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
    answer: Answer.nullable(),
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

export function mayInviteEveryone(permissions: Permission[]): boolean {
  return permissions.includes('manage_org') || permissions.includes('organize_activity');
}

/** Whether anybody but its owner is invited. */
export function isMeeting(
  item: Pick<ScheduleItem, 'participantIds' | 'departmentIds' | 'everyone'>,
): boolean {
  return item.everyone || item.participantIds.length + item.departmentIds.length > 0;
}
