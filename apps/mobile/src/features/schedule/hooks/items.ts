import type { TimeRange } from '@office/core/common';
import {
  comingFirst,
  type NewScheduleItem,
  type ParticipationEdit,
  type ScheduleItem,
  type ScheduleItemDetail,
  type ScheduleItemEdit,
  type SeriesPart,
} from '@office/core/schedule';
import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import { byCursor, type PagedQuery } from '@/api/paging';
import { queryClient, type Mutation } from '@/api/queryClient';
import { remindOfSaved } from '@/features/reminders';

import { scheduleService } from '../services/schedule';

type OfItem<Input> = Input & { id: string };

const itemKey = (id: string): string[] => ['schedule', 'item', id];

export function itemsIn(range: TimeRange): UseQueryOptions<ScheduleItem[]> {
  return {
    queryKey: ['schedule', 'range', range],
    queryFn: async () => (await scheduleService.list({ query: range })).items,
    meta: { watches: ['scheduleItem'] },
  };
}

export function useItem(id: string): UseQueryResult<ScheduleItemDetail> {
  return useQuery({
    queryKey: itemKey(id),
    queryFn: () => scheduleService.get({ params: { id } }),
    meta: { watches: [{ kind: 'scheduleItem', id }, 'member'] },
  });
}

export function useItemSearch(q: string): PagedQuery<ScheduleItem> {
  return useInfiniteQuery({
    queryKey: ['schedule', 'search', q],
    async queryFn({ pageParam: cursor }) {
      const page = await scheduleService.search({ query: { q, cursor } });
      // The server places a running series by its first date, and its card shows the next.
      return { ...page, items: comingFirst(page.items, new Date().toISOString()) };
    },
    ...byCursor<ScheduleItem>(),
    placeholderData: keepPreviousData,
    meta: { watches: ['scheduleItem'] },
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
  mutationFn: (input: Input) => Promise<ScheduleItemDetail>,
): Mutation<Input, ScheduleItemDetail> {
  return useMutation({
    mutationFn,
    onSuccess(item) {
      queryClient.setQueryData(itemKey(item.id), item);
      remindOfSaved(item);
    },
    meta: { changes: ['scheduleItem'] },
  });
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
