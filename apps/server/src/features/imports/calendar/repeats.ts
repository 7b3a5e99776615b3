import { shiftDate, wallClockAt, type PlainDate } from '@office/core/common';
import {
  dayOfMonth,
  isoWeekdayOf,
  patternFrom,
  REPEAT_COUNT_LIMIT,
  REPEAT_EVERY_LIMIT,
  repeatOf,
  shiftMonths,
  weeksNaming,
  type Repeat,
  type RepeatEdit,
} from '@office/core/schedule';
import type ICAL from 'ical.js';

import type { Moment, Rule } from './events';
import { expandRule } from './expandRule';

/** A rule of the schedule, without its end. */
type Cycle = RepeatEdit & { repeatEvery: number; monthDay?: number };

const WEEKDAYS = ['MO', 'TU', 'WE', 'TH', 'FR', 'SA', 'SU'];
/** Holidays can start in 1753, and Apple's birthdays without a year do in 1604. */
const FIRST_DATE = '1900-01-02';
const LAST_DATE = '2999-01-01';

const isByMonths = ({ freq }: ICAL.Recur): boolean => freq === 'MONTHLY' || freq === 'YEARLY';

function weekly({ parts, interval, wkst }: ICAL.Recur, first: PlainDate): Cycle | undefined {
  const weekdays = parts.BYDAY?.map((name) => WEEKDAYS.indexOf(name) + 1).sort();
  // ical.js counts from 1 for Sunday. Where weeks are skipped, it matters on which day they start.
  const weekStart = wkst - 1 || 7;
  const sides = new Set([...(weekdays ?? []), isoWeekdayOf(first)].map((day) => day < weekStart));
  if (weekdays?.includes(0) || (interval > 1 && sides.size > 1)) return undefined;
  return { repeatRule: 'weekly', repeatEvery: interval, repeatWeekdays: weekdays };
}

function daily(recur: ICAL.Recur, first: PlainDate): Cycle | undefined {
  if (!recur.parts.BYDAY) return { repeatRule: 'daily', repeatEvery: recur.interval };
  return recur.interval === 1 ? weekly(recur, first) : undefined;
}

function monthsBetween(
  { freq, interval, parts }: ICAL.Recur,
  first: PlainDate,
): number | undefined {
  if (!parts.BYMONTH) {
    if (freq === 'MONTHLY') return interval;
    return parts.BYDAY || parts.BYMONTHDAY ? undefined : 12 * interval;
  }
  if (parts.BYMONTH.join() !== String(Number(first.slice(5, 7)))) return undefined;
  if (freq === 'YEARLY') return 12 * interval;
  return 12 % interval === 0 ? 12 : undefined;
}

/** iCalendar skips a month that lacks a day, where the schedule takes its last. */
function monthDayOf({ parts }: ICAL.Recur, first: PlainDate, every: number): number | undefined {
  const { BYMONTHDAY: days = [dayOfMonth(first)], BYSETPOS: positions } = parts;
  const day = Math.max(...days);
  // "The last of 28, 29 and 30" is how Outlook writes what the schedule does.
  if (positions) return positions.join() === '-1' && days.length === day - 27 ? day : undefined;
  if (days.length > 1) return undefined;
  if (day < 1) return day === -1 ? 31 : undefined;
  if (day <= 28) return day;
  const months = Array.from({ length: 48 }, (_, cycle) => shiftMonths(first, cycle * every, day));
  return months.every((date) => dayOfMonth(date) === day) ? day : undefined;
}

function monthly(recur: ICAL.Recur, first: PlainDate): Cycle | undefined {
  const { BYDAY, BYMONTHDAY, BYSETPOS = [] } = recur.parts;
  const repeatEvery = monthsBetween(recur, first);
  if (!repeatEvery || repeatEvery > REPEAT_EVERY_LIMIT || (BYDAY && BYMONTHDAY)) return undefined;
  if (BYDAY) {
    const given = `${BYSETPOS.join()}${BYDAY.join()}`.replace('+', '');
    const weekday = WEEKDAYS[isoWeekdayOf(first) - 1];
    const repeatWeek = weeksNaming(first).find((week) => given === `${week}${weekday}`);
    return repeatWeek && { repeatRule: 'monthly', repeatEvery, repeatWeek };
  }
  const monthDay = monthDayOf(recur, first, repeatEvery);
  const startsOnIt = monthDay && shiftMonths(first, 0, monthDay) === first;
  return startsOnIt ? { repeatRule: 'monthly', repeatEvery, monthDay } : undefined;
}

function cycleOf(recur: ICAL.Recur, first: PlainDate, time: string): Cycle | undefined {
  const { BYHOUR, BYMINUTE, BYSECOND, BYYEARDAY, BYWEEKNO, BYMONTH, BYMONTHDAY, BYSETPOS } =
    recur.parts;
  const clock = time.split(':').map(Number);
  const keepsTime = [BYHOUR, BYMINUTE, BYSECOND].every(
    (values, index) => !values || values.join() === String(clock[index]),
  );
  if (!keepsTime || BYYEARDAY || BYWEEKNO || recur.interval > REPEAT_EVERY_LIMIT) return undefined;
  if (isByMonths(recur)) return monthly(recur, first);
  if (BYMONTH || BYMONTHDAY || BYSETPOS) return undefined;
  if (recur.freq === 'WEEKLY') return weekly(recur, first);
  return recur.freq === 'DAILY' ? daily(recur, first) : undefined;
}

/** A file's start need not be a date that its rule gives, and a monthly rule is worded from one. */
function firstDateOf(rule: Rule, start: Moment): PlainDate | undefined {
  const { date, time } = start;
  if (!isByMonths(rule.recur) || cycleOf(rule.recur, date, time)) return date;
  return expandRule(rule, start, date, shiftDate(date, 366))[0]?.date;
}

/** The schedule's end is the first date that is left out. */
function dateAfter({ lastStart }: Rule, time: string, timeZone: string): PlainDate | undefined {
  if (!lastStart) return undefined;
  const last = wallClockAt(lastStart, timeZone);
  return last.time >= time ? shiftDate(last.date, 1) : last.date;
}

/** The schedule's own rule for the same occurrences, if it has one. */
export function repeatFor(
  rule: Rule,
  start: Moment,
): { repeat: Repeat; firstDate: PlainDate; monthDay?: number } | undefined {
  const { recur } = rule;
  const { time, zone } = start;
  const first = firstDateOf(rule, start);
  const cycle = first && cycleOf(recur, first, time);
  if (!cycle || !zone.name) return undefined;

  const { dateAt, indexFrom } = patternFrom(repeatOf(cycle), first, cycle.monthDay);
  const until = dateAfter(rule, time, zone.name);
  const count = recur.count && recur.count < indexFrom(LAST_DATE) ? recur.count : undefined;
  const keepsCount = count && count <= REPEAT_COUNT_LIMIT && !until && first >= FIRST_DATE;
  const [repeatUntil] = [until ?? [], count ? dateAt(count) : []].flat().sort();
  return {
    repeat: repeatOf({ ...cycle, ...(keepsCount ? { repeatCount: count } : { repeatUntil }) }),
    firstDate: dateAt(indexFrom(FIRST_DATE)),
    monthDay: cycle.monthDay,
  };
}
