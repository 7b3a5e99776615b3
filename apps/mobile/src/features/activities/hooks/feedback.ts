import type { Feedback, FeedbackReport, NewFeedback } from '@office/core/activities';
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Mutation } from '@/api/queryClient';

import { activitiesService } from '../services/activities';

export function useFeedbackReport(id: string): UseQueryResult<FeedbackReport> {
  return useQuery({
    queryKey: ['activities', 'feedback', id],
    queryFn: () => activitiesService.feedback({ params: { id } }),
    meta: { watches: [{ kind: 'activity', id }] },
  });
}

export function useGiveFeedback(id: string): Mutation<NewFeedback, Feedback> {
  return useMutation({
    mutationFn: (body) => activitiesService.giveFeedback({ params: { id }, body }),
    meta: { changes: [{ kind: 'activity', id }] },
  });
}

export function useWithdrawFeedback(id: string): Mutation {
  return useMutation({
    mutationFn: () => activitiesService.withdrawFeedback({ params: { id } }),
    meta: { changes: [{ kind: 'activity', id }, 'myActivity'] },
  });
}
