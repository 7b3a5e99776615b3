import { expect, it } from 'vitest';

import { ratingOf } from './feedback';

it.each([
  [0, 0, null],
  [2, 9, null],
  [3, 14, 4.7],
  [4, 17, 4.3],
  [20, 87, 4.4],
])('gives %i responses that total %i an average of %s', (count, total, average) => {
  expect(ratingOf(count, total)).toEqual({ count, average });
});
