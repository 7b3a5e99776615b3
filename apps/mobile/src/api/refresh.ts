import type { Query } from '@tanstack/react-query';

import { queryCache } from './queryCache';
import { pause } from './waiting';
import { isAffected, type ChangePattern } from './watches';

// A query is behind when a change that it watches is later than its last request. It is then
// refetched if it is on screen, and otherwise when it is next shown.

/** A lone change is fetched at once. Those that follow within this time are fetched together. */
const BURST_MS = 120;

/** A counter that orders requests and changes. Unlike a clock, it never gives two the same value. */
export type Moment = number;

let lastMoment: Moment = 0;
export const thisMoment = (): Moment => ++lastMoment;

/** A query's data, or the answer that it is waiting for, holds every change up to this moment. */
const askedAt = new WeakMap<Query, Moment>();
const changedAt = new WeakMap<Query, Moment>();
/** The refetching that is under way, and the pause that must pass before a query's next request. */
const reloads = new WeakMap<Query, Promise<void>>();
const rests = new WeakMap<Query, Promise<void>>();

const isBehind = (query: Query): boolean => (changedAt.get(query) ?? 0) > (askedAt.get(query) ?? 0);

queryCache.subscribe((event) => {
  if (event.type !== 'updated') return;
  const { action } = event;
  const query = event.query as Query;
  if (action.type === 'fetch' && !action.meta?.fetchMore) askedAt.set(query, thisMoment());
  // An answer that was on its way during a change, or one more page, does not make a query fresh.
  if (action.type === 'success' && isBehind(query)) query.invalidate();
});

export function affectedBy(changes: ChangePattern[]): Query[] {
  return queryCache.findAll({
    // What a save put in the cache has not said what it watches until a screen asks for it.
    predicate: (query) =>
      query.meta ? isAffected(query, changes) : changes.length > 0 && !query.options.queryFn,
  });
}

/** Marks the queries that were last asked for before a change. They load when they are next shown. */
export function markStale(queries: Query[], change: Moment = thisMoment()): Query[] {
  const stale = queries.filter((query) => change > (askedAt.get(query) ?? 0));
  for (const query of stale) {
    changedAt.set(query, Math.max(change, changedAt.get(query) ?? 0));
    query.invalidate();
  }
  return stale;
}

/** A failure shows in the query's own state. */
const ignore = (): undefined => undefined;

async function reloadWhileBehind(query: Query): Promise<void> {
  do {
    // A slow server is never asked twice at once.
    await Promise.all([query.promise?.catch(ignore), rests.get(query)]);
    if (!query.isActive() || !isBehind(query)) return;
    rests.set(query, pause(BURST_MS));
    await query.fetch().catch(ignore);
  } while (isBehind(query));
}

/** Loads those of the stale queries that are on screen, now or when their earlier answer comes. */
export async function reload(stale: Query[]): Promise<void> {
  for (const query of stale) {
    if (reloads.has(query)) continue;
    reloads.set(
      query,
      reloadWhileBehind(query).finally(() => reloads.delete(query)),
    );
  }
  await Promise.all(stale.flatMap((query) => reloads.get(query) ?? []));
}

/** For changes that the server tells of. Queries that were asked for after `moment` hold them already. */
export function refreshLive(changes: ChangePattern[], moment?: Moment): Promise<void> {
  return reload(markStale(affectedBy(changes), moment));
}

/** For changes made here. An answer that is on its way would undo them on screen, and is dropped. */
export async function refresh(changes: ChangePattern[], moment?: Moment): Promise<void> {
  const shown = markStale(affectedBy(changes), moment).filter((query) => query.isActive());
  await Promise.all(
    shown.map((query) => query.fetch(undefined, { cancelRefetch: true }).catch(ignore)),
  );
  // TanStack Query never cancels a first load, so its answer may be from before the change.
  await reload(shown.filter(isBehind));
}

/** A write's reply is as good as a refetch, unless something else touched the query meanwhile. */
export function trustReply(query: Query, sentAt: Moment): void {
  const touchedAt = Math.max(askedAt.get(query) ?? 0, changedAt.get(query) ?? 0);
  if (touchedAt < sentAt && query.state.fetchStatus === 'idle') askedAt.set(query, thisMoment());
}
