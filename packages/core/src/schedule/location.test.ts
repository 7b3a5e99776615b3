import { expect, it } from 'vitest';

import { placeOf, splitLocation } from './location';

it.each([
  ['Room 4', undefined, 'Birch · Room 4'],
  ['https://meet.test/a?b=1&c=%7b', 'https://meet.test/a?b=1&c=%7b', 'Birch · meet.test'],
  ['Dial in: https://meet.test/a.', 'https://meet.test/a', 'Birch · Dial in · meet.test'],
  ['Roof (https://meet.test)', 'https://meet.test', 'Birch · Roof · meet.test'],
  ['https://meet.test@other.test/a', 'https://meet.test@other.test/a', 'Birch · other.test'],
  ['javascript:alert(1)', undefined, 'Birch · javascript:alert(1)'],
])('finds the link in “%s”, and names it by its host', (location, link, place) => {
  expect(splitLocation(location).link).toBe(link);
  expect(placeOf({ roomName: 'Birch', location })).toBe(place);
});
