import { z } from 'zod';

import { Id, PlainDate, repeatable, shiftDate } from '../common';
import { Person } from '../organization';
import type { DateSpan } from './spans';

/** The most dates that are declined in one request, since each takes statements of its own. */
export const DECLINE_LIMIT = 50;

/** All that colleagues learn of an Away item. */
export const Absence = z.object({
  memberId: Id,
  /** The date that was asked about. */
  date: PlainDate,
  /** The last day on which they are away. */
  lastDate: PlainDate,
  standIn: Person.nullable(),
});
export type Absence = z.infer<typeof Absence>;

export const ABSENCE_DATE_LIMIT = 100;

export const AbsenceQuery = z
  .object({ date: repeatable(PlainDate, ABSENCE_DATE_LIMIT), memberId: Id.optional() })
  .refine(({ date, memberId }) => date.length === 1 || memberId !== undefined, {
    path: ['memberId'],
    error: 'Name a member to ask about several dates.',
  });
export type AbsenceQuery = z.infer<typeof AbsenceQuery>;

export const Declines = z.object({
  /** With a date, that occurrence is skipped. Without one, the whole item is declined. */
  meetings: z
    .array(z.object({ itemId: Id, date: PlainDate.optional() }))
    .max(DECLINE_LIMIT, `Decline at most ${DECLINE_LIMIT} at once.`),
});
export type Declines = z.infer<typeof Declines>;

/** The spell that holds a date, lengthened by those that follow it without a day between. */
export function spellOn<Spell extends DateSpan>(
  spells: Spell[],
  date: PlainDate,
): Spell | undefined {
  const current = spells.find(({ firstDate, lastDate }) => firstDate <= date && lastDate >= date);
  if (!current) return undefined;
  const { lastDate } = spellOn(spells, shiftDate(current.lastDate, 1)) ?? current;
  return { ...current, lastDate };
}
