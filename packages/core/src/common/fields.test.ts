import { expect, it } from 'vitest';
import { z } from 'zod';

import { clearableText, idList, Instant, PlainDate, text } from './fields';
import { TimeRange } from './range';

const complaintOf = (schema, value) => schema.safeParse(value).error?.issues[0].message;

it('counts the code points of trimmed text', () => {
  expect(text(1, 3).parse('  🎉🎉🎉 ')).toBe('🎉🎉🎉');
});

it.each([
  ['🎉🎉🎉🎉', 'Use at most 3 characters.'],
  ['   ', 'Fill this in.'],
  [undefined, 'Fill this in.'],
  [7, 'Enter text.'],
  ['a\0', 'Remove the character that can’t be stored.'],
  ['\ud83c', 'Remove the character that can’t be stored.'],
])('refuses the text %j', (value, complaint) => {
  expect(complaintOf(text(1, 3), value)).toBe(complaint);
});

it.each([
  ['Fill this in.', z.boolean(), undefined],
  ['Give a value of the type “boolean”.', z.boolean(), 'yes'],
  ['Use one of these: team, project.', z.enum(['team', 'project']), 'club'],
  ['Choose at most 1.', z.array(z.int()).max(1), [1, 2]],
  ['Enter a number of at least 1.', z.int().min(1), 0],
  ['This input is not valid.', z.string().regex(/a/), 'b'],
])('says “%s” for a check that has no message of its own', (complaint, schema, value) => {
  expect(complaintOf(schema, value)).toBe(complaint);
});

it('clears a text that is blank', () => {
  expect([' ', null, ' a '].map((value) => clearableText(3).parse(value))).toEqual([
    null,
    null,
    'a',
  ]);
});

it('makes equal sets of ids equal lists', () => {
  const [a, b] = ['a', 'b'].map((digit) => `${digit.repeat(8)}-0000-4000-8000-000000000000`);
  expect(idList(3).parse([b, a.toUpperCase(), a])).toEqual([a, b]);
  expect(complaintOf(idList(1), [a, b])).toBe('Choose at most 1.');
});

it('brings every instant into one form', () => {
  expect(Instant.parse('2027-03-01T10:00:00+02:00')).toBe('2027-03-01T08:00:00.000Z');
});

it.each([
  ['2027-03-01T10:00:00', Instant, 'Enter a date and a time.'],
  ['0001-03-01T10:00:00Z', Instant, 'Choose a year from 1900 to 2999.'],
  ['1900-01-01T00:00:00+14:00', Instant, 'Choose a year from 1900 to 2999.'],
  ['2027-02-29', PlainDate, 'Enter a date.'],
])('refuses %s', (value, schema, complaint) => {
  expect(complaintOf(schema, value)).toBe(complaint);
});

it.each([
  ['2027-01-01', 'The end must be after the start.'],
  ['2028-02-05', undefined],
  ['2028-02-06', 'Ask for at most 400 days.'],
])('checks a range from 1 January 2027 to %s', (date, complaint) => {
  expect(complaintOf(TimeRange, { from: '2027-01-01T00:00:00Z', to: `${date}T00:00:00Z` })).toBe(
    complaint,
  );
});
