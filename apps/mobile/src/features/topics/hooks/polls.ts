import { MINUTE } from '@office/core/common';
import type { Member } from '@office/core/organization';
import type { Poll, Topic, Vote } from '@office/core/topics';
import { useEffect } from 'react';

import type { PagedQuery } from '@/api/paging';
import type { Mutation } from '@/api/queryClient';
import { refresh } from '@/api/refresh';
import { useNow } from '@/hooks/useNow';
import { usePagedList } from '@/hooks/usePagedList';
import { useSave } from '@/hooks/useSave';

import { topicsService } from '../services/topics';
import { topicKey } from './topics';

export function useVote(id: string): Mutation<Vote, Topic> {
  return useSave(
    topicKey,
    [{ kind: 'topic', id }],
    (body) => topicsService.vote({ params: { id }, body }),
    // Votes tapped in quick succession must reach the server in that order.
    { scope: { id: `vote ${id}` } },
  );
}

export function useEndPoll(id: string): Mutation<void, Topic> {
  return useSave(topicKey, [{ kind: 'topic', id }], () =>
    topicsService.endPoll({ params: { id } }),
  );
}

export function useVoters(id: string, choice: number): PagedQuery<Member> {
  return usePagedList({
    key: ['topics', 'voters', id, choice],
    fetchPage: (query) => topicsService.voters({ params: { id }, query: { ...query, choice } }),
    watches: [{ kind: 'topic', id }],
  });
}

/** No live event tells that a poll's time is up, and with it come a secret poll's totals. */
export function useRefreshAtEnd(id: string, { endsAt, ended }: Poll): void {
  const now = useNow(MINUTE, endsAt ? [endsAt] : []);
  const isOverdue = !ended && endsAt !== null && endsAt <= now;
  useEffect(() => {
    if (isOverdue) void refresh([{ kind: 'topic', id }]);
  }, [isOverdue, id, now]);
}
