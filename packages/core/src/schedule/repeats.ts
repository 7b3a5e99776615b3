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

export const RepeatRule = z.enum(['none', 'daily', 'weekly', 'monthly'], 'Choose how it repeats.');
export type RepeatRule = z.infer<typeof RepeatRule>;

interface Start {
  startAt: Instant;
  timeZone: string;
  allDay: boolean;
}

/** Stored beside the start, which can't tell them after a clock change or in a short month. */
export interface Anchor {
  wallTime: string;
  monthDay: number;
}

export interface Series extends Start, Anchor {
  endAt: Instant;
  repeatRule: RepeatRule;
  /** Not included. */
  repeatUntil: PlainDate | null;
  seriesExceptions: PlainDate[];
}

export interface Occurrence {
  /** In the series' zone. It names the occurrence in exceptions and in requests. */
  date: PlainDate;
  startAt: Instant;
  endAt: Instant;
}

const STEP_DAYS = { daily: 1, weekly: 7 };
const HORIZON_MONTHS = 12;

function zoneOf({ allDay, timeZone }: Start): string {
  return allDay ? 'UTC' : timeZone;
}

export function firstDateOf(start: Start): PlainDate {
  return wallClockAt(start.startAt, zoneOf(start)).date;
}

export function anchorOf(start: Start): Anchor {
  const { date, time } = wallClockAt(start.startAt, zoneOf(start));
  return { wallTime: time, monthDay: Number(date.slice(8)) };
}

function monthsOn(date: PlainDate, months: number, monthDay: number): PlainDate {
  const month = addMonths(parseISO(date), months);
  return formatISO(setDate(month, Math.min(monthDay, getDaysInMonth(month))), {
    representation: 'date',
  });
}

/** The first date on which an endless series is no longer shown. */
export function repeatHorizon(now: Instant): PlainDate {
  return monthsOn(now.slice(0, 10), HORIZON_MONTHS, new Date(now).getUTCDate());
}

/** Jumps straight to about `earliest`, so that an old series costs no more than a new one. */
function* datesFrom(series: Series, earliest: PlainDate): Generator<PlainDate> {
  const first = firstDateOf(series);
  if (series.repeatRule === 'monthly') {
    const skipped = differenceInCalendarMonths(parseISO(earliest), parseISO(first));
    for (let index = Math.max(0, skipped); ; index += 1)
      yield monthsOn(first, index, series.monthDay);
  } else if (series.repeatRule !== 'none') {
    const step = STEP_DAYS[series.repeatRule];
    const skipped = Math.ceil(daysBetween(first, earliest) / step);
    for (let index = Math.max(0, skipped); ; index += 1) yield shiftDate(first, index * step);
  }
}

/** The occurrences that overlap a range. The calendar, reminders and availability all use this. */
export function occurrencesIn(series: Series, { from, to }: TimeRange, now: Instant): Occurrence[] {
  const overlaps = ({ startAt, endAt }: Omit<Occurrence, 'date'>): boolean =>
    startAt < to && endAt > from;
  if (series.repeatRule === 'none') {
    const { startAt, endAt } = series;
    return overlaps(series) ? [{ date: firstDateOf(series), startAt, endAt }] : [];
  }

  const length = Date.parse(series.endAt) - Date.parse(series.startAt);
  const until = series.repeatUntil ?? repeatHorizon(now);
  // A day to spare at both ends covers every zone's distance from UTC.
  const earliest = shiftInstant(from, -length - DAY).slice(0, 10);
  const latest = shiftInstant(to, DAY).slice(0, 10);
  const hidden = new Set(series.seriesExceptions);

  const occurrences: Occurrence[] = [];
  for (const date of datesFrom(series, earliest)) {
    if (date >= until || date > latest) break;
    if (hidden.has(date)) continue;
    const startAt = instantAt({ date, time: series.wallTime }, zoneOf(series));
    occurrences.push({ date, startAt, endAt: shiftInstant(startAt, length) });
  }
  return occurrences.filter(overlaps);
}

export function occurrenceOn(series: Series, date: PlainDate): Occurrence | undefined {
  const around = { from: shiftInstant(date, -DAY), to: shiftInstant(date, 2 * DAY) };
  return occurrencesIn(series, around, around.from).find((occurrence) => occurrence.date === date);
}
