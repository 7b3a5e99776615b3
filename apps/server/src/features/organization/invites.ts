import { DAY, shiftInstant, type Instant } from '@office/core/common';
import { INVITE_CODE_LENGTH, type Invite } from '@office/core/organization';
import { and, eq, gt } from 'drizzle-orm';

import type { MemberContext, MemberRequestContext } from '../../http/context';
import { randomCode } from '../../secrets';
import { logChanges } from './changeLog';
import { publishInvitations } from './invitations';
import { requirePermission } from './policy';
import { organizations } from './tables';

// No 0, O, 1, I or L: people copy these codes by eye.
const INVITE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
const INVITE_MS = 14 * DAY;

interface Code {
  inviteCode: string;
  inviteExpiresAt: Instant;
}

function freshCode(now: Instant): Code {
  return {
    inviteCode: randomCode(INVITE_ALPHABET, INVITE_CODE_LENGTH),
    inviteExpiresAt: shiftInstant(now, INVITE_MS),
  };
}

function inviteOf(
  { config }: MemberRequestContext,
  inviteCode: string,
  expiresAt: Instant,
): Invite {
  return { inviteCode, expiresAt, link: `${config.publicUrl}/join?code=${inviteCode}` };
}

async function storeCode(context: MemberContext, code: Code | null): Promise<void> {
  const { db, caller } = context;
  requirePermission(caller, 'manage_org');
  await db
    .update(organizations)
    .set(code ?? { inviteCode: null, inviteExpiresAt: null })
    .where(eq(organizations.id, caller.orgId));
  await logChanges(context, { kind: code ? 'invite_created' : 'invite_ended' });
  await publishInvitations(context);
}

export async function getInvite(context: MemberRequestContext): Promise<{ invite: Invite | null }> {
  const { db, now, caller } = context;
  requirePermission(caller, 'manage_org');
  const [live] = await db
    .select({ code: organizations.inviteCode, expiresAt: organizations.inviteExpiresAt })
    .from(organizations)
    .where(and(eq(organizations.id, caller.orgId), gt(organizations.inviteExpiresAt, now)));
  return {
    invite: live?.code && live.expiresAt ? inviteOf(context, live.code, live.expiresAt) : null,
  };
}

export async function createInvite(context: MemberRequestContext): Promise<Invite> {
  const code = freshCode(context.now);
  await storeCode(context, code);
  return inviteOf(context, code.inviteCode, code.inviteExpiresAt);
}

export async function endInvite(context: MemberRequestContext): Promise<void> {
  if ((await getInvite(context)).invite) await storeCode(context, null);
}

/** Whoever leaves may know the code. One that is switched off or has expired stays so. */
export async function replaceLiveInvite({ db, now, caller }: MemberContext): Promise<void> {
  await db
    .update(organizations)
    .set(freshCode(now))
    .where(and(eq(organizations.id, caller.orgId), gt(organizations.inviteExpiresAt, now)));
}
