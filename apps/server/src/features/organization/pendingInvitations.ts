import { and, eq, sql } from 'drizzle-orm';

import type { Db } from '../../db/database';
import { insertRows } from '../../db/insertRows';
import { doingPendingParts } from '../../db/shortTransactions';
import type { MemberContext } from '../../http/context';
import type { Job } from '../../services';
import { publishToMembers } from '../live';
import { administratorIds } from './administrators';
import { departments, invitations, pendingInvitations, roles } from './tables';

export const INVITED_AT_ONCE = 1000;

type Part = typeof pendingInvitations.$inferSelect;

/** On the embedded database a long list would hold up everyone else, so most of it is left pending. */
export async function storeInvitations(
  { db, caller: { orgId }, isEmbedded, beforeReplying }: MemberContext,
  rows: Part['rows'],
): Promise<void> {
  const most = isEmbedded ? INVITED_AT_ONCE : rows.length;
  await insertRows(db, invitations, rows.slice(0, most));
  for (let first = most; first < rows.length; first += most) {
    await db.insert(pendingInvitations).values({ orgId, rows: rows.slice(first, first + most) });
    beforeReplying?.(storePendingInvitations);
  }
}

/** Meanwhile an address may have been invited, or a department or a role deleted. */
async function storePart(db: Db, { orgId, rows }: Part): Promise<void> {
  const emails = sql.param(rows.map(({ email }) => email));
  const [invited, remaining] = await Promise.all([
    db
      .select({ email: invitations.email })
      .from(invitations)
      .where(and(eq(invitations.orgId, orgId), sql`${invitations.email} = any(${emails}::text[])`)),
    db
      .select({ id: departments.id })
      .from(departments)
      .where(eq(departments.orgId, orgId))
      .unionAll(db.select({ id: roles.id }).from(roles).where(eq(roles.orgId, orgId))),
  ]);
  const taken = new Set(invited.map(({ email }) => email));
  const ids = new Set(remaining.map(({ id }) => id));
  const unlessDeleted = (id?: string | null): string | null => (id && ids.has(id) ? id : null);

  await insertRows(
    db,
    invitations,
    rows
      .filter(({ email }) => !taken.has(email))
      .map((row) => ({
        ...row,
        departmentId: unlessDeleted(row.departmentId),
        roleId: unlessDeleted(row.roleId),
      })),
  );
  publishToMembers(db, await administratorIds(db, { orgId }), { kind: 'invite', id: orgId });
}

export const storePendingInvitations: Job = doingPendingParts(pendingInvitations, storePart);
