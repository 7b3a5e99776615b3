import { pino } from 'pino';

import { createApp } from '../app';
import { DEFAULT_MAIL_LIMITS } from '../mail/mailer';
import { heldToContracts } from './contracts';
import { openTestDatabase } from './database';
import { withDraining } from './draining';

/** The real app on a throw-away database, with a mailbox that tests can read. */
export async function startTestApp({
  clock = () => new Date().toISOString(),
  config = {},
  database = undefined,
} = {}) {
  const mails = [];
  const services = {
    config: {
      publicUrl: 'http://localhost:3000',
      allowedEmailDomains: ['*'],
      passkeyAppOrigins: [],
      fileLimitMb: 50,
      storageLimitGb: 100,
      rateLimitPerMinute: 1_000_000,
      trustedProxies: [],
      mailLimits: DEFAULT_MAIL_LIMITS,
      ...config,
    },
    database: withDraining(database ?? (await openTestDatabase())),
    mailer: { delivery: 'mail', send: async (mail) => void mails.push(mail) },
    clock,
    log: pino({ level: 'error' }),
  };
  const app = heldToContracts(await createApp(services));

  return {
    services,
    mails,
    http: app.http,
    operations: app.operations,
    send: (path, init) => app.http.request(path, init),
    codeFor: (email) => /: (\d{6})/.exec(mails.findLast(({ to }) => to === email).text)[1],
    async stop() {
      app.stop();
      await services.database.close();
      // For the test that never looked at the reply.
      if (app.breaches.length > 0) throw new Error(app.breaches.join('\n\n'));
    },
  };
}
