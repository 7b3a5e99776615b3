import { resolve } from 'node:path';
import { domainToASCII } from 'node:url';

import proxyAddr from 'proxy-addr';
import { z } from 'zod';

import type { DatabaseLocation } from '../db/open';
import { androidOrigin, type PhoneApps } from '../http/wellKnown';
import { isLoopback } from '../loopback';
import { DEFAULT_MAIL_LIMITS } from '../mail/mailer';
import type { SmtpSettings } from '../mail/smtp';
import type { ApiConfig } from '../services';

type Environment = Record<string, string | undefined>;

export interface Settings extends DatabaseLocation {
  host: string;
  port: number;
  logLevel: string;
  api: ApiConfig;
  phoneApps: PhoneApps;
  smtp?: SmtpSettings;
}

function listOf(item: z.ZodType<string, string>): z.ZodType<string[], string> {
  return z
    .string()
    .transform((list) => list.split(',').map((value) => value.trim()))
    .pipe(z.array(item));
}

function isProxyRange(range: string): boolean {
  try {
    return Boolean(proxyAddr.compile(range));
  } catch {
    return false;
  }
}

const UNENCODED = 'must be a URL, with special characters percent-encoded';

/** A bare `/`, `?` or `#` in a password ends the host early, and the rest would be printed. */
function isWellEncoded(url: string): boolean {
  if (!URL.canParse(url)) return false;
  const { pathname, searchParams, hash } = new URL(url);
  const parameters = [...searchParams].filter(
    ([name]) => !/^(user|password|auth\.\w+)$/.test(name),
  );
  return ![pathname, hash, ...parameters.flat()].some((part) => part.includes('@'));
}

const PublicUrl = z
  .url({ protocol: /^https?$/, error: 'must be an address such as https://office.example.com' })
  .transform((url) => new URL(url))
  .refine((url) => url.protocol === 'https:' || isLoopback(url), 'must be https, or on localhost')
  .refine((url) => url.href === `${url.origin}/`, 'must have no path')
  .transform((url) => url.origin);

const Domain = z
  .string()
  .overwrite(domainToASCII)
  .regex(/^(\*|[a-z\d-]+(\.[a-z\d-]+)+)$/, 'must be domains such as example.com, or *');

const Fingerprint = z
  .string()
  .toUpperCase()
  .regex(/^([\dA-F]{2}:){31}[\dA-F]{2}$/, 'must be SHA-256 fingerprints, as keytool prints them');

const Count = z.coerce.number('must be a whole number above 0').int().min(1);
const Amount = z.coerce.number('must be a number above 0').positive();

const Location = z.object({
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .refine(isWellEncoded, UNENCODED)
    .optional(),
});

const Serving = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce
    .number('must be a whole number from 1 to 65535')
    .int()
    .min(1)
    .max(65_535)
    .default(3000),
  PUBLIC_URL: PublicUrl.optional(),
  SMTP_URL: z
    .url({
      protocol: /^smtps?$/,
      hostname: /./,
      error: 'must start with smtp:// or smtps://',
      abort: true,
    })
    .refine(isWellEncoded, UNENCODED)
    .optional(),
  MAIL_FROM: z.string().regex(/.@./, 'must be an e-mail address').optional(),
  MAIL_CONNECTIONS: Count.default(DEFAULT_MAIL_LIMITS.connections),
  MAIL_PER_MINUTE: Count.default(DEFAULT_MAIL_LIMITS.perMinute),
  MAIL_PER_DAY: Count.default(DEFAULT_MAIL_LIMITS.perDay),
  ALLOWED_EMAIL_DOMAINS: listOf(Domain).optional(),
  FILE_LIMIT_MB: Amount.default(50),
  STORAGE_LIMIT_GB: Amount.default(100),
  RATE_LIMIT_PER_MINUTE: Count.default(1200),
  TRUSTED_PROXIES: listOf(
    z.string().refine(isProxyRange, 'must be IP addresses or ranges, or loopback'),
  ).default([]),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error'], 'must be debug, info, warn or error')
    .default('info'),
  IOS_APP_ID: z
    .string()
    .regex(/^\w{10}\.[\w.-]+$/, 'must be the team id, a dot and the bundle id')
    .optional(),
  ANDROID_PACKAGE: z
    .string()
    .regex(/^\w+(\.\w+)+$/, 'must be a package name')
    .optional(),
  ANDROID_CERT_FINGERPRINTS: listOf(Fingerprint).optional(),
});

const NEEDS = [
  ['SMTP_URL', 'MAIL_FROM'],
  ['SMTP_URL', 'ALLOWED_EMAIL_DOMAINS'],
  ['ANDROID_PACKAGE', 'ANDROID_CERT_FINGERPRINTS'],
  ['ANDROID_CERT_FINGERPRINTS', 'ANDROID_PACKAGE'],
] as const;

const CompleteServing = Serving.superRefine((values, context) => {
  for (const [given, needed] of NEEDS) {
    if (!values[given] || values[needed]) continue;
    context.addIssue({ code: 'custom', path: [needed], message: `is required with ${given}` });
  }
});

/** Names each wrong setting and never its value, which may hold a password. Blank means unset. */
function parse<Values>(schema: z.ZodType<Values>, environment: Environment): Values {
  const given = Object.entries(environment).filter(([, value]) => value);
  const result = schema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  const faults = result.error.issues.map(({ path, message }) => `${String(path[0])} ${message}.`);
  throw new Error([...new Set(faults)].join(' '));
}

export function readLocation(environment: Environment): DatabaseLocation {
  const { DATA_DIR, DATABASE_URL } = parse(Location, environment);
  return { dataDir: resolve(DATA_DIR), databaseUrl: DATABASE_URL };
}

export function readSettings(environment: Environment): Settings {
  const values = parse(CompleteServing, environment);
  const { SMTP_URL: url, MAIL_FROM: from, ANDROID_CERT_FINGERPRINTS: fingerprints = [] } = values;
  const publicUrl = values.PUBLIC_URL ?? new URL(`http://localhost:${values.PORT}`).origin;
  return {
    ...readLocation(environment),
    host: values.HOST,
    port: values.PORT,
    logLevel: values.LOG_LEVEL,
    api: {
      publicUrl,
      allowedEmailDomains: values.ALLOWED_EMAIL_DOMAINS ?? ['*'],
      mailLimits: {
        connections: values.MAIL_CONNECTIONS,
        perMinute: values.MAIL_PER_MINUTE,
        perDay: values.MAIL_PER_DAY,
      },
      passkeyAppOrigins: fingerprints.map(androidOrigin),
      fileLimitMb: values.FILE_LIMIT_MB,
      storageLimitGb: values.STORAGE_LIMIT_GB,
      rateLimitPerMinute: values.RATE_LIMIT_PER_MINUTE,
      trustedProxies: values.TRUSTED_PROXIES,
    },
    phoneApps: {
      iosAppId: values.IOS_APP_ID,
      androidPackage: values.ANDROID_PACKAGE,
      androidFingerprints: fingerprints,
    },
    smtp: url && from ? { url, from, publicUrl } : undefined,
  };
}

/** The first line of every command, so that nobody works on other data than they meant to. */
export function describeLocation({ dataDir, databaseUrl }: DatabaseLocation): string {
  const withoutSecrets = databaseUrl?.replace(/\/\/[^/]*@/, '//').replace(/\?.*/, '');
  return `Data: ${withoutSecrets ?? dataDir}`;
}
