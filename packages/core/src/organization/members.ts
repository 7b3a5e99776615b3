import { z } from 'zod';

import {
  clearableText,
  ClockTime,
  Id,
  idList,
  Instant,
  PAGE_LIMIT,
  PageQuery,
  pageOf,
  QueryFlag,
  repeatable,
  SearchText,
  text,
  TimeZone,
  TITLE_LIMIT,
  Version,
  wholeNumber,
  type Endpoint,
} from '../common';
import { pictureReply, PictureUpload } from '../pictures';
import { WorkPhone } from './phone';
import { NAME_LIMIT, Permission } from './roles';

export const ASSIGNMENT_LIMIT = 500;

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

/** From 0 for Sunday to 6 for Saturday. */
const Weekday = wholeNumber(0, 6);

/** Hours that end before they start run into the next day. */
const Shift = z
  .object({ start: ClockTime, end: ClockTime })
  .refine(({ start, end }) => end !== start, {
    path: ['end'],
    error: 'The end must differ from the start.',
  });

/** In the member's own zone. */
export const WorkingHours = Shift.safeExtend({
  days: z
    .array(Weekday)
    .max(7)
    .overwrite((days) => [...new Set(days)].sort()),
  /** For the working days whose hours are not the usual ones. */
  otherHours: z
    .array(Shift.safeExtend({ day: Weekday }))
    .refine(
      (shifts) => new Set(shifts.map(({ day }) => day)).size === shifts.length,
      'Name each day once.',
    )
    .optional(),
});
export type WorkingHours = z.infer<typeof WorkingHours>;

export const Member = Person.extend({
  orgId: Id,
  title: z.string(),
  departmentId: Id.nullable(),
  departmentName: z.string().nullable(),
  roleId: Id,
  roleName: z.string(),
  workPhone: z.string().nullable(),
  timeZone: z.string(),
  workingHours: WorkingHours,
  /** Of their profile and their place together. */
  version: z.int(),
  /** The address that they sign in with. Only administrators are sent it. */
  email: z.string().optional(),
});
export type Member = z.infer<typeof Member>;

export const MemberDetail = Member.extend({
  /** Where their permissions come from. Only they and administrators are sent it. */
  grants: z.object({ role: z.array(Permission), department: z.array(Permission) }).optional(),
  can: z.object({ editProfile: z.boolean(), manage: z.boolean() }),
});
export type MemberDetail = z.infer<typeof MemberDetail>;

export const FormerMember = z.object({
  id: Id,
  displayName: z.string(),
  email: z.string(),
  removedAt: Instant.nullable(),
});
export type FormerMember = z.infer<typeof FormerMember>;

export const MemberSearch = PageQuery.extend({ q: SearchText.optional() });
export type MemberSearch = z.infer<typeof MemberSearch>;

export const MemberQuery = MemberSearch.extend({
  id: repeatable(Id, PAGE_LIMIT).optional(),
  departmentId: z.union([Id, z.literal('none')], 'Give a department’s id, or none.').optional(),
  /** Takes in the department's sub-departments. */
  nested: QueryFlag.optional(),
});
export type MemberQuery = z.infer<typeof MemberQuery>;

const Placement = z.object({ roleId: Id, departmentId: Id.nullable() }).partial();

export const MemberEdit = Placement.extend({ version: Version.optional() });
export type MemberEdit = z.infer<typeof MemberEdit>;

export const Assignment = Placement.extend({
  memberIds: idList(ASSIGNMENT_LIMIT).refine(
    (ids) => ids.length > 0,
    'Choose at least one person.',
  ),
});
export type Assignment = z.infer<typeof Assignment>;

export const ProfileEdit = z
  .object({
    displayName: text(1, NAME_LIMIT),
    title: clearableText(TITLE_LIMIT).transform((title) => title ?? ''),
    workPhone: WorkPhone,
    timeZone: TimeZone,
    workingHours: WorkingHours,
    version: Version,
  })
  .partial();
export type ProfileEdit = z.infer<typeof ProfileEdit>;

export const membersApi = {
  list: {
    method: 'get',
    path: '/members',
    summary: 'Find active members by name, title or department',
    query: MemberQuery,
    reply: pageOf(Member),
  },
  assign: {
    method: 'patch',
    path: '/members',
    summary: 'Give many members a role or a department',
    body: Assignment,
  },
  get: {
    method: 'get',
    path: '/members/:id',
    summary: 'Get an active member',
    reply: MemberDetail,
  },
  edit: {
    method: 'patch',
    path: '/members/:id',
    summary: 'Give a member a role or a department',
    body: MemberEdit,
    reply: MemberDetail,
  },
  editProfile: {
    method: 'patch',
    path: '/me',
    summary: 'Edit my profile',
    body: ProfileEdit,
    reply: MemberDetail,
  },
  setPhoto: {
    method: 'put',
    path: '/me/photo',
    summary: 'Set my photo',
    body: PictureUpload,
    reply: MemberDetail,
  },
  removePhoto: {
    method: 'delete',
    path: '/me/photo',
    summary: 'Remove my photo',
    reply: MemberDetail,
  },
  photo: {
    method: 'get',
    path: '/members/:id/photos/:photoId',
    summary: 'Get an active colleague’s photo',
    ...pictureReply,
  },
  listFormer: {
    method: 'get',
    path: '/former-members',
    summary: 'List the removed members who still have an account',
    query: MemberSearch,
    reply: pageOf(FormerMember),
  },
  reinstate: {
    method: 'post',
    path: '/members/:id/reinstate',
    summary: 'Let a removed member back in, with the role for joiners',
    reply: MemberDetail,
  },
} as const satisfies Record<string, Endpoint>;
