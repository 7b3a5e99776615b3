import { DAY, fold, HOUR, shiftInstant } from '@office/core/common';
import {
  INVITE_CODE_LENGTH,
  type Invite,
  type JoinRequest,
  type Me,
  type Newcomer,
  type NewOrganization,
  type Organization,
} from '@office/core/organization';
import { and, eq, gt } from 'drizzle-orm';

import { onlyRow } from '../../db/sql';
import type { AccountContext, MemberContext } from '../../http/context';
import { conflict, invalid, type Refusal } from '../../http/refusal';
import { randomCode } from '../../secrets';
import { accounts, assertUnderLimit, countAttempt, type AttemptLimit } from '../auth';
import { publish } from '../live';
import { organizationLock } from './lock';
import { getMember } from './members';
import { isActive, requirePermission } from './policy';
import { createStartingRoles, roleForJoiners } from './roles';
import { members, organizations } from './tables';

// No 0, O, 1, I or L: people copy these codes by eye.
const INVITE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
const INVITE_MS = 14 * DAY;
const WRONG_INVITES: AttemptLimit = {
  name: 'wrong invites',
  most: 10,
  windowMs: HOUR,
  message: 'Too many wrong invite codes. Try again in an hour.',
};

const organizationFields = {
  id: organizations.id,
  name: organizations.name,
  createdAt: organizations.createdAt,
};

async function currentOrganization({ db, account }: AccountContext): Promise<Organization | null> {
  const [organization] = await db
    .select(organizationFields)
    .from(members)
    .innerJoin(organizations, eq(organizations.id, members.orgId))
    .where(and(eq(members.userId, account.id), isActive));
  return organization ?? null;
}

/** Locks the account, so that of two tries at once the second sees what the first did. */
async function lockMembership(context: AccountContext): Promise<Organization | null> {
  await context.db
    .select()
    .from(accounts)
    .where(eq(accounts.id, context.account.id))
    .for('no key update');
  return currentOrganization(context);
}

/** A member who asks for their own organization again is retrying, and is given it. */
function answerRetry(current: Organization, wantedId: string | undefined): Organization {
  if (current.id !== wantedId)
    throw conflict('already_member', 'You already belong to an organization.');
  return current;
}

async function enrol(
  { db, now, account }: AccountContext,
  orgId: string,
  roleId: string,
  { displayName, timeZone }: Newcomer,
): Promise<void> {
  const { id } = await db
    .insert(members)
    .values({
      orgId,
      roleId,
      userId: account.id,
      displayName,
      sortName: fold(displayName),
      searchText: fold(displayName),
      timeZone,
      joinedAt: now,
    })
    .returning({ id: members.id })
    .then(onlyRow);
  await publish(db, { orgId }, { kind: 'member', id });
}

export async function getMe(context: AccountContext): Promise<Me> {
  const { account, caller } = context;
  return {
    account,
    member: caller && (await getMember({ ...context, caller }, caller.memberId)),
    organization: caller && (await currentOrganization(context)),
    permissions: caller?.permissions ?? [],
  };
}

export async function foundOrganization(
  context: AccountContext,
  input: NewOrganization,
): Promise<Organization> {
  const { db, now } = context;
  const current = await lockMembership(context);
  if (current) return answerRetry(current, input.id);

  const [organization] = await db
    .insert(organizations)
    .values({ id: input.id, name: input.name, createdAt: now })
    .onConflictDoNothing()
    .returning(organizationFields);
  if (!organization) throw conflict('id_taken', 'This id belongs to something else.');
  await enrol(context, organization.id, await createStartingRoles(db, organization.id), input);
  return organization;
}

export async function joinOrganization(
  context: AccountContext,
  input: JoinRequest,
): Promise<Organization | Refusal> {
  const { db, now, account } = context;
  await assertUnderLimit(context, WRONG_INVITES, account.id);
  const current = await lockMembership(context);
  const isInviting = and(
    eq(organizations.inviteCode, input.inviteCode),
    gt(organizations.inviteExpiresAt, now),
  );
  // Locked before the code is read for good: a removal may be replacing it.
  if (!current) {
    await db
      .select({ held: organizationLock('exclusive', organizations.id) })
      .from(organizations)
      .where(isInviting);
  }
  const [organization] = await db.select(organizationFields).from(organizations).where(isInviting);
  if (!organization) {
    await countAttempt(context, WRONG_INVITES, account.id);
    return invalid({
      inviteCode: 'This code is wrong or has expired. Ask an administrator for a new one.',
    });
  }
  if (current) return answerRetry(current, organization.id);

  if (
    await db.$count(
      members,
      and(eq(members.userId, account.id), eq(members.orgId, organization.id)),
    )
  ) {
    throw conflict(
      'removed',
      'You were removed from this organization. Ask an administrator to reinstate you.',
    );
  }
  await enrol(context, organization.id, await roleForJoiners(db, organization.id), input);
  return organization;
}

export async function createInvite({ db, now, caller }: MemberContext): Promise<Invite> {
  requirePermission(caller, 'manage_org');
  const inviteCode = randomCode(INVITE_ALPHABET, INVITE_CODE_LENGTH);
  const expiresAt = shiftInstant(now, INVITE_MS);
  await db
    .update(organizations)
    .set({ inviteCode, inviteExpiresAt: expiresAt })
    .where(eq(organizations.id, caller.orgId));
  return { inviteCode, expiresAt };
}
