import { randomUUID } from 'node:crypto';

import { searchForm } from '@office/core/common';
import {
  nameFromAddress,
  type Invitation,
  type NewInvitation,
  type Profile,
  type Role,
} from '@office/core/organization';
import { and, eq, ne, sql } from 'drizzle-orm';

import type { MemberRequestContext } from '../../http/context';
import { conflictAt, invalid } from '../../http/refusal';
import { assertRetry } from '../../http/writes';
import { accounts, canonicalAddress, isAllowedAddress } from '../auth';
import { logChanges } from './changeLog';
import { assertDepartments } from './departments';
import { queueInvitationMail } from './invitationMail';
import { deleteInvitations, getInvitation, publishInvitations, sendingBy } from './invitations';
import { storeInvitations } from './pendingInvitations';
import { openInvitation, requirePermission } from './policy';
import { chosenRole } from './roles';
import { invitations, members } from './tables';

export interface Invitee extends Profile {
  id?: string;
  email: string;
  departmentId: string | null;
  role: Role | undefined;
}

/** Why an address gets no invitation. */
export const OBSTACLES = {
  already_member: 'This person is already a member.',
  already_invited: 'This address is already invited.',
  removed: 'This person was removed. Reinstate them under Former members.',
  domain: 'This server does not accept addresses of that domain.',
};
type Obstacle = keyof typeof OBSTACLES;

export function invitationSearchText(
  invitee: Pick<Invitee, 'email' | 'displayName' | 'secondName'>,
): string {
  return searchForm([invitee.email, invitee.displayName, invitee.secondName].join('\n'));
}

/** Gives a function that knows only the caller's organization, so it tells of no other account. */
export async function readObstacles({
  db,
  now,
  config,
  caller: { orgId },
}: MemberRequestContext): Promise<(email: string) => Obstacle | undefined> {
  const [invited, known] = await Promise.all([
    db
      .select({ email: invitations.email })
      .from(invitations)
      .where(and(eq(invitations.orgId, orgId), openInvitation(now))),
    db
      .select({ email: accounts.email, status: members.status })
      .from(members)
      .innerJoin(accounts, eq(accounts.id, members.userId))
      .where(and(eq(members.orgId, orgId), ne(members.hasLeft, true))),
  ]);
  const obstacles = new Map<string, Obstacle>(
    invited.map(({ email }) => [email, 'already_invited']),
  );
  for (const { email, status } of known) {
    obstacles.set(canonicalAddress(email), status === 'active' ? 'already_member' : 'removed');
  }
  return (email) =>
    obstacles.get(email) ?? (isAllowedAddress(config, email) ? undefined : 'domain');
}

/** For addresses without an obstacle. An expired or held invitation gives way to the new one. */
export async function invitePeople(
  context: MemberRequestContext,
  invitees: Invitee[],
): Promise<void> {
  if (invitees.length === 0) return;
  const emails = sql.param(invitees.map(({ email }) => email));
  await deleteInvitations(context, sql`${invitations.email} = any(${emails}::text[])`);
  await storeInvitations(
    context,
    invitees.map((invitee) => ({
      ...invitee,
      // The embedded database is slow to make ids.
      id: invitee.id ?? randomUUID(),
      ...sendingBy(context),
      orgId: context.caller.orgId,
      // Left open, so that they become no administrator should that role come to be one.
      roleId: invitee.role?.forJoiners === false ? invitee.role.id : null,
      searchText: invitationSearchText(invitee),
    })),
  );
  await logChanges(context, { kind: 'people_invited', count: invitees.length });
  await queueInvitationMail(context);
  await publishInvitations(context);
}

export async function createInvitation(
  context: MemberRequestContext,
  { id = randomUUID(), departmentId = null, roleId, displayName, ...input }: NewInvitation,
): Promise<Invitation> {
  const { db, caller } = context;
  requirePermission(caller, 'manage_org');
  const email = canonicalAddress(input.email);
  if ((await db.$count(invitations, eq(invitations.id, id))) > 0) {
    await assertRetry(db, invitations, id, eq(invitations.senderId, caller.memberId));
    return getInvitation(context, id);
  }
  if (departmentId) await assertDepartments(context, [departmentId], 'departmentId');
  const role = roleId ? await chosenRole(context, roleId, 'roleId') : undefined;
  const obstacle = (await readObstacles(context))(email);
  if (obstacle) {
    const message = OBSTACLES[obstacle];
    throw obstacle === 'domain'
      ? invalid({ email: message })
      : conflictAt('email', obstacle, message);
  }

  const blank = { secondName: '', title: '', office: '', workPhone: null };
  await invitePeople(context, [
    {
      ...blank,
      ...input,
      id,
      email,
      displayName: displayName ?? nameFromAddress(email),
      departmentId,
      role,
    },
  ]);
  return getInvitation(context, id);
}
