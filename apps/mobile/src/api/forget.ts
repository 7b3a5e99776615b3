import { Id } from '@office/core/common';
import type { Query } from '@tanstack/react-query';

import { containsAny, withoutRowsContaining } from './containedIds';
import { queryCache } from './queryCache';
import { affectedBy, markStale, reload } from './refresh';
import { pause } from './waiting';

/** How long a screen waits for the server to say what takes a lost thing's place. */
const PATIENCE_MS = 500;

function holds({ queryKey, state: { data } }: Query, ids: Set<string>): boolean {
  return data !== undefined && containsAny([queryKey, data], ids);
}

function drop(query: Query): void {
  // Removing alone would not tell the screens that hold it.
  query.reset();
  queryCache.remove(query);
}

/** A list loses just its rows, so that it keeps its place, and the rest can be read offline. */
function erase(query: Query, ids: Set<string>): void {
  const { data, dataUpdatedAt } = query.state;
  const rest = withoutRowsContaining(data, ids);
  if (containsAny([query.queryKey, rest], ids)) {
    drop(query);
  } else {
    query.setData(rest, { manual: true, updatedAt: dataUpdatedAt });
    query.invalidate();
  }
}

/** What is on screen is refetched rather than erased, since a line such as "Post removed" may follow. */
async function reloadOrErase(query: Query, ids: Set<string>): Promise<void> {
  if (!holds(query, ids)) return;
  markStale([query]);
  if (query.isActive()) await Promise.race([reload([query]), pause(PATIENCE_MS)]);
  if (query.state.isInvalidated && holds(query, ids)) erase(query, ids);
}

/** Erases things that are gone or out of reach from every screen, and from the offline cache. */
export function forget(ids: string[]): void {
  const lost = new Set(ids);
  if (lost.size === 0) return;
  for (const query of queryCache.getAll()) {
    const check = (): Promise<void> => reloadOrErase(query, lost);
    // An answer that is on its way may be from before the loss.
    void query.promise?.then(() => pause(0)).then(check, check);
    void check();
  }
}

/** For when anything may be out of reach. What is on screen is read again, and the rest is erased. */
export function forgetAll(): void {
  const queries = affectedBy(['organization']).filter(({ meta }) => !meta?.urgent);
  void reload(markStale(queries));
  queries.filter((query) => !query.isActive()).forEach(drop);
}

/** For a query that got 404. Its key names what is gone. */
export function forgetNotFound(query: Query): void {
  query.setState({ data: undefined });
  forget(query.queryKey.flatMap((part) => Id.safeParse(part).data ?? []));
}
