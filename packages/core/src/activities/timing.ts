import {
  instantAt,
  MINUTE,
  shiftDate,
  shiftInstant,
  wallClockAt,
  type FieldErrors,
  type Instant,
} from '../common';

const TASK_MS = 30 * MINUTE;

export interface ActivityTiming {
  startAt: Instant;
  endAt: Instant;
  /** Without one, sign-up closes at the start. */
  signupDeadline?: Instant | null;
}

export function activityTimingErrors(timing: ActivityTiming): FieldErrors {
  const { startAt, endAt, signupDeadline } = timing;
  const errors: FieldErrors = {};
  if (endAt <= startAt) errors.endAt = 'The end must be after the start.';
  if (signupDeadline && signupDeadline > startAt) {
    errors.signupDeadline = 'The deadline can’t be after the start.';
  }
  return errors;
}

/** A template's task keeps the activity's wall time, whatever clock change lies between them. */
export function taskSpan(
  activity: { startAt: Instant; timeZone: string },
  daysBefore: number,
): { startAt: Instant; endAt: Instant } {
  const { date, time } = wallClockAt(activity.startAt, activity.timeZone);
  const startAt = instantAt({ date: shiftDate(date, -daysBefore), time }, activity.timeZone);
  return { startAt, endAt: shiftInstant(startAt, TASK_MS) };
}
