import { EVERYONE } from '@office/core/audiences';
import { isEmpty } from '@office/core/common';
import type {
  Me,
  Newcomer,
  NewOrganization,
  Organization,
  OrganizationEdit,
  Profile,
} from '@office/core/organization';
import { and, eq } from 'drizzle-orm';

import { prepared, type Slots } from '../../db/prepared';
import { onlyRow } from '../../db/sql';
import type {
  AccountContext,
  Caller,
  MemberContext,
  MemberRequestContext,
} from '../../http/context';
import { conflict, unauthenticated } from '../../http/refusal';
import { freshChanges, idTaken, nextVersion } from '../../http/writes';
import { publish } from '../live';
import { deleteNoticesAbout } from '../notices';
import { logChanges } from './changeLog';
import { callerFields } from './identify';
import { selectReceivedInvitations } from './invitations';
import { lockAccount } from './lock';
import { foldedNames, getMember } from './members';
import { isActive, requirePermission } from './policy';
import { recountRoles } from './recountRoles';
import { createStartingRoles } from './roles';
import { members, organizations } from './tables';

export const organizationFields = {
  id: organizations.id,
  name: organizations.name,
  createdAt: organizations.createdAt,
  showsFirstSteps: organizations.showsFirstSteps,
  version: organizations.version,
};

export const selectOrganizationOf = prepared((db, account: Slots<{ id: string }>) =>
  db
    .select(organizationFields)
    .from(members)
    .innerJoin(organizations, eq(organizations.id, members.orgId))
    .where(and(eq(members.userId, account.id), isActive)),
);

/** The organization that the account belongs to, which then holds until the transaction ends. */
export async function lockMembership({
  db,
  account,
}: AccountContext): Promise<Organization | undefined> {
  if (!(await lockAccount(db, account.id))) throw unauthenticated();
  const [current] = await selectOrganizationOf(db, account);
  return current;
}

/** A member who asks for their own organization again is retrying, and is given it. */
export function answerRetry(current: Organization, wantedId: string | undefined): Organization {
  if (current.id !== wantedId) {
    throw conflict('already_member', 'You already belong to an organization.');
  }
  return current;
}

type Place = Pick<Caller, 'orgId' | 'roleId'> & Partial<Pick<Caller, 'departmentId'>>;

/**
 * Gives the context in which the rest of the request acts as the new member. Somebody who left
 * this organization is the same member again.
 */
export async function addMember(
  { db, now, account }: AccountContext,
  newcomer: Newcomer & Place & Partial<Profile>,
): Promise<MemberContext> {
  const [former] = await db
    .select()
    .from(members)
    .where(and(eq(members.userId, account.id), eq(members.orgId, newcomer.orgId)));
  if (former && !former.hasLeft) {
    throw conflict(
      'removed',
      'You were removed from this organization. Ask an administrator to reinstate you.',
    );
  }
  const row = { ...newcomer, ...foldedNames({ ...former, ...newcomer }), joinedAt: now };
  const member = await db
    .insert(members)
    .values({ ...row, id: former?.id, userId: account.id })
    .onConflictDoUpdate({
      target: members.id,
      set: {
        ...row,
        status: 'active',
        removedAt: null,
        hasLeft: false,
        version: nextVersion(members),
      },
    })
    .returning(callerFields)
    .then(onlyRow);
  await recountRoles(db, member.orgId);
  const context = { db, now, caller: { ...member, permissions: [] } };
  publish(context, EVERYONE, { kind: 'member', id: member.memberId });
  if (former) {
    await deleteNoticesAbout(db, 'member', [former.id]);
    publish(context, EVERYONE, { kind: 'organization', id: member.orgId });
  }
  return context;
}

export async function getMe(context: AccountContext): Promise<Me> {
  const { db, now, account, caller } = context;
  const [invitations, member, [organization = null]] = await Promise.all([
    selectReceivedInvitations(db, { email: account.email, now }),
    caller && getMember({ ...context, caller }, caller.memberId),
    caller ? selectOrganizationOf(db, account) : [],
  ]);
  // Removed since the request began, which has ended the session too.
  if (caller && !organization) throw unauthenticated();
  return { account, member, organization, permissions: caller?.permissions ?? [], invitations };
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
    .values({ id: input.id, name: input.name, createdAt: now, showsFirstSteps: true })
    .onConflictDoNothing()
    .returning(organizationFields);
  if (!organization) throw idTaken();
  const { id, name } = organization;
  const { displayName, timeZone } = input;
  const roleId = await createStartingRoles(db, id);
  const asFounder = await addMember(context, { orgId: id, roleId, displayName, timeZone });
  await logChanges(asFounder, { kind: 'organization_created', name });
  return organization;
}

export async function editOrganization(
  context: MemberRequestContext,
  edit: OrganizationEdit,
): Promise<Organization> {
  const { db, account, caller } = context;
  const { orgId } = caller;
  requirePermission(caller, 'manage_org');
  const stored = onlyRow(await selectOrganizationOf(db, account));
  const changes = freshChanges(stored, edit);
  if (isEmpty(changes)) return stored;

  const version = stored.version + 1;
  await db
    .update(organizations)
    .set({ ...changes, version })
    .where(eq(organizations.id, orgId));
  if (changes.name) {
    await logChanges(context, {
      kind: 'organization_renamed',
      from: stored.name,
      to: changes.name,
    });
  }
  publish(context, EVERYONE, { kind: 'organization', id: orgId });
  return { ...stored, ...changes, version };
}
