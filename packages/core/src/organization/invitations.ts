import { z } from 'zod';

import { Email } from '../auth';
import { clearableText, Id, Instant, pageOf, type Endpoint } from '../common';
import { DisplayName, MemberSearch, Profile } from './members';
import { NAME_LIMIT } from './roles';

export const INVITATION_DAYS = 30;

export const Invitation = z.object({
  id: Id,
  email: z.string(),
  displayName: z.string(),
  title: z.string(),
  departmentId: Id.nullable(),
  /** Null stands for the role for joiners. */
  roleId: Id.nullable(),
  sentAt: Instant,
  /** It is held once its sender is no administrator. Only an open one can be accepted. */
  state: z.enum(['open', 'held', 'expired']),
});
export type Invitation = z.infer<typeof Invitation>;

/** An invitation as the person invited sees it. Anyone can name an organization, but not fake an address. */
export const ReceivedInvitation = z.object({
  id: Id,
  organizationName: z.string(),
  senderEmail: z.string(),
});
export type ReceivedInvitation = z.infer<typeof ReceivedInvitation>;

export const InvitationSummary = z.object({
  total: z.int(),
  /** Those whose e-mail still waits for its turn. */
  unsent: z.int(),
  /** False on a server without SMTP. */
  sendsMail: z.boolean(),
});
export type InvitationSummary = z.infer<typeof InvitationSummary>;

export const NewInvitation = Profile.partial().extend({
  id: Id.optional(),
  email: Email,
  /** Made from the address when it is blank. */
  displayName: clearableText(NAME_LIMIT).pipe(DisplayName.nullable()).optional(),
  departmentId: Id.nullish(),
  roleId: Id.nullish(),
});
export type NewInvitation = z.infer<typeof NewInvitation>;

export const invitationsApi = {
  list: {
    method: 'get',
    path: '/invitations',
    summary: 'List the people who are invited and have not joined, by address',
    query: MemberSearch,
    reply: pageOf(Invitation),
  },
  summary: {
    method: 'get',
    path: '/invitations/summary',
    summary: 'Count the invitations, and those whose e-mail has yet to go out',
    reply: InvitationSummary,
  },
  create: {
    method: 'post',
    path: '/invitations',
    summary: 'Invite one address',
    body: NewInvitation,
    reply: Invitation,
  },
  remind: {
    method: 'post',
    path: '/invitations/:id/reminder',
    summary: 'Renew an invitation and send it again',
    reply: Invitation,
  },
  remindAll: {
    method: 'post',
    path: '/invitations/reminder',
    summary:
      'Renew and send again the invitations that are over an hour old, but no held one for an administrator',
    reply: z.object({ count: z.int() }),
  },
  withdraw: { method: 'delete', path: '/invitations/:id', summary: 'Withdraw an invitation' },
  withdrawAll: { method: 'delete', path: '/invitations', summary: 'Withdraw every invitation' },
} as const satisfies Record<string, Endpoint>;
