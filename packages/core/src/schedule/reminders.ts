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
import { placeOf } from './location';
import { occurrencesIn } from './repeats';
import { earliestFirst } from './spans';

/** iOS keeps 64 pending notifications. */
const PENDING_LIMIT = 60;
const MORNING = '09:00';
const MONTH_DAYS = 31;
/** No reminder comes longer than this before its occurrence. */
const LEAD_DAYS = 2;

interface DueTask {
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

/** `upcomingReminders` needs the year's items, or only the month's if `isFullMonth`. */
export function reminderRanges(now: Instant): { month: TimeRange; year: TimeRange } {
  const inDays = (days: number): Instant => shiftInstant(now.slice(0, 10), days * DAY);
  return {
    month: { from: inDays(-1), to: inDays(MONTH_DAYS + LEAD_DAYS + 1) },
    year: { from: inDays(-1), to: inDays(RANGE_LIMIT_DAYS - 1) },
  };
}

function itemReminders(item: ScheduleItem, now: Instant, until: Instant, zone: string): Reminder[] {
  const { id, title, allDay, reminderMinutes } = item;
  if (reminderMinutes === null || item.done) return [];
  const location = placeOf(item);
  return occurrencesIn(item, { from: now, to: shiftInstant(until, LEAD_DAYS * DAY) })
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

function remindersWithin(
  days: number,
  items: ScheduleItem[],
  dueTasks: DueTask[],
  now: Instant,
  zone: string,
): Reminder[] {
  const until = shiftInstant(now, days * DAY);
  return [
    ...items.flatMap((item) => itemReminders(item, now, until, zone)),
    ...dueTasks.flatMap((task) => taskReminders(task, zone)),
  ].filter(({ at }) => at > now && at < until);
}

/** Whether the coming month alone has as many reminders as a device holds. */
export function isFullMonth(items: ScheduleItem[], now: Instant, deviceZone: string): boolean {
  return remindersWithin(MONTH_DAYS, items, [], now, deviceZone).length >= PENDING_LIMIT;
}

/** The reminders that a device should have pending, soonest first. */
export function upcomingReminders(
  items: ScheduleItem[],
  dueTasks: DueTask[],
  now: Instant,
  deviceZone: string,
): Reminder[] {
  const within = (days: number): Reminder[] =>
    remindersWithin(days, items, dueTasks, now, deviceZone);
  const month = within(MONTH_DAYS);
  return (month.length >= PENDING_LIMIT ? month : within(RANGE_LIMIT_DAYS))
    .sort((one, other) => earliestFirst(one.at, other.at) || (one.key < other.key ? -1 : 1))
    .slice(0, PENDING_LIMIT);
}
