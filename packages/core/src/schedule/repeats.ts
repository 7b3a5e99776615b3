import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { formatISO } from 'date-fns/formatISO';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { parseISO } from 'date-fns/parseISO';
import { setDate } from 'date-fns/setDate';
import { z } from 'zod';

import {
  DAY,
  daysBetween,
  instantAt,
  shiftDate,
  shiftInstant,
  wallClockAt,
  type Instant,
  type PlainDate,
  type TimeRange,
} from '../common';
import { durationOf, overlaps, spanFrom, type Span } from './spans';

export const RepeatRule = z.enum(['none', 'daily', 'weekly', 'monthly'], 'Choose how it repeats.');
export type RepeatRule = z.infer<typeof RepeatRule>;

/** Stored beside the start, which can't tell them after a clock change or in a short month. */
export interface Anchor {
  wallTime: string;
  monthDay: number;
}

interface Start {
  startAt: Instant;
  timeZone: string;
  allDay: boolean;
}

export interface Series extends Span, Start, Anchor {
  repeatRule: RepeatRule;
  /** Not included. */
  repeatUntil: PlainDate | null;
  seriesExceptions: PlainDate[];
}

export interface Occurrence extends Span {
  /** In the series' zone. It names the occurrence in exceptions and in requests. */
  date: PlainDate;
}

/** The dates of a rule, numbered from 0, without regard to its end or its exceptions. */
interface Pattern {
  dateAt: (index: number) => PlainDate;
  /** The number of the first date on or after this one. */
  indexFrom: (date: PlainDate) => number;
}

const HORIZON_MONTHS = 12;

function zoneOf({ allDay, timeZone }: Start): string {
  return allDay ? 'UTC' : timeZone;
}

export function dayOfMonth(date: PlainDate): number {
  return Number(date.slice(8));
}

export function firstDateOf(start: Start & Partial<Anchor>): PlainDate {
  const { date, time } = wallClockAt(start.startAt, zoneOf(start));
  // A clock change late in the evening pushes an occurrence past midnight.
  return time < (start.wallTime ?? time) ? shiftDate(date, -1) : date;
}

export function anchorOf(start: Start): Anchor {
  const { date, time } = wallClockAt(start.startAt, zoneOf(start));
  return { wallTime: time, monthDay: dayOfMonth(date) };
}

/** Falls on the last day of a month that is too short. */
export function shiftMonths(
  date: PlainDate,
  months: number,
  monthDay = dayOfMonth(date),
): PlainDate {
  const month = addMonths(parseISO(date), months);
  return formatISO(setDate(month, Math.min(monthDay, getDaysInMonth(month))), {
    representation: 'date',
  });
}

/** The first date on which an endless series is no longer shown. */
export function repeatHorizon(now: Instant): PlainDate {
  return shiftMonths(now.slice(0, 10), HORIZON_MONTHS);
}

/** Both directions are arithmetic, so that an old series costs no more than a new one. */
export function patternOf(series: Series): Pattern {
  const first = firstDateOf(series);
  if (series.repeatRule === 'monthly') {
    const dateAt = (index: number): PlainDate => shiftMonths(first, index, series.monthDay);
    return {
      dateAt,
      indexFrom(date) {
        const index = Math.max(0, differenceInCalendarMonths(parseISO(date), parseISO(first)));
        return dateAt(index) < date ? index + 1 : index;
      },
    };
  }
  const step = series.repeatRule === 'weekly' ? 7 : 1;
  return {
    dateAt: (index) => shiftDate(first, index * step),
    indexFrom: (date) => Math.max(0, Math.ceil(daysBetween(first, date) / step)),
  };
}

/** The occurrences whose dates are from `first` up to, and not including, `limit`. */
function occurrencesDated(series: Series, first: PlainDate, limit: PlainDate): Occurrence[] {
  const { dateAt, indexFrom } = patternOf(series);
  const { repeatUntil, seriesExceptions, wallTime: time } = series;
  const end = indexFrom(repeatUntil && repeatUntil < limit ? repeatUntil : limit);
  const hidden = new Set(seriesExceptions);
  const duration = durationOf(series);

  const occurrences: Occurrence[] = [];
  for (let index = indexFrom(first); index < end; index += 1) {
    const date = dateAt(index);
    if (hidden.has(date)) continue;
    occurrences.push({ date, ...spanFrom(instantAt({ date, time }, zoneOf(series)), duration) });
  }
  return occurrences;
}

export function firstOccurrence(series: Series): Occurrence {
  return { date: firstDateOf(series), startAt: series.startAt, endAt: series.endAt };
}

/** The occurrences that overlap a range. The calendar, reminders and availability all use this. */
export function occurrencesIn(series: Series, { from, to }: TimeRange, now: Instant): Occurrence[] {
  const isInRange = (span: Span): boolean => overlaps(span, { startAt: from, endAt: to });
  if (series.repeatRule === 'none') return isInRange(series) ? [firstOccurrence(series)] : [];

  // A day to spare at both ends covers every zone's distance from UTC.
  const first = shiftInstant(from, -durationOf(series) - DAY).slice(0, 10);
  const limit = shiftInstant(to, 2 * DAY).slice(0, 10);
  const horizon = series.repeatUntil ?? repeatHorizon(now);
  return occurrencesDated(series, first, horizon < limit ? horizon : limit).filter(isInRange);
}

export function occurrenceOn(series: Series, date: PlainDate): Occurrence | undefined {
  if (series.repeatRule !== 'none') return occurrencesDated(series, date, shiftDate(date, 1))[0];
  return firstDateOf(series) === date ? firstOccurrence(series) : undefined;
}
