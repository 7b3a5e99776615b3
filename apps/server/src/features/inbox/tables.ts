import { date, pgTable, uuid } from 'drizzle-orm/pg-core';

import { members } from '../organization/tables';

/** The last day for which each member's morning e-mail was dealt with, whether or not one went out. */
export const morningMails = pgTable('morning_mails', {
  memberId: uuid()
    .primaryKey()
    .references(() => members.id, { onDelete: 'cascade' }),
  day: date().notNull(),
});
