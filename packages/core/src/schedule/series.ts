import { z } from 'zod';

import { DAY, daysBetween, shiftDate, shiftInstant, type Instant, type PlainDate } from '../common';
import { MONDAY, shiftMonths, weekAround } from './calendar';
import { dayNumber, repeatFrom } from './pattern';
import {
  anchorOf,
  firstDateOf,
  firstOccurrence,
  occurrenceAt,
  occurrenceOn,
  patternOf,
  type Anchor,
  type Occurrence,
  type Series,
  type Start,
} from './repeats';
import { isEndless, NO_REPEAT, repeatAfter, repeatOf, type Repeat, type RepeatEdit } from './rule';
import { byStart, durationOf, type Span } from './spans';

export const NEVER: Instant = '9999-01-01T00:00:00.000Z';

/** How much of a series an edit or a deletion takes, counted from one occurrence. */
export const Extent = z.enum(['one', 'following'], 'Choose one or following.');
export type Extent = z.infer<typeof Extent>;

/** When something takes place, as it is entered. */
export interface Timing extends Span, Start, RepeatEdit {
  localTime?: string;
}

function startingOnFirstDate<Item extends Series>(series: Item): Item {
  if (series.repeatWeekdays === null && series.repeatWeek === null) return series;
  const first = patternOf(series).dateAt(0);
  if (first === firstDateOf(series)) return series;
  const { startAt, endAt } = occurrenceAt(series, first);
  return { ...series, startAt, endAt };
}

export function newSeries(timing: Timing): Series {
  const { startAt, endAt, timeZone, allDay, localTime } = timing;
  return startingOnFirstDate({
    startAt,
    endAt,
    timeZone,
    allDay,
    ...repeatOf(timing),
    ...anchorOf(timing, localTime),
    seriesExceptions: [],
  });
}

/** Cuts a series into the part that is taken and the rest. Together they occur as it did. */
export function splitSeries<Item extends Series>(
  series: Item,
  { date, startAt, endAt }: Occurrence,
  extent: Extent,
): { part: Item; rest: Item } {
  const { seriesExceptions: hidden, repeatCount } = series;
  if (extent === 'one') {
    return {
      part: { ...series, startAt, endAt, ...NO_REPEAT, seriesExceptions: [] },
      rest: { ...series, seriesExceptions: [...hidden, date].sort() },
    };
  }
  const earlier = patternOf(series).indexFrom(date);
  return {
    part: {
      ...series,
      startAt,
      endAt,
      repeatCount: repeatCount && repeatCount - earlier,
      seriesExceptions: hidden.filter((other) => other > date),
    },
    rest: {
      ...series,
      ...(repeatCount && earlier ? { repeatCount: earlier } : { repeatUntil: date }),
      seriesExceptions: hidden.filter((other) => other < date),
    },
  };
}

/** Whether a cut would leave no rest, so that it is the item itself that is meant. */
export function takesAll(series: Series, date: PlainDate, extent: Extent): boolean {
  return series.repeatRule === 'none' || (extent === 'following' && date === firstDateOf(series));
}

/** The dates, hidden ones too, that a series has in the week or the month of a date. */
function datesInPeriod(series: Series, date: PlainDate, isMonth: boolean): PlainDate[] {
  const first = isMonth ? shiftMonths(date, 0, 1) : weekAround(date, MONDAY).firstDate;
  const limit = isMonth ? shiftMonths(first, 1) : shiftDate(first, 7);
  return patternOf(series).datesBetween(dayNumber(first), dayNumber(limit));
}

function nearest(dates: PlainDate[], to: PlainDate): PlainDate | undefined {
  const distanceOf = (date: PlainDate): number => Math.abs(daysBetween(date, to));
  return [...dates].sort((one, other) => distanceOf(one) - distanceOf(other))[0];
}

/**
 * Where a date of a series is once the series has changed: the same date if the series still has
 * it, or else the one that takes its place in the same week or month, if there is one.
 */
export function movedDate(before: Series, after: Series, date: PlainDate): PlainDate | undefined {
  if (after.repeatRule === 'none') return undefined;
  const isMonthly = before.repeatRule === 'monthly' && after.repeatRule === 'monthly';
  const has = datesInPeriod(after, date, isMonthly);
  if (has.includes(date)) return date;

  const had = datesInPeriod(before, date, isMonthly);
  const lost = had.filter((other) => !has.includes(other));
  const gained = has.filter((other) => !had.includes(other));
  if (lost.length === gained.length) return gained[lost.indexOf(date)];
  const successor = nearest(gained, date);
  return successor && nearest(lost, successor) === date ? successor : undefined;
}

export function movedDates(before: Series, after: Series, dates: PlainDate[]): PlainDate[] {
  return dates.flatMap((date) => movedDate(before, after, date) ?? []).sort();
}

