import type { Instant, PlainDate, TimeRange } from '@office/core/common';
import {
  byStart,
  rangeOf,
  shiftMonths,
  shownOccurrences,
  wholeDays,
  type ScheduleItem,
} from '@office/core/schedule';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { queryClient } from '@/api/queryClient';
import { deviceZone } from '@/i18n/dates';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { eventOfItem, eventsOfActivity, eventsOfTask, type CalendarEvent } from '../calendarEvents';
import { PERIODS } from '../periods';
import { useCalendarChoices } from './calendarState';
import { itemsIn } from './items';
import { activitiesIn, tasksDueIn } from './sources';

const weeksOf = PERIODS.month.around;

function rangeOfMonth(month: PlainDate): TimeRange {
  return rangeOf(wholeDays(weeksOf(month), deviceZone));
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
  const range = rangeOfMonth(month);
  void queryClient.prefetchQuery(tasksDueIn(weeksOf(month)));
  await queryClient.prefetchQuery(itemsIn(range));
  const items = queryClient.getQueryData<ScheduleItem[]>(itemsIn(range).queryKey);
  if (items) expand(items, range, today);
}

function inAgendaOrder(one: CalendarEvent, other: CalendarEvent): number {
  return Number(other.allDay) - Number(one.allDay) || byStart(one, other);
}

/** The events of the weeks of a date's month. Every view reads these, so switching asks for nothing. */
export function useEventsAround(
  date: PlainDate,
  now: Instant,
): { events: CalendarEvent[]; query: UseQueryResult<ScheduleItem[]> } {
  const hiddenKinds = useCalendarChoices((choices) => choices.hiddenKinds);
  const month = shiftMonths(date, 0, 1);
  const range = useMemo(() => rangeOfMonth(month), [month]);
  const query = useQuery(itemsIn(range));
  const { data: items, isSuccess } = query;
  const { data: tasks } = useQuery(tasksDueIn(weeksOf(month)));
  const { data: activities } = useQuery({
    ...activitiesIn(range),
    enabled: !hiddenKinds.includes('openActivity'),
  });

  // Series are expanded up to a horizon that moves only once a day.
  const today = now.slice(0, 10);
  useEffect(() => {
    if (isSuccess) for (const step of [1, -1]) void prepare(shiftMonths(month, step), today);
  }, [isSuccess, month, today]);

  const events = useMemo(
    () =>
      expand(items ?? [], range, today)
        .concat(tasks?.flatMap(eventsOfTask) ?? [], activities?.flatMap(eventsOfActivity) ?? [])
        .filter(({ kind }) => !hiddenKinds.includes(kind))
        .sort(inAgendaOrder),
    [items, tasks, activities, hiddenKinds, range, today],
  );
  return { events, query };
}

export function useOpenEvent(): (event: CalendarEvent) => void {
  const navigation = useAppNavigation();
  return ({ kind, id, occurrence }) => {
    if (kind === 'boardTask') navigation.navigate('Task', { id });
    else if (kind === 'openActivity') navigation.navigate('Activity', { id });
    else navigation.navigate('ScheduleItem', { id, occurrence });
  };
}
