import { loggable } from '../http/failures';
import { repeat } from '../repeat';
import type { Services } from '../services';
import { consoleMailer } from './console';
import type { Mailer } from './mailer';
import { pacedMailer } from './pacedMailer';
import type { SmtpSettings } from './smtp';

const QUEUE_POLL_MS = 5000;

/** Gives the server's mailer, and works through the queue until it is stopped. */
export async function startMail(
  smtp: SmtpSettings | undefined,
  services: Omit<Services, 'mailer'>,
): Promise<{ mailer: Mailer; stop?: () => Promise<unknown> }> {
  if (!smtp) return { mailer: consoleMailer };
  const mailer = pacedMailer((await import('./smtp')).smtpTransport(smtp), services);
  const stopQueue = repeat(QUEUE_POLL_MS, () =>
    mailer
      .sendQueued()
      .catch((error: Error) => services.log.error({ error: loggable(error) }, 'mail queue failed')),
  );
  return { mailer, stop: () => Promise.all([mailer.stop(), stopQueue()]) };
}
