import fc from 'fast-check';
import { expect, it } from 'vitest';

import { daysBetween, HOUR, MINUTE, shiftInstant } from '../common';
import { anySeries, itemAt, SEEDED } from '../testing/schedule';
import { clashesOf, laterRepeats, lookAhead, withoutItem } from './clashes';
import { byStart, overlaps, spanFrom } from './spans';

const NOW = '2027-01-01T00:00:00.000Z';
const YEAR = lookAhead(NOW, 2);
const weekly = itemAt('2027-03-01T10:00Z', { repeatRule: 'weekly', repeatUntil: '2027-03-29' });
const tenOClock = (day) => spanFrom(`2027-03-${day}T10:00:00.000Z`, HOUR);

it('names who is busy at a later repeat, though free at the first', () => {
  const people = [
    { memberId: 'bea', busy: [tenOClock('02'), tenOClock('15'), tenOClock('29')] },
    { memberId: 'ned', busy: [] },
  ];
  expect(clashesOf(laterRepeats(weekly, YEAR, NOW), people)).toEqual([
    { memberId: 'bea', dates: ['2027-03-15'] },
  ]);
});

it('leaves out the past repeats of a running series, and its next one', () => {
  expect(laterRepeats(weekly, YEAR, '2027-03-10T00:00:00.000Z')).toMatchObject([
    { date: '2027-03-22' },
  ]);
});

it('does not count the item being edited against those who attend it', () => {
  const item = {
    ...weekly,
    ownerId: 'ada',
    participants: [{ member: { id: 'bea' }, answer: 'yes', skippedDates: ['2027-03-08'] }],
  };
  const otherwise = (memberId, ...days) =>
    withoutItem({ memberId, busy: days.map(tenOClock) }, item, YEAR).busy;

  expect(otherwise('ada', '08', '15', '15')).toEqual([tenOClock('15')]);
  expect(otherwise('bea', '08', '15')).toEqual([tenOClock('08')]);
  expect(otherwise('newcomer', '08')).toEqual([tenOClock('08')]);
});

it.each([
  [3, 365],
  [50, 100],
  [501, 35],
])('looks ahead for %d people by %d days', (headCount, days) => {
  const { from, to } = lookAhead(weekly.startAt, headCount);
  expect(daysBetween(from, to)).toBe(days);
});

it('finds the same dates as comparing every repeat with every busy time', () => {
  const anyBusy = fc.array(fc.tuple(fc.nat(30_000), fc.integer({ min: 5, max: 5000 })));
  fc.assert(
    fc.property(anySeries, anyBusy, (series, minutes) => {
      const repeats = laterRepeats(series, YEAR, NOW);
      const busy = minutes
        .map(([start, length]) =>
          spanFrom(shiftInstant(series.startAt, start * MINUTE), length * MINUTE),
        )
        .sort(byStart);
      const expected = repeats.filter((repeat) => busy.some((span) => overlaps(span, repeat)));

      expect(clashesOf(repeats, [{ memberId: 'bea', busy }]).flatMap(({ dates }) => dates)).toEqual(
        expected.map(({ date }) => date),
      );
    }),
    SEEDED,
  );
});
