import type {
  AnswerTotal,
  NewUpdate,
  Signup,
  SignupQuery,
  Standing,
} from '@office/core/activities';
import type { Entry } from '@office/core/threads';
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { PagedQuery } from '@/api/paging';
import type { Mutation } from '@/api/queryClient';
import { refresh } from '@/api/refresh';
import { usePagedList } from '@/hooks/usePagedList';

import { activitiesService } from '../services/activities';

export function useParticipants(
  id: string,
  standing: Standing,
  q: string,
  order: SignupQuery['order'] = 'signup',
): PagedQuery<Signup> {
  return usePagedList({
    key: ['activities', 'participants', id, standing, order],
    filter: { q },
    fetchPage: (query) =>
      activitiesService.participants({ params: { id }, query: { standing, order, ...query } }),
    watches: [{ kind: 'activity', id }, 'preparation', 'member', 'department'],
  });
}

export function useRemoveParticipant(id: string): Mutation<string> {
  return useMutation({
    mutationFn: (memberId) => activitiesService.removeParticipant({ params: { id, memberId } }),
    meta: { changes: [{ kind: 'activity', id }, 'scheduleItem'] },
  });
}

export function useCheckIn(id: string, memberId: string): Mutation<boolean> {
  return useMutation({
    mutationFn: (checkedIn) =>
      activitiesService.checkIn({ params: { id, memberId }, body: { checkedIn } }),
    // Ticks in quick succession must reach the server in that order.
    scope: { id: `check-in ${memberId}` },
    // The tick stays as it was tapped until the list has it too.
    onSettled: () => refresh([{ kind: 'activity', id }]),
  });
}

export function useAnswerTotals(id: string): UseQueryResult<AnswerTotal[]> {
  return useQuery({
    queryKey: ['activities', 'answers', id],
    queryFn: async () => (await activitiesService.answerTotals({ params: { id } })).items,
    meta: { watches: [{ kind: 'activity', id }] },
  });
}

export function usePostUpdate(id: string): Mutation<NewUpdate, Entry> {
  return useMutation({
    mutationFn: (body) => activitiesService.postUpdate({ params: { id }, body }),
    meta: { changes: [{ kind: 'comment', parentId: id }] },
  });
}
