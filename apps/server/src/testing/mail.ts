import { pino } from 'pino';
import { afterEach, beforeEach } from 'vitest';

import { pacedMailer } from '../mail/pacedMailer';
import { smtpTransport } from '../mail/smtp';
import { startSmtp } from './smtp';

/** For each test, a new SMTP server and an empty queue. */
export function mailForTests(server, smtpOptions = {}) {
  const mail = {
    smtp: undefined,
    logged: [],

    /** What one of the company's servers sends with. */
    mailer({ url = mail.smtp.url, publicUrl = 'https://office.acme.test', ...limits } = {}) {
      const { config } = server.services;
      return pacedMailer(smtpTransport({ url, publicUrl, from: 'office@acme.test' }), {
        ...server.services,
        config: { ...config, mailLimits: { ...config.mailLimits, ...limits } },
        log: pino({}, { write: (line) => mail.logged.push(line) }),
      });
    },

    recipients: () => mail.smtp.mails.map(({ to }) => to).sort(),
  };

  beforeEach(async () => {
    Object.assign(mail, { smtp: await startSmtp(smtpOptions), logged: [] });
    await server.services.database.connection((db) =>
      db.execute('delete from queued_mails; delete from mail_attempts'),
    );
  });
  afterEach(() => mail.smtp.stop());
  return mail;
}
