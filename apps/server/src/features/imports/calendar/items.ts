import { randomUUID } from 'node:crypto';

import { DAY, Instant, MINUTE, shiftDate, wallClockAt } from '@office/core/common';
import type { Language } from '@office/core/languages';
import {
  hasDates,
  LOCATION_LIMIT,
  newItem,
  occurrenceOn,
  REMINDER_OFFSETS,
  repeatHorizon,
  REPEATING_LIMIT_DAYS,
  spanFrom,
  type Occurrence,
  type ReminderMinutes,
  type Repeat,
  type StoredItem,
} from '@office/core/schedule';

import { speakers } from '../../../languages';
import { BadEntry } from '../problems';
import { cut, storable, titleAndDescription, type Remark } from '../texts';
import { momentAt, wholeDay, type CalendarEvent, type Moment } from './events';
import { expandRule } from './expandRule';
import { repeatFor } from './repeats';
import { UTC } from './zones';

export interface Importer {
  memberId: string;
  timeZone: string;
  language: Language;
  now: Instant;
}

type Conversion = Importer & { remark: Remark };

const DEFAULT_MINUTES = 30;

function lengthOf({ start, length }: CalendarEvent, remark: Remark): number {
  if (length < 0) throw new BadEntry('It ends before it starts.');
  if (start.isDate) return Math.max(1, Math.ceil(length / DAY)) * DAY;
  if (length === 0) remark(`It has no length, so it lasts ${DEFAULT_MINUTES} minutes.`);
  return length || DEFAULT_MINUTES * MINUTE;
}

/** Halfway between two, it takes the earlier: a reminder had better come too soon than too late. */
function reminderOf({ reminders }: CalendarEvent, remark: Remark): ReminderMinutes | null {
  if (reminders.length === 0) return null;
  const wanted = Math.min(...reminders);
  const nearest = REMINDER_OFFSETS.reduce((best, offset) =>
    Math.abs(offset - wanted) <= Math.abs(best - wanted) ? offset : best,
  );
  if (new Set(reminders).size > 1) remark('It keeps only the last of its reminders.');
  if (nearest === wanted) return nearest;
  if (nearest === 0) {
    remark('Its reminder becomes the nearest on offer: on time.');
  } else if (nearest * MINUTE === DAY) {
    remark('Its reminder becomes the nearest on offer: a day before.');
  } else {
    remark(`Its reminder becomes the nearest on offer: ${nearest} minutes before.`);
  }
  return nearest;
}

function locationOf(event: CalendarEvent, remark: Remark): string | null {
  const whole = storable(event.location);
  const location = cut(whole, LOCATION_LIMIT);
  if (location !== whole) remark(`The location is cut to ${LOCATION_LIMIT} characters.`);
  return location || null;
}

function itemOf(event: CalendarEvent, conversion: Conversion, repeat?: Repeat): StoredItem {
  const { memberId, timeZone, language, remark } = conversion;
  const { zone, time, instant, isDate } = event.start;
  const span = spanFrom(instant, lengthOf(event, remark));
  if (![span.startAt, span.endAt].every((edge) => Instant.safeParse(edge).success)) {
    throw new BadEntry('It is not in the years 1900 to 2999.');
  }
  // Programs write single events in UTC wherever they take place. A series must keep its zone.
  const ownZone = isDate || (zone === UTC && !repeat) ? null : zone.name;
  return newItem(randomUUID(), memberId, {
    ...titleAndDescription(event, remark, speakers[language]),
    location: locationOf(event, remark),
    reminderMinutes: reminderOf(event, remark),
    ...span,
    allDay: isDate,
    timeZone: ownZone ?? timeZone,
    ...(repeat && { ...repeat, localTime: time.slice(0, 5) }),
  });
}

