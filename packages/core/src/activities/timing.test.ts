import { describe, expect, it } from 'vitest';

import { earlyDeadline, movedDeadline, taskSpan, timingOfCopy } from './timing';

const timeZone = 'Europe/Berlin';

it('moves a task on by the gap when a clock change skips its time', () => {
  const halfPastTwo = { startAt: '2027-03-29T00:30:00.000Z', timeZone };

  expect(taskSpan(halfPastTwo, 1)).toEqual({
    startAt: '2027-03-28T01:30:00.000Z',
    endAt: '2027-03-28T02:00:00.000Z',
  });
});

describe('a copy', () => {
  const wednesday = {
    signupDeadline: '2027-03-08T11:00:00.000Z',
    startAt: '2027-03-10T09:00:00.000Z',
    endAt: '2027-03-10T11:00:00.000Z',
    timeZone,
  };

  it('keeps its weekday and wall time, and has its deadline ahead', () => {
    expect(timingOfCopy(wednesday, '2027-04-06T08:00:00.000Z')).toEqual({
      signupDeadline: '2027-04-12T10:00:00.000Z',
      startAt: '2027-04-14T08:00:00.000Z',
      endAt: '2027-04-14T10:00:00.000Z',
    });
  });

  it('of a coming activity follows it by a week', () => {
    expect(timingOfCopy(wednesday, '2027-01-01T08:00:00.000Z').startAt).toBe(
      '2027-03-17T09:00:00.000Z',
    );
  });
});

it.each([
  ['2027-03-01T09:00:00.000Z', '2027-03-27T14:00:00.000Z'],
  ['2027-03-28T08:00:00.000Z', '2027-03-28T12:00:00.000Z'],
  ['2027-03-28T12:50:00.000Z', '2027-03-28T13:00:00.000Z'],
])('at %s offers a deadline that is still to come', (now, deadline) => {
  expect(earlyDeadline('2027-03-28T13:00:00.000Z', timeZone, now)).toBe(deadline);
});

it('keeps a deadline’s hour when only the start moves past a clock change', () => {
  const start = { from: '2027-03-22T14:00:00.000Z', to: '2027-03-29T13:00:00.000Z' };

  expect(movedDeadline('2027-03-19T11:00:00.000Z', start, timeZone)).toBe(
    '2027-03-26T11:00:00.000Z',
  );
});
