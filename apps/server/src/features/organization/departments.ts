import { randomUUID } from 'node:crypto';

import { EVERYONE } from '@office/core/audiences';
import { changedFields, isEmpty, namesakeIn, searchForm } from '@office/core/common';
import {
  DEPARTMENT_DEPTH_LIMIT,
  departmentTree,
  nestingFault,
  type Department,
  type DepartmentEdit,
  type NewDepartment,
} from '@office/core/organization';
import { and, eq, sql } from 'drizzle-orm';

import type { Db } from '../../db/database';
import { idArray, isAnyOf } from '../../db/sql';
import type { MemberContext } from '../../http/context';
import { conflict, conflictAt, invalid } from '../../http/refusal';
import { createOnce, freshChanges } from '../../http/writes';
import { closeStreams, publish } from '../live';
import { dropFromAudiences, type Subject } from '../subjects';
import { logChanges, recordsOfEdit, type NewLogRecord } from './changeLog';
import { branchesAround, getDepartment, siblingsOf } from './getDepartments';
import { assertActiveMembers } from './people';
import { requirePermission } from './policy';
import { departments } from './tables';

const NOT_OURS = 'Choose from the departments of your organization.';

type Sibling = Pick<Department, 'id' | 'name'>;

/** Refuses, at `field`, any id that is not a department of the caller's organization. */
export async function assertDepartments(
  { db, caller }: MemberContext,
  ids: string[],
  field: string,
): Promise<void> {
  if (ids.length === 0) return;
  const known = await db.$count(
    departments,
    and(isAnyOf(departments.id, ids), eq(departments.orgId, caller.orgId)),
  );
  if (known < new Set(ids).size) throw invalid({ [field]: NOT_OURS });
}

/** The department that `id` is to sit under, if it may. Null at the top level. */
async function checkedParent(
  context: MemberContext,
  id: string,
  parentId: string | null,
): Promise<Department | null> {
  if (parentId === null) return null;
  const tree = departmentTree(await branchesAround(context, id, parentId));
  const parent = tree.find((branch) => branch.id === parentId);
  if (!parent) throw invalid({ parentId: NOT_OURS });

  const fault = nestingFault(tree, id, parent);
  if (fault === 'under_itself') {
    throw conflictAt(
      'parentId',
      fault,
      'A department can’t sit under itself or one of its own sub-departments. Choose another place.',
    );
  }
  if (fault === 'too_deep') {
    throw invalid({
      parentId: `Departments can be at most ${DEPARTMENT_DEPTH_LIMIT} deep. Choose a higher place.`,
    });
  }
  return parent;
}

function assertNameFree(siblings: Sibling[], name: string): void {
  if (!namesakeIn(siblings, name)) return;
  throw conflictAt(
    'name',
    'name_taken',
    'Another department in this place has this name. Choose a different one.',
  );
}

/** Checks a department's new head, and gives the record of the change. */
async function recordOfHead(
  context: MemberContext,
  { name, headId }: Pick<Department, 'name' | 'headId'>,
): Promise<NewLogRecord> {
  if (!headId) return { kind: 'head_cleared', name };
  await assertActiveMembers(context, [headId], 'headId');
  return { kind: 'head_named', name, memberId: headId };
}

/** Keeps siblings numbered without gaps, so that a `sortOrder` is a place. */
async function renumber(db: Db, siblings: Sibling[]): Promise<void> {
  const ids = siblings.map(({ id }) => id);
  await db
    .update(departments)
    .set({ sortOrder: sql`array_position(${idArray(ids)}, ${departments.id}) - 1` })
    .where(isAnyOf(departments.id, ids));
}

export async function createDepartment(
  context: MemberContext,
  { id = randomUUID(), name, parentId = null, headId = null, permissions = [] }: NewDepartment,
): Promise<Department> {
  const { db, caller } = context;
  const { orgId, memberId: creatorId } = caller;
  requirePermission(caller, 'manage_org');
  await checkedParent(context, id, parentId);
  const siblings = await siblingsOf(context, { id, parentId });
  const headed = headId ? [await recordOfHead(context, { name, headId })] : [];

  const isNew = await createOnce(db, departments, ['creatorId'], {
    id,
    orgId,
    name,
    parentId,
    headId,
    permissions,
    creatorId,
    searchText: searchForm(name),
    sortOrder: siblings.length,
  });
  if (isNew) {
    assertNameFree(siblings, name);
    const granted = recordsOfEdit('department', { name, permissions: [] }, { name, permissions });
    await logChanges(context, { kind: 'department_created', name }, ...granted, ...headed);
    publish(context, EVERYONE, { kind: 'department', id });
  }
  return getDepartment(context, id);
}

export async function editDepartment(
  context: MemberContext,
  id: string,
  { sortOrder, ...edit }: DepartmentEdit,
): Promise<Department> {
  const { db, caller } = context;
  const stored = await getDepartment(context, id);
  requirePermission(caller, 'manage_org');
  const edited = freshChanges(stored, edit);
  const changes = { ...edited, ...changedFields(stored, { sortOrder }) };
  if (isEmpty(changes)) return stored;

  const department = { ...stored, ...changes };
  const records = recordsOfEdit('department', stored, department);
  const siblings = await siblingsOf(context, department);
  if ('name' in changes || 'parentId' in changes) assertNameFree(siblings, department.name);
  if ('headId' in changes) records.push(await recordOfHead(context, department));
  if ('parentId' in changes) {
    const parent = await checkedParent(context, id, department.parentId);
    records.push({ kind: 'department_moved', name: department.name, to: parent?.name ?? null });
    await renumber(db, await siblingsOf(context, stored));
  }
  // A move among its siblings is not an edit.
  const version = stored.version + (isEmpty(edited) ? 0 : 1);
  await db
    .update(departments)
    .set({ ...changes, version, searchText: searchForm(department.name) })
    .where(eq(departments.id, id));
  if ('parentId' in changes || 'sortOrder' in changes) {
    await renumber(db, siblings.toSpliced(sortOrder ?? Infinity, 0, department));
  }
  await logChanges(context, ...records);
  publish(context, EVERYONE, { kind: 'department', id });
  if (changes.permissions) closeStreams(db, { departmentIds: [id] });
  return getDepartment(context, id);
}

export async function deleteDepartment(
  context: MemberContext,
  subjects: Subject[],
  id: string,
): Promise<void> {
  const { db, caller } = context;
  const department = await getDepartment(context, id);
  requirePermission(caller, 'manage_org');
  if (department.memberCount > 0) {
    throw conflict(
      'has_members',
      'This department still has members. Move them to another one first.',
    );
  }
  if ((await db.$count(departments, eq(departments.parentId, id))) > 0) {
    throw conflict(
      'has_sub_departments',
      'This department still has sub-departments. Move or delete them first.',
    );
  }
  await db.delete(departments).where(eq(departments.id, id));
  await dropFromAudiences(db, subjects, 'departmentIds', id);
  await renumber(db, await siblingsOf(context, department));
  await logChanges(context, { kind: 'department_deleted', name: department.name });
  publish(context, EVERYONE, { kind: 'department', id });
}
