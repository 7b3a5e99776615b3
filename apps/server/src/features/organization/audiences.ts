import type { Permission } from '@office/core/organization';
import { and, arrayContains, eq, or, type SQL } from 'drizzle-orm';

import { isAnyOf } from '../../db/sql';
import type { MemberContext } from '../../http/context';
import type { Audience } from '../live';
import { departments, members, roles } from './tables';

/** Everyone who holds a permission, by role or by department, as a live event's audience. */
export async function holdersOf(
  { db, caller }: MemberContext,
  permission: Permission,
): Promise<Audience> {
  const [roleIds, departmentIds] = await Promise.all(
    [roles, departments].map((table) =>
      db
        .select({ id: table.id })
        .from(table)
        .where(and(eq(table.orgId, caller.orgId), arrayContains(table.permissions, [permission])))
        .then((rows) => rows.map(({ id }) => id)),
    ),
  );
  return { roleIds, departmentIds };
}

/** Whether a row of `members` is in an audience of its own organization. */
export function inAudience({
  orgId,
  departmentIds = [],
  memberIds = [],
}: Pick<Audience, 'orgId' | 'departmentIds' | 'memberIds'>): SQL | undefined {
  return orgId
    ? undefined
    : or(isAnyOf(members.departmentId, departmentIds), isAnyOf(members.id, memberIds));
}
