import { z } from 'zod';

import { CodeDelivery, EmailCodeProof, EmailCodeRequest } from '../auth';
import { Id, Instant, text, tidyCode, TimeZone, Version, type Endpoint } from '../common';
import { ReceivedInvitation } from './invitations';
import { DisplayName, MemberDetail } from './members';
import { NAME_LIMIT, Permission } from './roles';

export const INVITE_CODE_LENGTH = 8;

export const Organization = z.object({
  id: Id,
  name: z.string(),
  createdAt: Instant,
  /** From its founding until an administrator puts the list away. */
  showsFirstSteps: z.boolean(),
  version: z.int(),
});
export type Organization = z.infer<typeof Organization>;

export const Me = z.object({
  account: z.object({ id: Id, email: z.string() }),
  member: MemberDetail.partial({ can: true }).nullable(),
  organization: Organization.nullable(),
  permissions: z.array(Permission),
  invitations: z.array(ReceivedInvitation),
});
export type Me = z.infer<typeof Me>;

const Newcomer = z.object({ displayName: DisplayName, timeZone: TimeZone.default('UTC') });
export type Newcomer = z.infer<typeof Newcomer>;

const OrganizationName = text(2, NAME_LIMIT);

export const OrganizationEdit = z
  .object({ name: OrganizationName, showsFirstSteps: z.boolean(), version: Version })
  .partial();
export type OrganizationEdit = z.infer<typeof OrganizationEdit>;

export const NewOrganization = Newcomer.extend({ id: Id.optional(), name: OrganizationName });
export type NewOrganization = z.infer<typeof NewOrganization>;

/** The code in what somebody typed or pasted, which may be a whole invite link. */
export function inviteCodeIn(typed: string): string {
  return tidyCode(/[?&]code=([\w-]+)/i.exec(typed)?.[1] ?? typed);
}

const InviteCode = z
  .string('Enter the invite code.')
  .overwrite(inviteCodeIn)
  .regex(
    new RegExp(`^[A-Z0-9]{${INVITE_CODE_LENGTH}}$`),
    `Enter the ${INVITE_CODE_LENGTH} letters and digits of the code.`,
  );

export const Inviter = Organization.pick({ id: true, name: true });
export type Inviter = z.infer<typeof Inviter>;

export const JoinByCode = Newcomer.extend({ inviteCode: InviteCode });
export type JoinByCode = z.infer<typeof JoinByCode>;

/** An invitation stands in for the code and the name. */
export const JoinRequest = JoinByCode.partial({ inviteCode: true, displayName: true })
  .extend({ invitationId: Id.optional() })
  .superRefine((request, context) => {
    const issues = request.invitationId ? [] : JoinByCode.safeParse(request).error?.issues;
    for (const { path, message } of issues ?? []) {
      context.addIssue({ code: 'custom', path, message });
    }
  });
export type JoinRequest = z.infer<typeof JoinRequest>;

export const Invite = z.object({
  inviteCode: z.string(),
  expiresAt: Instant,
  /** Carries the code through sign-in. */
  link: z.string(),
});
export type Invite = z.infer<typeof Invite>;

export const membershipApi = {
  me: {
    method: 'get',
    path: '/me',
    access: 'account',
    summary: 'Get my account, member, organization, permissions and invitations',
    reply: Me,
  },
  requestEmailChange: {
    method: 'post',
    path: '/me/email-code',
    summary: 'Send a code to the address that I want to sign in with',
    body: EmailCodeRequest,
    reply: CodeDelivery,
  },
  changeEmail: {
    method: 'put',
    path: '/me/email',
    summary: 'Change my address, with the code that was sent to the new one',
    body: EmailCodeProof,
  },
  found: {
    method: 'post',
    path: '/organization',
    access: 'account',
    summary: 'Create an organization and become its administrator',
    body: NewOrganization,
    reply: Organization,
  },
  join: {
    method: 'post',
    path: '/organization/join',
    access: 'account',
    summary: 'Join an organization with its invite code, or by accepting an invitation',
    body: JoinRequest,
    reply: Organization,
  },
  edit: {
    method: 'patch',
    path: '/organization',
    summary: 'Rename the organization, or put its first steps away',
    body: OrganizationEdit,
    reply: Organization,
  },
} as const satisfies Record<string, Endpoint>;

export const inviteApi = {
  get: {
    method: 'get',
    path: '/organization/invite-code',
    summary: 'Get the invite code, unless it is switched off or has expired',
    reply: z.object({ invite: Invite.nullable() }),
  },
  create: {
    method: 'post',
    path: '/organization/invite-code',
    summary: 'Create an invite code, replacing the last',
    reply: Invite,
  },
  check: {
    method: 'post',
    path: '/organization/invite-code/check',
    access: 'account',
    summary: 'Tell which organization an invite code is for',
    body: z.object({ inviteCode: InviteCode }),
    reply: Inviter,
  },
  end: {
    method: 'delete',
    path: '/organization/invite-code',
    summary: 'Switch the invite code off',
  },
} as const satisfies Record<string, Endpoint>;
