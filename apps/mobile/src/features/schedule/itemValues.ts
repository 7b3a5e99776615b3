import {
  editSeries,
  newSeries,
  NO_REPEAT,
  repeatOf,
  timesOf,
  type ItemFields,
  type Repeat,
  type ScheduleItemDetail,
  type Series,
  type Span,
  type Timing,
} from '@office/core/schedule';

import type { CheckedForm } from '@/components/form';
import { deviceZone } from '@/i18n/dates';

const TIMING_FIELDS = ['startAt', 'endAt', 'repeatUntil'] as const;

/** What the editor holds. A start or an end is blank while it is being typed. */
export type ItemValues = Required<Omit<ItemFields, 'localTime' | 'leaveOutTaken' | keyof Repeat>> &
  Repeat;

export function blankItem(span: Span): ItemValues {
  return {
    title: '',
    ...span,
    timeZone: deviceZone,
    allDay: false,
    away: false,
    standInId: null,
    description: '',
    location: '',
    roomId: null,
    participantIds: [],
    departmentIds: [],
    everyone: false,
    reminderMinutes: 15,
    ...NO_REPEAT,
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
    standInId: item.standInId,
    description: item.description ?? '',
    location: item.location ?? '',
    roomId: item.roomId,
    participantIds: item.participantIds,
    departmentIds: item.departmentIds,
    everyone: item.everyone,
    reminderMinutes: item.reminderMinutes,
    ...repeatOf(item),
  };
}

/** The series that these times would be saved as. */
export function seriesOf(timing: Timing, stored?: Series): Series {
  return stored ? editSeries(timesOf(stored), timing) : newSeries(timing);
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
