import { experimental_createQueryPersister as createPersister } from '@tanstack/query-persist-client-core';
import { notifyManager, type Query } from '@tanstack/react-query';
import Constants from 'expo-constants';
import { useSyncExternalStore } from 'react';

import { storageArea } from '@/platform/storage';

import { failedWith } from './failure';
import { KEPT_MS, queryClient } from './queryClient';
import { onSessionEnd, useSession } from './session';

// In characters, of up to three bytes each. Android stores 6 MB in all and 2 MB in one entry.
const BUDGET = 1_500_000;
const ENTRY_LIMIT = 600_000;

const PREFIX = 'query';
const stored = storageArea('cache');
const queries = queryClient.getQueryCache();
/** The length of each stored entry, oldest first. */
const lengths = new Map<string, number>();

const keyOf = ({ queryHash }: Query): string => `${PREFIX}-${queryHash}`;

function remove(key: string): void {
  if (lengths.delete(key)) void stored.remove(key);
}

/** The oldest entries go first, and those that a screen is using go last. */
function trimToBudget(): void {
  let total = [...lengths.values()].reduce((sum, length) => sum + length, 0);
  if (total <= BUDGET) return;
  const inUse = new Set(queries.findAll({ type: 'active' }).map(keyOf));
  const idle = [...lengths].filter(([key]) => !inUse.has(key));
  const largestInUse = [...lengths].filter(([key]) => inUse.has(key)).sort((a, b) => b[1] - a[1]);
  for (const [key, length] of [...idle, ...largestInUse]) {
    if (total <= BUDGET) return;
    remove(key);
    total -= length;
  }
}

function write(key: string, text: string): void {
  if (text.length > ENTRY_LIMIT) return remove(key);
  lengths.delete(key);
  lengths.set(key, text.length);
  trimToBudget();
  if (lengths.has(key)) void stored.write(key, text);
}

async function entries(): Promise<[string, string][]> {
  const all = await stored.readAll();
  for (const [key, text] of all) lengths.set(key, text.length);
  return all;
}

function persisterFor(token: string): ReturnType<typeof createPersister<string>> {
  return createPersister({
    storage: { getItem: stored.read, setItem: write, removeItem: remove, entries },
    prefix: PREFIX,
    maxAge: KEPT_MS,
    // Entries of another release or session are dropped. So short a piece of a token opens nothing.
    buster: `${Constants.expoConfig?.version} ${token.slice(0, 6)}`,
  });
}

function clear(): Promise<void> {
  lengths.clear();
  return stored.clear();
}

export async function restoreOfflineCache(): Promise<void> {
  const { token } = useSession.getState();
  if (!token) return clear();
  await persisterFor(token).restoreQueries(queryClient).catch(clear);
  await queryClient.invalidateQueries({ refetchType: 'none' });
}

// A query that sets a shorter `gcTime` stays in memory only.
queries.subscribe((event) => {
  const { restored, token } = useSession.getState();
  const query = event.query as Query;
  if (event.type === 'removed' || failedWith(query.state.error, 'not_found', 'forbidden')) {
    remove(keyOf(query));
  } else if (event.type === 'updated' && event.action.type === 'success') {
    if (restored && token && query.gcTime >= KEPT_MS) void persisterFor(token).persistQuery(query);
  }
});

onSessionEnd(() => void clear());

const onQueryChange = (listener: () => void): (() => void) =>
  queries.subscribe(notifyManager.batchCalls(listener));

function oldestLoad(): number | null {
  const times = queries
    .findAll({ type: 'active' })
    .filter((query) => query.state.data !== undefined && !query.isStatic())
    .map(({ state }) => state.dataUpdatedAt);
  return times.length > 0 ? Math.min(...times) : null;
}

/** When the oldest data on the open screens was loaded. */
export function useLoadedAt(): number | null {
  return useSyncExternalStore(onQueryChange, oldestLoad);
}
