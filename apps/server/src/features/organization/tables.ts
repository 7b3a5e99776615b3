import type { Language } from '@office/core/languages';
import type {
  LoggedChange,
  MemberStatus,
  Permission,
  WorkingHours,
} from '@office/core/organization';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  json,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';

import { belongsTo, instant, primaryId, sortableText, version } from '../../db/columns';
import { searchIndex, titleLine } from '../../db/searchIndex';
import { accounts } from '../auth/tables';

export const organizations = pgTable('organizations', {
  id: primaryId(),
  name: text().notNull(),
  inviteCode: text().unique('organizations_invite_code'),
  inviteExpiresAt: instant(),
  createdAt: instant().notNull(),
  /** From its founding until an administrator puts the list away. */
  showsFirstSteps: boolean().notNull().default(false),
  /** Set when its last member leaves. Nobody can join it from then on, and it is erased in parts. */
  deletedAt: instant(),
  version: version(),
});

export const roles = pgTable(
  'roles',
  {
    id: primaryId(),
    orgId: belongsTo(organizations),
    name: text().notNull(),
    permissions: text().array().$type<Permission[]>().notNull(),
    /** Whoever joins is given it. */
    forJoiners: boolean().notNull().default(false),
    /** Its active members, kept by `recountRoles`, so that a list of roles reads no member. */
    memberCount: integer().notNull().default(0),
    /** Tells a retried create from somebody else's id. */
    creatorId: uuid(),
    version: version(),
  },
  (table) => [index('roles_organization').on(table.orgId)],
);

export const departments = pgTable(
  'departments',
  {
    id: primaryId(),
    orgId: belongsTo(organizations),
    parentId: uuid().references((): AnyPgColumn => departments.id),
    name: text().notNull(),
    headId: uuid().references((): AnyPgColumn => members.id, { onDelete: 'set null' }),
    /** Its place among the departments with the same parent. */
    sortOrder: integer().notNull(),
    permissions: text().array().$type<Permission[]>().notNull().default([]),
    /** The folded name. */
    searchText: text().notNull(),
    /** Tells a retried create from somebody else's id. */
    creatorId: uuid(),
    version: version(),
  },
  (table) => [
    index('departments_organization').on(table.orgId),
    index('departments_parent').on(table.parentId),
    index('departments_head').on(table.headId),
  ],
);

/** A row outlives its member's removal and account, so that their content keeps an author. */
export const members = pgTable(
  'members',
  {
    id: primaryId(),
    orgId: belongsTo(organizations),
    userId: uuid().references(() => accounts.id, { onDelete: 'set null' }),
    displayName: text().notNull(),
    /** Another name that colleagues know them by, such as the one in their own script. */
    secondName: text().notNull().default(''),
    title: text().notNull().default(''),
    office: text().notNull().default(''),
    departmentId: uuid().references(() => departments.id, { onDelete: 'set null' }),
    roleId: uuid()
      .notNull()
      .references(() => roles.id),
    workPhone: text(),
    photoId: uuid(),
    timeZone: text().notNull(),
    workingHours: jsonb()
      .$type<WorkingHours>()
      .notNull()
      .default({ days: [1, 2, 3, 4, 5], start: '09:00', end: '17:00' }),
    pushOptIn: boolean().notNull().default(true),
    status: text().$type<MemberStatus>().notNull().default('active'),
    /** The folded name. */
    sortName: sortableText().notNull(),
    /** The folded names, title and office. */
    searchText: text().notNull(),
    joinedAt: instant().notNull(),
    removedAt: instant(),
    /** They went of their own accord, so they return by joining and not by being reinstated. */
    hasLeft: boolean().notNull().default(false),
    version: version(),
  },
  (table) => [
    uniqueIndex('members_one_organization')
      .on(table.userId)
      .where(sql`status = 'active'`),
    index('members_account').on(table.userId),
    index('members_by_name').on(table.orgId, table.status, table.sortName, table.id),
    index('members_by_department')
      .on(table.orgId, table.departmentId, table.sortName, table.id)
      .where(sql`status = 'active'`),
    searchIndex('members_keys', table.searchText),
    searchIndex('members_title_keys', titleLine(table.searchText)),
    index('members_department').on(table.departmentId),
    index('members_role').on(table.roleId, table.status),
  ],
);

/** The profile and the place that wait for whoever signs in with an address, until they accept. */
export const invitations = pgTable(
  'invitations',
  {
    id: primaryId(),
    orgId: belongsTo(organizations),
    email: sortableText().notNull(),
    displayName: text().notNull(),
    secondName: text().notNull(),
    title: text().notNull(),
    office: text().notNull(),
    workPhone: text(),
    departmentId: uuid().references(() => departments.id, { onDelete: 'set null' }),
    /** Null stands for the role for joiners. */
    roleId: uuid().references(() => roles.id, { onDelete: 'set null' }),
    /** The folded address and names. */
    searchText: text().notNull(),
    /** Whoever sent or renewed it last. */
    senderId: uuid().notNull(),
    sentAt: instant().notNull(),
    /** Of its e-mail: the sender's, since the recipient has chosen none yet. */
    language: text().$type<Language>().notNull().default('en'),
    /** Its e-mail has yet to be put in the mail queue. */
    awaitsMail: boolean().notNull(),
    /** Its latest e-mail, which may still be in the queue. */
    mailId: uuid(),
  },
  (table) => [
    uniqueIndex('invitations_by_address').on(table.orgId, table.email),
    index('invitations_address').on(table.email),
    index('invitations_department').on(table.departmentId),
    index('invitations_role').on(table.roleId),
    index('invitations_to_mail')
      .on(table.sentAt)
      .where(sql`awaits_mail`),
  ],
);

/** Parts of a long list of invitations, which have yet to be stored one by one. */
export const pendingInvitations = pgTable('pending_invitations', {
  id: primaryId(),
  orgId: belongsTo(organizations),
  rows: json().$type<(typeof invitations.$inferInsert)[]>().notNull(),
});

export const changeLog = pgTable(
  'organization_log',
  {
    id: primaryId(),
    orgId: belongsTo(organizations),
    /** Counts up within the organization, since one request can write several at one instant. */
    number: integer().notNull(),
    actorId: uuid().notNull(),
    /** The member whom the change is about. */
    memberId: uuid(),
    change: jsonb().$type<LoggedChange>().notNull(),
    at: instant().notNull(),
  },
  (table) => [uniqueIndex('organization_log_order').on(table.orgId, table.number)],
);
