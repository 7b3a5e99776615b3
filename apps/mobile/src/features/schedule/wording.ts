import type { Instant } from '@office/core/common';
import type { Room } from '@office/core/rooms';
import { REMINDER_OFFSETS, type ReminderMinutes, type ScheduleItem } from '@office/core/schedule';

import type { Option } from '@/components';
import { i18n } from '@/i18n';
import { formatDate, formatDay, formatSpan, formatter, formatTime, formatZone } from '@/i18n/dates';
import { inOneLine } from '@/i18n/lines';

import type { CalendarEvent, DatedTiming } from './calendarEvents';

const t = i18n.getFixedT(null, 'schedule');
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

export function cityOf(timeZone: string): string {
  return formatZone(timeZone.replace(/.*\//, ''));
}

export function describeTimeIn(instant: Instant, timeZone: string): string {
  const clock =
    zoneClocks.get(timeZone) ??
    formatter({ weekday: 'short', hour: 'numeric', minute: '2-digit', timeZone });
  zoneClocks.set(timeZone, clock);
  return t('timeIn', { time: clock(instant), place: cityOf(timeZone) });
}

export function describeInvitees({
  everyone,
  departmentIds,
  participantIds,
}: ScheduleItem): string {
  if (everyone) return t('groups.everyone');
  if (departmentIds.length === 0) return t('people', { count: participantIds.length + 1 });
  const count = participantIds.length;
  return inOneLine(
    t('groups.count', { count: departmentIds.length }),
    count > 0 && t('people', { count }),
  );
}

export function describeSeats({ seats }: Room): string | undefined {
  return seats === null ? undefined : t('rooms.seats', { count: seats });
}

/** For the server's messages, which write a date as `YYYY-MM-DD`. */
export function withDatesInWords(message: string): string {
  return message.replace(/\d{4}-\d\d-\d\d/g, (date) => formatDate(date));
}

export function describeReminder(minutes: ReminderMinutes | null): string {
  return t(minutes === null ? 'reminder.none' : `reminder.before${minutes}`);
}

export function reminderOptions(): Option<ReminderMinutes | null>[] {
  return [null, ...REMINDER_OFFSETS].map((value) => ({ value, label: describeReminder(value) }));
}
