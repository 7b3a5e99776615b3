import { randomUUID } from 'node:crypto';

import type { Page } from '@office/core/common';
import { Permission, type NewRole, type Role } from '@office/core/organization';
import { and, arrayContains, eq } from 'drizzle-orm';

import type { Db } from '../../db/database';
import { countOf, onlyRow } from '../../db/sql';
import type { MemberContext } from '../../http/context';
import { wholePage } from '../../http/paging';
import { conflict } from '../../http/refusal';
import { activeColleague, isActive } from './policy';
import { members, roles } from './tables';

const JOINER_ROLE: NewRole = { name: 'Member', permissions: [] };

const roleFields = {
  id: roles.id,
  name: roles.name,
  permissions: roles.permissions,
  memberCount: countOf(members, and(eq(members.roleId, roles.id), isActive)),
};

/** Returns the id of the Administrator role. */
export async function createStartingRoles(db: Db, orgId: string): Promise<string> {
  const id = randomUUID();
  const starting: NewRole[] = [
    { id, name: 'Administrator', permissions: Permission.options },
    { name: 'Team lead', permissions: ['create_board'] },
    { name: 'Organizer', permissions: ['organize_activity'] },
    { name: 'Editor', permissions: ['publish_article'] },
    JOINER_ROLE,
  ];
  await db.insert(roles).values(starting.map((role) => ({ ...role, orgId })));
  return id;
}

export async function roleForJoiners(db: Db, orgId: string): Promise<string> {
  const role = await db
    .select({ id: roles.id })
    .from(roles)
    .where(and(eq(roles.orgId, orgId), eq(roles.name, JOINER_ROLE.name)))
    .then(onlyRow);
  return role.id;
}

/** Called after a change and under the exclusive lock, so that the refusal undoes the change. */
export async function assertAdministratorRemains({ db, caller }: MemberContext): Promise<void> {
  const [administrator] = await db
    .select({ id: members.id })
    .from(members)
    .innerJoin(roles, eq(roles.id, members.roleId))
    .where(and(activeColleague(caller), arrayContains(roles.permissions, ['manage_org'])))
    .limit(1);
  if (!administrator) {
    throw conflict(
      'last_administrator',
      'This would leave nobody to manage the organization. Make someone else an administrator first.',
    );
  }
}

export function listRoles({ db, caller }: MemberContext): Promise<Page<Role>> {
  return db
    .select(roleFields)
    .from(roles)
    .where(eq(roles.orgId, caller.orgId))
    .orderBy(roles.name)
    .then(wholePage);
}
