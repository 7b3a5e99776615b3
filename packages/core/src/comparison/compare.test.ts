import { expect, it } from 'vitest';

import { compareTexts } from './compare';

const MARKS = { same: ['', ''], added: ['{', '}'], removed: ['[', ']'] };
const marked = (before, after) =>
  compareTexts(before, after).map((passage) =>
    passage.map(({ kind, text }) => MARKS[kind].join(text)).join(''),
  );

it.each([
  ['You get 25 days.', 'You get 30 days.', ['You get [25]{30} days.\n']],
  ['年假为十天。', '年假为十五天。', ['年假为十{五}天。\n']],
  [
    'Take the lift up',
    'Use our stairs instead',
    ['[Take the lift up\n]{Use our stairs instead\n}'],
  ],
  ['a\nb\nc\nd\ne\nf\ng', 'a\nb\nc\nnew\nd\ne\nf', ['c\n{new\n}d\n', 'f\n[g\n]']],
  ['One\nTwo', 'One\n\nTwo\n', []],
])('compares %j with %j', (before, after, passages) => {
  expect(marked(before, after)).toEqual(passages);
});

it('gives two long texts that differ everywhere as two pieces', () => {
  const lines = (word) =>
    Array.from({ length: 10_000 }, (_, count) => `${word} ${count}\n`).join('');

  expect(compareTexts(lines('old'), lines('new'))).toEqual([
    [
      { kind: 'removed', text: lines('old') },
      { kind: 'added', text: lines('new') },
    ],
  ]);
});
