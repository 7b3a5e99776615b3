import { expect, it } from 'vitest';

import { SubjectKind } from '../subjects';
import { linkPath, replaceAddresses, subjectAt } from './addresses';

const SERVER = 'https://office.acme.test';
const id = '0b9d3c1e-5a47-4f0e-9d55-7c1f6a2b8e34';

it.each(SubjectKind.options)('reads back the link to a %s, and to an entry under it', (kind) => {
  for (const entryNumber of [null, 7]) {
    expect(subjectAt(SERVER + linkPath({ kind, id, entryNumber }), SERVER)).toEqual({ kind, id });
  }
});

it.each([
  `https://other.test/tasks/${id}`,
  `${SERVER}.other.test/tasks/${id}`,
  `${SERVER}:8443/tasks/${id}`,
  `${SERVER}@other.test/tasks/${id}`,
  `${SERVER}/tasks/new`,
  `${SERVER}/boards/${id}/settings`,
  `${SERVER}/nothing/${id}`,
])('finds no subject at %s', (address) => {
  expect(subjectAt(address, SERVER)).toBeUndefined();
});

it.each([
  [`See ${SERVER}/tasks/${id}.`, 'See <task>.'],
  [`${SERVER}/topics/${id}?entry=2，${SERVER}/boards/${id}?`, '<topic>，<board>?'],
  [`In ${SERVER}/activities/0b9d…`, 'In <activity>…'],
  [`https://other.test/tasks/${id}`, `https://other.test/tasks/${id}`],
])('puts words in place of the addresses in %s', (text, expected) => {
  expect(replaceAddresses(text, SERVER, (kind) => `<${kind}>`)).toBe(expected);
});
