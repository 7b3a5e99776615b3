import type { Branch } from '@office/core/organization';

/** A department, or the group of those who have none. */
export type Group = Pick<Branch, 'id' | 'name' | 'head' | 'path' | 'headCount' | 'memberCount'>;

interface TreeRow {
  kind: 'heading' | 'members';
  group: Group;
}

/** What the tree shows. Under an open group come its sub-departments, and then its own members. */
export function treeRows(groups: Group[], openIds: string[]): TreeRow[] {
  const shown = groups.filter(({ path }) => path.slice(0, -1).every((id) => openIds.includes(id)));
  const parentIds = new Set(groups.map(({ path }) => path.at(-2)));
  // A group with nothing else under it gets the row even when empty, to say so.
  const listed = shown
    .filter(
      ({ id, memberCount }) => openIds.includes(id) && (memberCount > 0 || !parentIds.has(id)),
    )
    .reverse();

  return shown.flatMap((heading, index): TreeRow[] => {
    const nextPath = shown[index + 1]?.path ?? [];
    const ending = listed.filter(({ id }) => heading.path.includes(id) && !nextPath.includes(id));
    return [
      { kind: 'heading', group: heading },
      ...ending.map((group) => ({ kind: 'members' as const, group })),
    ];
  });
}
