import { z } from 'zod';

import { Id, pageOf, text, Version, wholeNumber, type Endpoint } from '../common';
import { Person } from './members';
import { NAME_LIMIT, Permission, Permissions } from './roles';

export const Department = z.object({
  id: Id,
  parentId: Id.nullable(),
  name: z.string(),
  headId: Id.nullable(),
  head: Person.nullable(),
  sortOrder: z.int(),
  permissions: z.array(Permission),
  /** Its own active members, without those of its sub-departments. */
  memberCount: z.int(),
  version: z.int(),
});
export type Department = z.infer<typeof Department>;

export const DepartmentList = pageOf(Department).extend({
  /** The active members who are in no department. */
  unplacedCount: z.int(),
});
export type DepartmentList = z.infer<typeof DepartmentList>;

const DepartmentFields = z.object({
  name: text(1, NAME_LIMIT),
  parentId: Id.nullish(),
  headId: Id.nullish(),
  permissions: Permissions.refine(
    (permissions) => !permissions.includes('manage_org'),
    'Only a role can allow managing the organization.',
  ).optional(),
});

export const NewDepartment = DepartmentFields.extend({ id: Id.optional() });
export type NewDepartment = z.infer<typeof NewDepartment>;

export const DepartmentEdit = DepartmentFields.extend({
  /** The place to take among its siblings, from 0. */
  sortOrder: wholeNumber(0, 1_000_000),
  version: Version,
}).partial();
export type DepartmentEdit = z.infer<typeof DepartmentEdit>;

export const departmentsApi = {
  list: {
    method: 'get',
    path: '/departments',
    summary: 'List the departments',
    reply: DepartmentList,
  },
  create: {
    method: 'post',
    path: '/departments',
    summary: 'Create a department',
    body: NewDepartment,
    reply: Department,
  },
  edit: {
    method: 'patch',
    path: '/departments/:id',
    summary: 'Rename, move or reorder a department, or change its head or its permissions',
    body: DepartmentEdit,
    reply: Department,
  },
  remove: { method: 'delete', path: '/departments/:id', summary: 'Delete an empty department' },
} as const satisfies Record<string, Endpoint>;
