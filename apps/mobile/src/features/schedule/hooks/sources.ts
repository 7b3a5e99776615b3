import type { Activity, ActivityDetail } from '@office/core/activities';
import type { ListedTask } from '@office/core/boards';
import type { TimeRange } from '@office/core/common';
import type { DateSpan } from '@office/core/schedule';
import {
  useMutation,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import { everyItem } from '@/api/paging';
import type { Mutation } from '@/api/queryClient';

import { sourcesService } from '../services/schedule';

export function tasksDueIn({
  firstDate: dueFrom,
  lastDate: dueTo,
}: DateSpan): UseQueryOptions<ListedTask[]> {
  return {
    queryKey: ['schedule', 'dueTasks', dueFrom, dueTo],
    queryFn: () =>
      everyItem((page) => sourcesService.dueTasks({ query: { ...page, dueFrom, dueTo } })),
    meta: { watches: ['myTask', 'board'] },
  };
}

export function activitiesIn(range: TimeRange): UseQueryOptions<Activity[]> {
  return {
    queryKey: ['schedule', 'activities', range],
    queryFn: () => everyItem((page) => sourcesService.activities({ query: { ...page, ...range } })),
    meta: { watches: [{ kind: 'activity', countsOnly: false }, 'scheduleItem'] },
  };
}

export function useSourceActivity(id: string): UseQueryResult<ActivityDetail> {
  return useQuery({
    queryKey: ['schedule', 'activity', id],
    queryFn: () => sourcesService.activity({ params: { id } }),
    meta: { watches: [{ kind: 'activity', id, countsOnly: false }] },
  });
}

export function useGiveUpSeat(): Mutation<string, ActivityDetail> {
  return useMutation({
    mutationFn: (id) => sourcesService.cancelSignup({ params: { id } }),
    meta: { changes: ['activity', 'scheduleItem'] },
  });
}
