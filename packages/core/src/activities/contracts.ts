import { z } from 'zod';

import { Instant, PageQuery, pageOf, SearchText, type Endpoint } from '../common';
import { Activity, ActivityDetail, ActivityEdit, NewActivity, Signup } from './activity';
import { Feedback, FeedbackReport, NewFeedback } from './feedback';
import { Standing } from './state';

/** `unrated` holds those that ended lately and still lack the caller's feedback. */
export const ActivityView = z.enum(
  ['all', 'upcoming', 'mine', 'past', 'unrated'],
  'Choose all, upcoming, mine, past or unrated.',
);
export type ActivityView = z.infer<typeof ActivityView>;

export const ActivityQuery = PageQuery.extend({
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
  q: SearchText.optional(),
});
export type SignupQuery = z.infer<typeof SignupQuery>;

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
    reply: ActivityDetail,
  },
  participants: {
    method: 'get',
    path: '/activities/:id/participants',
    summary: 'List who holds a seat, or who waits',
    query: SignupQuery,
    reply: pageOf(Signup),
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
  feedback: {
    method: 'get',
    path: '/activities/:id/feedback',
    summary: 'Read the feedback on an activity',
    reply: FeedbackReport,
  },
} as const satisfies Record<string, Endpoint>;
