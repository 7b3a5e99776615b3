import { MINUTE, type TimeRange } from '@office/core/common';
import {
  AVAILABILITY_LIMIT,
  clashesOf,
  editSeries,
  editTowards,
  laterRepeats,
  lookAhead,
  occurrencesIn,
  withoutItem,
  type Availability,
  type Clash,
  type Occurrence,
  type ProposedTime,
  type Repeat,
  type ScheduleItemDetail,
  type Series,
  type Span,
  type TeamQuery,
  type TeamRow,
  type TimeCheck,
} from '@office/core/schedule';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { PagedQuery } from '@/api/paging';
import { queryClient } from '@/api/queryClient';

import { availabilityService } from '../services/schedule';

const TEAM_PAGE = 50;

export interface Plan {
  /** The next occurrence of the series. */
  proposed: ProposedTime;
  series: Series;
  stored?: ScheduleItemDetail;
}

interface Slot extends Span {
  roomId?: string;
  /** What makes this the series' next occurrence. */
  edit: Span & Repeat;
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
    stored ? withoutItem(one, stored, range) : one,
  );
  const repeats = laterRepeats(series, range, now);
  return {
    people,
    clashes: clashesOf(repeats, busy),
    lastChecked: repeats.at(-1),
    slots: slots.flatMap((slot) => {
      const edit = editTowards(series, slot, now);
      if (!edit) return [];
      const coming = occurrencesIn(editSeries(series, edit), { ...range, from: now });
      return { ...slot, edit, clashes: clashesOf(coming, busy) };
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

/** A department with its sub-departments, some people by id, or with neither, everyone. */
export type Team = Pick<TeamQuery, 'departmentId' | 'id'>;

export function useTeam(team: Team, range: TimeRange): PagedQuery<TeamRow & { id: string }> {
  const query = { ...team, ...range, nested: true, limit: TEAM_PAGE };
  return useInfiniteQuery({
    queryKey: ['schedule', 'team', query],
    async queryFn({ pageParam: cursor }) {
      const page = await availabilityService.team({ query: { ...query, cursor } });
      return { ...page, items: page.items.map((row) => ({ ...row, id: row.member.id })) };
    },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    gcTime: 5 * MINUTE,
    refetchInterval: MINUTE,
    meta: { watches: ['scheduleItem', 'absence', 'member'] },
  });
}
