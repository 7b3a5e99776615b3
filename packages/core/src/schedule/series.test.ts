import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { HOUR, shiftInstant } from '../common';
import { anySeries, itemAt, SEEDED } from '../testing/schedule';
import { occurrenceOn, occurrencesIn } from './repeats';
import {
  comingFirst,
  editSeries,
  editTowards,
  nearestOccurrence,
  splitSeries,
  tallyOf,
} from './series';
import { byStart, spanFrom } from './spans';

const NOW = '2026-12-01T00:00:00.000Z';
const expand = (series) => occurrencesIn(series, { from: NOW, to: '2060-01-01T00:00:00.000Z' });
const datesOf = (series) => expand(series).map(({ date }) => date);
const timesOf = (...all) =>
  all
    .flatMap(expand)
    .sort(byStart)
    .map(({ startAt, endAt }) => [startAt, endAt]);
const from = (series, date) => splitSeries(series, occurrenceOn(series, date), 'following').part;
const anHourFrom = (startAt) => spanFrom(shiftInstant(startAt, 0), HOUR);

describe('splitting a series', () => {
  it('neither loses nor doubles an occurrence, wherever it is cut', () => {
    fc.assert(
      fc.property(anySeries, fc.constantFrom('one', 'following'), (series, extent) => {
        const whole = timesOf(series);
        for (const occurrence of expand(series)) {
          const { part, rest } = splitSeries(series, occurrence, extent);
          expect(timesOf(rest, editSeries(part, { title: 'Renamed' }))).toEqual(whole);
        }
      }),
      SEEDED,
    );
  });

  it.each([
    ['its title', { title: 'Renamed' }],
    ['its time', anHourFrom('2027-02-28T15:00Z')],
  ])('keeps the 31st when 28 February and following change %s', (_what, changes) => {
    const series = itemAt('2027-01-31T09:00Z', {
      repeatRule: 'monthly',
      repeatUntil: '2027-05-01',
    });
    expect(datesOf(editSeries(from(series, '2027-02-28'), changes))).toEqual([
      '2027-02-28',
      '2027-03-31',
      '2027-04-30',
    ]);
  });

  it('repeats from the day of the cut when the rule becomes monthly', () => {
    const series = itemAt('2027-03-01T09:00Z', { repeatRule: 'weekly', repeatUntil: '2027-05-01' });
    const edited = editSeries(from(series, '2027-03-15'), { repeatRule: 'monthly' });
    expect(datesOf(edited)).toEqual(['2027-03-15', '2027-04-15']);
  });
});

describe('moving a series', () => {
  it.each([
    ['weekly', '2027-03-08', '2027-03-01T17:00Z', '2027-03-08'],
    ['weekly', '2027-03-08', '2027-03-03T09:00Z', '2027-03-10'],
    ['daily', '2027-03-05', '2027-02-28T09:00Z', '2027-03-05'],
    ['weekly', '2027-03-15', '2027-03-08T09:00Z', '2027-03-15'],
    ['monthly', '2027-04-01', '2027-03-31T09:00Z', '2027-04-30'],
  ])('keeps a %s one’s hidden %s hidden after a move to %s', (repeatRule, hidden, start, moved) => {
    const series = itemAt('2027-03-01T09:00Z', { repeatRule, seriesExceptions: [hidden] });
    expect(editSeries(series, anHourFrom(start)).seriesExceptions).toEqual([moved]);
  });

  it.each([
    [[2, 4], ['2027-03-11']],
    [[3, 5], ['2027-03-10']],
    [[1, 2, 7], ['2027-03-09']],
    [[1], []],
  ])(
    'passes a hidden Wednesday to what takes its place among weekdays %j',
    (repeatWeekdays, hidden) => {
      const series = itemAt('2027-03-01T09:00Z', {
        repeatRule: 'weekly',
        repeatWeekdays: [1, 3],
        seriesExceptions: ['2027-03-10'],
      });
      expect(editSeries(series, { repeatWeekdays }).seriesExceptions).toEqual(hidden);
    },
  );

  it('forgets the exceptions that a new rule never reaches', () => {
    const seriesExceptions = ['2027-03-03', '2027-03-08'];
    const series = itemAt('2027-03-01T09:00Z', { repeatRule: 'daily', seriesExceptions });
    expect(editSeries(series, { repeatRule: 'weekly' }).seriesExceptions).toEqual(['2027-03-08']);
  });
});

describe('counting', () => {
  it('agrees with the expansion', () => {
    fc.assert(
      fc.property(anySeries, (series) => {
        const all = expand(series);
        expect(tallyOf(series)).toEqual({
          count: all.length,
          last: all.at(-1),
        });
      }),
      SEEDED,
    );
  });

  it('is the same after a series has taken a time that was found for it', () => {
    const series = itemAt('2027-03-01T09:00Z', { repeatRule: 'weekly', repeatCount: 4 });
    const edit = editTowards(series, anHourFrom('2027-03-12T14:00Z'), NOW);
    expect(datesOf(editSeries(series, edit))).toEqual([
      '2027-03-12',
      '2027-03-19',
      '2027-03-26',
      '2027-04-02',
    ]);
  });
});

it.each([
  ['2027-01-01T00:00:00.000Z', '2027-03-01'],
  ['2027-03-01T09:30:00.000Z', '2027-03-01'],
  ['2027-03-01T10:00:00.000Z', '2027-03-15'],
  ['2028-01-01T00:00:00.000Z', '2027-03-22'],
])('at %s, stands for a series by its occurrence of %s', (now, date) => {
  const series = itemAt('2027-03-01T09:00Z', {
    repeatRule: 'weekly',
    repeatUntil: '2027-03-29',
    seriesExceptions: ['2027-03-08'],
  });
  expect(nearestOccurrence(series, now).date).toBe(date);
});

it.each([
  ['none', '2027-04-06T12:00:00.000Z'],
  ['weekly', '2027-03-02T13:00:00.000Z'],
  ['monthly', '2027-03-06T13:00:00.000Z'],
])(
  'keeps the past of a series that repeats %s when it moves to a free slot',
  (repeatRule, startAt) => {
    const series = itemAt('2027-03-01T10:00Z', { repeatRule, timeZone: 'Europe/Berlin' });
    const slot = { startAt: '2027-04-06T12:00:00.000Z', endAt: '2027-04-06T13:00:00.000Z' };

    expect(editTowards(series, slot, '2027-03-31T00:00:00.000Z').startAt).toBe(startAt);
  },
);

it('places a running series among coming items by its next occurrence', () => {
  const fridays = itemAt('2026-01-02T10:00Z', { repeatRule: 'weekly' });
  const tuesday = itemAt('2027-03-02T10:00Z');
  const past = itemAt('2027-02-01T10:00Z');

  expect(comingFirst([fridays, tuesday, past], '2027-03-01T00:00:00.000Z')).toEqual([
    tuesday,
    fridays,
    past,
  ]);
});
