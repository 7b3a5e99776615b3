import {
  Activity,
  type ActivityDetail,
  type ActivityEdit,
  type ActivityQuery,
  type ActivityView,
  type Enrolment,
  type NewActivity,
  type SignupAnswers,
} from '@office/core/activities';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { findInCache } from '@/api/findInCache';
import type { PagedQuery } from '@/api/paging';
import type { Mutation } from '@/api/queryClient';
import { PEOPLE_SHOWN } from '@/api/watches';
import { clashesKey } from '@/features/schedule';
import { usePagedList } from '@/hooks/usePagedList';
import { useSave } from '@/hooks/useSave';

import { activitiesService } from '../services/activities';

const activityKey = (id: string): string[] => ['activities', 'activity', id];

export function useActivities(
  view: ActivityView,
  filter: Pick<ActivityQuery, 'q' | 'forMyDepartment'> = {},
): PagedQuery<Activity> {
  return usePagedList({
    key: ['activities', 'list', view],
    filter,
    fetchPage: (query) => activitiesService.list({ query: { view, ...query } }),
    // Those that wait for my feedback show no count.
    watches: [
      view === 'unrated' ? { kind: 'activity', countsOnly: false } : 'activity',
      PEOPLE_SHOWN,
    ],
  });
}

/** An activity as a list last loaded it, which is enough to say when and where it is. */
export function listedActivity(id: string): Activity | undefined {
  return findInCache(Activity, id);
}

export function useActivity(id: string): UseQueryResult<ActivityDetail> {
  return useQuery({
    queryKey: activityKey(id),
    queryFn: () => activitiesService.get({ params: { id } }),
    meta: { watches: [{ kind: 'activity', id }, 'scheduleItem', PEOPLE_SHOWN] },
  });
}

function useActivityWrite<Input>(
  send: (input: Input) => Promise<ActivityDetail>,
  { countsOnly = false } = {},
): Mutation<Input, ActivityDetail> {
  return useSave(activityKey, [{ kind: 'activity', countsOnly }, 'scheduleItem'], send, {
    // Only the activity's own schedule items change, and those don't clash with it.
    spare: clashesKey,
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
  return useActivityWrite((step) => activitiesService[step]({ params: { id } }), {
    countsOnly: true,
  });
}

/** The steps that take answers to an activity's questions. */
export type AnsweringStep = 'signUp' | 'joinWaitingList' | 'answer';

export function useAnsweringStep(
  id: string,
  step: AnsweringStep,
): Mutation<SignupAnswers, ActivityDetail> {
  return useActivityWrite((body) => activitiesService[step]({ params: { id }, body }), {
    countsOnly: true,
  });
}

export function useEnrol(id: string): Mutation<Enrolment, ActivityDetail> {
  return useActivityWrite((body) => activitiesService.enrol({ params: { id }, body }));
}
