import { z } from 'zod';

import { Id, Instant, pageOf, PageQuery, type Endpoint } from '../common';
import { Person } from './members';
import { Permission } from './roles';

/** Roles and departments go by the names that they had then, so that an entry outlives them. */
export const LoggedChange = z.object({
  kind: z.enum([
    'organization_created',
    'organization_renamed',
    'invite_created',
    'invite_ended',
    'people_invited',
    'invitations_withdrawn',
    'invitation_accepted',
    'member_joined',
    'member_removed',
    'member_left',
    'member_reinstated',
    'profile_corrected',
    'email_changed',
    'role_assigned',
    'role_created',
    'role_renamed',
    'role_allowed',
    'role_disallowed',
    'role_deleted',
    'role_replaced',
    'department_assigned',
    'department_created',
    'departments_imported',
    'department_renamed',
    'department_moved',
    'head_named',
    'head_cleared',
    'department_allowed',
    'department_disallowed',
    'department_deleted',
  ]),
  name: z.string().optional(),
  /** Null stands for no department. */
  from: z.string().nullish(),
  to: z.string().nullish(),
  permission: Permission.optional(),
  count: z.int().optional(),
});
export type LoggedChange = z.infer<typeof LoggedChange>;

/** It names former members, until they delete their account. */
export const LogRecord = z.object({
  id: Id,
  number: z.int(),
  actor: Person,
  /** Whom the change is about. */
  member: Person.nullable(),
  change: LoggedChange,
  at: Instant,
});
export type LogRecord = z.infer<typeof LogRecord>;

export const logApi = {
  list: {
    method: 'get',
    path: '/organization/log',
    summary: 'List the changes to roles, departments and membership, newest first',
    query: PageQuery,
    reply: pageOf(LogRecord),
  },
} as const satisfies Record<string, Endpoint>;
