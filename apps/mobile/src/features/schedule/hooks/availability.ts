import { MINUTE, type TimeRange } from '@office/core/common';
import {
  AVAILABILITY_LIMIT,
  clashesOf,
  editSeries,
  laterRepeats,
  lookAhead,
  occurrencesIn,
  startingFor,
  withoutItem,
  type Availability,
  type Clash,
  type Occurrence,
  type ProposedTime,
  type ScheduleItemDetail,
  type Series,
  type Span,
  type TimeCheck,
} from '@office/core/schedule';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { queryClient } from '@/api/queryClient';

import { availabilityService } from '../services/schedule';

export interface Plan {
  /** The next occurrence of the series. */
  proposed: ProposedTime;
  series: Series;
  stored?: ScheduleItemDetail;
}

interface Slot extends Span {
  /** Where the series starts if this is its next occurrence. */
  first: Span;
  clashes: Clash[];
}

/** The check of one time, with who is busy at its later repeats. */
export interface Outlook extends TimeCheck {
  clashes: Clash[];
  lastChecked?: Occurrence;
  slots: Slot[];
}

/** Kept for a moment, since trying another time of day asks for the same range. */
async function loadBusyTimes(ids: string[], range: TimeRange): Promise<Availability[]> {
  if (ids.length === 0) return [];
  const query = { ...range, memberIds: ids.slice(0, AVAILABILITY_LIMIT).join() };
  const [{ items }, others] = await Promise.all([
    queryClient.fetchQuery({
      queryKey: ['schedule', 'busyTimes', query],
      queryFn: () => availabilityService.list({ query }),
      gcTime: MINUTE,
      meta: { watches: ['scheduleItem'] },
    }),
    loadBusyTimes(ids.slice(AVAILABILITY_LIMIT), range),
  ]);
  return [...items, ...others];
}

async function loadOutlook({ proposed, series, stored }: Plan): Promise<Outlook> {
  const now = new Date().toISOString();
  const { people, slots } = await availabilityService.check({ body: proposed });
  const range = lookAhead(proposed.from, people.length);
  const ids = series.repeatRule === 'none' ? [] : people.map(({ member }) => member.id);
  const busy = (await loadBusyTimes(ids, range)).map((one) =>
    stored ? withoutItem(one, stored, range, now) : one,
  );
  const repeats = laterRepeats(series, range, now);
  return {
    people,
    clashes: clashesOf(repeats, busy),
    lastChecked: repeats.at(-1),
    slots: slots.map((slot) => {
      const first = startingFor(series, slot, now);
      const coming = occurrencesIn(editSeries(series, first), { ...range, from: now }, now);
      return { ...slot, first, clashes: clashesOf(coming, busy) };
    }),
  };
}

export function useOutlook(plan: Plan): UseQueryResult<Outlook> {
  return useQuery({
    queryKey: ['schedule', 'outlook', plan.proposed, plan.series],
    queryFn: () => loadOutlook(plan),
    placeholderData: keepPreviousData,
    // No live event tells of the items of colleagues, so an answer is never kept for long.
    gcTime: 0,
    refetchInterval: MINUTE,
    meta: { watches: ['scheduleItem', 'member'] },
  });
}
