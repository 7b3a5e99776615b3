import { expect, it } from 'vitest';
import { z } from 'zod';

import { Instant } from './fields';
import { pageOf } from './paging';
import { fitsContract } from './reply';

const list = { reply: pageOf(z.object({ title: z.string(), at: Instant })) };
const row = { title: 'Review', at: '2027-03-01T09:00:00.000Z' };
const page = (...items) => ({ items, nextCursor: null });

it.each([
  ['a field that a newer server adds', page({ ...row, room: 'Roof' })],
  ['a year that could not be typed', page({ ...row, at: '1899-12-31T09:00:00.000Z' })],
])('takes a reply with %s', (_what, reply) => expect(fitsContract(list, reply)).toBe(true));

it.each([
  ['a web page', '<html>Sign in to the hotel’s network</html>'],
  ['another service’s JSON', { status: 'ok' }],
  ['nothing', null],
  ['a row that lacks a field', page(row, { title: 'Review' })],
  ['a field of another type', page({ ...row, at: 7 })],
])('refuses %s', (_what, reply) => expect(fitsContract(list, reply)).toBe(false));

it('reads no more than a page of a long list', () => {
  let reads = 0;
  const counted = {
    ...row,
    get title() {
      return String((reads += 1));
    },
  };

  expect(fitsContract(list, page(...Array(5000).fill(counted)))).toBe(true);
  expect(reads).toBe(100);
});
