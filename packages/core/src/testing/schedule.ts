import fc from 'fast-check';
import { afterAll, beforeAll, describe, vi } from 'vitest';

import { HOUR, instantAt, MINUTE, shiftDate, shiftInstant } from '../common';
import { anchorOf, patternOf } from '../schedule';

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
    startAt: shiftInstant(startAt, 0),
    endAt: shiftInstant(startAt, HOUR),
    timeZone: 'UTC',
    allDay: false,
    away: false,
    reminderMinutes: null,
    repeatRule: 'none',
    repeatUntil: null,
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

/** A series that ends, often at a time that a clock change skips or doubles, or at a month's end. */
export const anySeries = fc
  .record({
    date: fc.constantFrom('2027-01-29', '2027-01-31', '2027-03-13', '2027-08-30', '2027-10-24'),
    time: fc.constantFrom('00:15', '01:30', '02:15', '09:00', '23:30'),
    timeZone: anyZone,
    repeatRule: fc.constantFrom('daily', 'weekly', 'monthly'),
    minutes: fc.integer({ min: 5, max: 3000 }),
    length: fc.integer({ min: 6, max: 18 }),
    hidden: fc.uniqueArray(fc.nat(17), { maxLength: 4 }),
  })
  .map(({ date, time, minutes, length, hidden, ...rule }) => {
    const startAt = instantAt({ date, time }, rule.timeZone);
    const series = itemAt(startAt, { ...rule, endAt: shiftInstant(startAt, minutes * MINUTE) });
    const { dateAt } = patternOf(series);
    return {
      ...series,
      repeatUntil: shiftDate(dateAt(length - 1), 1),
      seriesExceptions: hidden.map(dateAt).sort(),
    };
  });
