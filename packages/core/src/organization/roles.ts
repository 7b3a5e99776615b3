import { z } from 'zod';

import { Id, pageOf, text, Version, type Endpoint } from '../common';

export const NAME_LIMIT = 60;

export const Permission = z.enum(
  ['manage_org', 'publish_article', 'organize_activity', 'create_board', 'moderate'],
  'There is no such permission.',
);
export type Permission = z.infer<typeof Permission>;

/** In one order and without repeats, so that equal sets are equal lists. */
export const Permissions = z
  .array(Permission)
  .overwrite((chosen) => Permission.options.filter((permission) => chosen.includes(permission)));

export const Role = z.object({
  id: Id,
  name: z.string(),
  permissions: z.array(Permission),
  /** Whoever joins is given it. */
  forJoiners: z.boolean(),
  memberCount: z.int(),
  version: z.int(),
});
export type Role = z.infer<typeof Role>;

const RoleFields = z.object({ name: text(1, NAME_LIMIT), permissions: Permissions });

export const NewRole = RoleFields.extend({ id: Id.optional() });
export type NewRole = z.infer<typeof NewRole>;

export const RoleEdit = RoleFields.extend({ version: Version }).partial();
export type RoleEdit = z.infer<typeof RoleEdit>;

export const rolesApi = {
  list: { method: 'get', path: '/roles', summary: 'List the roles', reply: pageOf(Role) },
  create: { method: 'post', path: '/roles', summary: 'Create a role', body: NewRole, reply: Role },
  edit: {
    method: 'patch',
    path: '/roles/:id',
    summary: 'Rename a role or change its permissions',
    body: RoleEdit,
    reply: Role,
  },
  remove: {
    method: 'delete',
    path: '/roles/:id',
    summary: 'Delete a role, giving its members another: by default the one for joiners',
    query: z.object({ replacementId: Id.optional() }),
  },
} as const satisfies Record<string, Endpoint>;
