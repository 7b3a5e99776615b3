import { EVERYONE } from '@office/core/audiences';
import type { Page } from '@office/core/common';
import type { FormerMember, MemberDetail, MemberSearch } from '@office/core/organization';
import { and, eq, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { holdsEveryWord } from '../../db/sql';
import type { MemberContext } from '../../http/context';
import { toPage } from '../../http/paging';
import { conflict, found } from '../../http/refusal';
import { nextVersion } from '../../http/writes';
import { accounts } from '../auth';
import { publish } from '../live';
import { logChanges } from './changeLog';
import { lockAccount } from './lock';
import { byName, getMember, nameKey } from './members';
import { isActive, requirePermission } from './policy';
import { recountRoles } from './recountRoles';
import { roleForJoiners } from './roles';
import { changeLog, members } from './tables';

const elsewhere = alias(members, 'elsewhere');
/** An address that they took in another organization is none of this one's business. */
const changedAddressElsewhere = sql`exists (
  select from ${members} as ${elsewhere} join ${changeLog}
    on ${changeLog.orgId} = ${elsewhere.orgId} and ${changeLog.memberId} = ${elsewhere.id}
  where ${elsewhere.userId} = ${members.userId} and ${elsewhere.id} <> ${members.id}
    and ${changeLog.at} >= ${members.removedAt} and ${changeLog.change} ->> 'kind' = 'email_changed')`;

/** The one place where a former member's address is still sent. */
export async function listFormerMembers(
  { db, caller }: MemberContext,
  { q, cursor, limit }: MemberSearch,
): Promise<Page<FormerMember>> {
  requirePermission(caller, 'manage_org');
  const rows = await db
    .select({
      id: members.id,
      displayName: members.displayName,
      email: sql<string>`case when ${changedAddressElsewhere} then '' else ${accounts.email} end`,
      removedAt: members.removedAt,
      hasLeft: members.hasLeft,
    })
    .from(members)
    .innerJoin(accounts, eq(accounts.id, members.userId))
    .where(
      and(
        eq(members.orgId, caller.orgId),
        eq(members.status, 'removed'),
        holdsEveryWord(members.searchText, q),
        byName.after(cursor),
      ),
    )
    .orderBy(...byName.order)
    .limit(limit + 1);
  return toPage(rows, limit, nameKey);
}

export async function reinstateMember(context: MemberContext, id: string): Promise<MemberDetail> {
  const { db, caller } = context;
  const { orgId } = caller;
  const { status, userId, hasLeft } = await db
    .select({ status: members.status, userId: members.userId, hasLeft: members.hasLeft })
    .from(members)
    .where(and(eq(members.id, id), eq(members.orgId, orgId)))
    .then(found);
  requirePermission(caller, 'manage_org');
  if (status === 'active') return getMember(context, id);

  if (!userId || !(await lockAccount(db, userId))) {
    throw conflict('account_deleted', 'This person has deleted their account. Invite them again.');
  }
  if (hasLeft) throw conflict('left', 'This person left of their own accord. Invite them again.');
  if ((await db.$count(members, and(eq(members.userId, userId), isActive))) > 0) {
    throw conflict(
      'joined_elsewhere',
      'This person has joined another organization, so they can’t be reinstated.',
    );
  }
  const role = await roleForJoiners(db, orgId);
  await db
    .update(members)
    .set({ status: 'active', removedAt: null, roleId: role.id, version: nextVersion(members) })
    .where(eq(members.id, id));
  await recountRoles(db, orgId);
  await logChanges(context, { kind: 'member_reinstated', memberId: id });
  publish(context, EVERYONE, { kind: 'organization', id: orgId });
  return getMember(context, id);
}
