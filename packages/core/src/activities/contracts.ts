import { z } from 'zod';

import { AudienceFilter } from '../audiences';
import { Id, Instant, pageOf, PageQuery, SearchText, somePeople, type Endpoint } from '../common';
import { Entry, entryText, type ThreadKind } from '../threads';
import { Activity, ActivityDetail, ActivityEdit, NewActivity, Signup } from './activity';
import { Feedback, FeedbackReport, NewFeedback } from './feedback';
import { AnswerTotal, SignupAnswers } from './questions';
import { Standing } from './state';

export const ENROLMENT_LIMIT = 500;

export const activityThread: ThreadKind = {
  subjectKind: 'activity',
  entryKind: 'comment',
  listPath: '/activities/:id/comments',
  entryPath: '/activity-comments/:id',
  limit: 1000,
};

/** `unrated` holds those that ended lately and still lack the caller's feedback. */
export const ActivityView = z.enum(
  ['all', 'upcoming', 'mine', 'past', 'unrated'],
  'Choose all, upcoming, mine, past or unrated.',
);
export type ActivityView = z.infer<typeof ActivityView>;

export const ActivityQuery = PageQuery.extend({
  ...AudienceFilter.shape,
  view: ActivityView.default('all'),
  q: SearchText.optional(),
  /** Keeps those that end after it. */
  from: Instant.optional(),
  /** Keeps those that start before it. */
  to: Instant.optional(),
});
export type ActivityQuery = z.infer<typeof ActivityQuery>;

export const SignupQuery = PageQuery.extend({
  standing: Standing.default('seated'),
  order: z.enum(['signup', 'name'], 'Choose signup or name.').default('signup'),
  q: SearchText.optional(),
});
export type SignupQuery = z.infer<typeof SignupQuery>;

export const Enrolment = z.object({
  memberIds: somePeople(ENROLMENT_LIMIT),
});
export type Enrolment = z.infer<typeof Enrolment>;

export const NewUpdate = z.object({
  id: Id.optional(),
  text: entryText(activityThread.limit),
  /** Only those who have tasks left to do are told. */
  onlyUnprepared: z.boolean().optional(),
});
export type NewUpdate = z.infer<typeof NewUpdate>;

export const activitiesApi = {
  list: {
    method: 'get',
    path: '/activities',
    summary: 'List or search the activities',
    query: ActivityQuery,
    reply: pageOf(Activity),
  },
  create: {
    method: 'post',
    path: '/activities',
    summary: 'Create an activity',
    body: NewActivity,
    reply: ActivityDetail,
  },
  get: {
    method: 'get',
    path: '/activities/:id',
    summary: 'Get an activity',
    reply: ActivityDetail,
  },
  edit: {
    method: 'patch',
    path: '/activities/:id',
    summary: 'Edit, close, reopen or cancel an activity',
    body: ActivityEdit,
    reply: ActivityDetail,
  },
  signUp: {
    method: 'post',
    path: '/activities/:id/signup',
    summary: 'Take a seat (409 full or closed)',
    body: SignupAnswers,
    reply: ActivityDetail,
  },
  cancelSignup: {
    method: 'delete',
    path: '/activities/:id/signup',
    summary: 'Give up my seat, or my place on the waiting list',
    reply: ActivityDetail,
  },
  joinWaitingList: {
    method: 'post',
    path: '/activities/:id/waiting-list',
    summary: 'Wait for a seat, or take one if one is free',
    body: SignupAnswers,
    reply: ActivityDetail,
  },
  participants: {
    method: 'get',
    path: '/activities/:id/participants',
    summary: 'List who holds a seat, or who waits',
    query: SignupQuery,
    reply: pageOf(Signup),
  },
  answer: {
    method: 'put',
    path: '/activities/:id/answers',
    summary: 'Give or replace my answers to its questions',
    body: SignupAnswers,
    reply: ActivityDetail,
  },
  answerTotals: {
    method: 'get',
    path: '/activities/:id/answers',
    summary: 'Count the answers of those who hold a seat',
    reply: pageOf(AnswerTotal),
  },
  enrol: {
    method: 'post',
    path: '/activities/:id/participants',
    summary: 'Give seats to all of these members, or to none (409 full)',
    body: Enrolment,
    reply: ActivityDetail,
  },
  checkIn: {
    method: 'put',
    path: '/activities/:id/participants/:memberId/check-in',
    summary: 'Record that a participant came, or take that back',
    body: z.object({ checkedIn: z.boolean().default(true) }),
  },
  postUpdate: {
    method: 'post',
    path: '/activities/:id/updates',
    summary: 'Add a comment of which the participants are told',
    body: NewUpdate,
    reply: Entry,
  },
  removeParticipant: {
    method: 'delete',
    path: '/activities/:id/participants/:memberId',
    summary: 'Take someone off an activity or its waiting list',
  },
  giveFeedback: {
    method: 'put',
    path: '/activities/:id/feedback',
    summary: 'Give or replace my feedback',
    body: NewFeedback,
    reply: Feedback,
  },
  withdrawFeedback: {
    method: 'delete',
    path: '/activities/:id/feedback',
    summary: 'Take back feedback that I first gave in the last minute',
  },
  feedback: {
    method: 'get',
    path: '/activities/:id/feedback',
    summary: 'Read the feedback on an activity',
    reply: FeedbackReport,
  },
} as const satisfies Record<string, Endpoint>;
