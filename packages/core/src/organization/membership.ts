import { z } from 'zod';

import { Id, Instant, text, tidyCode, TimeZone, Version, type Endpoint } from '../common';
import { MemberDetail } from './members';
import { NAME_LIMIT, Permission } from './roles';

export const INVITE_CODE_LENGTH = 8;

export const Organization = z.object({
  id: Id,
  name: z.string(),
  createdAt: Instant,
  version: z.int(),
});
export type Organization = z.infer<typeof Organization>;

export const Me = z.object({
  account: z.object({ id: Id, email: z.string() }),
  member: MemberDetail.partial({ can: true }).nullable(),
  organization: Organization.nullable(),
  permissions: z.array(Permission),
});
export type Me = z.infer<typeof Me>;

const Newcomer = z.object({ displayName: text(1, NAME_LIMIT), timeZone: TimeZone.default('UTC') });
export type Newcomer = z.infer<typeof Newcomer>;

const OrganizationName = text(2, NAME_LIMIT);

export const OrganizationEdit = z.object({ name: OrganizationName, version: Version }).partial();
export type OrganizationEdit = z.infer<typeof OrganizationEdit>;

export const NewOrganization = Newcomer.extend({ id: Id.optional(), name: OrganizationName });
export type NewOrganization = z.infer<typeof NewOrganization>;

export const JoinRequest = Newcomer.extend({
  inviteCode: z
    .string('Enter the invite code.')
    .overwrite(tidyCode)
    .regex(
      new RegExp(`^[A-Z0-9]{${INVITE_CODE_LENGTH}}$`),
      `Enter the ${INVITE_CODE_LENGTH} letters and digits of the code.`,
    ),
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
    summary: 'Get my account, member, organization and permissions',
    reply: Me,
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
    summary: 'Join an organization with its invite code',
    body: JoinRequest,
    reply: Organization,
  },
  rename: {
    method: 'patch',
    path: '/organization',
    summary: 'Rename the organization',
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
  end: {
    method: 'delete',
    path: '/organization/invite-code',
    summary: 'Switch the invite code off',
  },
} as const satisfies Record<string, Endpoint>;
