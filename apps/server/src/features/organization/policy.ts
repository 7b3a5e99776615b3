import type { MemberDetail, Permission } from '@office/core/organization';
import { arrayContains, eq, sql, type SQL } from 'drizzle-orm';

import type { Bound } from '../../db/prepared';
import type { Caller, Viewer } from '../../http/context';
import { forbidden } from '../../http/refusal';
import { members, roles } from './tables';

type InOrganization = Bound<Pick<Viewer, 'orgId'>>;

// A literal, so that the partial indexes serve prepared statements too.
export const isActive = sql`${members.status} = 'active'`;

export function activeColleague({ orgId }: InOrganization): SQL {
  return sql`(${members.orgId} = ${orgId} and ${isActive})`;
}

export function activeAdministrator({ orgId }: InOrganization): SQL {
  return sql`(${isActive} and ${members.roleId} = any(array(
    select ${roles.id} from ${roles}
    where ${eq(roles.orgId, orgId)} and ${arrayContains(roles.permissions, ['manage_org'])})))`;
}

export function holds(caller: Caller, permission: Permission): boolean {
  return caller.permissions.includes(permission);
}

export function requirePermission(caller: Caller, permission: Permission): void {
  if (!holds(caller, permission)) throw forbidden();
}

export function abilitiesOn(memberId: string, caller: Caller): MemberDetail['can'] {
  return { editProfile: memberId === caller.memberId, manage: holds(caller, 'manage_org') };
}
