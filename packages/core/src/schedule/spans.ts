import {
  dateAt,
  midnightOf,
  shiftDate,
  shiftInstant,
  type Instant,
  type PlainDate,
  type TimeRange,
} from '../common';

/** The end is not included. */
export interface Span {
  startAt: Instant;
  endAt: Instant;
}

/** Both are included. */
export interface DateSpan {
  firstDate: PlainDate;
  lastDate: PlainDate;
}

export function durationOf({ startAt, endAt }: Span): number {
  return Date.parse(endAt) - Date.parse(startAt);
}

export function spanFrom(startAt: Instant, duration: number): Span {
  return { startAt, endAt: shiftInstant(startAt, duration) };
}

export function rangeOf({ startAt, endAt }: Span): TimeRange {
  return { from: startAt, to: endAt };
}

export function overlaps(one: Span, other: Span): boolean {
  return one.startAt < other.endAt && one.endAt > other.startAt;
}

export function earliestFirst(one: Instant, other: Instant): number {
  return Number(one > other) - Number(one < other);
}

export function byStart(one: Span, other: Span): number {
  return earliestFirst(one.startAt, other.startAt);
}

export function roundUp(instant: Instant, step: number): Instant {
  return new Date(Math.ceil(Date.parse(instant) / step) * step).toISOString();
}

/** The dates that a viewer sees something on. An end at midnight does not mark the next day. */
export function datesOf(span: Span & { allDay?: boolean }, viewerZone: string): DateSpan {
  const zone = span.allDay ? 'UTC' : viewerZone;
  return {
    firstDate: dateAt(Date.parse(span.startAt), zone),
    lastDate: dateAt(Date.parse(span.endAt) - 1, zone),
  };
}

/** From midnight to midnight in a zone. An all-day item is stored as its dates in UTC. */
export function wholeDays({ firstDate, lastDate }: DateSpan, zone = 'UTC'): Span {
  return {
    startAt: midnightOf(firstDate, zone),
    endAt: midnightOf(shiftDate(lastDate, 1), zone),
  };
}

/** Equal spans have equal keys, so that a set can hold them. */
export function spanKey({ startAt, endAt }: Span): string {
  return startAt + endAt;
}
