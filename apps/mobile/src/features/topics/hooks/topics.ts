import { MINUTE } from '@office/core/common';
import type {
  Attention,
  ListedTopic,
  NewTopic,
  Topic,
  TopicEdit,
  TopicQuery,
} from '@office/core/topics';
import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { byCursor, type PagedQuery } from '@/api/paging';
import { queryClient, type Mutation } from '@/api/queryClient';

import { topicsService } from '../services/topics';

const LISTS_KEY = ['topics', 'list'];
const topicKey = (id: string): string[] => ['topics', 'one', id];

function remember(topic: Topic): void {
  queryClient.setQueryData(topicKey(topic.id), topic);
}

export function useTopics(filter: Pick<TopicQuery, 'q' | 'view'>): PagedQuery<ListedTopic> {
  return useInfiniteQuery({
    queryKey: [...LISTS_KEY, filter],
    queryFn: ({ pageParam: cursor }) => topicsService.list({ query: { ...filter, cursor } }),
    ...byCursor<ListedTopic>(),
    placeholderData: keepPreviousData,
    ...(filter.q && { gcTime: MINUTE }),
    meta: { watches: ['topic', 'post', 'topicReading', 'member'] },
  });
}

/** A list that is not on screen may still preview a post that has been removed. */
async function fetchTopic(id: string): Promise<Topic> {
  const removedIn = (topic?: Topic): number => (topic ? topic.lastNumber - topic.postCount : 0);
  const topic = await topicsService.get({ params: { id } });
  if (removedIn(topic) > removedIn(queryClient.getQueryData(topicKey(id)))) {
    queryClient.removeQueries({ queryKey: LISTS_KEY, type: 'inactive', stale: true });
  }
  return topic;
}

export function useTopic(id: string): UseQueryResult<Topic> {
  return useQuery({
    queryKey: topicKey(id),
    queryFn: () => fetchTopic(id),
    meta: {
      watches: [
        { kind: 'topic', id },
        { kind: 'topicReading', id },
        { kind: 'post', parentId: id },
      ],
    },
  });
}

export function useStartTopic(): Mutation<NewTopic, Topic> {
  return useMutation({
    mutationFn: (body) => topicsService.create({ body }),
    onSuccess: remember,
    meta: { changes: ['topic'] },
  });
}

export function useEditTopic(): Mutation<TopicEdit & { id: string }, Topic> {
  return useMutation({
    mutationFn: ({ id, ...body }) => topicsService.edit({ params: { id }, body }),
    onSuccess: remember,
    meta: { changes: ['topic'] },
  });
}

export function useDeleteTopic(id: string): Mutation {
  return useMutation({
    mutationFn: () => topicsService.remove({ params: { id } }),
    meta: { changes: [{ kind: 'topic', id }] },
  });
}

export function useAttend(id: string): Mutation<Attention, Topic> {
  return useMutation({
    mutationFn: (attention) => topicsService.attend({ params: { id }, body: { attention } }),
    onSuccess: remember,
    meta: { changes: [{ kind: 'topicReading', id }] },
  });
}

export function useMarkRead(id: string): Mutation<number> {
  return useMutation({
    mutationFn: (number) => topicsService.markRead({ params: { id }, body: { number } }),
    meta: { changes: [{ kind: 'topicReading', id }] },
  });
}
