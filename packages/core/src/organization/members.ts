import { z } from 'zod';

import {
  blankableText,
  ClockTime,
  fold,
  Id,
  Instant,
  PAGE_LIMIT,
  pageOf,
  PageQuery,
  QueryFlag,
  repeatable,
  SearchText,
  somePeople,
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
export const FORMER_MEMBER = 'Former member';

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
  /** Another name that colleagues know them by, such as the one in their own script. */
  secondName: z.string(),
  title: z.string(),
  office: z.string(),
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
  /** They went of their own accord, so they can be invited again and can't be reinstated. */
  hasLeft: z.boolean(),
});
export type FormerMember = z.infer<typeof FormerMember>;

export const MemberSearch = PageQuery.extend({ q: SearchText.optional() });
export type MemberSearch = z.infer<typeof MemberSearch>;

export const MemberQuery = MemberSearch.extend({
  id: repeatable(Id, PAGE_LIMIT).optional(),
  departmentId: z.union([Id, z.literal('none')], 'Give a department’s id, or none.').optional(),
  /** Takes in the department's sub-departments. */
  nested: QueryFlag.optional(),
  roleId: Id.optional(),
  /** Looks for `q` in names alone, and not in titles, offices or departments. */
  namesOnly: QueryFlag.optional(),
});
export type MemberQuery = z.infer<typeof MemberQuery>;

const lettersOf = (name: string): string => fold(name).replace(/[^\p{L}\p{N}]/gu, '');

export const DisplayName = text(1, NAME_LIMIT).refine(
  (name) => lettersOf(name) !== lettersOf(FORMER_MEMBER),
  'This name stands for people who have left. Choose another.',
);

/** For somebody who is invited without a name: jo.smith@acme.com is Jo Smith, until they say. */
export function nameFromAddress(email: string): string {
  const words = email
    .toLowerCase()
    .replace(/[+@].*/, '')
    .match(/[a-z\d']+/g) ?? [email];
  const name = words.map((word) => word.charAt(0).toUpperCase() + word.slice(1)).join(' ');
  return (DisplayName.safeParse(name).data ?? email).slice(0, NAME_LIMIT);
}

/** What the company knows of a person. Administrators write it too. */
export const Profile = z.object({
  displayName: DisplayName,
  secondName: blankableText(NAME_LIMIT),
  title: blankableText(TITLE_LIMIT),
  office: blankableText(TITLE_LIMIT),
  workPhone: WorkPhone,
});
export type Profile = z.infer<typeof Profile>;

const Placement = z.object({ roleId: Id, departmentId: Id.nullable() }).partial();

export const MemberEdit = Placement.extend({ ...Profile.shape, version: Version }).partial();
export type MemberEdit = z.infer<typeof MemberEdit>;

export const Assignment = Placement.extend({
  memberIds: somePeople(ASSIGNMENT_LIMIT),
});
export type Assignment = z.infer<typeof Assignment>;

export const ProfileEdit = Profile.extend({
  timeZone: TimeZone,
  workingHours: WorkingHours,
  version: Version,
}).partial();
export type ProfileEdit = z.infer<typeof ProfileEdit>;

export const membersApi = {
  list: {
    method: 'get',
    path: '/members',
    summary: 'Find active members by name, title, office or department',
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
    summary: 'Give a member a role or a department, or correct their profile',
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
    summary: 'List the former members who still have an account',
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
