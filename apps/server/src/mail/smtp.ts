import { createTransport } from 'nodemailer';

import { isLoopback } from '../loopback';
import type { Mailer } from './mailer';

export interface SmtpSettings {
  url: string;
  from: string;
}

// Shorter than the app waits for a reply, so that it can say what went wrong.
const TIMEOUT_MS = 8000;

export function smtpMailer({ url, from }: SmtpSettings): Mailer {
  const server = new URL(url);
  const transport = createTransport(
    {
      url,
      // Otherwise the password would go out in the clear to whatever offers no STARTTLS.
      requireTLS: server.password !== '' && !isLoopback(server),
      connectionTimeout: TIMEOUT_MS,
      greetingTimeout: TIMEOUT_MS,
      socketTimeout: TIMEOUT_MS,
    },
    { from, headers: { 'Auto-Submitted': 'auto-generated' } },
  );
  return {
    delivery: 'mail',
    async send(mail) {
      await transport.sendMail(mail);
    },
  };
}
