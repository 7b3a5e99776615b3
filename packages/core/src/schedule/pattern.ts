import { daysBetween, shiftDate, type PlainDate } from '../common';
import { dayOfMonth, isoWeekdayOf, monthsBetween, shiftMonths } from './calendar';
import { LAST_WEEK, RepeatWeek, type Repeat } from './rule';

/** No date that the product takes is later, though 999 times every ten years would be. */
const END_OF_TIME: PlainDate = '3000-01-01';

/** Dates numbered from 0. Both directions are arithmetic, so an old series costs what a new one does. */
interface Numbering {
  dateAt: (index: number) => PlainDate;
  /** The number of the first date on or after this one. */
  indexFrom: (date: PlainDate) => number;
}

/** The dates of a rule, without regard to exceptions. The numbering runs on past the rule's end. */
export interface Pattern extends Numbering {
  /** How many dates come before the rule's end. */
  length: number;
}

function daily({ repeatEvery }: Repeat, start: PlainDate): Numbering {
  return {
    dateAt: (index) => shiftDate(start, index * repeatEvery),
    indexFrom: (date) => Math.max(0, Math.ceil(daysBetween(start, date) / repeatEvery)),
  };
}

function weekly({ repeatEvery, repeatWeekdays }: Repeat, start: PlainDate): Numbering {
  const sinceMonday = isoWeekdayOf(start) - 1;
  const offsets = repeatWeekdays?.map((weekday) => weekday - 1) ?? [sinceMonday];
  const cycle = 7 * repeatEvery;
  const countBefore = (days: number): number =>
    Math.floor(days / cycle) * offsets.length + offsets.filter((day) => day < days % cycle).length;
  const passed = countBefore(sinceMonday);
  return {
    dateAt(index) {
      const cycles = Math.floor((index + passed) / offsets.length);
      const offset = offsets.at((index + passed) % offsets.length) ?? 0;
      return shiftDate(start, cycles * cycle + offset - sinceMonday);
    },
    indexFrom: (date) => countBefore(Math.max(0, daysBetween(start, date)) + sinceMonday) - passed,
  };
}

/** The date in a month on which a weekday comes for the first to fourth, or the last, time. */
function weekdayIn(month: PlainDate, week: RepeatWeek, weekday: number): PlainDate {
  const earliest =
    week === LAST_WEEK
      ? shiftDate(shiftMonths(month, 1, 1), -7)
      : shiftDate(month, 7 * (week - 1) + 1 - dayOfMonth(month));
  return shiftDate(earliest, (weekday - isoWeekdayOf(earliest) + 7) % 7);
}

function monthly({ repeatEvery, repeatWeek }: Repeat, start: PlainDate, day: number): Numbering {
  function dateIn(cycle: number): PlainDate {
    const date = shiftMonths(start, cycle * repeatEvery, day);
    return repeatWeek ? weekdayIn(date, repeatWeek, isoWeekdayOf(start)) : date;
  }
  const passed = repeatWeek && dateIn(0) < start ? 1 : 0;
  return {
    dateAt: (index) => dateIn(index + passed),
    indexFrom(date) {
      const cycle = Math.max(passed, Math.ceil(monthsBetween(start, date) / repeatEvery));
      return (dateIn(cycle) < date ? cycle + 1 : cycle) - passed;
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
  const { dateAt, indexFrom } = NUMBERINGS[repeatRule](repeat, start, monthDay);
  let length = Infinity;
  if (repeatRule === 'none') length = 1;
  else if (repeatUntil) length = indexFrom(repeatUntil);
  else if (repeatCount) length = Math.min(repeatCount, indexFrom(END_OF_TIME));
  return { dateAt, indexFrom, length };
}

/** The dates of a pattern from `first` up to, and not including, `limit`. */
export function datesBetween(pattern: Pattern, first: PlainDate, limit: PlainDate): PlainDate[] {
  const start = pattern.indexFrom(first);
  const end = Math.min(pattern.indexFrom(limit), pattern.length);
  const dates: PlainDate[] = [];
  for (let index = start; index < end; index += 1) dates.push(pattern.dateAt(index));
  return dates;
}

/** What a monthly rule may call a date's week. A fourth Friday can be the last one too. */
export function weeksNaming(date: PlainDate): RepeatWeek[] {
  return [...RepeatWeek.values].filter(
    (week) => weekdayIn(date, week, isoWeekdayOf(date)) === date,
  );
}

/** A rule that is worded from its start, such as "the second Tuesday", worded from another start. */
export function repeatFrom(repeat: Repeat, start: PlainDate): Repeat {
  const weeks = weeksNaming(start);
  const fits = repeat.repeatWeek === null || weeks.includes(repeat.repeatWeek);
  return fits ? repeat : { ...repeat, repeatWeek: weeks[0] ?? LAST_WEEK };
}
