import { daysBetween, shiftDate, type PlainDate } from '@office/core/common';
import {
  dayOfMonth,
  firstDateOf,
  isEndless,
  isoWeekdayOf,
  NO_REPEAT,
  tallyOf,
  weeksNaming,
  type Occurrence,
  type Repeat,
  type Series,
} from '@office/core/schedule';

import { i18n } from '@/i18n';
import { formatDay, formatter, localDateOf } from '@/i18n/dates';
import { inAList } from '@/i18n/lines';

import { cityOf } from './wording';

const SHORTEST_MONTH = 28;
const MONTHS_IN_A_YEAR = 12;
const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];

const t = i18n.getFixedT(null, 'schedule');
const formatLongWeekday = formatter({ weekday: 'long' });
const formatDayOfYear = formatter({ day: 'numeric', month: 'long' });

/** The date in the week of `date` that falls on a weekday, from 1 for Monday. */
export function dateOfWeekday(weekday: number, date: PlainDate): PlainDate {
  return shiftDate(date, weekday - isoWeekdayOf(date));
}

const howOften = (count: number): 'each' | 'every' => (count === 1 ? 'each' : 'every');

function describeWeekly({ repeatEvery: count, repeatWeekdays }: Repeat, start: PlainDate): string {
  const weekdays = repeatWeekdays ?? [isoWeekdayOf(start)];
  if (count === 1 && weekdays.join() === MONDAY_TO_FRIDAY.join()) return t('rule.weekdays');
  const days = inAList(weekdays.map((day) => formatLongWeekday(dateOfWeekday(day, start))));
  return t(`rule.${howOften(count)}.week`, { count, days });
}

/** Where in its month a monthly rule falls, as in "the last Friday". */
export function describeMonthDay(
  { repeatWeek }: Pick<Repeat, 'repeatWeek'>,
  start: PlainDate,
  day = dayOfMonth(start),
): string {
  if (repeatWeek) return t(`rule.weeks.${repeatWeek}`, { weekday: formatLongWeekday(start) });
  return t(day > SHORTEST_MONTH ? 'rule.dayOrLast' : 'rule.day', { day });
}

function describeMonthly(repeat: Repeat, start: PlainDate, monthDay?: number): string {
  const years = repeat.repeatEvery / MONTHS_IN_A_YEAR;
  return Number.isInteger(years) && !repeat.repeatWeek
    ? t(`rule.${howOften(years)}.year`, { count: years, date: formatDayOfYear(start) })
    : t(`rule.${howOften(repeat.repeatEvery)}.month`, {
        count: repeat.repeatEvery,
        day: describeMonthDay(repeat, start, monthDay),
      });
}

/** A rule in words, without its end, as in "Every 2 weeks on Tuesday". */
export function describeRepeat(repeat: Repeat, start: PlainDate, monthDay?: number): string {
  switch (repeat.repeatRule) {
    case 'none':
      return t('rule.none');
    case 'daily':
      return t(`rule.${howOften(repeat.repeatEvery)}.day`, { count: repeat.repeatEvery });
    case 'weekly':
      return describeWeekly(repeat, start);
    case 'monthly':
      return describeMonthly(repeat, start, monthDay);
  }
}

/** As `describeRepeat`, by the days on which the viewer has a series that is kept in another zone. */
export function describeRule(series: Series): string {
  const start = firstDateOf(series);
  const shift = series.allDay ? 0 : daysBetween(start, localDateOf(series.startAt));
  if (shift === 0) return describeRepeat(series, start, series.monthDay);
  if (series.repeatRule === 'monthly') {
    const rule = describeRepeat(series, start, series.monthDay);
    return t('rule.inZone', { rule, place: cityOf(series.timeZone) });
  }
  const repeatWeekdays = series.repeatWeekdays
    ?.map((day) => isoWeekdayOf(dateOfWeekday(day + shift, start)))
    .sort();
  return describeRepeat(
    { ...series, repeatWeekdays: repeatWeekdays ?? null },
    shiftDate(start, shift),
  );
}

function dayOf({ date, startAt }: Occurrence, { allDay }: Pick<Series, 'allDay'>): string {
  return formatDay(allDay ? date : startAt);
}

/** How often a series occurs, and when for the last time. */
export function describeEnd(series: Series): string {
  if (isEndless(series)) return t('rule.endless');
  const { count, last } = tallyOf(series);
  return t('rule.counted', { count, last: last ? dayOf(last, series) : '' });
}

/** The rules that most people want for something that starts on a date. */
export function usualRepeats(start: PlainDate): Repeat[] {
  const rules: Partial<Repeat>[] = [
    {},
    { repeatRule: 'daily' },
    { repeatRule: 'weekly', repeatWeekdays: MONDAY_TO_FRIDAY },
    { repeatRule: 'weekly' },
    { repeatRule: 'weekly', repeatEvery: 2 },
    ...[null, ...weeksNaming(start)].map((repeatWeek) => ({
      repeatRule: 'monthly' as const,
      repeatWeek,
    })),
    { repeatRule: 'monthly', repeatEvery: MONTHS_IN_A_YEAR },
  ];
  return rules.map((rule) => ({ ...NO_REPEAT, ...rule }));
}
