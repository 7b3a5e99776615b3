import type { Signup, Standing } from '@office/core/activities';
import { useMutation } from '@tanstack/react-query';

import type { PagedQuery } from '@/api/paging';
import type { Mutation } from '@/api/queryClient';
import { usePagedList } from '@/hooks/usePagedList';

import { activitiesService } from '../services/activities';

export function useParticipants(id: string, standing: Standing, q: string): PagedQuery<Signup> {
  return usePagedList({
    key: ['activities', 'participants', id, standing],
    filter: { q },
    fetchPage: (query) =>
      activitiesService.participants({ params: { id }, query: { standing, ...query } }),
    watches: [{ kind: 'activity', id }, 'member', 'department'],
  });
}

export function useRemoveParticipant(id: string): Mutation<string> {
  return useMutation({
    mutationFn: (memberId) => activitiesService.removeParticipant({ params: { id, memberId } }),
    meta: { changes: [{ kind: 'activity', id }, 'scheduleItem'] },
  });
}
