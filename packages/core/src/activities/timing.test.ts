import { describe, expect, it } from 'vitest';

import { taskSpan, timingOfCopy } from './timing';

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
