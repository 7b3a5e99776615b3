import type { Instant, PlainDate, TimeRange } from '@office/core/common';
import {
  byStart,
  occurrencesIn,
  rangeOf,
  shiftMonths,
  wholeDays,
  type ScheduleItem,
} from '@office/core/schedule';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { queryClient } from '@/api/queryClient';
import { deviceZone } from '@/i18n/dates';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { entriesOfActivity, entriesOfTask, entryOfItem, type Entry } from '../entries';
import { PERIODS } from '../periods';
import { useCalendarChoices } from './calendarState';
import { itemsIn } from './items';
import { activitiesIn, tasksDueIn } from './sources';

const weeksOf = PERIODS.month.around;

function rangeOfMonth(month: PlainDate): TimeRange {
  return rangeOf(wholeDays(weeksOf(month), deviceZone));
}

function prefetchAround(month: PlainDate): void {
  for (const neighbour of [shiftMonths(month, 1), shiftMonths(month, -1)]) {
    void queryClient.prefetchQuery(itemsIn(rangeOfMonth(neighbour)));
    void queryClient.prefetchQuery(tasksDueIn(weeksOf(neighbour)));
  }
}

function inAgendaOrder(one: Entry, other: Entry): number {
  return Number(other.allDay) - Number(one.allDay) || byStart(one, other);
}

/** The entries of the weeks of a date's month. Every view reads these, so switching asks for nothing. */
export function useEntriesAround(
  date: PlainDate,
  now: Instant,
): { entries: Entry[]; query: UseQueryResult<ScheduleItem[]> } {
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

  useEffect(() => {
    if (isSuccess) prefetchAround(month);
  }, [isSuccess, month]);

  // Series are expanded up to a horizon that moves only once a day.
  const today = now.slice(0, 10);
  const entries = useMemo(
    () =>
      (items ?? [])
        .flatMap((item) => occurrencesIn(item, range, today).map((one) => entryOfItem(item, one)))
        .concat(tasks?.flatMap(entriesOfTask) ?? [], activities?.flatMap(entriesOfActivity) ?? [])
        .filter(({ kind }) => !hiddenKinds.includes(kind))
        .sort(inAgendaOrder),
    [items, tasks, activities, hiddenKinds, range, today],
  );
  return { entries, query };
}

export function useOpenEntry(): (entry: Entry) => void {
  const navigation = useAppNavigation();
  return ({ kind, id, occurrence }) => {
    if (kind === 'boardTask') navigation.navigate('Task', { id });
    else if (kind === 'openActivity') navigation.navigate('Activity', { id });
    else navigation.navigate('ScheduleItem', { id, occurrence });
  };
}
