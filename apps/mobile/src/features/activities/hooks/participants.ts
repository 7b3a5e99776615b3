import type { Signup, Standing } from '@office/core/activities';
import { useInfiniteQuery, useMutation } from '@tanstack/react-query';

import { byCursor, type PagedQuery } from '@/api/paging';
import type { Mutation } from '@/api/queryClient';

import { activitiesService } from '../services/activities';

export function useParticipants(id: string, standing: Standing, q: string): PagedQuery<Signup> {
  return useInfiniteQuery({
    queryKey: ['activities', 'participants', id, standing, { q }],
    queryFn: ({ pageParam: cursor }) =>
      activitiesService.participants({ params: { id }, query: { standing, q, cursor } }),
    ...byCursor<Signup>(),
    placeholderData: (shown, query) => (query?.queryKey.includes(standing) ? shown : undefined),
    meta: { watches: [{ kind: 'activity', id }, 'member', 'department'] },
  });
}

export function useRemoveParticipant(id: string): Mutation<string> {
  return useMutation({
    mutationFn: (memberId) => activitiesService.removeParticipant({ params: { id, memberId } }),
    meta: { changes: [{ kind: 'activity', id }, 'scheduleItem'] },
  });
}
