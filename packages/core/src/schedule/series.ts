import { z } from 'zod';

import {
  DAY,
  daysBetween,
  instantAt,
  shiftDate,
  shiftInstant,
  type Instant,
  type PlainDate,
} from '../common';
import {
  anchorOf,
  firstDateOf,
  firstOccurrence,
  occurrenceOn,
  patternOf,
  type Anchor,
  type Occurrence,
  type Series,
} from './repeats';
import { byStart, durationOf, spanFrom, type Span } from './spans';

/** How much of a series an edit or a deletion takes, counted from one occurrence. */
export const Extent = z.enum(['one', 'following'], 'Choose one or following.');
export type Extent = z.infer<typeof Extent>;

/** Cuts a series into the part that is taken and the rest. Together they occur as it did. */
export function splitSeries<Item extends Series>(
  series: Item,
  { date, startAt, endAt }: Occurrence,
  extent: Extent,
): { part: Item; rest: Item } {
  const hidden = series.seriesExceptions;
  const part = { ...series, startAt, endAt };
  return extent === 'one'
    ? {
        part: { ...part, repeatRule: 'none', repeatUntil: null, seriesExceptions: [] },
        rest: { ...series, seriesExceptions: [...hidden, date].sort() },
      }
    : {
        part: { ...part, seriesExceptions: hidden.filter((other) => other > date) },
        rest: {
          ...series,
          repeatUntil: date,
          seriesExceptions: hidden.filter((other) => other < date),
        },
      };
}

/** Whether a cut would leave no rest, so that it is the item itself that is meant. */
export function takesAll(series: Series, date: PlainDate, extent: Extent): boolean {
  return series.repeatRule === 'none' || (extent === 'following' && date === firstDateOf(series));
}

/** Where the occurrence of a date went when its series changed. */
export function movedDate(before: Series, after: Series, date: PlainDate): PlainDate {
  return before.repeatRule === 'monthly' && after.repeatRule === 'monthly'
    ? patternOf(after).dateAt(patternOf(before).indexFrom(date))
    : shiftDate(date, daysBetween(firstDateOf(before), firstDateOf(after)));
}

function anchorAfter(before: Series, edited: Series): Anchor {
  const fresh = anchorOf(edited);
  const keepsDate = firstDateOf({ ...edited, ...fresh }) === firstDateOf(before);
  const keepsStart =
    edited.startAt === before.startAt && fresh.wallTime === anchorOf(before).wallTime;
  return {
    wallTime: (keepsStart ? before : fresh).wallTime,
    monthDay: ((keepsStart || keepsDate) && before.repeatRule === 'monthly' ? before : fresh)
      .monthDay,
  };
}

/** A series after an edit. Its anchor changes only if its start does, and what it hid stays hidden. */
export function editSeries<Item extends Series>(before: Item, changes: Partial<Item>): Item {
  const edited = { ...before, ...changes };
  const after = { ...edited, ...anchorAfter(before, edited) };
  if (after.repeatRule === 'none') return { ...after, repeatUntil: null, seriesExceptions: [] };

  const { dateAt, indexFrom } = patternOf(after);
  const seriesExceptions = before.seriesExceptions
    .map((date) => movedDate(before, after, date))
    .filter((date) => dateAt(indexFrom(date)) === date);
  return { ...after, seriesExceptions };
}

/** How often a series occurs before a date, and when for the last time. */
export function tallyUntil(series: Series, until: PlainDate): { count: number; last?: Occurrence } {
  const { dateAt, indexFrom } = patternOf(series);
  const end = indexFrom(until);
  let last: Occurrence | undefined;
  for (let index = end - 1; index >= 0 && !last; index -= 1) {
    last = occurrenceOn(series, dateAt(index));
  }
  return { count: end - series.seriesExceptions.filter((date) => date < until).length, last };
}

/** The until-date with which a series occurs this many times. */
export function untilAfter(series: Series, times: number): PlainDate {
  const { dateAt } = patternOf(series);
  return dateAt(
    series.seriesExceptions.reduce((end, hidden) => (hidden < dateAt(end) ? end + 1 : end), times),
  );
}

/** What to show of a series when no occurrence is named: the next one, or else its last. */
export function nearestOccurrence(series: Series, now: Instant): Occurrence {
  if (series.repeatRule === 'none') return firstOccurrence(series);
  const { repeatUntil } = series;
  const { dateAt, indexFrom } = patternOf(series);
  const earliest = shiftInstant(now, -durationOf(series) - DAY).slice(0, 10);
  for (let index = indexFrom(earliest); ; index += 1) {
    const date = dateAt(index);
    if (repeatUntil && date >= repeatUntil) {
      return tallyUntil(series, repeatUntil).last ?? firstOccurrence(series);
    }
    const occurrence = occurrenceOn(series, date);
    if (occurrence && occurrence.endAt > now) return occurrence;
  }
}

/** Those still to come, by their next occurrence; then the past ones, as they were. */
export function comingFirst<Item extends Series>(items: Item[], now: Instant): Item[] {
  const placed = items.map((item) => ({ item, ...nearestOccurrence(item, now) }));
  const coming = placed.filter(({ endAt }) => endAt > now).sort(byStart);
  return [...coming, ...placed.filter(({ endAt }) => endAt <= now)].map(({ item }) => item);
}

/** The start and end that put a timed series' next occurrence on a slot, and keep those before it. */
export function startingFor(series: Series, slot: Span, now: Instant): Span {
  const past = patternOf(series).indexFrom(nearestOccurrence(series, now).date);
  const moved = editSeries(series, slot);
  const first = { date: patternOf(moved).dateAt(-past), time: moved.wallTime };
  return spanFrom(instantAt(first, series.timeZone), durationOf(slot));
}
