import {
  DAY,
  HOUR,
  MINUTE,
  shiftDate,
  shiftInstant,
  type Instant,
  type WallClock,
} from '@office/core/common';
import { compile } from 'html-to-text';
import ICAL from 'ical.js';
import { z } from 'zod';

import { BadEntry } from '../problems';
import { paragraphs } from '../texts';
import { UTC, type FindZone, type Zone } from './zones';

/** A time as a file gives it. A date alone is its midnight in UTC, as in an all-day item. */
export interface Moment extends WallClock {
  zone: Zone;
  instant: Instant;
  isDate: boolean;
}

export interface Rule {
  recur: ICAL.Recur;
  /** No occurrence starts later. */
  lastStart?: Instant;
}

/** One VEVENT, as the file has it. */
export interface CalendarEvent {
  title: string;
  description: string;
  location: string;
  isCancelled: boolean;
  start: Moment;
  /** In milliseconds, and 0 if it has none. */
  length: number;
  /** In minutes before the start, or before 09:00 on the first day of an all-day event. */
  reminders: number[];
  rules: Rule[];
  addedDates: { start: Moment; length: number }[];
  deletedDates: Moment[];
  /** The occurrence of its series that it stands in for, and whether for all that follow too. */
  replaces?: Moment;
  replacesFollowing: boolean;
}

type Value = string | [start: string, end: string];
/** A property in jCal, the form that ical.js parses into. */
type Property = [name: string, parameters: { tzid?: string }, type: string, ...values: Value[]];

// ical.js puts its separators in whatever it is given, so a bare date ends in "T::".
const TIME = /^(.{10})(?:T::|T((?:[01]\d|2[0-3]):[0-5]\d):(?:([0-5]\d)|\d?)(Z)?)?$/;
const RealDate = z.iso.date();
const ALL_DAY_REMINDS_AT = 9 * HOUR;
const HTML = /<(br\s*\/?|\/(a|b|i|u|p|div|span|li|html-blob))>/i;

const htmlToText = compile({
  wordwrap: false,
  preserveNewlines: true,
  limits: { maxDepth: 50 },
  selectors: [
    { selector: 'a', options: { hideLinkHrefIfSameAsText: true, linkBrackets: ['(', ')'] } },
    { selector: 'img', format: 'skip' },
  ],
});

export function momentAt(clock: WallClock, zone: Zone, isDate: boolean): Moment {
  return { ...clock, zone, isDate, instant: zone.instantAt(clock) };
}

export function wholeDay(date: string): Moment {
  return momentAt({ date, time: '00:00:00' }, UTC, true);
}

function parseMoment(value: string, zoneIn: (year: string) => Zone): Moment {
  const [, date = '', minutes, seconds = '00', isUtc] = TIME.exec(value) ?? [];
  if (!RealDate.safeParse(date).success) {
    throw new BadEntry(`“${value.replace(/T::$|[-:]/g, '')}” is not a real date and time.`);
  }
  if (!minutes) return wholeDay(date);
  const zone = isUtc ? UTC : zoneIn(date.slice(0, 4));
  return momentAt({ date, time: `${minutes}:${seconds}` }, zone, false);
}

function parseDuration(value: string): ICAL.Duration {
  try {
    return ICAL.Duration.fromString(value.trim().toUpperCase());
  } catch {
    throw new BadEntry(`“${value}” is not a length of time.`);
  }
}

/** Its days are the calendar's, which a clock change makes longer or shorter. */
function lengthOf(duration: ICAL.Duration, start: Moment): number {
  if (duration.isNegative || duration.toSeconds() * 1000 > 366_000 * DAY) return -1;
  const days = 7 * duration.weeks + duration.days;
  const later = start.zone.instantAt({ date: shiftDate(start.date, days), time: start.time });
  return between(start, later) + duration.toSeconds() * 1000 - days * DAY;
}

function between(start: Moment, end: Instant): number {
  return Date.parse(end) - Date.parse(start.instant);
}

export function textIn(component: ICAL.Component, name: string): string {
  const value = (component.getFirstProperty(name)?.toJSON() as Property | undefined)?.[3];
  return typeof value === 'string' ? value.trim() : '';
}

