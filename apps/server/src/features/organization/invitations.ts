import { HOUR, shiftInstant, text, type Instant, type Page } from '@office/core/common';
import type { Invitation, InvitationSummary, MemberSearch } from '@office/core/organization';
import { and, eq, lte, not, or, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';

import { prepared, type Slots } from '../../db/prepared';
import { holdsEveryWord } from '../../db/sql';
import type { MemberContext, MemberRequestContext } from '../../http/context';
import { keyset, toPage } from '../../http/paging';
import { conflict, found } from '../../http/refusal';
import { dropMail } from '../../mail/queue';
import { accounts } from '../auth';
import { publishToAdministrators } from './administrators';
import { logChanges } from './changeLog';
import { isUnsent, queueInvitationMail } from './invitationMail';
import {
  invitationState,
  isAdministering,
  openInvitation,
  requirePermission,
  senderAdministers,
} from './policy';
import { invitations, members, organizations, roles } from './tables';

type Sending = Pick<
  typeof invitations.$inferSelect,
  'senderId' | 'sentAt' | 'language' | 'awaitsMail'
>;

const byAddress = keyset('asc', [invitations.email], z.tuple([text(0, 2000)]));

export const selectReceivedInvitations = prepared(
  (db, { email, now }: Slots<{ email: string; now: Instant }>) =>
    db
      .select({
        id: invitations.id,
        organizationName: organizations.name,
        senderEmail: accounts.email,
      })
      .from(invitations)
      .innerJoin(organizations, eq(organizations.id, invitations.orgId))
      .innerJoin(members, eq(members.id, invitations.senderId))
      .innerJoin(accounts, eq(accounts.id, members.userId))
      .where(and(eq(invitations.email, email), openInvitation(now)))
      .orderBy(invitations.sentAt, invitations.id),
);

function ours({ caller }: MemberContext, which?: SQL): SQL | undefined {
  return and(eq(invitations.orgId, caller.orgId), which);
}

function selectInvitations(
  context: MemberContext,
  which: SQL | undefined,
  limit: number,
): Promise<Invitation[]> {
  const { id, email, displayName, title, departmentId, roleId, sentAt } = invitations;
  const state = invitationState(context.now);
  return context.db
    .select({ id, email, displayName, title, departmentId, roleId, sentAt, state })
    .from(invitations)
    .where(ours(context, which))
    .orderBy(...byAddress.order)
    .limit(limit);
}

export function sendingBy({ now, caller, language, mailDelivery }: MemberRequestContext): Sending {
  return { senderId: caller.memberId, sentAt: now, language, awaitsMail: mailDelivery === 'mail' };
}

export function publishInvitations(context: MemberContext): Promise<void> {
  return publishToAdministrators(context, { kind: 'invite', id: context.caller.orgId });
}

export async function getInvitation(context: MemberContext, id: string): Promise<Invitation> {
  const invitation = found(await selectInvitations(context, eq(invitations.id, id), 1));
  requirePermission(context.caller, 'manage_org');
  return invitation;
}

export async function listInvitations(
  context: MemberContext,
  { q, cursor, limit }: MemberSearch,
): Promise<Page<Invitation>> {
  requirePermission(context.caller, 'manage_org');
  const which = and(holdsEveryWord(invitations.searchText, q), byAddress.after(cursor));
  return toPage(await selectInvitations(context, which, limit + 1), limit, ({ email }) => [email]);
}

export async function summarizeInvitations(
  context: MemberRequestContext,
): Promise<InvitationSummary> {
  const { db, now, caller, mailDelivery } = context;
  requirePermission(caller, 'manage_org');
  const [total, unsent] = await Promise.all([
    db.$count(invitations, ours(context)),
    db.$count(invitations, ours(context, and(isUnsent, openInvitation(now)))),
  ]);
  return { total, unsent, sendsMail: mailDelivery === 'mail' };
}

/** Gives how many. One that is open is left alone while its last e-mail is on its way, or fresh. */
async function renew(context: MemberRequestContext, which: SQL): Promise<number> {
  const { db, now } = context;
  const isDue = or(
    not(openInvitation(now)),
    and(not(isUnsent), lte(invitations.sentAt, shiftInstant(now, -HOUR))),
  );
  const { rowCount } = await db
    .update(invitations)
    .set(sendingBy(context))
    .where(ours(context, and(which, isDue)));
  await queueInvitationMail(context);
  await publishInvitations(context);
  return rowCount ?? 0;
}

export async function remindInvitee(
  context: MemberRequestContext,
  id: string,
): Promise<Invitation> {
  await getInvitation(context, id);
  if ((await renew(context, eq(invitations.id, id))) === 0) {
    throw conflict('too_soon', 'This invitation is on its way, or was sent within the last hour.');
  }
  return getInvitation(context, id);
}

/** A former administrator's invitation makes a new one only if it is renewed by itself, in plain sight. */
export async function remindInvitees(context: MemberRequestContext): Promise<{ count: number }> {
  requirePermission(context.caller, 'manage_org');
  const makesAdministrator = sql`exists (
    select from ${roles} where ${roles.id} = ${invitations.roleId} and ${isAdministering})`;
  return { count: await renew(context, sql`(${senderAdministers} or not ${makesAdministrator})`) };
}

/** Gives how many. Their e-mails that have not gone out never do. */
export async function deleteInvitations(context: MemberContext, which?: SQL): Promise<number> {
  const { db } = context;
  const deleted = await db
    .delete(invitations)
    .where(ours(context, which))
    .returning({ mailId: invitations.mailId });
  if (deleted.length === 0) return 0;
  await dropMail(
    db,
    deleted.flatMap(({ mailId }) => mailId ?? []),
  );
  await publishInvitations(context);
  return deleted.length;
}

/** Without an id, it withdraws them all. */
export async function withdrawInvitations(context: MemberContext, id?: string): Promise<void> {
  if (id) await getInvitation(context, id);
  requirePermission(context.caller, 'manage_org');
  const count = await deleteInvitations(context, id ? eq(invitations.id, id) : undefined);
  if (count > 0) await logChanges(context, { kind: 'invitations_withdrawn', count });
}
