import { EVERYONE } from '@office/core/audiences';
import { HOUR } from '@office/core/common';
import type {
  JoinRequest,
  Me,
  Newcomer,
  NewOrganization,
  Organization,
  OrganizationEdit,
} from '@office/core/organization';
import { and, eq, gt } from 'drizzle-orm';

import { prepared, type Slots } from '../../db/prepared';
import { onlyRow } from '../../db/sql';
import type { AccountContext, MemberContext } from '../../http/context';
import { conflict, invalid, unauthenticated, type Refusal } from '../../http/refusal';
import { freshChanges } from '../../http/writes';
import { idTaken } from '../../http/writes';
import { assertUnderLimit, countAttempt, type AttemptLimit } from '../auth';
import { publish } from '../live';
import { notify } from '../notices';
import { logChanges } from './changeLog';
import { callerFields } from './identify';
import { lockAccount, organizationLock } from './lock';
import { foldedNames, getMember } from './members';
import { activeAdministrator, isActive, requirePermission } from './policy';
import { createStartingRoles, roleForJoiners } from './roles';
import { members, organizations } from './tables';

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
  version: organizations.version,
};

const selectOrganizationOf = prepared((db, account: Slots<{ id: string }>) =>
  db
    .select(organizationFields)
    .from(members)
    .innerJoin(organizations, eq(organizations.id, members.orgId))
    .where(and(eq(members.userId, account.id), isActive)),
);

/** The organization that the account belongs to, which then holds until the transaction ends. */
async function lockMembership({ db, account }: AccountContext): Promise<Organization | undefined> {
  if (!(await lockAccount(db, account.id))) throw unauthenticated();
  const [current] = await selectOrganizationOf(db, account);
  return current;
}

/** A member who asks for their own organization again is retrying, and is given it. */
function answerRetry(current: Organization, wantedId: string | undefined): Organization {
  if (current.id !== wantedId) {
    throw conflict('already_member', 'You already belong to an organization.');
  }
  return current;
}

/** Gives the context in which the rest of the request acts as the new member. */
async function enrol(
  { db, now, account }: AccountContext,
  orgId: string,
  roleId: string,
  { displayName, timeZone }: Newcomer,
): Promise<MemberContext> {
  const member = await db
    .insert(members)
    .values({
      orgId,
      roleId,
      userId: account.id,
      displayName,
      ...foldedNames(displayName),
      timeZone,
      joinedAt: now,
    })
    .returning(callerFields)
    .then(onlyRow);
  return { db, now, caller: { ...member, permissions: [] } };
}

export async function getMe(context: AccountContext): Promise<Me> {
  const { db, account, caller } = context;
  if (!caller) return { account, member: null, organization: null, permissions: [] };
  const [member, [organization]] = await Promise.all([
    getMember({ ...context, caller }, caller.memberId),
    selectOrganizationOf(db, account),
  ]);
  // Removed since the request began, which has ended the session too.
  if (!organization) throw unauthenticated();
  return { account, member, organization, permissions: caller.permissions };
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
  if (!organization) throw idTaken();
  const { id, name } = organization;
  const asFounder = await enrol(context, id, await createStartingRoles(db, id), input);
  await logChanges(asFounder, { kind: 'organization_created', name });
  return organization;
}

export async function renameOrganization(
  context: AccountContext & MemberContext,
  edit: OrganizationEdit,
): Promise<Organization> {
  const { db, account, caller } = context;
  const { orgId } = caller;
  requirePermission(caller, 'manage_org');
  const stored = onlyRow(await selectOrganizationOf(db, account));
  const { name } = freshChanges(stored, edit);
  if (!name) return stored;

  const version = stored.version + 1;
  await db.update(organizations).set({ name, version }).where(eq(organizations.id, orgId));
  await logChanges(context, { kind: 'organization_renamed', from: stored.name, to: name });
  publish(context, EVERYONE, { kind: 'organization', id: orgId });
  return { ...stored, name, version };
}

/** Locked before the code is read for good, since a removal may be replacing it. */
async function lockInviting(
  { db, now, account }: AccountContext,
  code: string,
): Promise<Organization | undefined> {
  const isInviting = and(
    eq(organizations.inviteCode, code),
    gt(organizations.inviteExpiresAt, now),
  );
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

async function announceJoiner(context: MemberContext): Promise<void> {
  const { db, caller } = context;
  const { memberId } = caller;
  const administrators = db
    .select({ id: members.id })
    .from(members)
    .where(activeAdministrator(caller));
  await logChanges(context, { kind: 'member_joined', memberId });
  await notify(context, administrators, {
    kind: 'member_joined',
    subjectKind: 'member',
    subjectId: memberId,
  });
  publish(context, EVERYONE, { kind: 'member', id: memberId });
}

export async function joinOrganization(
  context: AccountContext,
  input: JoinRequest,
): Promise<Organization | Refusal> {
  const { db, account } = context;
  await assertUnderLimit(context, WRONG_INVITES, account.id);
  const organization = await lockInviting(context, input.inviteCode);
  if (!organization) {
    await countAttempt(context, WRONG_INVITES, account.id);
    return invalid({
      inviteCode: 'This code is wrong or has expired. Ask an administrator for a new one.',
    });
  }
  const current = await lockMembership(context);
  if (current) return answerRetry(current, organization.id);

  const wasHere = and(eq(members.userId, account.id), eq(members.orgId, organization.id));
  if ((await db.$count(members, wasHere)) > 0) {
    throw conflict(
      'removed',
      'You were removed from this organization. Ask an administrator to reinstate you.',
    );
  }
  const role = await roleForJoiners(db, organization.id);
  await announceJoiner(await enrol(context, organization.id, role.id, input));
  return organization;
}
