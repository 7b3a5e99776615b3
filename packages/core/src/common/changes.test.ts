import { expect, it } from 'vitest';

import { changedFields } from './changes';

const stored = { title: 'Review', location: 'Room 4', tags: ['a', 'b'] };

it('sees no change in equal values, or in fields that are left out', () => {
  expect(changedFields(stored, { title: undefined, tags: ['a', 'b'] })).toStrictEqual({});
});

it('keeps what differs, a cleared field too', () => {
  const changes = { location: null, tags: ['b', 'a'] };
  expect(changedFields(stored, { ...stored, ...changes })).toStrictEqual(changes);
});
