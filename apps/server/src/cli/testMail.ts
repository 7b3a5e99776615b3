import { singleSpaced } from '@office/core/common';
import { randomUUID } from 'node:crypto';

import { Email } from '@office/core/auth';

import { smtpTransport } from '../mail/smtp';
import type { Settings } from './settings';

/** Opens no database, so it works beside a running server. */
export async function sendTestMail({ smtp }: Settings, address: string): Promise<void> {
  if (!smtp) throw new Error('SMTP_URL is not set.');
  const { data: to } = Email.safeParse(address);
  if (!to) throw new Error(`${address} is not an e-mail address.`);

  const { host } = new URL(smtp.url);
  const text = `${smtp.publicUrl} can send you sign-in codes and notices.`;
  const failure = await smtpTransport(smtp)({ to, subject: 'A test message', text }, randomUUID());
  if (failure) throw new Error(`${host} took no mail: ${singleSpaced(failure.message)}`);
  console.log(`${host} accepted a test message for ${to}.`);
}
