import fc from 'fast-check';
import { expect, it } from 'vitest';

import { overlaps, timesIn } from '../schedule';
import { anySeries, itemAt, SEEDED } from '../testing/schedule';
import { bookingOf, claimOf, takenTimes } from './bookings';

const NOW = '2027-01-01T00:00:00.000Z';
const takenDates = (wanted, held, now = NOW) =>
  takenTimes(claimOf(wanted, now), [bookingOf(held)]).map(({ date }) => date);

it('finds the same dates as comparing every occurrence with every other', () => {
  const expand = (series) => timesIn(series, { from: NOW, to: '2047-01-01T00:00:00.000Z' });
  fc.assert(
    fc.property(anySeries, anySeries, (wanted, held) => {
      const taken = expand(held);
      const expected = expand(wanted).filter((time) =>
        taken.some((other) => overlaps(time, other)),
      );
      expect(takenDates(wanted, held)).toEqual(expected.map(({ date }) => date));
    }),
    { ...SEEDED, numRuns: 1000 },
  );
});

const mondays = itemAt('2027-03-01T09:00Z', { repeatRule: 'weekly' });

it('holds an endless series against a booking however far ahead, both ways round', () => {
  const farAhead = itemAt('2033-03-07T09:30Z');
  expect(takenDates(mondays, farAhead)).toEqual(['2033-03-07']);
  expect(takenDates(farAhead, mondays)).toEqual(['2033-03-07']);
});

it('compares two endless series over the two years to come, however old they are', () => {
  const firsts = itemAt('2027-04-01T09:00Z', { repeatRule: 'monthly' });
  expect(takenDates(firsts, mondays, '2031-01-01T00:00:00.000Z')).toEqual([
    '2031-09-01',
    '2031-12-01',
    '2032-03-01',
    '2032-11-01',
  ]);
});

it('gives an all-day item its room from midnight to midnight in its own zone', () => {
  const day = itemAt('2027-03-02', {
    endAt: '2027-03-03T00:00:00.000Z',
    allDay: true,
    timeZone: 'Asia/Tokyo',
  });
  expect(takenDates(itemAt('2027-03-01T15:00Z'), day)).toHaveLength(1);
  expect(takenDates(day, itemAt('2027-03-02T15:00Z'))).toEqual([]);
});
