import { z } from 'zod';

import type { Instant } from '../common';
import { hasOpenQuestions, type Answers, type Question } from './questions';

export const ActivityStatus = z.enum(['open', 'closed', 'ended', 'cancelled']);
export type ActivityStatus = z.infer<typeof ActivityStatus>;

/** Where a member who signed up stands. */
export const Standing = z.enum(['seated', 'waiting'], 'Choose seated or waiting.');
export type Standing = z.infer<typeof Standing>;

/** What decides an activity's state. */
interface ActivityFacts {
  status: ActivityStatus;
  startAt: Instant;
  endAt: Instant;
  signupDeadline: Instant;
  capacity: number | null;
  signupCount: number;
}

/** `ended` is never stored: it follows from the clock. */
export function statusAt({ status, endAt }: ActivityFacts, now: Instant): ActivityStatus {
  return status !== 'cancelled' && now >= endAt ? 'ended' : status;
}

export function hasStarted({ startAt }: ActivityFacts, now: Instant): boolean {
  return now >= startAt;
}

export function isComing(activity: ActivityFacts, now: Instant): boolean {
  return activity.status !== 'cancelled' && !hasStarted(activity, now);
}

/** Whether it has ended or was cancelled. */
export function isOver(activity: ActivityFacts, now: Instant): boolean {
  const status = statusAt(activity, now);
  return status === 'ended' || status === 'cancelled';
}

/** Null when there is no limit. */
export function seatsLeft({ capacity, signupCount }: ActivityFacts): number | null {
  return capacity === null ? null : capacity - signupCount;
}

/** Whether someone without a seat can take one. "Closed" wins over "full". */
export function signupState(activity: ActivityFacts, now: Instant): 'open' | 'full' | 'closed' {
  if (activity.status !== 'open' || now >= activity.signupDeadline) return 'closed';
  return seatsLeft(activity) === 0 ? 'full' : 'open';
}

/** Answers can be changed until the deadline. Open questions can be answered until the end. */
export function mayAnswer(
  activity: ActivityFacts & {
    standing: Standing | null;
    questions: Question[];
    myAnswers: Answers | null;
  },
  now: Instant,
): boolean {
  const { standing, questions, myAnswers, signupDeadline } = activity;
  if (standing === null || isOver(activity, now)) return false;
  return now < signupDeadline || hasOpenQuestions(questions, myAnswers);
}
