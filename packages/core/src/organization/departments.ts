import { z } from 'zod';

import { Id, pageOf, text, type Endpoint } from '../common';
import { NAME_LIMIT, Permission, Permissions } from './roles';

export const DEPARTMENT_DEPTH_LIMIT = 20;

export const Department = z.object({
  id: Id,
  parentId: Id.nullable(),
  name: z.string(),
  sortOrder: z.int(),
  permissions: z.array(Permission),
  /** Its own active members, without those of its sub-departments. */
  memberCount: z.int(),
});
export type Department = z.infer<typeof Department>;

const DepartmentFields = z.object({
  name: text(1, NAME_LIMIT),
  parentId: Id.nullish(),
  permissions: Permissions.refine(
    (permissions) => !permissions.includes('manage_org'),
    'Only a role can allow managing the organization.',
  ).optional(),
});

export const NewDepartment = DepartmentFields.extend({ id: Id.optional() });
export type NewDepartment = z.infer<typeof NewDepartment>;

export const departmentsApi = {
  list: {
    method: 'get',
    path: '/departments',
    summary: 'List the departments',
    reply: pageOf(Department),
  },
  create: {
    method: 'post',
    path: '/departments',
    summary: 'Create a department',
    body: NewDepartment,
    reply: Department,
  },
} as const satisfies Record<string, Endpoint>;
