import type {
  Activity,
  ActivityDetail,
  ActivityEdit,
  ActivityView,
  NewActivity,
} from '@office/core/activities';
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { byCursor, type PagedQuery } from '@/api/paging';
import { queryClient, type Mutation } from '@/api/queryClient';

import { activitiesService } from '../services/activities';

const activityKey = (id: string): string[] => ['activities', 'activity', id];

export function useActivities(view: ActivityView, q = ''): PagedQuery<Activity> {
  return useInfiniteQuery({
    queryKey: ['activities', 'list', view, { q }],
    queryFn: ({ pageParam: cursor }) => activitiesService.list({ query: { view, q, cursor } }),
    ...byCursor<Activity>(),
    // The last results stay while a search loads, but never stand in for another view's.
    placeholderData: (shown, query) => (query?.queryKey.includes(view) ? shown : undefined),
    meta: { watches: ['activity', 'member'] },
  });
}

export function useActivity(id: string): UseQueryResult<ActivityDetail> {
  return useQuery({
    queryKey: activityKey(id),
    queryFn: () => activitiesService.get({ params: { id } }),
    meta: { watches: [{ kind: 'activity', id }, 'scheduleItem', 'member'] },
  });
}

function useActivityWrite<Input>(
  mutationFn: (input: Input) => Promise<ActivityDetail>,
): Mutation<Input, ActivityDetail> {
  return useMutation({
    mutationFn,
    onSuccess: (activity) => void queryClient.setQueryData(activityKey(activity.id), activity),
    meta: { changes: ['activity', 'scheduleItem'] },
  });
}

export function useCreateActivity(): Mutation<NewActivity, ActivityDetail> {
  return useActivityWrite((body) => activitiesService.create({ body }));
}

export function useEditActivity(): Mutation<ActivityEdit & { id: string }, ActivityDetail> {
  return useActivityWrite(({ id, ...body }) => activitiesService.edit({ params: { id }, body }));
}

type SignupStep = 'signUp' | 'joinWaitingList' | 'cancelSignup';

export function useSignupStep(id: string): Mutation<SignupStep, ActivityDetail> {
  return useActivityWrite((step) => activitiesService[step]({ params: { id } }));
}
