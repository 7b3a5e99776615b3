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
    // The locale in which offsets are looked up, since each other one is slow to load.
    new Intl.DateTimeFormat('en-US', { timeZone: name });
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
  offsetsByZone.clear();
}

function lookUpOffset(epoch: number, timeZone: string): number {
  const minutes = newerRules?.(timeZone, epoch) ?? tzOffset(timeZone, new Date(epoch));
  return Math.round(minutes * MINUTE);
}

const REMEMBERED_OFFSETS = 20_000;
const offsetsByZone = new Map<string, Map<number, number>>();
let lookUps = 0;

function offsetAsDayBegins(day: number, timeZone: string): number {
  const known = offsetsByZone.get(timeZone)?.get(day);
  if (known !== undefined) return known;
  if (++lookUps % REMEMBERED_OFFSETS === 0) offsetsByZone.clear();
  const offset = lookUpOffset(day * DAY, timeZone);
  const offsetsByDay = offsetsByZone.get(timeZone) ?? new Map<number, number>();
  offsetsByZone.set(timeZone, offsetsByDay.set(day, offset));
  return offset;
}

/** A month of a calendar needs thousands of these, so Intl is asked once a day, unless clocks change. */
function offsetAt(epoch: number, timeZone: string): number {
  const day = Math.floor(epoch / DAY);
  const offset = offsetAsDayBegins(day, timeZone);
  return offset === offsetAsDayBegins(day + 1, timeZone) ? offset : lookUpOffset(epoch, timeZone);
}

function shownAt(epoch: number, timeZone: string): string {
  return new Date(epoch + offsetAt(epoch, timeZone)).toISOString();
}

export function dateAt(epoch: number, timeZone: string): PlainDate {
  return shownAt(epoch, timeZone).slice(0, 10);
}

export function wallClockAt(instant: Instant, timeZone: string): WallClock {
  const shown = shownAt(Date.parse(instant), timeZone);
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
