import type { Permission } from '@office/core/organization';
import { and, arrayContains, eq } from 'drizzle-orm';

import type { MemberContext } from '../../http/context';
import type { Audience } from '../live';
import { departments, roles } from './tables';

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
