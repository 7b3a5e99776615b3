import type { TimeRange } from '@office/core/common';
import {
  comingFirst,
  ScheduleItem,
  type NewScheduleItem,
  type ParticipationEdit,
  type ScheduleItemDetail,
  type ScheduleItemEdit,
  type SeriesPart,
} from '@office/core/schedule';
import {
  useMutation,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import { findInCache } from '@/api/findInCache';
import type { PagedQuery } from '@/api/paging';
import type { Mutation } from '@/api/queryClient';
import { PEOPLE_SHOWN } from '@/api/watches';
import { usePagedList } from '@/hooks/usePagedList';
import { useSave } from '@/hooks/useSave';

import { scheduleService } from '../services/schedule';

type OfItem<Input> = Input & { id: string };

const ROOMS_SHOWN = { kind: 'room', ifShown: true } as const;

const itemKey = (id: string): string[] => ['schedule', 'item', id];

export function itemsIn(range: TimeRange): UseQueryOptions<ScheduleItem[]> {
  return {
    queryKey: ['schedule', 'range', range],
    queryFn: async () => (await scheduleService.list({ query: range })).items,
    meta: { watches: ['scheduleItem', ROOMS_SHOWN] },
  };
}

/** An item as the calendar last loaded it, which is enough to say when and where it is. */
export function listedItem(id: string): ScheduleItem | undefined {
  return findInCache(ScheduleItem, id, ['schedule']);
}

export function useItem(id: string): UseQueryResult<ScheduleItemDetail> {
  return useQuery({
    queryKey: itemKey(id),
    queryFn: () => scheduleService.get({ params: { id } }),
    meta: {
      watches: [
        { kind: 'scheduleItem', id },
        { kind: 'scheduleItem', ifShown: true },
        PEOPLE_SHOWN,
        ROOMS_SHOWN,
      ],
    },
  });
}

export function useItemSearch(q: string): PagedQuery<ScheduleItem> {
  return usePagedList({
    key: ['schedule', 'search'],
    filter: { q },
    async fetchPage(query) {
      const page = await scheduleService.search({ query });
      // The server places a running series by its first date, and its card shows the next.
      return { ...page, items: comingFirst(page.items, new Date().toISOString()) };
    },
    watches: ['scheduleItem'],
  });
}

export function useLocations(): UseQueryResult<string[]> {
  return useQuery({
    queryKey: ['schedule', 'locations'],
    queryFn: async () => (await scheduleService.locations()).items,
    meta: { watches: ['scheduleItem'] },
  });
}

function useItemWrite<Input>(
  send: (input: Input) => Promise<ScheduleItemDetail>,
): Mutation<Input, ScheduleItemDetail> {
  return useSave(itemKey, ['scheduleItem'], send);
}

export function useCreateItem(): Mutation<NewScheduleItem, ScheduleItemDetail> {
  return useItemWrite((body) => scheduleService.create({ body }));
}

export function useEditItem(): Mutation<OfItem<ScheduleItemEdit & SeriesPart>, ScheduleItemDetail> {
  return useItemWrite(({ id, occurrence, extent, ...body }) =>
    scheduleService.edit({ params: { id }, query: { occurrence, extent }, body }),
  );
}

export function useTickItem(): Mutation<OfItem<{ done: boolean }>, ScheduleItemDetail> {
  return useItemWrite(({ id, done }) =>
    scheduleService.edit({ params: { id }, query: {}, body: { done } }),
  );
}

export function useParticipate(): Mutation<OfItem<ParticipationEdit>, ScheduleItemDetail> {
  return useItemWrite(({ id, ...body }) => scheduleService.participate({ params: { id }, body }));
}

export function useRevertItem(): Mutation<string, ScheduleItemDetail> {
  return useItemWrite((id) => scheduleService.revert({ params: { id } }));
}

export function useDeleteItem(): Mutation<OfItem<SeriesPart>> {
  return useMutation({
    mutationFn: ({ id, ...query }) => scheduleService.remove({ params: { id }, query }),
    meta: { changes: ['scheduleItem'] },
  });
}
