import {
  DAY,
  HOUR,
  instantAt,
  MINUTE,
  shiftDate,
  shiftInstant,
  wallClockAt,
  type FieldErrors,
  type Instant,
} from '../common';
import { spanFrom, type Span } from '../schedule';

const TASK_MS = 30 * MINUTE;

interface ActivityTiming {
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

/** Keeps the wall time, whatever clock change lies between. */
function shiftDays(instant: Instant, days: number, timeZone: string): Instant {
  const { date, time } = wallClockAt(instant, timeZone);
  return instantAt({ date: shiftDate(date, days), time }, timeZone);
}

/** The deadline on offer: the day before, or later for an activity that is too close for that. */
export function earlyDeadline(startAt: Instant, timeZone: string, now: Instant): Instant {
  const offers = [
    shiftDays(startAt, -1, timeZone),
    ...[HOUR, 15 * MINUTE].map((lead) => shiftInstant(startAt, -lead)),
  ];
  return offers.find((offer) => offer > now) ?? startAt;
}

/** A deadline moves as far as its start on the wall clock, whatever clock change lies between. */
export function movedDeadline(
  deadline: Instant,
  start: { from: Instant; to: Instant },
  timeZone: string,
): Instant {
  const onWall = (instant: Instant): Instant => instantAt(wallClockAt(instant, timeZone), 'UTC');
  const distance = Date.parse(onWall(start.to)) - Date.parse(onWall(start.from));
  return instantAt(wallClockAt(shiftInstant(onWall(deadline), distance), 'UTC'), timeZone);
}

export function taskSpan(
  activity: { startAt: Instant; timeZone: string },
  daysBefore: number,
): Span {
  return spanFrom(shiftDays(activity.startAt, -daysBefore, activity.timeZone), TASK_MS);
}

/** Where a copy starts out: whole weeks on, to the first time that it could be signed up for. */
export function timingOfCopy(
  {
    startAt,
    endAt,
    signupDeadline,
    timeZone,
  }: Span & { signupDeadline: Instant; timeZone: string },
  now: Instant,
): Span & { signupDeadline: Instant } {
  const daysPast = Math.max(0, Date.parse(now) - Date.parse(signupDeadline)) / DAY;
  const days = 7 * Math.ceil((daysPast + 1) / 7);
  return {
    startAt: shiftDays(startAt, days, timeZone),
    endAt: shiftDays(endAt, days, timeZone),
    signupDeadline: shiftDays(signupDeadline, days, timeZone),
  };
}
