import type { Page } from '@office/core/common';
import {
  topicThread,
  type Attention,
  type ListedTopic,
  type NewTopic,
  type ReadPosts,
  type Topic,
  type TopicEdit,
  type TopicQuery,
} from '@office/core/topics';
import {
  useMutation,
  useQuery,
  type InfiniteData,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { PagedQuery } from '@/api/paging';
import { queryClient, type Mutation } from '@/api/queryClient';
import { PEOPLE_SHOWN } from '@/api/watches';
import { threadService } from '@/features/threads';
import { usePagedList } from '@/hooks/usePagedList';
import { useSave } from '@/hooks/useSave';

import { topicsService } from '../services/topics';

const LISTS_KEY = ['topics', 'list'];
export const topicKey = (id: string): string[] => ['topics', 'one', id];

export function useTopics(
  filter: Pick<TopicQuery, 'q' | 'view' | 'forMyDepartment'>,
): PagedQuery<ListedTopic> {
  return usePagedList({
    key: LISTS_KEY,
    filter,
    fetchPage: (query) => topicsService.list({ query }),
    watches: [{ kind: 'topic', countsOnly: false }, 'post', 'topicReading', PEOPLE_SHOWN],
  });
}

const fetchTopic = (id: string): Promise<Topic> => topicsService.get({ params: { id } });

export function useTopic(id: string): UseQueryResult<Topic> {
  return useQuery({
    queryKey: topicKey(id),
    queryFn: () => fetchTopic(id),
    // To this query a new post is a mere count, which may be told late. It decides where a topic opens.
    refetchOnMount: 'always',
    meta: {
      watches: [
        { kind: 'topic', id },
        { kind: 'topicReading', id },
        { kind: 'post', parentId: id, ifShown: true },
        PEOPLE_SHOWN,
      ],
    },
  });
}

export function useConversationId(memberIds: string[]): UseQueryResult<string> {
  return useQuery({
    queryKey: ['topics', 'with', memberIds],
    async queryFn() {
      const topic = await topicsService.openConversation({ body: { memberIds } });
      queryClient.setQueryData(topicKey(topic.id), topic);
      return topic.id;
    },
    // A moderator among its people may have deleted it, and then a new one is begun.
    staleTime: 0,
    meta: { watches: [] },
  });
}

export async function fetchWithFirstPost(id: string): Promise<Topic & { text?: string }> {
  const [topic, posts] = await Promise.all([
    fetchTopic(id),
    threadService(topicThread).list({ params: { id }, query: { limit: 1 } }),
  ]);
  return { ...topic, text: posts.items[0]?.text };
}

export function useStartTopic(): Mutation<NewTopic, Topic> {
  return useSave(topicKey, ['topic'], (body) => topicsService.create({ body }));
}

export function useEditTopic(): Mutation<TopicEdit & { id: string }, Topic> {
  return useSave(topicKey, ['topic'], ({ id, ...body }) =>
    topicsService.edit({ params: { id }, body }),
  );
}

export function useMarkOutcome(id: string): Mutation<string | null, Topic> {
  return useSave(topicKey, [{ kind: 'topic', id }], (postId) =>
    topicsService.markOutcome({ params: { id }, body: { postId } }),
  );
}

export function useDeleteTopic(id: string): Mutation {
  return useMutation({
    mutationFn: () => topicsService.remove({ params: { id } }),
    meta: { changes: [{ kind: 'topic', id }] },
  });
}

export function useAttend(id: string): Mutation<Attention, Topic> {
  return useSave(topicKey, [{ kind: 'topicReading', id }], (attention) =>
    topicsService.attend({ params: { id }, body: { attention } }),
  );
}

/** A wide window shows the list beside the topic, and each read mark would reload it. */
function showUnreadCount({ id, unreadCount }: Topic): QueryKey {
  const queryKey = [...LISTS_KEY, { view: 'all' }];
  const updated = (page: Page<ListedTopic>): Page<ListedTopic> => ({
    ...page,
    items: page.items.map((row) => (row.id === id ? { ...row, unreadCount } : row)),
  });
  queryClient.setQueriesData<InfiniteData<Page<ListedTopic>>>(
    { queryKey },
    (list) => list && { ...list, pages: list.pages.map(updated) },
  );
  return queryKey;
}

export function useMarkRead(id: string): Mutation<ReadPosts, Topic> {
  return useSave(
    topicKey,
    [{ kind: 'topicReading', id }],
    (body) => topicsService.markRead({ params: { id }, body }),
    { spare: showUnreadCount },
  );
}

export function useMarkUnread(id: string): Mutation<number> {
  return useMutation({
    mutationFn: (number) => topicsService.markUnread({ params: { id }, body: { number } }),
    meta: { changes: [{ kind: 'topicReading', id }] },
  });
}
