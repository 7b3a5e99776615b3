import { DAY, Id, MINUTE } from '@office/core/common';
import {
  MutationCache,
  QueryCache,
  QueryClient,
  type Query,
  type UseMutationResult,
} from '@tanstack/react-query';

import { failedWith } from './failure';
import { useSession } from './session';
import { isAffected, type ChangePattern } from './watches';

export type Mutation<Input = void, Reply = void> = UseMutationResult<Reply, Error, Input>;

/** How long data that nobody looks at is kept for use offline. */
export const KEPT_MS = 21 * DAY;

export const queryClient: QueryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: MINUTE,
      gcTime: KEPT_MS,
      retry: (failures, error) => failures < 2 && failedWith(error, 'unreachable', 'unavailable'),
    },
    // A save fails in plain sight; it is never queued to happen later.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
  queryCache: new QueryCache({
    onError(error, query) {
      if (failedWith(error, 'not_found')) forgetGone(query as Query);
    },
  }),
  mutationCache: new MutationCache({
    // After a refusal too, which often means that what is on screen is out of date.
    onSettled: (_data, _error, _variables, _context, { meta }) => void refresh(meta?.changes ?? []),
  }),
});

export function onWriteFailure(listener: (error: Error) => void): void {
  queryClient.getMutationCache().config.onError = listener;
}

/** Drops a thing that the server says is gone, and whatever mentions it and is not on screen. */
function forgetGone(gone: Query): void {
  gone.setState({ data: undefined });
  const ids = gone.queryKey.flatMap((part) => Id.safeParse(part).data ?? []);
  queryClient.removeQueries({
    predicate: (query) =>
      query.getObserversCount() === 0 &&
      ids.some((id) => JSON.stringify([query.queryKey, query.state.data]).includes(id)),
  });
}

function invalidate(queries: Query[]): Promise<void> {
  const chosen = new Set(queries);
  return queryClient.invalidateQueries({ predicate: (query) => chosen.has(query) });
}

function affectedBy(changes: ChangePattern[]): Query[] {
  return queryClient.getQueryCache().findAll({
    // What a save put in the cache has not said what it watches until a screen asks for it.
    predicate: (query) =>
      query.meta ? isAffected(query.meta.watches, changes) : !query.options.queryFn,
  });
}

async function refetch(affected: Query[]): Promise<void> {
  // Invalidating does not restart a first load, whose answer may be from before the change.
  const loading = affected.filter(
    ({ state }) => state.data === undefined && state.fetchStatus === 'fetching',
  );
  await invalidate(affected);
  await invalidate(loading);
}

export function refresh(changes: ChangePattern[]): Promise<void> {
  return refetch(affectedBy(changes));
}

export function refreshEverything({ except = [] }: { except?: Query[] } = {}): Promise<void> {
  return refetch(affectedBy(['organization']).filter((query) => !except.includes(query)));
}

// As a session begins too, since a save of the last one may have been answered after it ended.
useSession.subscribe(({ token }, before) => {
  if (token !== before.token) queryClient.clear();
});
