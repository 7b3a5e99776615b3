import type { Change, ChangeKind } from '@office/core/live';
import { SubjectKind } from '@office/core/subjects';
import type { Query } from '@tanstack/react-query';

import { containsAny } from './containedIds';

/** A field that is left out matches anything. */
interface Pattern extends Partial<Change> {
  kind: ChangeKind;
  /** Only changes to a thing whose id is in the query's data. */
  ifShown?: boolean;
  /** Only changes under a parent whose id is in the query's data. */
  ifParentShown?: boolean;
}

/** Changes of one kind: all of them, or those to one thing or under one parent. */
export type ChangePattern = ChangeKind | Pattern;

/** For a query that shows some people's names and photos. A newcomer is nothing to it. */
export const PEOPLE_SHOWN: ChangePattern = { kind: 'member', ifShown: true };

/** For a query that shows the titles of some subjects, of any kind. */
export const SUBJECTS_SHOWN: ChangePattern[] = SubjectKind.options.map((kind) => ({
  kind,
  ifShown: true,
  countsOnly: false,
}));

/** For a query that names tasks, which come into sight and go out of it with their board. */
export const BOARD_ACCESS: ChangePattern = { kind: 'board', accessChanged: true };

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** The query goes stale when any of these happens, here or on a colleague's device. */
      watches: ChangePattern[];
      /** After a lost connection it is read at once, while the others wait for their turn. */
      urgent?: boolean;
    };
    mutationMeta: {
      /** What the mutation changes, so that the queries watching it go stale. */
      changes: ChangePattern[];
    };
  }
}

function spelledOut(pattern: ChangePattern): Pattern {
  return typeof pattern === 'string' ? { kind: pattern } : pattern;
}

function agree<Value>(one: Value | undefined, other: Value | undefined): boolean {
  return one === undefined || other === undefined || one === other;
}

/** An answer that is still on its way may show anything. */
function mayShow({ state }: Query, id: string | undefined): boolean {
  return !id || state.fetchStatus !== 'idle' || containsAny(state.data, new Set([id]));
}

function matches(query: Query, watch: Pattern, change: Pattern): boolean {
  return (
    watch.kind === change.kind &&
    agree(watch.id, change.id) &&
    agree(watch.parentId, change.parentId) &&
    agree(watch.countsOnly, change.countsOnly ?? false) &&
    agree(watch.accessChanged, change.accessChanged ?? false) &&
    (!watch.ifShown || mayShow(query, change.id)) &&
    (!watch.ifParentShown || mayShow(query, change.parentId))
  );
}

/** A change to the organization, such as a removal, can alter any screen. */
export function isAffected(query: Query, changes: ChangePattern[]): boolean {
  const watched = [...(query.meta?.watches ?? []), 'organization' as const].map(spelledOut);
  return changes
    .map(spelledOut)
    .some((change) => watched.some((watch) => matches(query, watch, change)));
}
