import type { Change, ChangeKind } from '@office/core/live';

/** Changes of one kind: all of them, or those to one thing or under one parent. */
export type ChangePattern = ChangeKind | (Pick<Change, 'kind'> & Partial<Change>);

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** The query is refetched when any of these happens, here or on a colleague's device. */
      watches: ChangePattern[];
    };
    mutationMeta: {
      /** What the mutation changes, so that the queries watching it are refetched. */
      changes: ChangePattern[];
    };
  }
}

function spelledOut(pattern: ChangePattern): Partial<Change> {
  return typeof pattern === 'string' ? { kind: pattern } : pattern;
}

function agree(one: string | undefined, other: string | undefined): boolean {
  return one === undefined || other === undefined || one === other;
}

function overlap(watch: Partial<Change>, change: Partial<Change>): boolean {
  return (
    watch.kind === change.kind &&
    agree(watch.id, change.id) &&
    agree(watch.parentId, change.parentId)
  );
}

/** A change to the organization, such as a removal, can alter any screen. */
export function isAffected(watches: ChangePattern[], changes: ChangePattern[]): boolean {
  const watched = [...watches, 'organization' as const].map(spelledOut);
  return changes.map(spelledOut).some((change) => watched.some((watch) => overlap(watch, change)));
}
