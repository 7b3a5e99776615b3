import type { Instant } from '@office/core/common';
import {
  INVITATION_DAYS,
  type Invitation,
  type MemberDetail,
  type Permission,
} from '@office/core/organization';
import { arrayContains, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { Bound } from '../../db/prepared';
import { subquery } from '../../db/sql';
import type { Caller, Viewer } from '../../http/context';
import { forbidden } from '../../http/refusal';
import { invitations, members, roles } from './tables';

type InOrganization = Bound<Pick<Viewer, 'orgId'>>;

// A literal, so that the partial indexes serve prepared statements too.
export const isActive = sql`${members.status} = 'active'`;

export const isAdministering = arrayContains(roles.permissions, ['manage_org']);

export function activeColleague({ orgId }: InOrganization): SQL {
  return sql`(${members.orgId} = ${orgId} and ${isActive})`;
}

export function activeAdministrator({ orgId }: InOrganization): SQL {
  return sql`(${isActive} and ${members.roleId} = any(array(
    select ${roles.id} from ${roles}
    where ${eq(roles.orgId, orgId)} and ${isAdministering})))`;
}

/** An invitation is its sender's word, so it counts only while they are an administrator. */
export const senderAdministers = sql`exists (
  select from ${members} join ${roles} on ${roles.id} = ${members.roleId}
  where ${members.id} = ${invitations.senderId} and ${isActive} and ${isAdministering})`;

function unexpiredAt(now: Instant | SQLWrapper): SQL {
  const life = sql.raw(`interval '${INVITATION_DAYS * 24} hours'`);
  return sql`${invitations.sentAt} > ${now}::timestamptz - ${life}`;
}

export function openInvitation(now: Instant | SQLWrapper): SQL {
  return sql`(${unexpiredAt(now)} and ${senderAdministers})`;
}

export function invitationState(now: Instant): SQL<Invitation['state']> {
  return subquery(sql`select case when not ${unexpiredAt(now)} then 'expired'
    when ${senderAdministers} then 'open' else 'held' end`);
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
