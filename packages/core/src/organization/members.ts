import { z } from 'zod';

import {
  ClockTime,
  Id,
  PageQuery,
  pageOf,
  SearchText,
  wholeNumber,
  type Endpoint,
} from '../common';

export const MemberStatus = z.enum(['active', 'removed']);
export type MemberStatus = z.infer<typeof MemberStatus>;

/** A colleague as other things name them. A removed one is "Former member", with no photo. */
export const Person = z.object({
  id: Id,
  displayName: z.string(),
  photoId: Id.nullable(),
  status: MemberStatus,
});
export type Person = z.infer<typeof Person>;

/** In the member's own zone. Days run from 0 for Sunday to 6 for Saturday. */
export const WorkingHours = z.object({
  days: z.array(wholeNumber(0, 6)).max(7),
  start: ClockTime,
  end: ClockTime,
});
export type WorkingHours = z.infer<typeof WorkingHours>;

export const Member = Person.extend({
  orgId: Id,
  title: z.string(),
  departmentId: Id.nullable(),
  roleId: Id,
  workPhone: z.string().nullable(),
  timeZone: z.string(),
  workingHours: WorkingHours,
});
export type Member = z.infer<typeof Member>;

export const MemberQuery = PageQuery.extend({
  q: SearchText.optional(),
  departmentId: z.union([Id, z.literal('none')]).optional(),
});
export type MemberQuery = z.infer<typeof MemberQuery>;

export const MemberEdit = z.object({ roleId: Id, departmentId: Id.nullable() }).partial();
export type MemberEdit = z.infer<typeof MemberEdit>;

export const membersApi = {
  list: {
    method: 'get',
    path: '/members',
    summary: 'Find active members by name, title or department',
    query: MemberQuery,
    reply: pageOf(Member),
  },
  get: { method: 'get', path: '/members/:id', summary: 'Get an active member', reply: Member },
  edit: {
    method: 'patch',
    path: '/members/:id',
    summary: 'Give a member a role or a department',
    body: MemberEdit,
    reply: Member,
  },
} as const satisfies Record<string, Endpoint>;
