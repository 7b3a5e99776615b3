import { randomUUID } from 'node:crypto';

import { fold, type Page } from '@office/core/common';
import type { Department, NewDepartment } from '@office/core/organization';
import { and, eq } from 'drizzle-orm';

import { countOf, isAnyOf, onlyRow } from '../../db/sql';
import type { MemberContext } from '../../http/context';
import { wholePage } from '../../http/paging';
import { invalid } from '../../http/refusal';
import { assertRetry } from '../../http/writes';
import { publish } from '../live';
import { isActive, requirePermission } from './policy';
import { departments, members } from './tables';

const departmentFields = {
  id: departments.id,
  parentId: departments.parentId,
  name: departments.name,
  sortOrder: departments.sortOrder,
  permissions: departments.permissions,
  memberCount: countOf(members, and(eq(members.departmentId, departments.id), isActive)),
};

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
  if (known < new Set(ids).size)
    throw invalid({ [field]: 'Choose from the departments of your organization.' });
}

export function listDepartments({ db, caller }: MemberContext): Promise<Page<Department>> {
  return db
    .select(departmentFields)
    .from(departments)
    .where(eq(departments.orgId, caller.orgId))
    .orderBy(departments.sortOrder)
    .then(wholePage);
}

export async function createDepartment(
  context: MemberContext,
  { id = randomUUID(), ...fields }: NewDepartment,
): Promise<Department> {
  const { db, caller } = context;
  const { orgId } = caller;
  requirePermission(caller, 'manage_org');
  if (fields.parentId) await assertDepartments(context, [fields.parentId], 'parentId');

  const isOurs = eq(departments.orgId, orgId);
  const [created] = await db
    .insert(departments)
    .values({
      ...fields,
      id,
      orgId,
      searchText: fold(fields.name),
      sortOrder: countOf(departments, isOurs),
    })
    .onConflictDoNothing()
    .returning({ id: departments.id });
  if (created) await publish(db, { orgId }, { kind: 'department', id });
  else await assertRetry(db, departments, id, isOurs);
  return db.select(departmentFields).from(departments).where(eq(departments.id, id)).then(onlyRow);
}
