import type { MemberStatus, Permission, WorkingHours } from '@office/core/organization';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';

import { instant, sortableText } from '../../db/columns';
import { accounts } from '../auth/tables';

export const organizations = pgTable('organizations', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  inviteCode: text().unique('organizations_invite_code'),
  inviteExpiresAt: instant(),
  createdAt: instant().notNull(),
});

export const roles = pgTable(
  'roles',
  {
    id: uuid().primaryKey().defaultRandom(),
    orgId: uuid()
      .notNull()
      .references(() => organizations.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    permissions: text().array().$type<Permission[]>().notNull(),
  },
  (table) => [index('roles_organization').on(table.orgId)],
);

export const departments = pgTable(
  'departments',
  {
    id: uuid().primaryKey().defaultRandom(),
    orgId: uuid()
      .notNull()
      .references(() => organizations.id, { onDelete: 'cascade' }),
    parentId: uuid().references((): AnyPgColumn => departments.id),
    name: text().notNull(),
    sortOrder: integer().notNull(),
    permissions: text().array().$type<Permission[]>().notNull().default([]),
  },
  (table) => [index('departments_organization').on(table.orgId, table.parentId)],
);

/** A row outlives its member's removal and account, so that their content keeps an author. */
export const members = pgTable(
  'members',
  {
    id: uuid().primaryKey().defaultRandom(),
    orgId: uuid()
      .notNull()
      .references(() => organizations.id, { onDelete: 'cascade' }),
    userId: uuid().references(() => accounts.id, { onDelete: 'set null' }),
    displayName: text().notNull(),
    title: text().notNull().default(''),
    departmentId: uuid().references(() => departments.id),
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
    joinedAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex('members_one_organization')
      .on(table.userId)
      .where(sql`status = 'active'`),
    index('members_by_name').on(table.orgId, table.sortName, table.id),
    index('members_department').on(table.departmentId, table.sortName, table.id),
    index('members_role').on(table.roleId),
  ],
);
