import { expect, it } from 'vitest';

import { plainForm, tidy, tidyCode } from './tidy';

it.each(['\u200b', ' \u200d\u200f ', '\u3164', '\u2800', '\u202d\u202c', '\ufe0f', '\u0007'])(
  'takes %j for empty',
  (typed) => expect(tidy(typed)).toBe(''),
);

it.each(['HR\u200b', '\ufeff HR', '\u3000HR\u2060\n'])('takes the padding off %j', (typed) => {
  expect(tidy(typed)).toBe('HR');
});

it.each([
  '❤️',
  '👨‍👩‍👧',
  '🏴\u{e0067}\u{e0062}\u{e0073}\u{e0063}\u{e0074}\u{e007f}',
  'می\u200cخواهم',
  'അവന്\u200d',
  'ภาษา\u200bไทย',
  'Call \u202d+1 555 0100\u202c',
  '１０ m² (Ｂ)',
])('leaves %j as it was typed', (typed) => expect(tidy(typed)).toBe(typed));

it.each(['１２９０', '١٢٩٠', '۱۲۹۰', '१२९०', '๑๒๙๐', '\u202d12\u200b90\u202c'])(
  'reads the number %j',
  (typed) => expect(plainForm(typed)).toBe('1290'),
);

it.each(['ab12 cd34', 'ＡＢ１２ーｃｄ３４', '\u200eAB12–CD34\n'])('reads the code %j', (typed) => {
  expect(tidyCode(typed)).toBe('AB12CD34');
});
