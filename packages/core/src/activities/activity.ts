import { z } from 'zod';

import { Audience, ChosenAudience } from '../audiences';
import {
  blankableText,
  DESCRIPTION_LIMIT,
  Id,
  Instant,
  refineWith,
  text,
  TimeZone,
  TITLE_LIMIT,
  Version,
  wholeNumber,
} from '../common';
import { Person } from '../organization';
import { LOCATION_LIMIT } from '../schedule';
import { Feedback, Rating } from './feedback';
import { Answers, NewQuestion, Question, QUESTION_LIMIT } from './questions';
import { ActivityStatus, Standing } from './state';
import { activityTimingErrors } from './timing';

export const TEMPLATE_LIMIT = 50;
export const CANCEL_REASON_LIMIT = 500;
const CAPACITY_LIMIT = 1_000_000;
const DAYS_BEFORE_LIMIT = 365;

export const Template = z.object({
  id: Id,
  title: text(1, TITLE_LIMIT),
  daysBefore: wholeNumber(0, DAYS_BEFORE_LIMIT),
});
export type Template = z.infer<typeof Template>;

export const NewTemplate = Template.partial({ id: true });
export type NewTemplate = z.infer<typeof NewTemplate>;

/** A template as it stands in a participant's schedule. */
export const ActivityTask = z.object({ templateId: Id, itemId: Id, done: z.boolean() });
export type ActivityTask = z.infer<typeof ActivityTask>;

export const Activity = z.object({
  id: Id,
  orgId: Id,
  organizerId: Id,
  organizer: Person,
  audience: Audience,
  title: z.string(),
  /** The start of the description. */
  excerpt: z.string(),
  place: z.string(),
  roomId: Id.nullable(),
  roomName: z.string().nullable(),
  startAt: Instant,
  endAt: Instant,
  timeZone: z.string(),
  signupDeadline: Instant,
  capacity: z.int().nullable(),
  signupCount: z.int(),
  fileCount: z.int(),
  status: ActivityStatus,
  /** Whether the caller holds a seat or waits for one. */
  standing: Standing.nullable(),
  /** The caller's place on the waiting list, from 1. */
  waitingPlace: z.int().nullable(),
  myFeedback: Feedback.nullable(),
  /** Only for those who may read feedback. */
  rating: Rating.nullable(),
  version: Version,
});
export type Activity = z.infer<typeof Activity>;

export const ActivityDetail = Activity.extend({
  description: z.string(),
  cancelReason: z.string().nullable(),
  templates: z.array(Template),
  myTasks: z.array(ActivityTask),
  questions: z.array(Question),
  /** Null unless the caller has signed up, or has answered since being enrolled. */
  myAnswers: Answers.nullable(),
  /** Only for those who may read its participants. */
  checkedInCount: z.int().nullable(),
  waitingCount: z.int(),
  /** `review` is reading its feedback and the participants' answers. */
  can: z.object({
    edit: z.boolean(),
    seeParticipants: z.boolean(),
    review: z.boolean(),
    copy: z.boolean(),
  }),
});
export type ActivityDetail = z.infer<typeof ActivityDetail>;

/** Someone who signed up, as organizers see them. Its `id` is the member's. */
export const Signup = z.object({
  id: Id,
  member: Person,
  departmentName: z.string().nullable(),
  waitingPlace: z.int().nullable(),
  tasksDone: z.int(),
  /** Null if they have given none yet, or the caller may not read them. */
  answers: Answers.nullable(),
  checkedIn: z.boolean(),
  /** Rises in the order in which people signed up. */
  turn: z.int(),
  createdAt: Instant,
});
export type Signup = z.infer<typeof Signup>;

function hasNoRepeatedId(things: { id?: string }[]): boolean {
  const ids = things.flatMap(({ id }) => id ?? []);
  return new Set(ids).size === ids.length;
}

const ActivityFields = z.object({
  title: text(1, TITLE_LIMIT),
  description: blankableText(DESCRIPTION_LIMIT).optional(),
  place: blankableText(LOCATION_LIMIT).optional(),
  roomId: Id.nullish(),
  startAt: Instant,
  endAt: Instant,
  timeZone: TimeZone.optional(),
  signupDeadline: Instant.nullish(),
  capacity: wholeNumber(1, CAPACITY_LIMIT).nullish(),
  audience: ChosenAudience.optional(),
  questions: z
    .array(NewQuestion, 'Give a list of questions.')
    .max(QUESTION_LIMIT, `An activity may ask at most ${QUESTION_LIMIT} questions.`)
    .refine(hasNoRepeatedId, 'Give each question an id of its own.')
    .optional(),
  templates: z
    .array(NewTemplate, 'Give a list of tasks.')
    .max(TEMPLATE_LIMIT, `An activity may have at most ${TEMPLATE_LIMIT} tasks.`)
    .refine(hasNoRepeatedId, 'Give each task an id of its own.')
    .optional(),
});

export const NewActivity = ActivityFields.extend({ id: Id.optional() }).superRefine(
  refineWith(activityTimingErrors),
);
export type NewActivity = z.infer<typeof NewActivity>;

export const Cancellation = z.object({ cancelReason: text(1, CANCEL_REASON_LIMIT) });

export const ActivityEdit = ActivityFields.extend({
  ...Cancellation.shape,
  status: ActivityStatus.exclude(['ended'], 'Choose open, closed or cancelled.'),
  /** Refuses, with 409 `has_answers`, a change to the questions that would erase any answer. */
  keepAnswers: z.boolean(),
  version: Version,
}).partial();
export type ActivityEdit = z.infer<typeof ActivityEdit>;

/** Whoever edits an activity adds files to it, and so do its participants once it has begun. */
export function mayAttach(
  { can, standing, startAt, status }: ActivityDetail,
  now: Instant,
): boolean {
  return can.edit || (standing === 'seated' && startAt <= now && status !== 'cancelled');
}
