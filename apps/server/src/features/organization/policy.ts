import type { Permission } from '@office/core/organization';
import { sql, type SQL } from 'drizzle-orm';

import type { Bound } from '../../db/prepared';
import type { Caller, Viewer } from '../../http/context';
import { forbidden } from '../../http/refusal';
import { members } from './tables';

// A literal, so that the partial indexes serve prepared statements too.
export const isActive = sql`${members.status} = 'active'`;

export function activeColleague({ orgId }: Bound<Pick<Viewer, 'orgId'>>): SQL {
  return sql`(${members.orgId} = ${orgId} and ${isActive})`;
}

export function holds(caller: Caller, permission: Permission): boolean {
  return caller.permissions.includes(permission);
}

export function requirePermission(caller: Caller, permission: Permission): void {
  if (!holds(caller, permission)) throw forbidden();
}
