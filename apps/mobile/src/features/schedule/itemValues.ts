import type { NewScheduleItem, ScheduleItemDetail, Span } from '@office/core/schedule';

import type { CheckedForm } from '@/components/form';
import { deviceZone } from '@/i18n/dates';

const TIMING_FIELDS = ['startAt', 'endAt', 'repeatUntil'] as const;

/** What the editor holds. A start or an end is blank while it is being typed. */
export type ItemValues = Required<Omit<NewScheduleItem, 'id'>>;

export function blankItem(span: Span, participantIds: string[]): ItemValues {
  return {
    title: '',
    ...span,
    timeZone: deviceZone,
    allDay: false,
    away: false,
    description: '',
    location: '',
    participantIds,
    reminderMinutes: 15,
    repeatRule: 'none',
    repeatUntil: null,
  };
}

export function valuesOfItem(item: ScheduleItemDetail): ItemValues {
  return {
    title: item.title,
    startAt: item.startAt,
    endAt: item.endAt,
    timeZone: item.timeZone,
    allDay: item.allDay,
    away: item.away,
    description: item.description ?? '',
    location: item.location ?? '',
    participantIds: item.participantIds,
    reminderMinutes: item.reminderMinutes,
    repeatRule: item.repeatRule,
    repeatUntil: item.repeatUntil,
  };
}

/** The times are judged together, so a change to one may mend the error of another. */
export function recheckTiming(form: CheckedForm<ItemValues>): void {
  const shown = TIMING_FIELDS.filter((name) => form.getFieldState(name).invalid);
  if (shown.length > 0) void form.trigger(shown);
}

/** Sets fields as if they had been typed. */
export function enter(form: CheckedForm<ItemValues>, values: Partial<ItemValues>): void {
  for (const [name, value] of Object.entries(values)) {
    form.setValue(name as keyof ItemValues, value, { shouldDirty: true });
  }
  recheckTiming(form);
}
