import type { Instant } from '@office/core/common';
import type { Logger } from 'pino';

import type { Database } from './db/database';
import type { Mailer, MailLimits } from './mail/mailer';

/** The operator's settings that the API obeys. */
export interface ApiConfig {
  /** An origin, with no trailing slash. */
  publicUrl: string;
  /** Lower-case domains in ASCII, or `*` for any. */
  allowedEmailDomains: string[];
  mailLimits: MailLimits;
  /** The origins, besides `publicUrl`, that phone apps present with a passkey. */
  passkeyAppOrigins: string[];
  fileLimitMb: number;
  /** For all the files and pictures of one organization. */
  storageLimitGb: number;
  rateLimitPerMinute: number;
  /** The addresses and ranges whose `X-Forwarded-For` is believed. */
  trustedProxies: string[];
}

/** All that the server takes from outside, so that tests can hand it their own. */
export interface Services {
  config: ApiConfig;
  database: Database;
  mailer: Mailer;
  clock: () => Instant;
  log: Logger;
}

/**
 * Runs about once a minute on every server, so it must be safe to run twice at once. The server
 * waits for it before it exits, so a long one ends early when `stopping` is aborted.
 */
export type Job = (services: Services, stopping?: AbortSignal) => Promise<void>;
