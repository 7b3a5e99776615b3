import { describe, expect, it, vi } from 'vitest';

import { itemAt, onEveryDevice } from '../testing/schedule';
import { occurrenceOn, occurrencesIn, shownOccurrences } from './repeats';
// Their expected starts were computed with python-dateutil and the IANA zone data.
import cases from './repeats.cases.json';
import ruleCases from './rules.cases.json';
import { newSeries } from './series';
import { datesOf } from './spans';

const NOW = '2027-01-01T00:00:00.000Z';
const YEARS = { from: '2024-01-01T00:00:00.000Z', to: '2030-01-01T00:00:00.000Z' };

onEveryDevice('a series', (zone) => {
  it('runs with the device really set to that zone', () => {
    expect(new Date(2027, 0, 15, 12).toLocaleTimeString('en-GB', { timeZone: zone })).toBe(
      '12:00:00',
    );
  });

  it.each([...cases, ...ruleCases])('$name', ({ item, expectedStarts }) => {
    const series = {
      ...newSeries({ ...item, allDay: false }),
      seriesExceptions: item.seriesExceptions,
    };
    const occurrences = occurrencesIn(series, YEARS);
    expect(occurrences.map(({ startAt }) => startAt)).toEqual(expectedStarts);
  });

  it('shows an all-day item made in Los Angeles on the same dates', () => {
    const item = itemAt('2027-03-10', {
      endAt: '2027-03-11T00:00:00.000Z',
      timeZone: 'America/Los_Angeles',
      allDay: true,
      repeatRule: 'weekly',
      repeatUntil: '2027-03-31',
    });
    const seen = occurrencesIn(item, YEARS).map((one) => datesOf({ ...item, ...one }, zone));

    expect(seen).toEqual(
      ['2027-03-10', '2027-03-17', '2027-03-24'].map((date) => ({
        firstDate: date,
        lastDate: date,
      })),
    );
  });
});

describe('expanding', () => {
  const may = { from: '2027-05-03T00:00:00.000Z', to: '2027-05-10T00:00:00.000Z' };

  it('shows an endless series for 12 months from today, however old it is', () => {
    const item = itemAt('1999-01-01T09:00Z', { repeatRule: 'daily' });
    expect(shownOccurrences(item, YEARS, NOW).at(-1).date).toBe('2027-12-31');
  });

  it('does the same work for a series a century old as for a new one', () => {
    const datesMadeFor = (startAt) => {
      const item = itemAt(startAt, { repeatRule: 'daily' });
      const made = vi.spyOn(Date.prototype, 'toISOString');
      expect(occurrencesIn(item, may)).toHaveLength(7);
      const { length } = made.mock.calls;
      made.mockRestore();
      return length;
    };
    expect(datesMadeFor('1927-04-01T09:00Z')).toBe(datesMadeFor('2027-04-01T09:00Z'));
  });

  it('includes an occurrence that began before the range, but none that only touches it', () => {
    const long = itemAt('2027-04-24T00:00Z', {
      endAt: '2027-04-27T00:00:00.000Z',
      repeatRule: 'weekly',
    });
    expect(occurrencesIn(long, may).map(({ date }) => date)).toEqual(['2027-05-01', '2027-05-08']);
    expect(occurrencesIn(itemAt('2027-05-02T23:00Z'), may)).toEqual([]);
    expect(occurrencesIn(itemAt(may.to), may)).toEqual([]);
  });

  it('finds an occurrence only on a date that has one', () => {
    const item = itemAt('2027-03-01T09:00Z', {
      repeatRule: 'weekly',
      repeatUntil: '2027-03-22',
      seriesExceptions: ['2027-03-08'],
    });
    const dates = [
      '2027-02-22',
      '2027-03-01',
      '2027-03-02',
      '2027-03-08',
      '2027-03-15',
      '2027-03-22',
    ];
    expect(dates.filter((date) => occurrenceOn(item, date))).toEqual(['2027-03-01', '2027-03-15']);
  });
});
