import { HOUR } from '@office/core/common';
import type { Inviter, JoinRequest, Organization } from '@office/core/organization';
import { and, eq, gt, type SQL } from 'drizzle-orm';

import type { AccountContext } from '../../http/context';
import { invalid, Refusal } from '../../http/refusal';
import { assertUnderLimit, countAttempt, type AttemptLimit } from '../auth';
import { notifyAdministrators } from './administrators';
import { logChanges } from './changeLog';
import { organizationLock } from './lock';
import {
  answerRetry,
  enrol,
  lockMembership,
  organizationFields,
  selectOrganizationOf,
} from './membership';
import { roleForJoiners } from './roles';
import { organizations } from './tables';

const WRONG_INVITES: AttemptLimit = {
  name: 'wrong invites',
  most: 10,
  windowMs: HOUR,
  message: 'Too many wrong invite codes. Try again in an hour.',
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

export async function joinOrganization(
  context: AccountContext,
  { inviteCode, ...newcomer }: JoinRequest,
): Promise<Organization | Refusal> {
  const organization = await organizationWithCode(context, inviteCode);
  if (organization instanceof Refusal) return organization;
  const current = await lockMembership(context);
  if (current) return answerRetry(current, organization.id);

  const role = await roleForJoiners(context.db, organization.id);
  const asJoiner = await enrol(context, {
    ...newcomer,
    orgId: organization.id,
    roleId: role.id,
    departmentId: null,
  });
  await logChanges(asJoiner, { kind: 'member_joined', memberId: asJoiner.caller.memberId });
  await notifyAdministrators(asJoiner, 'member_joined');
  return organization;
}
