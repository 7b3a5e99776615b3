import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { instantAt } from '../common';
import { onEveryDevice, SEEDED } from '../testing/schedule';
import { inLanes, instantInto, minutesInto, monthAround, weekAround } from './calendar';
import { datesOf } from './spans';

onEveryDevice('the calendar', (zone) => {
  const at = (date, time) => instantAt({ date, time }, zone);

  it('does not mark the day after an item that ends at midnight', () => {
    const startAt = at('2027-05-05', '22:00');
    expect(datesOf({ startAt, endAt: at('2027-05-06', '00:00') }, zone).lastDate).toBe(
      '2027-05-05',
    );
    expect(datesOf({ startAt, endAt: at('2027-05-06', '00:01') }, zone).lastDate).toBe(
      '2027-05-06',
    );
  });

  it('starts its weeks on the first weekday of the locale', () => {
    expect(weekAround('2027-02-28', 1).firstDate).toBe('2027-02-22');
    expect(weekAround('2027-02-28', 0).firstDate).toBe('2027-02-28');
    expect(monthAround('2027-02-10', 1)).toEqual({
      firstDate: '2027-02-01',
      lastDate: '2027-02-28',
    });
    expect(monthAround('2027-02-10', 0)).toEqual({
      firstDate: '2027-01-31',
      lastDate: '2027-03-06',
    });
  });

  it('places a time where the clock has it, also on the day of a clock change', () => {
    for (const date of ['2027-03-14', '2027-03-28', '2027-04-04']) {
      expect(minutesInto(date, at(date, '09:30'), zone)).toBe(570);
      expect(instantInto(date, 570, zone)).toBe(at(date, '09:30'));
    }
  });
});

describe('lanes', () => {
  it('narrow only the stretches that overlap, and are used again once free', () => {
    const stretches = [
      [9, 12],
      [9, 10],
      [10, 11],
      [12, 13],
    ].map(([start, end]) => ({ start, end }));
    expect(inLanes(stretches).map(({ lane, lanes }) => `${lane}/${lanes}`)).toEqual([
      '0/2',
      '1/2',
      '1/2',
      '0/1',
    ]);
  });

  it('never put one stretch over another', () => {
    const stretch = fc
      .tuple(fc.nat(40), fc.integer({ min: 1, max: 12 }))
      .map(([start, length]) => ({ start, end: start + length }));
    fc.assert(
      fc.property(fc.array(stretch), (stretches) => {
        const placed = inLanes(stretches);
        const covers = (one, other) =>
          one !== other &&
          one.start < other.end &&
          other.start < one.end &&
          (one.lane === other.lane || one.lanes !== other.lanes);

        expect(placed).toHaveLength(stretches.length);
        expect(placed.filter((one) => placed.some((other) => covers(one, other)))).toEqual([]);
      }),
      SEEDED,
    );
  });
});
