import fc from 'fast-check';
import { expect, it } from 'vitest';

import { DAY, HOUR, MINUTE, shiftInstant } from '../common';
import { anyZone, SEEDED } from '../testing/schedule';
import { freeSlots, presenceAt } from './availability';
import { spanFrom } from './spans';

const FRIDAY = '2027-03-05T00:00:00.000Z';
const WEEK = spanFrom(FRIDAY, 7 * DAY);
const workingHours = { days: [1, 2, 3, 4, 5], start: '09:00', end: '17:00' };

const diaryIn = (timeZone, busy = []) => ({ timeZone, workingHours, busy });
const onFriday = (hour, hours = 1) => spanFrom(shiftInstant(FRIDAY, hour * HOUR), hours * HOUR);
const startsFor = (...diaries) =>
  freeSlots(diaries, WEEK, HOUR).map(({ startAt }) => startAt.slice(5, 16));

it('offers the hours that Berlin and New York share, around meetings and the weekend', () => {
  expect(
    startsFor(diaryIn('Europe/Berlin', [onFriday(13, 1.4)]), diaryIn('America/New_York')),
  ).toEqual(['03-05T14:30', '03-08T14:00', '03-08T15:00', '03-09T14:00']);
});

it('offers nothing to people whose working hours never meet, or who have none', () => {
  expect(startsFor(diaryIn('Europe/Berlin'), diaryIn('Pacific/Auckland'))).toEqual([]);
  expect(startsFor({ ...diaryIn('UTC'), workingHours: { ...workingHours, days: [] } })).toEqual([]);
});

it.each([
  [9, 'free'],
  [9.5, 'busy'],
  [11, 'free'],
  [16, 'free'],
  [16.5, 'offHours'],
  [34, 'offHours'],
])('finds an hour from %d hours into Friday %s', (hour, presence) => {
  expect(presenceAt(diaryIn('UTC', [onFriday(10)]), onFriday(hour))).toBe(presence);
});

it.each([
  [4, 'free'],
  [6, 'offHours'],
  [12, 'free'],
  [23, 'offHours'],
])('finds a night worker with a short Friday, %d hours into it, %s', (hour, presence) => {
  const nights = {
    days: [4, 5],
    start: '22:00',
    end: '06:00',
    otherHours: [{ day: 5, start: '12:00', end: '14:00' }],
  };
  expect(presenceAt({ ...diaryIn('UTC'), workingHours: nights }, onFriday(hour))).toBe(presence);
});

it('offers only times at which everyone is free', () => {
  const meeting = fc
    .tuple(fc.nat(7 * 24 * 60), fc.integer({ min: 5, max: 600 }))
    .map(([start, minutes]) => spanFrom(shiftInstant(FRIDAY, start * MINUTE), minutes * MINUTE));
  const diary = fc.tuple(anyZone, fc.array(meeting)).map(([zone, busy]) => diaryIn(zone, busy));

  fc.assert(
    fc.property(fc.array(diary, { minLength: 1, maxLength: 2 }), (diaries) =>
      freeSlots(diaries, WEEK, 45 * MINUTE).every((slot) =>
        diaries.every((one) => presenceAt(one, slot) === 'free'),
      ),
    ),
    SEEDED,
  );
});