/** Google writes HTML, and an item's description is plain text. */
function descriptionIn(event: ICAL.Component): string {
  const [given, url] = [textIn(event, 'description'), textIn(event, 'url')];
  const text = HTML.test(given) ? htmlToText(given) : given;
  return paragraphs(text, /^https?:/.test(url) && !text.includes(url) && url);
}

function remindersIn(event: ICAL.Component, start: Moment, length: number): number[] {
  return event.getAllSubcomponents('valarm').flatMap((alarm) => {
    const trigger = textIn(alarm, 'trigger');
    // Apple and Google mark an event that has no alarm with one that does nothing.
    if (!trigger || textIn(alarm, 'action').toUpperCase() === 'NONE') return [];
    const isFromEnd = alarm.getFirstProperty('trigger')?.getFirstParameter('related') === 'END';
    const afterStart = /^\d/.test(trigger)
      ? between(start, parseMoment(trigger, () => start.zone).instant)
      : parseDuration(trigger).toSeconds() * 1000 + (isFromEnd ? length : 0);
    return ((start.isDate ? ALL_DAY_REMINDS_AT : 0) - afterStart) / MINUTE;
  });
}

function rulesIn(event: ICAL.Component, start: Moment): Rule[] {
  return event.getAllProperties('rrule').map((property) => {
    const [, , , { until, ...parts }] = property.toJSON() as [0, 0, 0, Record<string, string>];
    if (!parts.freq || parts.rscale || event.hasProperty('exrule')) {
      throw new BadEntry('Its repeat rule is of a kind that can’t be read.');
    }
    const recur = ICAL.Recur.fromData(parts);
    // Some programs say "never" with a date thousands of years away.
    if (!until || until >= '2999') return { recur };
    const end = parseMoment(until, () => start.zone);
    const endOfDay = start.zone.instantAt({ date: shiftDate(end.date, 1), time: '00:00:00' });
    return { recur, lastStart: end.isDate ? shiftInstant(endOfDay, -1) : end.instant };
  });
}

/** A start that names no zone is in `ownZone`, and the event's other times follow its start. */
export function readEvent(event: ICAL.Component, findZone: FindZone, ownZone: Zone): CalendarEvent {
  function timesIn(name: string, zone: Zone): { start: Moment; length?: number }[] {
    return event.getAllProperties(name).flatMap((property) => {
      const [, { tzid }, , ...values] = property.toJSON() as Property;
      const zoneIn = (year: string): Zone => (tzid ? findZone(tzid.trim(), year) : zone);
      return values.map((value) => {
        if (typeof value === 'string') return { start: parseMoment(value, zoneIn) };
        const [start, end] = [parseMoment(value[0], zoneIn), value[1]];
        return ICAL.Duration.isValueString(end)
          ? { start, length: lengthOf(parseDuration(end), start) }
          : { start, length: between(start, parseMoment(end, zoneIn).instant) };
      });
    });
  }

  const given = timesIn('dtstart', ownZone)[0]?.start;
  if (!given) throw new BadEntry('It has no start.');
  const isMarkedAllDay = textIn(event, 'x-microsoft-cdo-alldayevent').toUpperCase() === 'TRUE';
  const isAllDay = given.isDate || (isMarkedAllDay && given.time === '00:00:00');
  const start = isAllDay ? wholeDay(given.date) : given;

  const end = timesIn('dtend', given.zone)[0]?.start;
  const length = end
    ? between(start, (isAllDay ? wholeDay(end.date) : end).instant)
    : lengthOf(parseDuration(textIn(event, 'duration') || 'PT0S'), start);

  return {
    title: textIn(event, 'summary'),
    description: descriptionIn(event),
    location: textIn(event, 'location'),
    isCancelled: textIn(event, 'status').toUpperCase() === 'CANCELLED',
    start,
    length,
    reminders: remindersIn(event, start, length),
    rules: rulesIn(event, start),
    addedDates: timesIn('rdate', given.zone).map((added) => ({ length, ...added })),
    deletedDates: timesIn('exdate', given.zone).map((deleted) => deleted.start),
    replaces: timesIn('recurrence-id', given.zone)[0]?.start,
    replacesFollowing: Boolean(event.getFirstProperty('recurrence-id')?.getParameter('range')),
  };
}
