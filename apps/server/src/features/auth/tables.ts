import { bigint, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { instant } from '../../db/columns';

export const accounts = pgTable('accounts', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  createdAt: instant().notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    /** The digest of its token. */
    id: text().primaryKey(),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    expiresAt: instant().notNull(),
  },
  (table) => [index('sessions_account').on(table.accountId)],
);

export const emailCodes = pgTable('email_codes', {
  emailHash: text().primaryKey(),
  codeHash: text().notNull(),
  wrongTries: integer().notNull(),
  expiresAt: instant().notNull(),
});

/** One row for each try that counts against a limit, so that limits hold across servers. */
export const attempts = pgTable(
  'attempts',
  {
    id: uuid().primaryKey().defaultRandom(),
    key: text().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index('attempts_key').on(table.key, table.expiresAt)],
);

export const passkeys = pgTable(
  'passkeys',
  {
    id: uuid().primaryKey().defaultRandom(),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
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
