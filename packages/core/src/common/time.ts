import { tzOffset } from '@date-fns/tz';

import type { Instant, PlainDate } from './fields';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

// Asking Intl is slow, and there are only a few hundred zones to remember.
const knownZones = new Set<string>();

export function isTimeZone(name: string): boolean {
  if (knownZones.has(name.toLowerCase())) return true;
  if (!/^[a-z][\w/+-]*$/i.test(name)) return false;
  try {
    new Intl.DateTimeFormat('en', { timeZone: name });
    knownZones.add(name.toLowerCase());
    return true;
  } catch {
    return false;
  }
}

export function shiftInstant(instant: Instant, milliseconds: number): Instant {
  return new Date(Date.parse(instant) + milliseconds).toISOString();
}

export function shiftDate(date: PlainDate, days: number): PlainDate {
  return shiftInstant(date, days * DAY).slice(0, 10);
}

export function daysBetween(from: PlainDate, to: PlainDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY;
}

/** What a calendar and a clock show somewhere. `time` is `HH:MM`, with or without seconds. */
export interface WallClock {
  date: PlainDate;
  time: string;
}

/** How many minutes a zone is ahead of UTC at a moment, where these rules know better than Intl. */
type ZoneRules = (timeZone: string, epoch: number) => number | undefined;

let newerRules: ZoneRules | undefined;

export function preferZoneRules(rules: ZoneRules): void {
  newerRules = rules;
  offsetsByDay.clear();
}

function lookUpOffset(epoch: number, timeZone: string): number {
  const minutes = newerRules?.(timeZone, epoch) ?? tzOffset(timeZone, new Date(epoch));
  return Math.round(minutes * MINUTE);
}

const REMEMBERED_OFFSETS = 20_000;
const offsetsByDay = new Map<string, number>();

function offsetAsDayBegins(day: number, timeZone: string): number {
  const key = `${day} ${timeZone}`;
  let offset = offsetsByDay.get(key);
  if (offset === undefined) {
    if (offsetsByDay.size === REMEMBERED_OFFSETS) offsetsByDay.clear();
    offset = lookUpOffset(day * DAY, timeZone);
    offsetsByDay.set(key, offset);
  }
  return offset;
}

/** A month of a calendar needs thousands of these, so Intl is asked once a day, unless clocks change. */
function offsetAt(epoch: number, timeZone: string): number {
  const day = Math.floor(epoch / DAY);
  const offset = offsetAsDayBegins(day, timeZone);
  return offset === offsetAsDayBegins(day + 1, timeZone) ? offset : lookUpOffset(epoch, timeZone);
}

export function wallClockAt(instant: Instant, timeZone: string): WallClock {
  const shown = shiftInstant(instant, offsetAt(Date.parse(instant), timeZone));
  return { date: shown.slice(0, 10), time: shown.slice(11, -1) };
}

/** A time that a clock change skips moves on by the gap; a doubled one takes the first. */
export function instantAt({ date, time }: WallClock, timeZone: string): Instant {
  const shown = Date.parse(`${date}T${time}Z`);
  const before = offsetAt(shown - DAY, timeZone);
  const after = offsetAt(shown + DAY, timeZone);
  const fits = (offset: number): boolean => offsetAt(shown - offset, timeZone) === offset;
  const offset = before === after || fits(before) || !fits(after) ? before : after;
  return new Date(shown - offset).toISOString();
}

/** When a day begins in a zone. */
export function midnightOf(date: PlainDate, timeZone: string): Instant {
  return instantAt({ date, time: '00:00' }, timeZone);
}
