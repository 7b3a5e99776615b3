import { expect, it } from 'vitest';

import { DEPTH_LIMIT, markdown, PIECE_LIMIT } from './parser';
import { plainTextOf } from './plainText';

it('gives the words of a text without its formatting, and HTML as text', () => {
  const source = [
    '# Plans &amp; *ideas*',
    '- one\n- [two](https://a.test) ![Chart](picture:1)',
    '| Name | Room |\n| - | - |\n| Ada | 4 |',
    '```\nlet a = 1;\n```',
    '<script>alert(1)</script>',
  ].join('\n\n');

  expect(plainTextOf(source)).toBe(
    'Plans & ideas\none\ntwo\nName Room\nAda 4\nlet a = 1;\n<script>alert(1)</script>',
  );
});

it.each([
  ['quotes in quotes', `${'>'.repeat(50_000)} core`],
  ['lists in lists', `${'- '.repeat(40_000)}core`],
  ['emphasis in emphasis', `${'*a **a '.repeat(5000)}core${' a** a*'.repeat(5000)}`],
  ['emphasis in a picture’s label', `![${'*a '.repeat(2000)}a${'* a'.repeat(2000)}](b) core`],
  ['open brackets', `${'['.repeat(50_000)}core`],
  ['tiny items', `${'- a\n'.repeat(24_000)}- core`],
  ['empty cells', `${'|a'.repeat(200)}\n${'|-'.repeat(200)}\n${'|core\n'.repeat(200)}`],
])('keeps %s within what a reader can draw, and loses no text', (_kind, source) => {
  const text = `${source}\n\nThe end`;
  const flatten = (tokens) => tokens.flatMap((token) => [token, ...flatten(token.children ?? [])]);
  const drawn = flatten(markdown.parse(text, {})).filter(
    ({ type, nesting }) => type !== 'inline' && nesting >= 0,
  );

  expect(drawn.length).toBeLessThanOrEqual(PIECE_LIMIT);
  expect(drawn.filter(({ nesting, level }) => nesting > 0 && level > DEPTH_LIMIT + 1)).toEqual([]);
  expect(plainTextOf(text)).toContain('core');
  expect(plainTextOf(text).endsWith('The end')).toBe(true);
});
