import { expect, it, onTestFinished, vi } from 'vitest';

import { headingsIn } from './headings';
import { DEPTH_LIMIT, PIECE_LIMIT } from './limits';
import { markdown } from './parser';
import { plainTextOf } from './plainText';

it('gives the words of a text without its formatting, and HTML as text', () => {
  const source = [
    '# Plans &amp; *ideas*',
    '**注意：**请按时提交',
    '- one\n- [two](https://a.test) ![Chart](picture:1)',
    '| Name | Room |\n| - | - |\n| Ada | 4 |',
    '```\nlet a = 1;\n```',
    '<script>alert(1)</script>',
  ].join('\n\n');

  expect(plainTextOf(source)).toBe(
    'Plans & ideas\n注意：请按时提交\none\ntwo\nName Room\nAda 4\nlet a = 1;\n<script>alert(1)</script>',
  );
});

it.each([
  ['quotes in quotes', `${'>'.repeat(50_000)} core`],
  ['lists in lists', `${'- '.repeat(40_000)}core`],
  ['emphasis in emphasis', `${'*a **a '.repeat(5000)}core${' a** a*'.repeat(5000)}`],
  ['emphasis in a picture’s label', `![${'*a '.repeat(2000)}a${'* a'.repeat(2000)}](b) core`],
  ['open brackets', `${'['.repeat(50_000)}core`],
  ['tiny items', `${'- a\n'.repeat(24_000)}- core`],
  ['quotes that end at once', `${'> # a\nb\n'.repeat(300)}\ncore`],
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

it.each([
  ['a ragged table', 'push', `${'|a'.repeat(250)}\n${'|-'.repeat(250)}\n${'a\n'.repeat(250)}`],
  ['tiny items', 'push', '- a\n'.repeat(24_000)],
  ['quotes that end at once', 'skipChars', '> # a\n``\n'.repeat(1000)],
])('stops working on %s', (_kind, step, source) => {
  const steps = vi.spyOn(markdown.block.State.prototype, step);
  onTestFinished(() => steps.mockRestore());
  markdown.parse(source, {});

  expect(steps.mock.calls.length).toBeLessThan(3 * PIECE_LIMIT);
});

it('draws a few hundred pictures at most', () => {
  expect(markdown.render('![a](b)\n\n'.repeat(100)).match(/<img/g)).toHaveLength(100);
  expect(markdown.render('![a](b)\n\n'.repeat(2000)).match(/<img/g).length).toBeLessThan(300);
});

it.each([
  ['**注意：**请按时提交', '<strong>注意：</strong>请按时提交'],
  ['詳しくは**「規程」**を参照', '詳しくは<strong>「規程」</strong>を参照'],
  ['**\\\\files\\hr\\**', '<strong>\\\\files\\hr\\</strong>'],
  ['2 \\* 3 is \\_not\\_ 5', '2 * 3 is _not_ 5'],
  ['[C:\\Plans \\[old\\]](https://a.test)', '<a href="https://a.test">C:\\Plans [old]</a>'],
])('formats %s as its writer meant', (source, html) => {
  expect(markdown.renderInline(source)).toBe(html);
});

it.each([
  String.raw`\\fileserver\hr\_forms`,
  String.raw`See \\fileserver\Human Resources\_old_\(2026)\#1`,
  String.raw`C:\*.txt and D:\*.doc`,
  String.raw`%APPDATA%\Tool\.config\__init__`,
  'C:\\temp\\\nNext line',
])('keeps the backslashes of %s', (source) => expect(plainTextOf(source)).toBe(source));

it.each([
  ['- الأول\n- الثاني', 'rtl'],
  ['1. HR [מדיניות](https://a.test/a/long/address)\n2. חופשה', 'rtl'],
  ['> مرحبا', 'rtl'],
  ['- Say مرحبا to our new colleague', null],
])('finds the direction of %j', (source, dir) => {
  expect(markdown.parse(`Intro\n\n${source}`, {})[3].attrGet('dir')).toBe(dir);
});

it('lists the headings, each with an anchor of its own', () => {
  const source = '# Leave & *pay*\n## Rules\n> # Quoted\n\n## Rules\n## Rules 1\n### 年假\n#';

  expect(headingsIn(markdown.parse(source, {}))).toEqual([
    { level: 1, text: 'Leave & pay', anchor: 'leave--pay' },
    { level: 2, text: 'Rules', anchor: 'rules' },
    { level: 2, text: 'Rules', anchor: 'rules-1' },
    { level: 2, text: 'Rules 1', anchor: 'rules-1-1' },
    { level: 3, text: '年假', anchor: '年假' },
  ]);
});