function seriesOf(event: CalendarEvent, conversion: Conversion): StoredItem | undefined {
  const { start, length, rules } = event;
  const canRepeat = rules.length === 1 && length <= REPEATING_LIMIT_DAYS * DAY;
  const held = canRepeat && rules[0] && repeatFor(rules[0], start);
  if (!held) return undefined;
  const first = momentAt({ date: held.firstDate, time: start.time }, start.zone, start.isDate);
  const series = itemOf({ ...event, start: first }, conversion, held.repeat);
  return { ...series, monthDay: held.monthDay ?? series.monthDay };
}

/** The starts of an event that is not stored as a series. */
function startsOf({ start, rules }: CalendarEvent, conversion: Conversion): Moment[] {
  if (rules.length === 0) return [start];
  const { now, timeZone, remark } = conversion;
  remark(
    'The schedule can’t repeat it that way, so it becomes single items for the next 12 months.',
  );
  const today = wallClockAt(now, timeZone).date;
  return rules.flatMap((rule) => expandRule(rule, start, today, repeatHorizon(now)));
}

/** Programs name an all-day occurrence by its midnight, even in UTC, and a timed one by its date. */
function asStartOf({ start }: CalendarEvent, named: Moment): Moment {
  if (start.isDate === named.isDate) return named;
  if (named.isDate) return momentAt({ date: named.date, time: start.time }, start.zone, false);
  const isEveBefore = named.zone === UTC && named.time > '12:00:00';
  return wholeDay(isEveBefore ? shiftDate(named.date, 1) : named.date);
}

/** Early versions of Apple's calendar give a moved date nothing but its times. */
function completed(change: CalendarEvent, event: CalendarEvent): CalendarEvent {
  return change.title ? change : { ...event, start: change.start, length: change.length };
}

/** An event and its changed dates as items. A series comes before the dates that refer to it. */
export function itemsOf(
  event: CalendarEvent,
  changes: CalendarEvent[],
  conversion: Conversion,
): StoredItem[] {
  if (event.isCancelled) throw new BadEntry('It was cancelled.');
  const series = seriesOf(event, conversion);
  const dates = [
    ...(series ? [] : startsOf(event, conversion)).map((start) => ({ start })),
    ...event.addedDates.map((added) => ({ ...added, start: asStartOf(event, added.start) })),
  ];
  const singles = new Map(dates.map((date) => [date.start.instant, { ...event, ...date }]));
  const hidden = new Set<string>();

  function occurrenceAround({ instant }: Moment): Occurrence | undefined {
    return (
      series && occurrenceOn(series, wallClockAt(instant, event.start.zone.name ?? 'UTC').date)
    );
  }

  /** Gives the date that the series had for it, if it was the series' own. */
  function takeOut(named: Moment): string | undefined {
    const start = asStartOf(event, named);
    const date = singles.delete(start.instant) ? undefined : occurrenceAround(start)?.date;
    if (!date || hidden.has(date)) return undefined;
    hidden.add(date);
    return date;
  }

  for (const { start } of dates) {
    if (occurrenceAround(start)?.startAt === start.instant) singles.delete(start.instant);
  }
  const moved = changes.flatMap((change) => {
    const seriesDate = change.replaces && takeOut(change.replaces);
    if (change.replacesFollowing) {
      conversion.remark('A change to “this and all following” is made to that one date only.');
    }
    if (change.isCancelled) return [];
    const item = itemOf(completed(change, event), conversion);
    return series && seriesDate ? { ...item, seriesId: series.id, seriesDate } : item;
  });
  event.deletedDates.forEach(takeOut);

  const items = [...moved, ...[...singles.values()].map((single) => itemOf(single, conversion))];
  const rest = series && { ...series, seriesExceptions: [...hidden].sort() };
  if (rest && (hasDates(rest) || moved.some(({ seriesId }) => seriesId))) return [rest, ...items];
  if (items.length > 0) return items;
  throw new BadEntry(
    series || event.rules.length === 0
      ? 'None of its dates is left.'
      : 'The schedule can’t repeat it that way, and it has no date in the next 12 months.',
  );
}
