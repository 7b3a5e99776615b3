import type { PlainDate, TimeRange } from '@office/core/common';
import type {
  NewScheduleItem,
  ScheduleItem,
  ScheduleItemDetail,
  ScheduleItemEdit,
} from '@office/core/schedule';
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { queryClient, type Mutation } from '@/api/queryClient';

import { scheduleService } from '../services/schedule';

const itemKey = (id: string): string[] => ['schedule', 'item', id];

function remember(item: ScheduleItemDetail): void {
  queryClient.setQueryData(itemKey(item.id), item);
}

export function useItemsIn(range: TimeRange): UseQueryResult<ScheduleItem[]> {
  return useQuery({
    queryKey: ['schedule', 'range', range],
    queryFn: async () => (await scheduleService.list({ query: range })).items,
    meta: { watches: ['scheduleItem'] },
  });
}

export function useItem(id: string): UseQueryResult<ScheduleItemDetail> {
  return useQuery({
    queryKey: itemKey(id),
    queryFn: () => scheduleService.get({ params: { id } }),
    meta: { watches: [{ kind: 'scheduleItem', id }] },
  });
}

export function useCreateItem(): Mutation<NewScheduleItem, ScheduleItemDetail> {
  return useMutation({
    mutationFn: (body) => scheduleService.create({ body }),
    onSuccess: remember,
    meta: { changes: ['scheduleItem'] },
  });
}

export function useEditItem(): Mutation<ScheduleItemEdit & { id: string }, ScheduleItemDetail> {
  return useMutation({
    mutationFn: ({ id, ...body }) => scheduleService.edit({ params: { id }, body }),
    onSuccess: remember,
    meta: { changes: ['scheduleItem'] },
  });
}

export function useDeleteItem(): Mutation<{ id: string; occurrence?: PlainDate }> {
  return useMutation({
    mutationFn: ({ id, ...query }) => scheduleService.remove({ params: { id }, query }),
    meta: { changes: ['scheduleItem'] },
  });
}
