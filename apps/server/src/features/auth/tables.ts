import type { Language } from '@office/core/languages';
import { bigint, index, integer, pgTable, text } from 'drizzle-orm/pg-core';

import { belongsTo, instant, primaryId } from '../../db/columns';

export const accounts = pgTable('accounts', {
  id: primaryId(),
  email: text().notNull().unique(),
  /** Of the e-mail that it is sent. */
  language: text().$type<Language>().notNull().default('en'),
  createdAt: instant().notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    /** The digest of its token. */
    id: text().primaryKey(),
    accountId: belongsTo(accounts),
    expiresAt: instant().notNull(),
  },
  (table) => [index('sessions_account').on(table.accountId)],
);

/** Sessions that ended because their member was removed, so that each device can be told why. */
export const removedSessions = pgTable('removed_sessions', {
  id: text().primaryKey(),
  expiresAt: instant().notNull(),
});

export const emailCodes = pgTable('email_codes', {
  emailHash: text().primaryKey(),
  codeHash: text().notNull(),
  wrongTries: integer().notNull(),
  expiresAt: instant().notNull(),
});

export const signInLinks = pgTable(
  'sign_in_links',
  {
    secretHash: text().primaryKey(),
    emailHash: text().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index('sign_in_links_address').on(table.emailHash)],
);

/** One row for each try that counts against a limit, so that limits hold across servers. */
export const attempts = pgTable(
  'attempts',
  {
    id: primaryId(),
    key: text().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index('attempts_key').on(table.key, table.expiresAt)],
);

export const passkeys = pgTable(
  'passkeys',
  {
    id: primaryId(),
    accountId: belongsTo(accounts),
    name: text().notNull(),
    credentialId: text().notNull().unique('passkeys_credential'),
    publicKey: text().notNull(),
    counter: bigint({ mode: 'number' }).notNull(),
    createdAt: instant().notNull(),
    lastUsedAt: instant(),
  },
  (table) => [index('passkeys_account').on(table.accountId)],
);

export const passkeyChallenges = pgTable('passkey_challenges', {
  challengeHash: text().primaryKey(),
  expiresAt: instant().notNull(),
});
