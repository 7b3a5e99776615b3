import type { NoticeKind } from '@office/core/notices';
import type { SubjectKind } from '@office/core/subjects';
import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { belongsTo, instant, primaryId } from '../../db/columns';
import { members } from '../organization/tables';

/** Ids and no text: the inbox looks each subject up as its reader may see it now. */
export const notices = pgTable(
  'notices',
  {
    id: primaryId(),
    recipientId: belongsTo(members),
    actorId: uuid().notNull(),
    kind: text().$type<NoticeKind>().notNull(),
    subjectKind: text().$type<SubjectKind>().notNull(),
    subjectId: uuid().notNull(),
    entryNumber: integer(),
    /** The dates of a series that it is about. Without a last one, it is about all that follow. */
    firstDate: date(),
    lastDate: date(),
    createdAt: instant().notNull(),
    readAt: instant(),
    /** When it is next due to go out by e-mail. Null once it is read or sent. */
    mailAt: instant(),
  },
  (table) => [
    index('notices_inbox').on(table.recipientId, table.createdAt, table.id),
    index('notices_unread')
      .on(table.recipientId, table.createdAt, table.id)
      .where(sql`read_at is null`),
    index('notices_to_mail')
      .on(table.mailAt)
      .where(sql`mail_at is not null`),
    index('notices_age').on(table.createdAt),
    // Nulls never clash, so only a comment or a post is held to one notice for each member.
    uniqueIndex('notices_subject').on(
      table.subjectId,
      table.recipientId,
      table.entryNumber,
      table.subjectKind,
    ),
  ],
);

/** Notices for a crowd that are yet to be written. Each row is as many as one transaction writes. */
export const pendingNotices = pgTable('pending_notices', {
  id: primaryId(),
  recipientIds: uuid().array().notNull(),
  subjectIds: uuid().array().notNull(),
  draft: jsonb().notNull(),
});

/** What a member wants to be told. One who has changed no switch has no row. */
export const noticePreferences = pgTable('notice_preferences', {
  memberId: uuid()
    .primaryKey()
    .references(() => members.id, { onDelete: 'cascade' }),
  /** A kind that is left out is on. */
  kinds: jsonb().$type<Partial<Record<NoticeKind, boolean>>>().notNull().default({}),
  noticeEmails: boolean().notNull().default(true),
  morningEmails: boolean().notNull().default(true),
  reminders: boolean().notNull().default(true),
});
