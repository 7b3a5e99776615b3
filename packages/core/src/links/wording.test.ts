import { expect, it } from 'vitest';

import { taskWordingOf } from './wording';

it('makes a short first line the title, and the rest the description', () => {
  expect(taskWordingOf('Book the ferry')).toEqual({ title: 'Book the ferry', description: '' });
  expect(taskWordingOf('Book\n\nFor twelve')).toEqual({ title: 'Book', description: 'For twelve' });
});

it.each([
  ['Read https://a.test/b first', 'Read first'],
  ['ferries '.repeat(20), `${'ferries '.repeat(12).trim()}…`],
  ['🎉'.repeat(101), `${'🎉'.repeat(99)}…`],
])('keeps all of any other text in the description: %#', (text, title) => {
  expect(taskWordingOf(text)).toEqual({ title, description: text });
});
