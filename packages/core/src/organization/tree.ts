import type { Department } from './departments';
import type { Member, Person } from './members';

export const DEPARTMENT_DEPTH_LIMIT = 20;

export interface Branch extends Department {
  /** The ids from its top-level department down to its own. */
  path: string[];
  /** Its members and those of all its sub-departments. */
  headCount: number;
}

/** Every department followed by its sub-departments, with siblings in their order. */
export function departmentTree(departments: Department[]): Branch[] {
  const byParent = new Map<string | null, Department[]>();
  for (const department of [...departments].sort((a, b) => a.sortOrder - b.sortOrder)) {
    const siblings = byParent.get(department.parentId) ?? [];
    siblings.push(department);
    byParent.set(department.parentId, siblings);
  }

  function branchesUnder(above: string[]): Branch[] {
    return (byParent.get(above.at(-1) ?? null) ?? []).flatMap((department) => {
      const path = [...above, department.id];
      const below = branchesUnder(path);
      return [{ ...department, path, headCount: headCountOf([department, ...below]) }, ...below];
    });
  }
  return branchesUnder([]);
}

export function headCountOf(departments: Department[]): number {
  return departments.reduce((sum, { memberCount }) => sum + memberCount, 0);
}

/** A department and everything under it. */
export function subtreeOf(tree: Branch[], id: string): Branch[] {
  return tree.filter(({ path }) => path.includes(id));
}

/** A department and everything above it, from the top down. */
export function pathTo(tree: Branch[], id: string | null): Branch[] {
  const path = tree.find((branch) => branch.id === id)?.path ?? [];
  return tree.filter((branch) => path.includes(branch.id));
}

/** The nearest head from a member's department upward, above any department that they head. */
export function reportsTo(
  tree: Branch[],
  { id, departmentId }: Pick<Member, 'id' | 'departmentId'>,
): Person | undefined {
  const heads = pathTo(tree, departmentId).flatMap(({ head }) => head ?? []);
  const own = heads.findIndex((head) => head.id === id);
  return own < 0 ? heads.at(-1) : heads[own - 1];
}

/** Why a department, stored or new, can't sit under a parent. Null when it can. */
export function nestingFault(
  tree: Branch[],
  id: string,
  parent: Branch,
): 'under_itself' | 'too_deep' | null {
  if (parent.path.includes(id)) return 'under_itself';
  const levels = Math.max(
    1,
    ...subtreeOf(tree, id).map(({ path }) => path.length - path.indexOf(id)),
  );
  return parent.path.length + levels > DEPARTMENT_DEPTH_LIMIT ? 'too_deep' : null;
}
