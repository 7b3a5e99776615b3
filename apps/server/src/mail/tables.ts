import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';

import { instant, primaryId } from '../db/columns';

/** Mail that waits for its turn. Sign-in mail never comes here, since it holds secrets. */
export const queuedMails = pgTable(
  'queued_mails',
  {
    id: primaryId(),
    recipient: text().notNull(),
    subject: text().notNull(),
    text: text().notNull(),
    failures: integer().notNull().default(0),
    dueAt: instant().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index('queued_mails_due').on(table.dueAt)],
);

/** The last day's connections to the mail server, so that its limits hold across servers. */
export const mailAttempts = pgTable(
  'mail_attempts',
  {
    id: primaryId(),
    outcome: text({ enum: ['sending', 'sent', 'deferred', 'refused', 'unavailable'] }).notNull(),
    /** The codes of a failure. Never its words, which can quote an address. */
    reason: text(),
    /** While it is being sent: when its connection counts as free, should its server have died. */
    endsAt: instant().notNull(),
  },
  (table) => [index('mail_attempts_outcome').on(table.outcome, table.endsAt)],
);
