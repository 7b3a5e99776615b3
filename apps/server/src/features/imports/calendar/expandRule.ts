import { DAY, type PlainDate } from '@office/core/common';
import { IMPORT_ROW_LIMIT } from '@office/core/imports';
import { RRuleTemporal } from 'rrule-temporal';

import { BadEntry } from '../problems';
import { momentAt, type Moment, type Rule } from './events';

/** A rule gives more occurrences than a whole file may hold. */
export class RepeatsTooOften extends Error {}

/**
 * The rule runs on the wall clock, written as UTC, so that it needs to know no zone. It is not left
 * to ical.js, which gets 29 February and week numbers wrong, and never gives up on 30 February.
 */
function clocksBetween({ recur }: Rule, start: Moment, after: number, before: number): string[] {
  const clock = `${start.date}T${start.time}Z`.replace(/[-:]/g, '');
  const rruleString = `DTSTART:${clock}\nRRULE:${recur.toString()}`;
  try {
    return new RRuleTemporal({ rruleString, maxIterations: IMPORT_ROW_LIMIT })
      .between(new Date(after), new Date(before))
      .map(({ epochMilliseconds }) => new Date(epochMilliseconds).toISOString());
  } catch (error) {
    const { message } = error as Error;
    if (message.startsWith('Maximum')) throw new RepeatsTooOften();
    throw new BadEntry(`Its repeat rule can’t be read: ${message}`);
  }
}

/** The starts of a rule from one date up to, and not including, another. */
export function expandRule(rule: Rule, start: Moment, from: PlainDate, to: PlainDate): Moment[] {
  const { zone, isDate } = start;
  const lastStart = rule.lastStart ? Date.parse(rule.lastStart) : Infinity;
  const [after, before] = [Date.parse(from) - 1, Math.min(Date.parse(to), lastStart + DAY)];
  if (before <= after) return [];
  return clocksBetween(rule, start, after, before)
    .map((clock) => ({ date: clock.slice(0, 10), time: isDate ? start.time : clock.slice(11, 19) }))
    .map((clock) => momentAt(clock, zone, isDate))
    .filter(({ instant }) => Date.parse(instant) <= lastStart);
}
