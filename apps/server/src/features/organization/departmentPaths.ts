import { randomUUID } from 'node:crypto';

import { EVERYONE } from '@office/core/audiences';
import { fold, searchForm, singleSpaced } from '@office/core/common';
import { departmentTree } from '@office/core/organization';

import { insertRows } from '../../db/insertRows';
import type { MemberContext } from '../../http/context';
import { publish } from '../live';
import { logChanges } from './changeLog';
import { getDepartments } from './getDepartments';
import { departments } from './tables';

interface DepartmentPaths {
  /**
   * The id of the department at a path of names, which is planned if it is missing. A lone name also
   * finds a sub-department, and gives nothing if several have it.
   */
  idOf(path: string[]): string | undefined;
  /** The paths of those that are planned. */
  missing: string[][];
  createMissing(): Promise<void>;
}

/** A slash in a stored name, as in "UX/UI", counts as one between names, so that a path finds it. */
function keyOf(path: string[]): string {
  return singleSpaced(fold(path.join('/'))).replace(/ ?\/ ?/g, '/');
}

export async function readDepartmentPaths(context: MemberContext): Promise<DepartmentPaths> {
  const { orgId, memberId: creatorId } = context.caller;
  const paths = new Map<string | null, string[]>();
  const idsByPath = new Map<string, string>();
  const idsByName = new Map<string, string[]>();
  const childCounts = new Map<string | null, number>();
  const planned: (typeof departments.$inferInsert & { id: string })[] = [];
  const missing: string[][] = [];

  function register(id: string, parentId: string | null, name: string): string[] {
    const path = [...(paths.get(parentId) ?? []), name];
    paths.set(id, path);
    idsByPath.set(keyOf(path), id);
    childCounts.set(parentId, (childCounts.get(parentId) ?? 0) + 1);
    return path;
  }

  for (const { id, parentId, name } of departmentTree(await getDepartments(context))) {
    register(id, parentId, name);
    idsByName.set(keyOf([name]), [...(idsByName.get(keyOf([name])) ?? []), id]);
  }

  function findOrPlan(path: string[]): string {
    const known = idsByPath.get(keyOf(path));
    if (known) return known;
    const [id, name = ''] = [randomUUID(), path.at(-1)];
    const parentId = path.length > 1 ? findOrPlan(path.slice(0, -1)) : null;
    const sortOrder = childCounts.get(parentId) ?? 0;
    planned.push({ id, orgId, parentId, name, sortOrder, creatorId, searchText: searchForm(name) });
    missing.push(register(id, parentId, name));
    return id;
  }

  return {
    missing,
    idOf(path) {
      const key = keyOf(path);
      const namesakes = idsByName.get(key);
      if (!namesakes || idsByPath.has(key)) return findOrPlan(path);
      return namesakes.length === 1 ? namesakes[0] : undefined;
    },
    async createMissing() {
      if (!planned[0]) return;
      await insertRows(context.db, departments, planned);
      await logChanges(context, { kind: 'departments_imported', count: planned.length });
      publish(context, EVERYONE, { kind: 'department', id: planned[0].id });
    },
  };
}
