import { z } from 'zod';

import { PlainDate, wholeNumber, type FieldErrors } from '../common';

export const REPEAT_EVERY_LIMIT = 120;
export const REPEAT_COUNT_LIMIT = 999;
export const LAST_WEEK = -1;

export const RepeatRule = z.enum(['none', 'daily', 'weekly', 'monthly'], 'Choose how it repeats.');
export type RepeatRule = z.infer<typeof RepeatRule>;

export const RepeatWeek = z.literal([1, 2, 3, 4, LAST_WEEK], 'Choose 1 to 4, or -1 for the last.');
export type RepeatWeek = z.infer<typeof RepeatWeek>;

/** How something repeats, as it is stored and as replies give it. */
export const Repeat = z.object({
  repeatRule: RepeatRule,
  /** Every so many days, weeks or months. Yearly is every 12 months. */
  repeatEvery: z.int(),
  /** Of a weekly rule, from 1 for Monday to 7 for Sunday. Null is the weekday of the start. */
  repeatWeekdays: z.array(z.int()).nullable(),
  /** Of a monthly rule, with the weekday of the start. Null is the day of the month. */
  repeatWeek: RepeatWeek.nullable(),
  /** Not included. */
  repeatUntil: PlainDate.nullable(),
  /** A deleted date counts. */
  repeatCount: z.int().nullable(),
});
export type Repeat = z.infer<typeof Repeat>;

/** The same fields as a request gives them. */
export const RepeatEdit = z
  .object({
    repeatRule: RepeatRule,
    repeatEvery: wholeNumber(1, REPEAT_EVERY_LIMIT).nullable(),
    repeatWeekdays: z
      .array(z.number(), 'List the weekdays by number.')
      .min(1, 'Choose at least one weekday.')
      .refine(
        (days) => days.every((day) => Number.isInteger(day) && day >= 1 && day <= 7),
        'Use 1 for Monday to 7 for Sunday.',
      )
      .overwrite((days) => [...new Set(days)].sort())
      .nullable(),
    repeatWeek: RepeatWeek.nullable(),
    repeatUntil: PlainDate.nullable(),
    repeatCount: wholeNumber(1, REPEAT_COUNT_LIMIT).nullable(),
  })
  .partial();
export type RepeatEdit = z.infer<typeof RepeatEdit>;

export const NO_REPEAT: Repeat = {
  repeatRule: 'none',
  repeatEvery: 1,
  repeatWeekdays: null,
  repeatWeek: null,
  repeatUntil: null,
  repeatCount: null,
};

/** A rule after an edit. What the new rule has no use for is dropped, and one end replaces the other. */
export function repeatAfter(before: Repeat, edit: RepeatEdit): Repeat {
  const {
    repeatRule = before.repeatRule,
    repeatEvery = before.repeatEvery,
    repeatWeekdays = before.repeatWeekdays,
    repeatWeek = before.repeatWeek,
    repeatUntil = edit.repeatCount ? null : before.repeatUntil,
    repeatCount = edit.repeatUntil ? null : before.repeatCount,
  } = edit;
  if (repeatRule === 'none') return NO_REPEAT;
  return {
    repeatRule,
    repeatEvery: repeatEvery ?? 1,
    repeatWeekdays: repeatRule === 'weekly' ? repeatWeekdays : null,
    repeatWeek: repeatRule === 'monthly' ? repeatWeek : null,
    repeatUntil,
    repeatCount,
  };
}

/** Just the rule of anything that has one, with the defaults filled in. */
export function repeatOf(fields: RepeatEdit): Repeat {
  return repeatAfter(NO_REPEAT, fields);
}

export function isEndless({ repeatRule, repeatUntil, repeatCount }: Repeat): boolean {
  return repeatRule !== 'none' && repeatUntil === null && repeatCount === null;
}

/** The fields of one request that contradict each other, or the rule that they would belong to. */
export function repeatErrors(edit: RepeatEdit, before = NO_REPEAT): FieldErrors {
  const { repeatRule = before.repeatRule } = edit;
  const errors: FieldErrors = {};
  if (repeatRule === 'none') return errors;
  if (edit.repeatWeekdays && repeatRule !== 'weekly') {
    errors.repeatWeekdays = 'Only a weekly repeat has weekdays.';
  }
  if (edit.repeatWeek && repeatRule !== 'monthly') {
    errors.repeatWeek = 'Only a monthly repeat has a week.';
  }
  if (edit.repeatCount && edit.repeatUntil) {
    errors.repeatCount = 'End it after a number of times or on a date, not both.';
  }
  return errors;
}
