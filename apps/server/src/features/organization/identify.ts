import type { Instant } from '@office/core/common';
import type { Permission } from '@office/core/organization';
import { and, eq, gt, sql } from 'drizzle-orm';

import type { Db } from '../../db/database';
import { prepared, type Slots } from '../../db/prepared';
import type { Identify, OrganizationLock } from '../../http/context';
import { accounts, assertNotRemoved, extendSession, isDueForExtension, sessions } from '../auth';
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
      isDue: isDueForExtension(now),
      account: { id: accounts.id, email: accounts.email },
      member: callerFields,
      granted: sql<
        Permission[] | null
      >`to_json(${roles.permissions} || ${departments.permissions})`,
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

  const { account, member, granted, isDue } = session;
  if (isDue) await extendSession(context, id);
  const permissions = [...new Set(granted)];
  return { account, sessionId: id, caller: member && { ...member, permissions } };
};
