import fc from 'fast-check';
import { expect, it } from 'vitest';

import { daysBetween, shiftDate } from '../common';
import { anyRule, SEEDED } from '../testing/schedule';
import { dayOfMonth, isoWeekdayOf } from './calendar';
import { dayNumber, patternFrom, repeatFrom, weeksNaming } from './pattern';
import { repeatAfter, repeatOf } from './rule';

const monthOf = (date) => 12 * Number(date.slice(0, 4)) + Number(date.slice(5, 7));

/** The rule as people say it, asked of one date. */
function gives({ repeatRule, repeatEvery, repeatWeekdays, repeatWeek }, start, date) {
  const days = daysBetween(start, date);
  const isWeekday = (repeatWeekdays ?? [isoWeekdayOf(start)]).includes(isoWeekdayOf(date));
  const endsMonthWithin = (length) => monthOf(shiftDate(date, length)) > monthOf(date);
  if (repeatRule === 'daily') return days % repeatEvery === 0;
  if (repeatRule === 'weekly') {
    return isWeekday && Math.floor((days + isoWeekdayOf(start) - 1) / 7) % repeatEvery === 0;
  }
  if ((monthOf(date) - monthOf(start)) % repeatEvery !== 0) return false;
  if (repeatWeek === -1) return isWeekday && endsMonthWithin(7);
  if (repeatWeek) return isWeekday && Math.ceil(dayOfMonth(date) / 7) === repeatWeek;
  return (
    dayOfMonth(date) === dayOfMonth(start) ||
    (dayOfMonth(date) < dayOfMonth(start) && endsMonthWithin(1))
  );
}

it('gives the dates that a walk through the calendar finds, from any day on', () => {
  fc.assert(
    fc.property(
      anyRule,
      fc.nat(800),
      fc.integer({ min: -20, max: 400 }),
      (rule, startDay, lead) => {
        const start = shiftDate('2027-01-01', startDay);
        const days = Array.from({ length: 130 }, (_, day) => shiftDate(start, lead + day));

        expect(
          patternFrom(rule, start).datesBetween(dayNumber(days[0]), dayNumber(days.at(-1)) + 1),
        ).toEqual(days.filter((date) => date >= start && gives(rule, start, date)));
      },
    ),
    SEEDED,
  );
});

it('ends with the last year that dates can have', () => {
  const rule = repeatOf({ repeatRule: 'monthly', repeatEvery: 120, repeatCount: 999 });
  const { dateAt, length } = patternFrom(rule, '2027-03-01');
  expect(dateAt(length - 1)).toBe('2997-03-01');
});

it.each([
  ['2027-03-09', [2]],
  ['2027-02-26', [4, -1]],
  ['2027-04-23', [4]],
  ['2027-04-30', [-1]],
])('names the week of %s as %j', (date, weeks) => {
  expect(weeksNaming(date)).toEqual(weeks);
  expect(repeatFrom(repeatOf({ repeatRule: 'monthly', repeatWeek: 1 }), date).repeatWeek).toBe(
    weeks[0],
  );
});

it('replaces one end with the other, and drops what a new rule has no use for', () => {
  const counted = repeatOf({ repeatRule: 'weekly', repeatWeekdays: [1, 3], repeatCount: 4 });
  expect(repeatAfter(counted, { repeatRule: 'daily', repeatUntil: '2027-05-01' })).toEqual(
    repeatOf({ repeatRule: 'daily', repeatUntil: '2027-05-01' }),
  );
});
