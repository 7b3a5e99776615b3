import { isIPv4 } from 'node:net';

import { createTransport } from 'nodemailer';

import { isLoopback } from '../loopback';
import { MailFailure, type SmtpError } from './failure';
import type { Mail } from './mailer';
import { LONGEST_ATTEMPT_MS } from './pace';

export interface SmtpSettings {
  url: string;
  from: string;
  publicUrl: string;
}

/** Makes one attempt, on a connection of its own. A mail that is tried again keeps its `id`. */
export type Transport = (mail: Mail, id: string) => Promise<MailFailure | undefined>;

// It covers the greeting too, which some mail servers put off on purpose.
const CONNECT_MS = 30_000;

/** The name to greet with. The machine's own is often no domain, which Google's relay refuses. */
function greetingName(publicUrl: string): string {
  const { hostname } = new URL(publicUrl);
  return isIPv4(hostname) ? `[${hostname}]` : hostname.replace('[', '[IPv6:');
}

export function smtpTransport({ url, from, publicUrl }: SmtpSettings): Transport {
  const server = new URL(url);
  const name = greetingName(publicUrl);
  const transport = createTransport(
    {
      url,
      name,
      // Otherwise the password would go out in the clear to whatever offers no STARTTLS.
      requireTLS: server.password !== '' && !isLoopback(server),
      connectionTimeout: CONNECT_MS,
    },
    { from, headers: { 'Auto-Submitted': 'auto-generated' } },
  );
  return ({ to, subject, text }, id) =>
    transport
      .sendMail({
        to: { name: '', address: to },
        subject,
        text,
        messageId: `<${id}@${name}>`,
        signal: AbortSignal.timeout(LONGEST_ATTEMPT_MS),
      })
      .then(
        () => undefined,
        (error: SmtpError) => new MailFailure(error),
      );
}
