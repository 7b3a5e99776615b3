import {
  DAY,
  instantAt,
  MINUTE,
  RANGE_LIMIT_DAYS,
  shiftInstant,
  type Instant,
  type PlainDate,
  type TimeRange,
} from '../common';
import { attends, type ScheduleItem } from './item';
import { occurrencesIn } from './repeats';
import { earliestFirst } from './spans';

/** iOS keeps 64 pending notifications. */
const PENDING_LIMIT = 60;
const MORNING = '09:00';
const SOON_DAYS = 31;

export interface LoadedRange extends TimeRange {
  items: ScheduleItem[];
}

export interface DueTask {
  id: string;
  title: string;
  dueDate: PlainDate | null;
  done: boolean;
}

export interface Reminder {
  /** The same at every sync, for as long as it is for the same thing at the same time. */
  key: string;
  at: Instant;
  title: string;
  location: string | null;
  /** When its subject starts; for an all-day item or a task, the morning of its date. */
  startAt: Instant;
  allDay: boolean;
  opens: { kind: 'scheduleItem'; id: string; occurrence: PlainDate } | { kind: 'task'; id: string };
}

/** The two ranges whose items `upcomingReminders` needs. They change once a day. */
export function reminderRanges(now: Instant): { soon: TimeRange; later: TimeRange } {
  const inDays = (days: number): Instant => shiftInstant(now.slice(0, 10), days * DAY);
  return {
    soon: { from: inDays(-1), to: inDays(SOON_DAYS) },
    later: { from: inDays(SOON_DAYS), to: inDays(RANGE_LIMIT_DAYS) },
  };
}

/** The items of both ranges. The first is loaded more often, so it decides on all that it covers. */
export function itemsToRemindOf(soon: LoadedRange, later: ScheduleItem[]): ScheduleItem[] {
  const known = new Set(soon.items.map(({ id }) => id));
  return [
    ...soon.items,
    ...later.filter(({ id, startAt }) => startAt >= soon.to && !known.has(id)),
  ];
}

function itemReminders(item: ScheduleItem, now: Instant, until: Instant, zone: string): Reminder[] {
  const { id, title, location, allDay, reminderMinutes } = item;
  if (reminderMinutes === null || item.done) return [];
  return occurrencesIn(item, { from: now, to: shiftInstant(until, 2 * DAY) }, now)
    .filter(({ date }) => attends(item, date))
    .map(({ date, ...occurrence }) => {
      const startAt = allDay ? instantAt({ date, time: MORNING }, zone) : occurrence.startAt;
      const at = shiftInstant(startAt, -reminderMinutes * MINUTE);
      const opens = { kind: 'scheduleItem', id, occurrence: date } as const;
      return { key: `item/${id}/${date}/${at}`, at, title, location, startAt, allDay, opens };
    });
}

function taskReminders({ id, title, dueDate, done }: DueTask, zone: string): Reminder[] {
  if (dueDate === null || done) return [];
  const at = instantAt({ date: dueDate, time: MORNING }, zone);
  const opens = { kind: 'task', id } as const;
  return [{ key: `task/${id}/${at}`, at, title, location: null, startAt: at, allDay: true, opens }];
}

/** The reminders that a device should have pending, soonest first. */
export function upcomingReminders(
  items: ScheduleItem[],
  dueTasks: DueTask[],
  now: Instant,
  deviceZone: string,
): Reminder[] {
  function within(days: number): Reminder[] {
    const until = shiftInstant(now, days * DAY);
    return [
      ...items.flatMap((item) => itemReminders(item, now, until, deviceZone)),
      ...dueTasks.flatMap((task) => taskReminders(task, deviceZone)),
    ].filter(({ at }) => at > now && at < until);
  }

  // A full calendar reaches the limit soon, so the rest of its year need not be expanded.
  const soon = within(SOON_DAYS);
  return (soon.length >= PENDING_LIMIT ? soon : within(RANGE_LIMIT_DAYS))
    .sort((one, other) => earliestFirst(one.at, other.at) || (one.key < other.key ? -1 : 1))
    .slice(0, PENDING_LIMIT);
}
