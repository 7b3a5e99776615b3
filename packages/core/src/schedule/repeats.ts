import {
  DAY,
  instantAt,
  shiftDate,
  shiftInstant,
  wallClockAt,
  type Instant,
  type PlainDate,
  type TimeRange,
} from '../common';
import { dayOfMonth, shiftMonths } from './calendar';
import { dayNumber, patternFrom, type Day, type Pattern } from './pattern';
import { isEndless, repeatOf, type Repeat } from './rule';
import { datesOf, durationOf, overlaps, spanFrom, wholeDays, type Span } from './spans';

/** Stored beside the start, which can't tell them after a clock change or in a short month. */
export interface Anchor {
  wallTime: string;
  monthDay: number;
}

export interface Start {
  startAt: Instant;
  timeZone: string;
  allDay: boolean;
}

export interface Series extends Span, Start, Anchor, Repeat {
  seriesExceptions: PlainDate[];
}

export interface Occurrence extends Span {
  /** In the series' zone. It names the occurrence in exceptions and in requests. */
  date: PlainDate;
}

const HORIZON_MONTHS = 12;

/** Just the times of anything that has them. */
export function timesOf(item: Series): Series {
  const { startAt, endAt, timeZone, allDay, wallTime, monthDay, seriesExceptions } = item;
  return {
    startAt,
    endAt,
    timeZone,
    allDay,
    wallTime,
    monthDay,
    seriesExceptions,
    ...repeatOf(item),
  };
}

function zoneOf({ allDay, timeZone }: Start): string {
  return allDay ? 'UTC' : timeZone;
}

export function sinceMidnight(time: string): number {
  return Date.parse(`1970-01-01T${time}Z`);
}

/**
 * The date on which the wall time is nearest to the start. The two differ where a clock change
 * skipped that time, or where the start was worked out from other zone rules than are known here.
 */
export function firstDateOf(start: Start & Partial<Anchor>): PlainDate {
  const { date, time } = wallClockAt(start.startAt, zoneOf(start));
  const { wallTime = time } = start;
  if (wallTime === time) return date;
  return shiftDate(date, Math.round((sinceMidnight(time) - sinceMidnight(wallTime)) / DAY));
}

/** `localTime`, as `HH:MM`, is what the start read on the device on which it was entered. */
export function anchorOf(start: Start, localTime?: string): Anchor {
  const { time } = wallClockAt(start.startAt, zoneOf(start));
  const wallTime = localTime && !start.allDay ? localTime + time.slice(localTime.length) : time;
  return { wallTime, monthDay: dayOfMonth(firstDateOf({ ...start, wallTime })) };
}

export function patternOf(series: Series): Pattern {
  return patternFrom(series, firstDateOf(series), series.monthDay);
}

/** The times that a series has on a date, whether or not it occurs then. */
export function occurrenceAt(series: Series, date: PlainDate): Occurrence {
  const startAt = instantAt({ date, time: series.wallTime }, zoneOf(series));
  return { date, ...spanFrom(startAt, durationOf(series)) };
}

function occurrencesDated(series: Series, first: Day, limit: Day): Occurrence[] {
  const hidden = new Set(series.seriesExceptions);
  return patternOf(series)
    .datesBetween(first, limit)
    .filter((date) => !hidden.has(date))
    .map((date) => occurrenceAt(series, date));
}

export function firstOccurrence(series: Series): Occurrence {
  return { date: firstDateOf(series), startAt: series.startAt, endAt: series.endAt };
}

/** The occurrences that overlap a range. The calendar, reminders, busy times and rooms all use this. */
export function occurrencesIn(series: Series, range: TimeRange): Occurrence[] {
  const isInRange = (span: Span): boolean =>
    overlaps(span, { startAt: range.from, endAt: range.to });
  if (series.repeatRule === 'none') return isInRange(series) ? [firstOccurrence(series)] : [];

  // A day to spare at both ends covers every zone's distance from UTC.
  const first = Math.floor((Date.parse(range.from) - durationOf(series)) / DAY) - 1;
  return occurrencesDated(series, first, dayNumber(range.to) + 2).filter(isInRange);
}

/** Wide enough to hold the all-day items that touch a range in any zone. */
export function withMargin({ from, to }: TimeRange): TimeRange {
  return { from: shiftInstant(from, -DAY), to: shiftInstant(to, DAY) };
}

/** As `occurrencesIn`, with an all-day item lasting from midnight to midnight in a zone. */
export function timesIn(series: Series, range: TimeRange, zone = series.timeZone): Occurrence[] {
  if (!series.allDay) return occurrencesIn(series, range);
  return occurrencesIn(series, withMargin(range))
    .map((occurrence) => ({ ...occurrence, ...wholeDays(datesOf(occurrence, 'UTC'), zone) }))
    .filter((span) => overlaps(span, { startAt: range.from, endAt: range.to }));
}

/** The first date on which the calendar no longer shows an endless series. */
export function repeatHorizon(now: Instant): PlainDate {
  return shiftMonths(now.slice(0, 10), HORIZON_MONTHS);
}

export function shownOccurrences(series: Series, range: TimeRange, now: Instant): Occurrence[] {
  const occurrences = occurrencesIn(series, range);
  if (!isEndless(series)) return occurrences;
  const horizon = repeatHorizon(now);
  return occurrences.filter(({ date }) => date < horizon);
}

export function occurrenceOn(series: Series, date: PlainDate): Occurrence | undefined {
  const day = dayNumber(date);
  if (series.repeatRule !== 'none') return occurrencesDated(series, day, day + 1)[0];
  return firstDateOf(series) === date ? firstOccurrence(series) : undefined;
}
