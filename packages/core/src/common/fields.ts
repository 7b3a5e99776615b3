import { z } from 'zod';

import { tidy } from './tidy';
import { isTimeZone } from './time';

export const TITLE_LIMIT = 100;
export const DESCRIPTION_LIMIT = 10_000;

const REQUIRED = 'Fill this in.';
// PostgreSQL stores neither U+0000 nor half of a surrogate pair.
const UNSTORABLE = /[\0\p{Surrogate}]/u;
const SUPPORTED_YEAR = /^(19|2\d)\d\d-/;
const UNSUPPORTED_YEAR = { error: 'Choose a year from 1900 to 2999.', abort: true };

/** For a check that has no message of its own. Zod's are for programmers, and only in English. */
function complaintAbout(issue: z.core.$ZodRawIssue): string {
  if (issue.input == null || issue.input === '') return REQUIRED;
  switch (issue.code) {
    case 'too_big':
      if (issue.origin === 'string') return `Use at most ${issue.maximum} characters.`;
      if (issue.origin === 'array') return `Choose at most ${issue.maximum}.`;
      return `Enter a number of at most ${issue.maximum}.`;
    case 'too_small':
      if (issue.origin === 'string') return `Use at least ${issue.minimum} characters.`;
      if (issue.origin === 'array') return `Choose at least ${issue.minimum}.`;
      return `Enter a number of at least ${issue.minimum}.`;
    case 'invalid_value':
      return `Use one of these: ${issue.values.join(', ')}.`;
    case 'invalid_type':
      return `Give a value of the type “${issue.expected}”.`;
    default:
      return 'This input is not valid.';
  }
}

z.config({ customError: complaintAbout });

/** Counts code points, so that an emoji is one character. */
export function lengthOf(value: string): number {
  return Array.from(value).length;
}

/** Tidied text of `min` to `max` characters. */
export function text(min: number, max: number): z.ZodString {
  return z
    .string({ error: ({ input }) => (input == null ? REQUIRED : 'Enter text.') })
    .overwrite(tidy)
    .refine(
      (value) => lengthOf(value) >= min,
      min > 1 ? `Use at least ${min} characters.` : REQUIRED,
    )
    .refine((value) => lengthOf(value) <= max, `Use at most ${max} characters.`)
    .refine((value) => !UNSTORABLE.test(value), 'Remove the character that can’t be stored.')
    .meta({ minLength: min, maxLength: max });
}

/** Text that can be cleared: blank and `null` both come out as `null`. */
export function clearableText(max: number): z.ZodType<string | null, string | null> {
  return text(0, max)
    .nullable()
    .transform((value) => (value === '' ? null : value));
}

/** As `clearableText`, but both come out blank. */
export function blankableText(max: number): z.ZodType<string, string | null> {
  return clearableText(max).transform((value) => value ?? '');
}

export function wholeNumber(min: number, max: number): z.ZodInt {
  return z.int(`Enter a whole number from ${min} to ${max}.`).min(min).max(max);
}

export const Id = z.guid('This is not a valid id.').toLowerCase();

/** Up to `max` ids, sorted and without repeats, so that equal sets are equal lists. */
export function idList(max: number): z.ZodType<string[], string[]> {
  return z
    .array(Id)
    .max(max, `Choose at most ${max}.`)
    .transform((ids) => [...new Set(ids)].sort());
}

/** The ids of 1 to `max` members. */
export function somePeople(max: number): z.ZodType<string[], string[]> {
  return idList(max).refine((ids) => ids.length > 0, 'Choose at least one person.');
}

/** Always in the form of `toISOString`, so instants compare and sort as plain strings. */
export const Instant = z.iso
  .datetime({ offset: true, error: 'Enter a date and a time.', abort: true })
  .refine((value) => SUPPORTED_YEAR.test(value), UNSUPPORTED_YEAR)
  .transform((value) => new Date(value).toISOString())
  // An offset can carry it into another year.
  .refine((value) => SUPPORTED_YEAR.test(value), UNSUPPORTED_YEAR);
export type Instant = string;

/** A calendar date, `YYYY-MM-DD`, the same in every zone. */
export const PlainDate = z.iso
  .date({ error: 'Enter a date.', abort: true })
  .refine((value) => SUPPORTED_YEAR.test(value), UNSUPPORTED_YEAR);
export type PlainDate = string;

/** A time on the clock, `HH:MM`. */
export const ClockTime = z.iso.time({ precision: -1, error: 'Enter a time.', abort: true });

export const TimeZone = z
  .string('Choose a time zone.')
  .trim()
  .refine(isTimeZone, { error: 'Choose a time zone, such as Europe/Berlin.', abort: true });

/** The version that an edit was made from. */
export const Version = wholeNumber(0, 2_000_000_000);

/** A switch in a query string. */
export const QueryFlag = z.union([z.boolean(), z.stringbool()], 'Use true or false.');

/** A query parameter that may repeat. */
export function repeatable<Item extends z.ZodType>(
  item: Item,
  max: number,
): z.ZodType<z.output<Item>[]> {
  return z.preprocess((value) => [value].flat(), z.array(item).max(max, `Choose at most ${max}.`));
}
