import { z } from 'zod';

import { Session } from '../auth';
import { Id, type Endpoint } from '../common';
import { Person } from '../organization';

/** How many of a member's things would pass to colleagues. */
export const Handover = z.object({ meetings: z.int(), boards: z.int(), activities: z.int() });
export type Handover = z.infer<typeof Handover>;

/** What leaving, or deleting my account, would do. */
export const Departure = z.discriminatedUnion('outcome', [
  z.object({ outcome: z.enum(['no_organization', 'only_member', 'last_administrator']) }),
  z.object({ outcome: z.literal('handover'), successor: Person, handover: Handover }),
]);
export type Departure = z.infer<typeof Departure>;

export const offboardingApi = {
  handover: {
    method: 'get',
    path: '/members/:id/handover',
    summary: 'Count what removing a member would hand over',
    reply: Handover,
  },
  removeMember: {
    method: 'delete',
    path: '/members/:id',
    summary: 'Remove a member, handing their things to a successor: by default the caller',
    query: z.object({ successorId: Id.optional() }),
  },
  departure: {
    method: 'get',
    path: '/me/departure',
    access: 'account',
    summary: 'Tell what leaving, or deleting my account, would do',
    reply: Departure,
  },
  leave: {
    method: 'post',
    path: '/me/departure',
    summary: 'Leave my organization and keep my account. All my sessions end, and a new one begins',
    reply: Session,
  },
  deleteAccount: { method: 'delete', path: '/me', access: 'account', summary: 'Delete my account' },
} as const satisfies Record<string, Endpoint>;
