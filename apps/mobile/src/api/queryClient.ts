import { DAY, MINUTE } from '@office/core/common';
import {
  MutationCache,
  QueryClient,
  type Query,
  type UseMutationResult,
} from '@tanstack/react-query';

import { failedWith } from './failure';
import { forgetNotFound } from './forget';
import { queryCache } from './queryCache';
import { refresh, thisMoment, type Moment } from './refresh';
import { useSession } from './session';

export type Mutation<Input = void, Reply = void> = UseMutationResult<Reply, Error, Input>;

/** How long data that nobody looks at is kept for use offline. */
export const KEPT_MS = 21 * DAY;

const AFTER_FAILED_REFETCH_MS = 15_000;

const mayPass = (error: unknown): boolean =>
  failedWith(error, 'unreachable', 'unavailable', 'busy');

const answeredAt = new WeakMap<object, Moment>();

export const queryClient: QueryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: MINUTE,
      gcTime: KEPT_MS,
      // The other queries are left to `catchUp`, which goes at a pace that the server sets.
      refetchOnReconnect: ({ meta }) => meta?.urgent === true,
      refetchOnWindowFocus: ({ meta }) => meta?.urgent === true,
      retry: (failures, error) => failures < 2 && mayPass(error),
      // No event will tell again of the change that a failed refetch was for.
      refetchInterval: ({ state: { data, error } }) =>
        data !== undefined && mayPass(error) && AFTER_FAILED_REFETCH_MS,
    },
    // A save fails in plain sight; it is never queued to happen later.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
  queryCache,
  mutationCache: new MutationCache({
    onSuccess: (_data, _variables, _context, mutation) =>
      void answeredAt.set(mutation, thisMoment()),
    // After a refusal too, which often means that what is on screen is out of date.
    onSettled: (_data, _error, _variables, _context, mutation) =>
      void refresh(mutation.meta?.changes ?? [], answeredAt.get(mutation)),
  }),
});

queryCache.config.onError = (error, query) => {
  if (failedWith(error, 'not_found')) forgetNotFound(query as Query);
};

export function onWriteFailure(listener: (error: Error) => void): void {
  queryClient.getMutationCache().config.onError = listener;
}

// It is cleared at sign-in as well as at sign-out, since a late reply may have filled it between.
useSession.subscribe(({ token }, before) => {
  if (token !== before.token) queryClient.clear();
});
