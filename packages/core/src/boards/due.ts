import { daysBetween, type PlainDate } from '../common';
import { weekAround } from '../schedule';

const NEAR_DAYS = 2;

export const DUE_GROUPS = ['overdue', 'today', 'thisWeek', 'later', 'undated'] as const;
export type DueGroup = (typeof DUE_GROUPS)[number];

/** The viewer's calendar. Days of the week run from 0 for Sunday to 6 for Saturday. */
export interface Today {
  date: PlainDate;
  firstDayOfWeek: number;
}

export function dueGroupOf(dueDate: PlainDate | null, today: Today): DueGroup {
  if (dueDate === null) return 'undated';
  if (dueDate < today.date) return 'overdue';
  if (dueDate === today.date) return 'today';
  return dueDate <= weekAround(today.date, today.firstDayOfWeek).lastDate ? 'thisWeek' : 'later';
}

type Urgency = 'overdue' | 'near' | 'none';

/** A task that is done is never urgent. */
export function urgencyOf(
  { dueDate, done }: { dueDate: PlainDate | null; done: boolean },
  today: PlainDate,
): Urgency {
  if (done || dueDate === null) return 'none';
  if (dueDate < today) return 'overdue';
  return daysBetween(today, dueDate) <= NEAR_DAYS ? 'near' : 'none';
}
