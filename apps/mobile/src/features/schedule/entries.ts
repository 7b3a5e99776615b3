import type { Activity } from '@office/core/activities';
import type { ListedTask } from '@office/core/boards';
import type { Instant, PlainDate } from '@office/core/common';
import {
  datesOf,
  wholeDays,
  type DateSpan,
  type Occurrence,
  type ScheduleItem,
  type Span,
} from '@office/core/schedule';

import type { IconName } from '@/components/common';
import { deviceZone, localDateOf } from '@/i18n/dates';
import type { Tone } from '@/theme';

export const ENTRY_KINDS = [
  'own',
  'invitation',
  'activity',
  'activityTask',
  'boardTask',
  'openActivity',
] as const;
export type EntryKind = (typeof ENTRY_KINDS)[number];

export const KIND_LOOKS: Record<EntryKind, { tone: Tone; icon?: IconName }> = {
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
export interface Entry extends DatedTiming {
  key: string;
  kind: EntryKind;
  id: string;
  title: string;
  /** A location, or a task's board. */
  place: string | null;
  state?: 'unanswered' | 'maybe' | 'declined' | 'skipped' | 'done' | 'away';
  item?: ScheduleItem;
  occurrence?: PlainDate;
}

export function dated(timing: Timing): DatedTiming {
  return { ...timing, ...datesOf(timing, deviceZone) };
}

function kindOf(item: ScheduleItem): EntryKind {
  if (item.sourceActivityId) return item.sourceTemplateId ? 'activityTask' : 'activity';
  return item.can.answer ? 'invitation' : 'own';
}

function stateOf(item: ScheduleItem, date: PlainDate): Entry['state'] {
  if (item.done) return 'done';
  if (item.answer === 'no') return 'declined';
  if (item.skippedDates.includes(date)) return 'skipped';
  if (item.can.answer && item.answer !== 'yes') return item.answer ?? 'unanswered';
  return item.allDay && item.away ? 'away' : undefined;
}

export function entryOfItem(item: ScheduleItem, { date, startAt, endAt }: Occurrence): Entry {
  return {
    key: `${item.id} ${date}`,
    kind: kindOf(item),
    id: item.id,
    title: item.title,
    place: item.location,
    state: stateOf(item, date),
    item,
    occurrence: item.repeatRule === 'none' ? undefined : date,
    ...dated({ startAt, endAt, allDay: item.allDay }),
  };
}

export function entriesOfTask({ id, title, boardName, dueDate, done }: ListedTask): Entry[] {
  if (!dueDate) return [];
  const day = dated({ ...wholeDays({ firstDate: dueDate, lastDate: dueDate }), allDay: true });
  const state = done ? 'done' : undefined;
  return [{ key: id, kind: 'boardTask', id, title, place: boardName, state, ...day }];
}

/** One in which I hold a seat is on the calendar already, as an item. */
export function entriesOfActivity(activity: Activity): Entry[] {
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

export function entriesOn(entries: Entry[], firstDate: PlainDate, lastDate = firstDate): Entry[] {
  return entries.filter((entry) => entry.firstDate <= lastDate && entry.lastDate >= firstDate);
}

export function isDimmed({ state }: Entry): boolean {
  return state === 'declined' || state === 'skipped' || state === 'done';
}

export function isOverdue(entry: Entry, now: Instant): boolean {
  if (entry.state === 'done') return false;
  if (entry.kind === 'boardTask') return entry.lastDate < localDateOf(now);
  return entry.kind === 'activityTask' && entry.endAt <= now;
}
