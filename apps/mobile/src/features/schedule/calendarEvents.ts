import type { Activity } from '@office/core/activities';
import type { ListedTask } from '@office/core/boards';
import type { Instant, PlainDate } from '@office/core/common';
import {
  datesOf,
  placeOf,
  wholeDays,
  type DateSpan,
  type Occurrence,
  type ScheduleItem,
  type Span,
} from '@office/core/schedule';

import type { IconName } from '@/components';
import { deviceZone, localDateOf } from '@/i18n/dates';
import type { Tone } from '@/theme';

export const EVENT_KINDS = [
  'own',
  'invitation',
  'activity',
  'activityTask',
  'boardTask',
  'openActivity',
] as const;
export type EventKind = (typeof EVENT_KINDS)[number];

export const KIND_LOOKS: Record<EventKind, { tone: Tone; icon?: IconName }> = {
  own: { tone: 'accent' },
  invitation: { tone: 'info' },
  activity: { tone: 'done', icon: 'ticket' },
  activityTask: { tone: 'done', icon: 'list' },
  boardTask: { tone: 'inProgress', icon: 'albums-outline' },
  openActivity: { tone: 'neutral', icon: 'ticket-outline' },
};

type Timing = Span & { allDay: boolean };
export type DatedTiming = Timing & DateSpan;

/** One thing on the calendar: an occurrence of an item, a board task or an activity. */
export interface CalendarEvent extends DatedTiming {
  key: string;
  kind: EventKind;
  id: string;
  title: string;
  /** A location, or a task's board. */
  place: string | null;
  state?: 'unanswered' | 'maybe' | 'declined' | 'skipped' | 'done' | 'away';
  item?: ScheduleItem;
  occurrence?: PlainDate;
  task?: ListedTask;
}

export function dated(timing: Timing): DatedTiming {
  return { ...timing, ...datesOf(timing, deviceZone) };
}

function kindOf(item: ScheduleItem): EventKind {
  if (item.sourceActivityId) return item.sourceTemplateId ? 'activityTask' : 'activity';
  return item.can.answer ? 'invitation' : 'own';
}

function stateOf(item: ScheduleItem, date: PlainDate): CalendarEvent['state'] {
  if (item.done) return 'done';
  if (item.answer === 'no') return 'declined';
  if (item.skippedDates.includes(date)) return 'skipped';
  if (item.answer === 'maybe') return 'maybe';
  // A holiday asks for no answer.
  if (item.can.answer && !item.answer && !(item.everyone && item.allDay)) return 'unanswered';
  return item.allDay && item.away ? 'away' : undefined;
}

export function eventOfItem(
  item: ScheduleItem,
  { date, startAt, endAt }: Occurrence,
): CalendarEvent {
  return {
    key: `${item.id} ${date}`,
    kind: kindOf(item),
    id: item.id,
    title: item.title,
    place: placeOf(item),
    state: stateOf(item, date),
    item,
    occurrence: item.repeatRule === 'none' ? undefined : date,
    ...dated({ startAt, endAt, allDay: item.allDay }),
  };
}

export function eventsOfTask(task: ListedTask): CalendarEvent[] {
  const { id, title, boardName, dueDate, done } = task;
  if (!dueDate) return [];
  const day = dated({ ...wholeDays({ firstDate: dueDate, lastDate: dueDate }), allDay: true });
  const state = done ? 'done' : undefined;
  return [{ key: id, kind: 'boardTask', id, title, place: boardName, state, task, ...day }];
}

/** One in which I hold a seat is on the calendar already, as an item. */
export function eventsOfActivity(activity: Activity): CalendarEvent[] {
  const { id, title, place, startAt, endAt, standing, status } = activity;
  if (standing === 'seated' || status === 'cancelled') return [];
  return [
    {
      key: id,
      kind: 'openActivity',
      id,
      title,
      place,
      ...dated({ startAt, endAt, allDay: false }),
    },
  ];
}

export function eventsOn(
  events: CalendarEvent[],
  firstDate: PlainDate,
  lastDate = firstDate,
): CalendarEvent[] {
  return events.filter((event) => event.firstDate <= lastDate && event.lastDate >= firstDate);
}

export function isDimmed({ state }: CalendarEvent): boolean {
  return state === 'declined' || state === 'skipped' || state === 'done';
}

export function isOverdue(event: CalendarEvent, now: Instant): boolean {
  if (event.state === 'done') return false;
  if (event.kind === 'boardTask') return event.lastDate < localDateOf(now);
  return event.kind === 'activityTask' && event.endAt <= now;
}
