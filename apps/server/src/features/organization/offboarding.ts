import { EVERYONE } from '@office/core/audiences';
import { eq, sql } from 'drizzle-orm';

import { onlyRow } from '../../db/sql';
import type { AccountContext, Caller, MemberContext } from '../../http/context';
import { conflict } from '../../http/refusal';
import { nextVersion } from '../../http/writes';
import { shutOut } from '../auth';
import { publish } from '../live';
import { erasePictures } from '../pictures';
import { logChanges } from './changeLog';
import { callerFields } from './identify';
import { replaceLiveInvite } from './invites';
import { lockAccount, organizationLock } from './lock';
import { foldedNames } from './members';
import { recountRoles } from './recountRoles';
import { departments, members } from './tables';

/** A feature's part when a member leaves. It runs under the organization's exclusive lock. */
export interface OffboardingStep {
  /** How many of the member's things `handOver` would pass on. */
  count?(context: MemberContext, memberId: string): Promise<number>;
  /** Runs once the member is marked as removed. */
  handOver?(context: MemberContext, memberId: string, successorId: string): Promise<void>;
  /** Runs after `handOver` when an account is deleted, and erases what nobody else sees. */
  erase?(context: MemberContext, memberId: string): Promise<void>;
}

/** Takes away a member's access. Their name changes on every screen, so every screen is told. */
export async function endMembership(context: MemberContext, memberId: string): Promise<void> {
  const { db, now, caller } = context;
  const { orgId } = caller;
  const hasLeft = memberId === caller.memberId;
  const { userId } = await db
    .update(members)
    .set({ status: 'removed', removedAt: now, hasLeft })
    .where(eq(members.id, memberId))
    .returning({ userId: members.userId })
    .then(onlyRow);
  if (userId) await shutOut(db, userId, { wasRemoved: !hasLeft });
  await db
    .update(departments)
    .set({ headId: null, version: nextVersion(departments) })
    .where(eq(departments.headId, memberId));
  await recountRoles(db, orgId);
  await replaceLiveInvite(context);
  await logChanges(context, { kind: hasLeft ? 'member_left' : 'member_removed', memberId });
  publish(context, EVERYONE, { kind: 'member', id: memberId });
  publish(context, EVERYONE, { kind: 'organization', id: orgId });
}

/** Who an account is or was in each organization, with those and the account locked. */
export async function lockMemberships({ db, account, caller }: AccountContext): Promise<Caller[]> {
  const isOwn = eq(members.userId, account.id);
  await db
    .select({ held: organizationLock('exclusive', members.orgId) })
    .from(members)
    .where(isOwn);
  await lockAccount(db, account.id);
  const rows = await db
    .select({ member: callerFields, status: members.status })
    .from(members)
    .where(isOwn);
  if (!caller && rows.some(({ status }) => status === 'active')) {
    throw conflict('access_changed', 'You have just joined an organization. Try again.');
  }
  return rows.map(({ member }) => ({ ...member, permissions: [] }));
}

/** Leaves a row that says nothing of the caller, for their content to point at. */
export async function eraseProfile({ db, caller }: MemberContext): Promise<void> {
  await db
    .update(members)
    .set({
      displayName: '',
      secondName: '',
      title: '',
      office: '',
      ...foldedNames({ displayName: '' }),
      workPhone: null,
      photoId: null,
      departmentId: null,
      timeZone: 'UTC',
      workingHours: sql`default`,
    })
    .where(eq(members.id, caller.memberId));
  await erasePictures(db, 'member', [caller.memberId]);
}