function anchorAfter(before: Series, edited: Series, localTime?: string): Anchor {
  const fresh = anchorOf(edited, localTime);
  const keepsDate = firstDateOf({ ...edited, ...fresh }) === firstDateOf(before);
  const keepsStart =
    edited.startAt === before.startAt && fresh.wallTime === anchorOf(before).wallTime;
  const usedMonthDay = before.repeatRule === 'monthly' && before.repeatWeek === null;
  return {
    wallTime: (keepsStart ? before : fresh).wallTime,
    monthDay: ((keepsStart || keepsDate) && usedMonthDay ? before : fresh).monthDay,
  };
}

/** A series after an edit. Its anchor changes only if its start does, and what it hid stays hidden. */
export function editSeries<Item extends Series>(before: Item, edit: Partial<Timing>): Item {
  const {
    startAt = before.startAt,
    endAt = before.endAt,
    timeZone = before.timeZone,
    allDay = before.allDay,
  } = edit;
  const edited = { ...before, startAt, endAt, timeZone, allDay, ...repeatAfter(before, edit) };
  const after = startingOnFirstDate({ ...edited, ...anchorAfter(before, edited, edit.localTime) });
  return { ...after, seriesExceptions: movedDates(before, after, before.seriesExceptions) };
}

/** The same for two items just when they take place at the same times, however they end. */
export function timingKey(series: Series): string {
  const { startAt, endAt, allDay, timeZone, repeatRule, repeatEvery, repeatWeek } = series;
  const weekdays = series.repeatWeekdays?.length === 1 ? null : series.repeatWeekdays;
  const rule = repeatRule === 'none' ? [] : [repeatRule, repeatEvery, weekdays, repeatWeek];
  return [startAt, endAt, allDay, ...rule, rule.length > 0 && !allDay ? timeZone : ''].join(' ');
}

/** How often a series that ends occurs, and when for the last time. */
export function tallyOf(series: Series): { count: number; last?: Occurrence } {
  const { dateAt, length } = patternOf(series);
  let last: Occurrence | undefined;
  for (let index = length - 1; index >= 0 && !last; index -= 1) {
    last = occurrenceOn(series, dateAt(index));
  }
  const limit = dateAt(length);
  return { count: length - series.seriesExceptions.filter((date) => date < limit).length, last };
}

/** No occurrence ends later. A series with every date hidden ends as it starts. */
export function endsBy(series: Series): Instant {
  if (series.repeatRule === 'none') return series.endAt;
  return isEndless(series) ? NEVER : (tallyOf(series).last?.endAt ?? series.startAt);
}

export function hasDates(series: Series): boolean {
  return series.repeatRule === 'none' || isEndless(series) || tallyOf(series).last !== undefined;
}

/** What to show of a series when no occurrence is named: the next one, or else its last. */
export function nearestOccurrence(series: Series, now: Instant): Occurrence {
  if (series.repeatRule === 'none') return firstOccurrence(series);
  const { dateAt, indexFrom, length } = patternOf(series);
  const earliest = shiftInstant(now, -durationOf(series) - DAY).slice(0, 10);
  for (let index = indexFrom(earliest); index < length; index += 1) {
    const occurrence = occurrenceOn(series, dateAt(index));
    if (occurrence && occurrence.endAt > now) return occurrence;
  }
  return tallyOf(series).last ?? firstOccurrence(series);
}

/** The occurrence of a date, or else the only one that the series has in that week or month. */
export function occurrenceAround(series: Series, date: PlainDate): Occurrence | undefined {
  if (series.repeatRule === 'none') return firstOccurrence(series);
  const [only, ...others] = datesInPeriod(series, date, series.repeatRule === 'monthly');
  return occurrenceOn(series, only && others.length === 0 ? only : date);
}

/** Those still to come, by their next occurrence; then the past ones, as they were. */
export function comingFirst<Item extends Series>(items: Item[], now: Instant): Item[] {
  const placed = items.map((item) => ({ item, ...nearestOccurrence(item, now) }));
  const coming = placed.filter(({ endAt }) => endAt > now).sort(byStart);
  return [...coming, ...placed.filter(({ endAt }) => endAt <= now)].map(({ item }) => item);
}

/**
 * The edit that puts a timed series' next occurrence on a slot, and keeps those before it. There
 * is none for a slot on a weekday that the rule leaves out.
 */
export function editTowards(series: Series, slot: Span, now: Instant): (Span & Repeat) | undefined {
  const date = firstDateOf({ ...slot, timeZone: series.timeZone, allDay: false });
  const repeat = repeatFrom(repeatOf(series), date);
  const moved = editSeries(series, { ...slot, ...repeat });
  if (firstDateOf(moved) !== date) return undefined;
  const past = patternOf(series).indexFrom(nearestOccurrence(series, now).date);
  const { startAt, endAt } = past ? occurrenceAt(moved, patternOf(moved).dateAt(-past)) : slot;
  return { startAt, endAt, ...repeat };
}
