import fc from 'fast-check';
import { expect, it } from 'vitest';

import { anyZone, onEveryDevice, SEEDED } from '../testing/schedule';
import {
  daysBetween,
  instantAt,
  isTimeZone,
  MINUTE,
  shiftDate,
  shiftInstant,
  wallClockAt,
} from './time';

onEveryDevice('wall times', () => {
  it.each([
    ['an ordinary time', '2027-07-01', '09:00', 'Asia/Kathmandu', '2027-07-01T03:15'],
    ['a skipped time', '2027-03-28', '02:30', 'Europe/Berlin', '2027-03-28T01:30'],
    ['a doubled time', '2027-10-31', '02:30', 'Europe/Berlin', '2027-10-31T00:30'],
    ['a gap of half an hour', '2027-10-03', '02:15', 'Australia/Lord_Howe', '2027-10-02T15:45'],
  ])('resolves %s', (_name, date, time, zone, instant) => {
    expect(instantAt({ date, time }, zone)).toBe(`${instant}:00.000Z`);
  });

  it('counts dates across clock changes and leap days', () => {
    expect(shiftDate('2028-02-28', 2)).toBe('2028-03-01');
    expect(daysBetween('2027-03-01', '2027-05-01')).toBe(61);
  });
});

it('shows what Intl shows, around the days on which clocks change', () => {
  const eve = fc.constantFrom('2027-03-13', '2027-03-27', '2027-04-03', '2027-09-04', '2027-10-30');
  fc.assert(
    fc.property(eve, fc.nat(2 * 24 * 60), anyZone, (day, minutes, timeZone) => {
      const instant = shiftInstant(day, minutes * MINUTE);
      const { date, time } = wallClockAt(instant, timeZone);
      expect(`${date} ${time.slice(0, 8)}`).toBe(
        new Date(instant).toLocaleString('sv', { timeZone }),
      );
    }),
    SEEDED,
  );
});

it('knows zones by their names only', () => {
  const names = ['Europe/Berlin', 'UTC', 'Mars/Olympus', '+02:00', ''];
  expect(names.filter(isTimeZone)).toEqual(['Europe/Berlin', 'UTC']);
});
