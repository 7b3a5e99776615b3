import { HOUR } from '@office/core/common';
import {
  nameFromAddress,
  type Inviter,
  type JoinRequest,
  type Organization,
} from '@office/core/organization';
import { and, eq, gt, inArray, type SQL } from 'drizzle-orm';

import type { AccountContext } from '../../http/context';
import { invalid, Refusal } from '../../http/refusal';
import { assertAllowedAddress, assertUnderLimit, countAttempt, type AttemptLimit } from '../auth';
import { notifyAdministrators } from './administrators';
import { logChanges } from './changeLog';
import { deleteInvitations } from './invitations';
import { organizationLock } from './lock';
import {
  addMember,
  answerRetry,
  lockMembership,
  organizationFields,
  selectOrganizationOf,
} from './membership';
import { openInvitation } from './policy';
import { roleForJoiners } from './roles';
import { invitations, organizations, roles } from './tables';

const WRONG_INVITES: AttemptLimit = {
  name: 'wrong invites',
  most: 10,
  windowMs: HOUR,
  message: 'Too many wrong invite codes. Try again in an hour.',
};

const invitedProfile = {
  displayName: invitations.displayName,
  secondName: invitations.secondName,
  title: invitations.title,
  office: invitations.office,
  workPhone: invitations.workPhone,
  departmentId: invitations.departmentId,
};

/** Locked before `isInviting` is read for good, since an administrator may be taking that back. */
async function lockInviting(
  { db, account }: AccountContext,
  isInviting: SQL | undefined,
): Promise<Organization | undefined> {
  const [current] = await selectOrganizationOf(db, account);
  // A member joins nothing, and already holds a lock with which this one could deadlock.
  if (!current) {
    await db
      .select({ held: organizationLock('exclusive', organizations.id) })
      .from(organizations)
      .where(isInviting);
  }
  const [organization] = await db.select(organizationFields).from(organizations).where(isInviting);
  return organization;
}

/** A wrong code counts against the account. */
async function organizationWithCode(
  context: AccountContext,
  code: string,
): Promise<Organization | Refusal> {
  const { now, account } = context;
  await assertUnderLimit(context, WRONG_INVITES, account.id);
  const organization = await lockInviting(
    context,
    and(eq(organizations.inviteCode, code), gt(organizations.inviteExpiresAt, now)),
  );
  if (organization) return organization;
  await countAttempt(context, WRONG_INVITES, account.id);
  return invalid({
    inviteCode: 'This code is wrong or has expired. Ask an administrator for a new one.',
  });
}

export async function checkInviteCode(
  context: AccountContext,
  code: string,
): Promise<Inviter | Refusal> {
  const inviter = await organizationWithCode(context, code);
  return inviter instanceof Refusal ? inviter : { id: inviter.id, name: inviter.name };
}

function invitationTo({ now, account }: AccountContext, which: SQL): SQL | undefined {
  return and(which, eq(invitations.email, account.email), openInvitation(now));
}

async function organizationWithInvitation(
  context: AccountContext,
  id: string,
): Promise<Organization> {
  const { db, config, account } = context;
  assertAllowedAddress(config, account.email);
  const inviter = db
    .select({ id: invitations.orgId })
    .from(invitations)
    .where(invitationTo(context, eq(invitations.id, id)));
  const organization = await lockInviting(context, inArray(organizations.id, inviter));
  if (organization) return organization;
  throw invalid({
    invitationId: 'This invitation is no longer open. Ask an administrator for a new one.',
  });
}

/** Whoever has an open invitation gets the place that it holds, also when they come with a code. */
export async function joinOrganization(
  context: AccountContext,
  { invitationId, inviteCode = '', displayName, timeZone }: JoinRequest,
): Promise<Organization | Refusal> {
  const { db, account } = context;
  const organization = invitationId
    ? await organizationWithInvitation(context, invitationId)
    : await organizationWithCode(context, inviteCode);
  if (organization instanceof Refusal) return organization;
  const current = await lockMembership(context);
  if (current) return answerRetry(current, organization.id);

  const orgId = organization.id;
  const [invited] = await db
    .select({
      profile: invitedProfile,
      senderId: invitations.senderId,
      role: { id: roles.id, name: roles.name },
    })
    .from(invitations)
    .leftJoin(roles, eq(roles.id, invitations.roleId))
    .where(invitationTo(context, eq(invitations.orgId, orgId)));
  const role = invited?.role ?? (await roleForJoiners(db, orgId));
  const asJoiner = await addMember(context, {
    departmentId: null,
    ...invited?.profile,
    displayName: displayName ?? invited?.profile.displayName ?? nameFromAddress(account.email),
    timeZone,
    orgId,
    roleId: role.id,
  });
  await deleteInvitations(asJoiner, eq(invitations.email, account.email));

  const { memberId, departmentId } = asJoiner.caller;
  await logChanges(
    asJoiner,
    invited
      ? { kind: 'invitation_accepted', memberId, actorId: invited.senderId, name: role.name }
      : { kind: 'member_joined', memberId },
  );
  // The notice asks for a place to be given, and a whole company's would bury the inbox.
  if (!departmentId) await notifyAdministrators(asJoiner, 'member_joined');
  return organization;
}
