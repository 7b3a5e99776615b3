import fc from 'fast-check';
import { afterAll, beforeAll, describe, vi } from 'vitest';

import { HOUR, instantAt, MINUTE, shiftDate, shiftInstant } from '../common';
import { anchorOf, newSeries, NO_REPEAT, patternOf, repeatOf } from '../schedule';

export const SEEDED = { seed: 2027, numRuns: 300 };

/** Runs a group of tests once for each of four zones that the device may be set to. */
export function onEveryDevice(name, tests) {
  describe.each(['UTC', 'America/Los_Angeles', 'Europe/Berlin', 'Pacific/Auckland'])(
    `${name}, on a device in %s`,
    (zone) => {
      beforeAll(() => void vi.stubEnv('TZ', zone));
      afterAll(() => void vi.unstubAllEnvs());
      tests(zone);
    },
  );
}

export function itemAt(startAt, fields = {}) {
  const item = {
    id: 'item',
    title: 'Review',
    location: null,
    roomName: null,
    departmentIds: [],
    startAt: shiftInstant(startAt, 0),
    endAt: shiftInstant(startAt, HOUR),
    timeZone: 'UTC',
    allDay: false,
    away: false,
    reminderMinutes: null,
    ...NO_REPEAT,
    seriesExceptions: [],
    answer: null,
    skippedDates: [],
    sourceTemplateId: null,
    done: false,
    ...fields,
  };
  return { ...anchorOf(item), ...item };
}

/** Zones with odd clock changes: by half an hour, at midnight, and across it. */
export const anyZone = fc.constantFrom(
  'UTC',
  'Europe/Berlin',
  'America/New_York',
  'America/Nuuk',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
);

export const anyRule = fc
  .record({
    repeatRule: fc.constantFrom('daily', 'weekly', 'monthly'),
    repeatEvery: fc.constantFrom(1, 1, 2, 3, 12),
    repeatWeekdays: fc.option(fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }), { freq: 2 }),
    repeatWeek: fc.constantFrom(null, null, 1, 4, -1),
  })
  .map(repeatOf);

/** A series that ends, often at a time that a clock change skips or doubles, or at a month's end. */
export const anySeries = fc
  .record({
    date: fc.constantFrom('2027-01-29', '2027-01-31', '2027-03-13', '2027-08-30', '2027-10-24'),
    time: fc.constantFrom('00:15', '01:30', '02:15', '09:00', '23:30'),
    timeZone: anyZone,
    rule: anyRule,
    isCounted: fc.boolean(),
    minutes: fc.integer({ min: 5, max: 3000 }),
    length: fc.integer({ min: 6, max: 18 }),
    hidden: fc.uniqueArray(fc.nat(17), { maxLength: 4 }),
  })
  .map(({ date, time, minutes, length, hidden, timeZone, rule, isCounted }) => {
    const startAt = instantAt({ date, time }, timeZone);
    const endAt = shiftInstant(startAt, minutes * MINUTE);
    const series = itemAt(startAt, newSeries({ ...rule, startAt, endAt, timeZone, allDay: false }));
    const { dateAt } = patternOf(series);
    return {
      ...series,
      ...(isCounted ? { repeatCount: length } : { repeatUntil: shiftDate(dateAt(length - 1), 1) }),
      seriesExceptions: hidden.map(dateAt).sort(),
    };
  });
