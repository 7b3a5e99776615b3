import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';

import { DAY, type PlainDate } from '../common';
import { dayOfMonth } from './calendar';
import { LAST_WEEK, RepeatWeek, type Repeat } from './rule';

/** Days since 1970. A team's week works out thousands of dates, and writing one as text is slow. */
export type Day = number;

export const dayNumber = (moment: string): Day => Math.floor(Date.parse(moment) / DAY);
const dateOf = (day: Day): PlainDate => new Date(day * DAY).toISOString().slice(0, 10);

/** From 0 to 6. Day 0 was a Thursday. */
const sinceMonday = (day: Day): number => (((day + 3) % 7) + 7) % 7;

/** No date that the product takes is later, though 999 times every ten years would be. */
const END_OF_TIME = dayNumber('3000-01-01');

/** Days numbered from 0. Both directions are arithmetic, so an old series costs what a new one does. */
interface Numbering {
  dayAt: (index: number) => Day;
  /** The number of the first day on or after this one. */
  indexFrom: (day: Day) => number;
}

/** The dates of a rule, without regard to exceptions. The numbering runs on past the rule's end. */
export interface Pattern {
  dateAt: (index: number) => PlainDate;
  /** The number of the first date on or after this one. */
  indexFrom: (date: PlainDate) => number;
  /** How many dates come before the rule's end. */
  length: number;
  /** Those from `first` up to, and not including, `limit` or the rule's end. */
  datesBetween: (first: Day, limit: Day) => PlainDate[];
}

function daily({ repeatEvery }: Repeat, start: Day): Numbering {
  return {
    dayAt: (index) => start + index * repeatEvery,
    indexFrom: (day) => Math.max(0, Math.ceil((day - start) / repeatEvery)),
  };
}

function weekly({ repeatEvery, repeatWeekdays }: Repeat, start: Day): Numbering {
  const monday = start - sinceMonday(start);
  const offsets = repeatWeekdays?.map((weekday) => weekday - 1) ?? [start - monday];
  const cycle = 7 * repeatEvery;
  const countBefore = (days: number): number =>
    Math.floor(days / cycle) * offsets.length + offsets.filter((day) => day < days % cycle).length;
  const passed = countBefore(start - monday);
  return {
    dayAt(index) {
      const cycles = Math.floor((index + passed) / offsets.length);
      return monday + cycles * cycle + (offsets.at((index + passed) % offsets.length) ?? 0);
    },
    indexFrom: (day) => countBefore(Math.max(start, day) - monday) - passed,
  };
}

/** A day's month as date-fns takes it: a local time, far from any clock change at its ends. */
function monthOf(day: Day): Date {
  const date = new Date(day * DAY);
  return new Date(date.getUTCFullYear(), date.getUTCMonth(), 15);
}

/** Falls on the last day of a month that is too short. */
function dayIn(month: Date, monthDay: number): Day {
  const day = Math.min(monthDay, getDaysInMonth(month));
  return Date.UTC(month.getFullYear(), month.getMonth(), day) / DAY;
}

/** The day of a month on which the weekday of `like` comes for the first to fourth, or the last, time. */
function weekdayIn(month: Date, week: RepeatWeek, like: Day): Day {
  const latest = dayIn(month, week === LAST_WEEK ? 31 : 7 * week);
  return latest - ((sinceMonday(latest) - sinceMonday(like) + 7) % 7);
}

function monthly({ repeatEvery, repeatWeek }: Repeat, start: Day, monthDay: number): Numbering {
  const firstMonth = monthOf(start);
  function dayOfCycle(cycle: number): Day {
    const month = addMonths(firstMonth, cycle * repeatEvery);
    return repeatWeek ? weekdayIn(month, repeatWeek, start) : dayIn(month, monthDay);
  }
  const passed = repeatWeek && dayOfCycle(0) < start ? 1 : 0;
  return {
    dayAt: (index) => dayOfCycle(index + passed),
    indexFrom(day) {
      const months = differenceInCalendarMonths(monthOf(day), firstMonth);
      const cycle = Math.max(passed, Math.ceil(months / repeatEvery));
      const isPassed = cycle * repeatEvery === months && dayOfCycle(cycle) < day;
      return (isPassed ? cycle + 1 : cycle) - passed;
    },
  };
}

const NUMBERINGS = { none: daily, daily, weekly, monthly };

/** A start that the rule does not give moves on to the first date that it does. */
export function patternFrom(
  repeat: Repeat,
  start: PlainDate,
  monthDay = dayOfMonth(start),
): Pattern {
  const { repeatRule, repeatUntil, repeatCount } = repeat;
  const { dayAt, indexFrom } = NUMBERINGS[repeatRule](repeat, dayNumber(start), monthDay);
  let length = Infinity;
  if (repeatRule === 'none') length = 1;
  else if (repeatUntil) length = indexFrom(dayNumber(repeatUntil));
  else if (repeatCount) length = Math.min(repeatCount, indexFrom(END_OF_TIME));

  return {
    dateAt: (index) => dateOf(dayAt(index)),
    indexFrom: (date) => indexFrom(dayNumber(date)),
    length,
    datesBetween(first, limit) {
      const end = Math.min(indexFrom(limit), length);
      const dates: PlainDate[] = [];
      for (let index = indexFrom(first); index < end; index += 1) dates.push(dateOf(dayAt(index)));
      return dates;
    },
  };
}

/** What a monthly rule may call a date's week. A fourth Friday can be the last one too. */
export function weeksNaming(date: PlainDate): RepeatWeek[] {
  const day = dayNumber(date);
  return [...RepeatWeek.values].filter((week) => weekdayIn(monthOf(day), week, day) === day);
}

/** A rule that is worded from its start, such as "the second Tuesday", worded from another start. */
export function repeatFrom(repeat: Repeat, start: PlainDate): Repeat {
  const weeks = weeksNaming(start);
  const fits = repeat.repeatWeek === null || weeks.includes(repeat.repeatWeek);
  return fits ? repeat : { ...repeat, repeatWeek: weeks[0] ?? LAST_WEEK };
}
