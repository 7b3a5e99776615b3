import { expect, it } from 'vitest';

import { matchesSearch } from './search';

it.each([
  ['Übergabe', 'ubergabe'],
  ['Jan Müller', 'mueller'],
  ['MU\u0308LLER', 'Muell'],
  ['Åse Sørensen', 'aase soerensen'],
  ['Hauptstraße', 'STRASSE'],
  ['Łódź office', 'office lodz'],
  ['下周年会安排', '年会'],
  ['Ｒｏｏｍ ４', 'room 4'],
  ['Ada’s desk', "ada's"],
  ['100% done', '0%'],
  ['Bud\u200bget hand\u00adover', 'budget handover'],
  ['Budget', '\u202dbudget\u202c'],
  ['أحمد', 'احمد'],
  ['مُحَمَّـد', 'محمد'],
  ['علي', 'علی'],
  ['می\u200cخواهم', 'میخواهم'],
  ['غرفة ١٢', '12'],
  ['שָׁלוֹם', 'שלום'],
  ['I ❤️ Mondays', '❤'],
  ['Anything', '  '],
])('finds “%s” by “%s”', (value, query) => {
  expect(matchesSearch(value, query)).toBe(true);
});

it.each([
  ['Budget review', 'budget plan'],
  ['Muller', 'mueller'],
  ['Budget', 'b_dget'],
  ['Budget', '%'],
  ['バス', 'パス'],
])('does not find “%s” by “%s”', (value, query) => {
  expect(matchesSearch(value, query)).toBe(false);
});
