import {
  DAY,
  HOUR,
  isTimeZone,
  MINUTE,
  wallClockAt,
  type Instant,
  type PlainDate,
} from '@office/core/common';

import { i18n } from '.';
import { deviceZone, useClock } from './clock';
import { useLanguage } from './language';

/** An instant is shown in the device's zone; a plain date or a wall time is the same everywhere. */
type Moment = string;

const AGO_UNITS = [
  ['years', 365 * DAY],
  ['months', 30 * DAY],
  ['days', DAY],
  ['hours', HOUR],
  ['minutes', MINUTE],
] as const;

// The calendar's grid and the date fields are Gregorian, whatever the locale prefers.
const GREGORIAN = { calendar: 'gregory', numberingSystem: 'latn' };

export { deviceZone } from './clock';

/** From 0 for Sunday to 6 for Saturday. Read it where it is used: it follows the language. */
export let firstDayOfWeek: number = useLanguage.getState().firstDayOfWeek;
useLanguage.subscribe((state) => (firstDayOfWeek = state.firstDayOfWeek));

/** The days of the week in the order that they are shown, with 0 for Sunday. */
export function weekInOrder(): number[] {
  return Array.from({ length: 7 }, (_, offset) => (firstDayOfWeek + offset) % 7);
}

function isInstant(moment: Moment): boolean {
  return /T.+[Z+-]/.test(moment);
}

/** Formats in the app's locale. Call it once for a format: Intl's formatters are slow to make. */
export function formatter(options: Intl.DateTimeFormatOptions): (moment: Moment) => string {
  const made = new Map<string, Intl.DateTimeFormat>();

  function formatIn(zone: string, instant: Instant): string {
    const { hourCycle } = useClock.getState();
    const { locale } = useLanguage.getState();
    const timeZone = isTimeZone(zone) ? zone : undefined;
    const key = `${locale} ${zone} ${hourCycle}`;
    const intl =
      made.get(key) ??
      new Intl.DateTimeFormat(locale, { hourCycle, timeZone, ...GREGORIAN, ...options });
    made.set(key, intl);
    return intl.format(Date.parse(instant));
  }

  return (moment) => {
    if (isInstant(moment)) return formatIn(deviceZone, moment);
    return formatIn('UTC', moment.includes('T') ? `${moment}Z` : moment);
  };
}

function yearOf(moment: Moment): string {
  return (isInstant(moment) ? localDateOf(moment) : moment).slice(0, 4);
}

function withYearIfOther(options: Intl.DateTimeFormatOptions): (moment: Moment) => string {
  const short = formatter(options);
  const long = formatter({ ...options, year: 'numeric' });
  return (moment) => (yearOf(moment) === yearOf(new Date().toISOString()) ? short : long)(moment);
}

const formatClock = formatter({ hour: 'numeric', minute: '2-digit' });

/** With spaces that never break, so that "PM" stays beside its hour. */
export function formatTime(moment: Moment): string {
  return formatClock(moment).replaceAll(' ', '\u00a0');
}

/** Makes a moment of `HH:MM`, on a day that has no clock change. */
export function momentOfClockTime(time: string): Moment {
  return `2001-01-15T${time}`;
}

export function formatClockTime(time: string): string {
  return formatTime(momentOfClockTime(time));
}

export const formatWeekday = formatter({ weekday: 'short' });
export const formatDate = withYearIfOther({ day: 'numeric', month: 'short' });
export const formatDay = withYearIfOther({ weekday: 'short', day: 'numeric', month: 'short' });

export function formatDayAndTime(instant: Instant): string {
  return i18n.t('dayAndTime', { day: formatDay(instant), time: formatTime(instant) });
}

export function formatSpan(startAt: Instant, endAt: Instant): string {
  const isOneDay = localDateOf(startAt) === localDateOf(endAt);
  return `${formatDayAndTime(startAt)} – ${(isOneDay ? formatTime : formatDayAndTime)(endAt)}`;
}

export function formatZone(zone: string): string {
  const { places } = useLanguage.getState();
  return zone.replaceAll('_', ' ').replace(/[^/]+/g, (place) => places?.[place] ?? place);
}

export function formatAgo(instant: Instant, now: Instant): string {
  const passed = Date.parse(now) - Date.parse(instant);
  for (const [unit, length] of AGO_UNITS) {
    if (passed >= length) return i18n.t(`ago.${unit}`, { count: Math.floor(passed / length) });
  }
  return i18n.t('justNow');
}

export function localDateOf(instant: Instant): PlainDate {
  return wallClockAt(instant, deviceZone).date;
}
