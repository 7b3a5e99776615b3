import { and, eq } from 'drizzle-orm';

import type { Db } from '../../db/database';
import { countOf } from '../../db/sql';
import { isActive } from './policy';
import { members, roles } from './tables';

/** Call it, under the organization's exclusive lock, once members have come, gone or changed role. */
export async function recountRoles(db: Db, orgId: string): Promise<void> {
  await db
    .update(roles)
    .set({ memberCount: countOf(members, and(eq(members.roleId, roles.id), isActive)) })
    .where(eq(roles.orgId, orgId));
}
