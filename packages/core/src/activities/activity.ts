import { z } from 'zod';

import {
  clearableText,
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
  status: ActivityStatus,
  /** The caller's own. */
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
  waitingCount: z.int(),
  /** `review` is reading its participants and feedback. */
  can: z.object({ edit: z.boolean(), review: z.boolean(), copy: z.boolean() }),
});
export type ActivityDetail = z.infer<typeof ActivityDetail>;

/** Someone who signed up, as organizers see them. Its `id` is the member's. */
export const Signup = z.object({
  id: Id,
  member: Person,
  departmentName: z.string().nullable(),
  waitingPlace: z.int().nullable(),
  tasksDone: z.int(),
  /** Rises in the order in which people signed up. */
  turn: z.int(),
  createdAt: Instant,
});
export type Signup = z.infer<typeof Signup>;

function hasNoRepeatedId(templates: NewTemplate[]): boolean {
  const ids = templates.flatMap(({ id }) => id ?? []);
  return new Set(ids).size === ids.length;
}

function blankableText(max: number): z.ZodType<string, string | null> {
  return clearableText(max).transform((value) => value ?? '');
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
  version: Version,
}).partial();
export type ActivityEdit = z.infer<typeof ActivityEdit>;
