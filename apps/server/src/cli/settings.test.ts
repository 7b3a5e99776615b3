import { resolve } from 'node:path';

import { expect, it } from 'vitest';

import { describeLocation, readLocation, readSettings } from './settings';

it('has safe defaults, and takes a blank setting as unset', () => {
  expect(readSettings({ PORT: '', DATABASE_URL: '' })).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    dataDir: resolve('data'),
    databaseUrl: undefined,
    smtp: undefined,
    api: {
      publicUrl: 'http://localhost:3000',
      allowedEmailDomains: ['*'],
      mailLimits: { connections: 3, perMinute: 30, perDay: 2000 },
      fileLimitMb: 50,
      storageLimitGb: 100,
      rateLimitPerMinute: 1200,
      trustedProxies: [],
    },
  });
});

it('tidies what the operator wrote', () => {
  const { api } = readSettings({
    PUBLIC_URL: 'https://Office.Acme.test/',
    ALLOWED_EMAIL_DOMAINS: 'Acme.test, Bücher.example',
    MAIL_PER_MINUTE: '600',
    TRUSTED_PROXIES: 'loopback, 192.0.2.0/24',
    ANDROID_PACKAGE: 'test.acme.office',
    ANDROID_CERT_FINGERPRINTS: Array(32).fill('ff').join(':'),
  });

  expect(api).toMatchObject({
    publicUrl: 'https://office.acme.test',
    allowedEmailDomains: ['acme.test', 'xn--bcher-kva.example'],
    mailLimits: { perMinute: 600 },
    trustedProxies: ['loopback', '192.0.2.0/24'],
    passkeyAppOrigins: [`android:apk-key-hash:${'_'.repeat(42)}8`],
  });
});

it.each([
  ['PORT', { PORT: 'eighty' }],
  ['PORT', { PORT: '70000' }],
  ['PUBLIC_URL', { PUBLIC_URL: 'office.acme.test' }],
  ['PUBLIC_URL', { PUBLIC_URL: 'http://office.acme.test' }],
  ['PUBLIC_URL', { PUBLIC_URL: 'https://acme.test/office' }],
  ['DATABASE_URL', { DATABASE_URL: 'mysql://office:hunter2@db.test/office' }],
  ['DATABASE_URL', { DATABASE_URL: 'postgres://office:hunter2/@db.test/office' }],
  ['DATABASE_URL', { DATABASE_URL: 'postgres://office:/hunter2@db.test/office' }],
  ['DATABASE_URL', { DATABASE_URL: 'postgres://office:12/hunter2?x@db.test/office' }],
  ['DATABASE_URL', { DATABASE_URL: 'postgres://office:#hunter2@db.test/office' }],
  ['SMTP_URL', { SMTP_URL: 'smtp://office:/hunter2@mail.test' }],
  ['SMTP_URL', { SMTP_URL: 'office:hunter2@mail.test' }],
  ['MAIL_FROM', { SMTP_URL: 'smtp://mail.test', ALLOWED_EMAIL_DOMAINS: '*' }],
  ['ALLOWED_EMAIL_DOMAINS', { SMTP_URL: 'smtp://mail.test', MAIL_FROM: 'office@acme.test' }],
  ['ALLOWED_EMAIL_DOMAINS', { ALLOWED_EMAIL_DOMAINS: '@acme.test' }],
  ['MAIL_CONNECTIONS', { MAIL_CONNECTIONS: '0' }],
  ['RATE_LIMIT_PER_MINUTE', { RATE_LIMIT_PER_MINUTE: '0' }],
  ['TRUSTED_PROXIES', { TRUSTED_PROXIES: 'nginx' }],
  ['ANDROID_CERT_FINGERPRINTS', { ANDROID_PACKAGE: 'test.acme.office' }],
])('names %s in one line, with no password, given %j', (name, environment) => {
  expect(() => readSettings(environment)).toThrow(new RegExp(`^${name} (?!.*hunter2).*$`));
});

it('prints where the data is without its password', () => {
  const DATABASE_URL = 'postgres://office:hun@ter2@db.test/office?password=hunter2';

  expect(describeLocation(readLocation({ DATABASE_URL }))).toBe('Data: postgres://db.test/office');
});
