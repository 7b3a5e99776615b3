import type { Instant } from '@office/core/common';
import {
  firstDateOf,
  REMINDER_OFFSETS,
  tallyUntil,
  type ReminderMinutes,
  type Series,
} from '@office/core/schedule';

import type { Option } from '@/components';
import { i18n } from '@/i18n';
import { formatDay, formatSpan, formatter, formatTime, formatZone } from '@/i18n/dates';

import type { CalendarEvent, DatedTiming } from './calendarEvents';

const SHORTEST_MONTH = 28;

const t = i18n.getFixedT(null, 'schedule');
const formatLongWeekday = formatter({ weekday: 'long' });
const zoneClocks = new Map<string, (instant: Instant) => string>();

export const formatLongDay = formatter({ weekday: 'long', day: 'numeric', month: 'long' });

export function describeWhen({ allDay, startAt, endAt, firstDate, lastDate }: DatedTiming): string {
  if (!allDay) return formatSpan(startAt, endAt);
  return [...new Set([firstDate, lastDate])].map(formatDay).join(' – ');
}

/** For where the day is plain already. */
export function describeHours(timing: DatedTiming): string {
  if (timing.firstDate !== timing.lastDate) return describeWhen(timing);
  return timing.allDay ? t('allDay') : [timing.startAt, timing.endAt].map(formatTime).join(' – ');
}

/** All that a bar or a block shows by its place and its look, for a screen reader. */
export function describeEvent(event: CalendarEvent): string {
  const state = event.state && t(`states.${event.state}`);
  return [event.title, describeWhen(event), state].filter(Boolean).join(', ');
}

export function describeTimeIn(instant: Instant, timeZone: string): string {
  const clock =
    zoneClocks.get(timeZone) ??
    formatter({ weekday: 'short', hour: 'numeric', minute: '2-digit', timeZone });
  zoneClocks.set(timeZone, clock);
  return t('timeIn', { time: clock(instant), place: formatZone(timeZone.replace(/.*\//, '')) });
}

export function describeRule(series: Series): string {
  const { repeatRule, repeatUntil, monthDay: day } = series;
  const name = repeatRule === 'monthly' && day > SHORTEST_MONTH ? 'monthEnd' : repeatRule;
  const rule = t(`rule.${name}`, { day, weekday: formatLongWeekday(firstDateOf(series)) });
  if (!repeatUntil) return t('rule.endless', { rule });
  const { count, last } = tallyUntil(series, repeatUntil);
  return t('rule.counted', { rule, count, last: last ? formatDay(last.date) : '' });
}

export function describeReminder(minutes: ReminderMinutes | null): string {
  return t(minutes === null ? 'reminder.none' : `reminder.before${minutes}`);
}

export function reminderOptions(): Option<ReminderMinutes | null>[] {
  return [null, ...REMINDER_OFFSETS].map((value) => ({ value, label: describeReminder(value) }));
}
