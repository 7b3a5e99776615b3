import type { Instant } from '@office/core/common';
import { and, eq, gt } from 'drizzle-orm';

import type { Db } from '../../db/database';
import { prepared, type Slots } from '../../db/prepared';
import type { Identify, OrganizationLock } from '../../http/context';
import { accounts, assertNotRemoved, extendSession, sessions } from '../auth';
import { organizationLock } from './lock';
import { isActive } from './policy';
import { departments, members, roles } from './tables';

export const callerFields = {
  memberId: members.id,
  orgId: members.orgId,
  departmentId: members.departmentId,
  roleId: members.roleId,
  timeZone: members.timeZone,
};

const sessionsMember = and(eq(members.userId, sessions.accountId), isActive);

function lockBySession(
  mode: OrganizationLock,
): (db: Db, values: { id: string }) => Promise<unknown> {
  return prepared((db, { id }: Slots<{ id: string }>) =>
    db
      .select({ held: organizationLock(mode, members.orgId) })
      .from(sessions)
      .innerJoin(members, sessionsMember)
      .where(eq(sessions.id, id)),
  );
}
const takeLock = { shared: lockBySession('shared'), exclusive: lockBySession('exclusive') };

const selectSession = prepared((db, { id, now }: Slots<{ id: string; now: Instant }>) =>
  db
    .select({
      expiresAt: sessions.expiresAt,
      account: { id: accounts.id, email: accounts.email },
      member: callerFields,
      fromRole: roles.permissions,
      fromDepartment: departments.permissions,
    })
    .from(sessions)
    .innerJoin(accounts, eq(accounts.id, sessions.accountId))
    .leftJoin(members, sessionsMember)
    .leftJoin(roles, eq(roles.id, members.roleId))
    .leftJoin(departments, eq(departments.id, members.departmentId))
    .where(and(eq(sessions.id, id), gt(sessions.expiresAt, now))),
);

export const identify: Identify = async (context, id, lock) => {
  const { db, now } = context;
  // Two statements, in this order: permissions read before the lock was held could be stale.
  const [, [session]] = await Promise.all([
    lock && takeLock[lock](db, { id }),
    selectSession(db, { id, now }),
  ]);
  if (!session) {
    await assertNotRemoved(db, id);
    return null;
  }

  const { account, member, fromRole, fromDepartment, expiresAt } = session;
  await extendSession(context, id, expiresAt);
  const permissions = [...new Set([...(fromRole ?? []), ...(fromDepartment ?? [])])];
  return { account, sessionId: id, caller: member && { ...member, permissions } };
};
