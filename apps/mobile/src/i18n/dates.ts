import { MINUTE, wallClockAt, type Instant, type PlainDate } from '@office/core/common';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { isSameDay } from 'date-fns/isSameDay';
import { isThisYear } from 'date-fns/isThisYear';
import { parseISO } from 'date-fns/parseISO';
import { getCalendars, getLocales } from 'expo-localization';

import { i18n } from '.';

/** An instant is shown in the device's zone; a plain date is the same everywhere. */
type Moment = string;

const [{ languageTag }] = getLocales();
const [{ uses24hourClock, timeZone }] = getCalendars();

export const deviceZone: string = timeZone ?? 'UTC';

export { firstDayOfWeek } from '@/platform/weekStart';

/** Formats in the device's locale. Call it once for a format: Intl's formatters are slow to make. */
export function formatter(options: Intl.DateTimeFormatOptions): (moment: Moment) => string {
  const hourCycle = uses24hourClock === null ? undefined : uses24hourClock ? 'h23' : 'h12';
  // The calendar's grid and the date fields are Gregorian, whatever the locale prefers.
  const system = { calendar: 'gregory', numberingSystem: 'latn' };
  const intl = new Intl.DateTimeFormat(languageTag, { hourCycle, ...system, ...options });
  return (moment) => intl.format(parseISO(moment));
}

function withYearIfOther(options: Intl.DateTimeFormatOptions): (moment: Moment) => string {
  const short = formatter(options);
  const long = formatter({ ...options, year: 'numeric' });
  return (moment) => (isThisYear(parseISO(moment)) ? short : long)(moment);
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

export const formatWeekday = formatter({ weekday: 'short' });
export const formatDate = withYearIfOther({ day: 'numeric', month: 'short' });
export const formatDay = withYearIfOther({ weekday: 'short', day: 'numeric', month: 'short' });

export function formatDayAndTime(instant: Instant): string {
  return `${formatDay(instant)}, ${formatTime(instant)}`;
}

export function formatSpan(startAt: Instant, endAt: Instant): string {
  return `${formatDayAndTime(startAt)} – ${(isSameDay(startAt, endAt) ? formatTime : formatDayAndTime)(endAt)}`;
}

export function formatZone(zone: string): string {
  return zone.replaceAll('_', ' ');
}

export function formatAgo(instant: Instant, now: Instant): string {
  return Date.parse(now) - Date.parse(instant) < MINUTE
    ? i18n.t('justNow')
    : formatDistanceStrict(instant, now, { addSuffix: true, roundingMethod: 'floor' });
}

export function localDateOf(instant: Instant): PlainDate {
  return wallClockAt(instant, deviceZone).date;
}
