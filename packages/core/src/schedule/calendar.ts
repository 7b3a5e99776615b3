import { addMonths } from 'date-fns/addMonths';
import { formatISO } from 'date-fns/formatISO';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { parseISO } from 'date-fns/parseISO';
import { setDate } from 'date-fns/setDate';

import {
  daysBetween,
  instantAt,
  MINUTE,
  shiftDate,
  shiftInstant,
  wallClockAt,
  type Instant,
  type PlainDate,
} from '../common';
import type { DateSpan } from './spans';

export const MINUTES_IN_A_DAY = 24 * 60;
export const MONDAY = 1;

/** From 0 for Sunday to 6 for Saturday. */
export function weekdayOf(date: PlainDate): number {
  return new Date(date).getUTCDay();
}

/** From 1 for Monday to 7 for Sunday. */
export function isoWeekdayOf(date: PlainDate): number {
  return weekdayOf(date) || 7;
}

export function dayOfMonth(date: PlainDate): number {
  return Number(date.slice(8));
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

export function eachDate({ firstDate, lastDate }: DateSpan): PlainDate[] {
  const length = daysBetween(firstDate, lastDate) + 1;
  return Array.from({ length }, (_, index) => shiftDate(firstDate, index));
}

export function weekAround(date: PlainDate, firstWeekday: number): DateSpan {
  const firstDate = shiftDate(date, -((weekdayOf(date) - firstWeekday + 7) % 7));
  return { firstDate, lastDate: shiftDate(firstDate, 6) };
}

/** The whole weeks that hold a date's month. */
export function monthAround(date: PlainDate, firstWeekday: number): DateSpan {
  return {
    firstDate: weekAround(shiftMonths(date, 0, 1), firstWeekday).firstDate,
    lastDate: weekAround(shiftMonths(date, 0, 31), firstWeekday).lastDate,
  };
}

/** What the clock shows, as minutes since a date's midnight. Negative before that date. */
export function minutesInto(date: PlainDate, instant: Instant, zone: string): number {
  const shown = wallClockAt(instant, zone);
  const [hours = 0, minutes = 0] = shown.time.split(':').map(Number);
  return daysBetween(date, shown.date) * MINUTES_IN_A_DAY + hours * 60 + minutes;
}

/** The reverse of `minutesInto`. */
export function instantInto(date: PlainDate, minutes: number, zone: string): Instant {
  return instantAt(wallClockAt(shiftInstant(date, minutes * MINUTE), 'UTC'), zone);
}

/** A stretch of minutes or of days. The end is not included. */
export interface Stretch {
  start: number;
  end: number;
}

export interface Lane {
  lane: number;
  /** How many lanes the run of overlapping stretches that it is in needs. */
  lanes: number;
}

/** Puts stretches that overlap side by side, in as few lanes as possible. */
export function inLanes<Item extends Stretch>(stretches: Item[]): (Item & Lane)[] {
  const sorted = [...stretches].sort(
    (one, other) => one.start - other.start || other.end - one.end,
  );
  const runs: { laneEnds: number[]; placed: (Item & { lane: number })[] }[] = [];

  for (const stretch of sorted) {
    const isFree = (end: number): boolean => end <= stretch.start;
    let run = runs.at(-1);
    if (!run || run.laneEnds.every(isFree)) {
      run = { laneEnds: [], placed: [] };
      runs.push(run);
    }
    const free = run.laneEnds.findIndex(isFree);
    const lane = free === -1 ? run.laneEnds.length : free;
    run.laneEnds[lane] = stretch.end;
    run.placed.push({ ...stretch, lane });
  }
  return runs.flatMap(({ laneEnds, placed }) =>
    placed.map((stretch) => ({ ...stretch, lanes: laneEnds.length })),
  );
}
