import type { Placed } from '@office/core/audiences';
import type { Instant } from '@office/core/common';
import type { Language } from '@office/core/languages';
import type { Permission } from '@office/core/organization';

import type { Db } from '../db/database';
import type { Mailer } from '../mail/mailer';
import type { ApiConfig, Job } from '../services';

/** What decides which things a member sees. */
export interface Viewer extends Placed {
  orgId: string;
}

export interface Caller extends Viewer {
  timeZone: string;
  /** Their role's and their department's, read anew for each request. */
  permissions: Permission[];
}

export interface Identity {
  account: { id: string; email: string };
  sessionId: string;
  /** Null until the account is an active member of an organization. */
  caller: Caller | null;
}

/** `db` is inside a transaction for every method but GET. */
export interface Context {
  db: Db;
  now: Instant;
  /** The embedded database answers nobody else during a transaction. */
  isEmbedded?: boolean;
  /** Runs a job between a request's commit and its reply, to finish a huge write in short transactions. */
  beforeReplying?: (job: Job) => void;
}

export interface MemberContext extends Context {
  caller: Caller;
}

export interface RequestContext extends Context {
  config: ApiConfig;
  /** Where the request comes from: an IPv4 address, or an IPv6 network. */
  network: string;
  /** The asker's, from Accept-Language. */
  language: Language;
  mailDelivery: Mailer['delivery'];
}

export interface AccountContext extends RequestContext, Identity {}

export type MemberRequestContext = AccountContext & MemberContext;

/** Exclusive to change members, roles or departments; shared for any other write. */
export type OrganizationLock = 'shared' | 'exclusive';

export type Identify = (
  context: Context,
  sessionId: string,
  lock?: OrganizationLock,
) => Promise<Identity | null>;
