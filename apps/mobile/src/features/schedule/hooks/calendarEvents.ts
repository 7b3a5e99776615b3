import type { Instant, PlainDate, TimeRange } from '@office/core/common';
import {
  byStart,
  eachDate,
  rangeOf,
  shiftMonths,
  shownOccurrences,
  wholeDays,
  type ScheduleItem,
} from '@office/core/schedule';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDeferredValue, useEffect, useMemo } from 'react';

import { queryClient } from '@/api/queryClient';
import { deviceZone } from '@/i18n/dates';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import {
  eventOfItem,
  eventsOfActivity,
  eventsOfTask,
  eventsOn,
  type CalendarEvent,
} from '../calendarEvents';
import { PERIODS } from '../periods';
import { useCalendarChoices, type CalendarView } from './calendarState';
import { itemsIn } from './items';
import { activitiesIn, tasksDueIn } from './sources';

interface Sources {
  range: TimeRange;
  items: ReturnType<typeof itemsIn>;
  tasks: ReturnType<typeof tasksDueIn>;
  activities: ReturnType<typeof activitiesIn>;
}

function sourcesOf(month: PlainDate): Sources {
  const weeks = PERIODS.month.around(month);
  const range = rangeOf(wholeDays(weeks, deviceZone));
  return {
    range,
    items: itemsIn(range),
    tasks: tasksDueIn(weeks),
    activities: activitiesIn(range),
  };
}

/** By the reply that they were made from, so they go when the query cache lets go of it. */
const expansions = new WeakMap<ScheduleItem[], { today: PlainDate; events: CalendarEvent[] }>();

function expand(items: ScheduleItem[], range: TimeRange, today: PlainDate): CalendarEvent[] {
  const known = expansions.get(items);
  if (known?.today === today) return known.events;
  const events = items
    .flatMap((item) => shownOccurrences(item, range, today).map((one) => eventOfItem(item, one)))
    .sort(inAgendaOrder);
  expansions.set(items, { today, events });
  return events;
}

/** Loads and expands a month ahead of time, so that paging to it only has to draw. */
async function prepare(month: PlainDate, today: PlainDate): Promise<void> {
  const { range, items, tasks } = sourcesOf(month);
  void queryClient.prefetchQuery(tasks);
  await queryClient.prefetchQuery(items);
  expand(queryClient.getQueryData<ScheduleItem[]>(items.queryKey) ?? [], range, today);
}

function inAgendaOrder(one: CalendarEvent, other: CalendarEvent): number {
  return Number(other.allDay) - Number(one.allDay) || byStart(one, other);
}

/** Loads the weeks of a date's month. Every view reads these, so switching asks for nothing. */
export function useMonthLoading(date: PlainDate, now: Instant): UseQueryResult<ScheduleItem[]> {
  const hiddenKinds = useCalendarChoices((choices) => choices.hiddenKinds);
  const month = shiftMonths(date, 0, 1);
  const { items, tasks, activities } = useMemo(() => sourcesOf(month), [month]);
  const query = useQuery(items);
  useQuery({ ...tasks, notifyOnChangeProps: ['data'] });
  useQuery({
    ...activities,
    notifyOnChangeProps: ['data'],
    enabled: !hiddenKinds.includes('openActivity'),
  });

  const { isSuccess } = query;
  const today = now.slice(0, 10);
  // After the paint.
  const shownMonth = useDeferredValue(isSuccess && month, false);
  useEffect(() => {
    if (shownMonth) for (const step of [1, -1]) void prepare(shiftMonths(shownMonth, step), today);
  }, [shownMonth, today]);
  return query;
}

export interface Period {
  dates: PlainDate[];
  events: CalendarEvent[];
}

/** What a view shows around a date, as far as that has been loaded. */
export function usePeriod(view: CalendarView, date: PlainDate, now: Instant): Period {
  const hiddenKinds = useCalendarChoices((choices) => choices.hiddenKinds);
  const month = shiftMonths(date, 0, 1);
  const { range, ...sources } = useMemo(() => sourcesOf(month), [month]);
  const { data: items } = useQuery({ ...sources.items, enabled: false });
  const { data: tasks } = useQuery({ ...sources.tasks, enabled: false });
  const { data: activities } = useQuery({ ...sources.activities, enabled: false });
  const { firstDate, lastDate } = PERIODS[view].around(date);
  // Series are expanded up to a horizon that moves only once a day.
  const today = now.slice(0, 10);

  const dates = useMemo(() => eachDate({ firstDate, lastDate }), [firstDate, lastDate]);
  const events = useMemo(() => {
    const wanted = expand(items ?? [], range, today)
      .concat(tasks?.flatMap(eventsOfTask) ?? [], activities?.flatMap(eventsOfActivity) ?? [])
      .filter(({ kind }) => !hiddenKinds.includes(kind));
    return eventsOn(wanted, firstDate, lastDate).sort(inAgendaOrder);
  }, [items, tasks, activities, hiddenKinds, range, today, firstDate, lastDate]);
  return { dates, events };
}

export function useOpenEvent(): (event: CalendarEvent) => void {
  const navigation = useAppNavigation();
  return ({ kind, id, occurrence }) => {
    if (kind === 'boardTask') navigation.navigate('Task', { id });
    else if (kind === 'openActivity') navigation.navigate('Activity', { id });
    else navigation.navigate('ScheduleItem', { id, occurrence });
  };
}
