import { setTimeout as pause } from 'node:timers/promises';

import { SIGN_IN_MINUTES, type CodeDelivery } from '@office/core/auth';

import type { Db } from '../../db/database';
import type { RequestContext } from '../../http/context';
import { Refusal, tooMany } from '../../http/refusal';
import type { AfterCommit } from '../../http/route';
import { speakers } from '../../languages';
import type { Mail } from '../../mail/mailer';
import type { Services } from '../../services';
import { countAttempt, isAtLimit, lockAddress, refundAttempt } from './attempts';
import { issueCode } from './emailCodes';
import { CODES, NETWORK_CODES } from './limits';
import { assertAllowedAddress } from './policy';
import { hasAccount } from './signIn';
import { hasLiveLink, issueLink, withdrawLink } from './signInLinks';

/** Shorter than the app waits for a reply. A slower mail goes on after the reply. */
const REPLY_WAIT_MS = 5000;

interface SignInMail {
  mail: Mail;
  /** Leaves the address as free to ask as it was, when the mail can't be sent. */
  withdraw: (db: Db) => Promise<void>;
}

async function issueMail(context: RequestContext, email: string): Promise<SignInMail> {
  const attemptId = await countAttempt(context, CODES, email);
  const code = await issueCode(context, email);
  const link = await issueLink(context, email);
  const say = speakers[context.language];
  const paragraphs = [
    say('Sign-in code for {{email}}: {{code}}', { email, code }),
    `${say('Or sign in with this link:')}\n${link.url}`,
    say('Either works once, for {{minutes}} minutes. If you did not ask for them, ignore this.', {
      minutes: SIGN_IN_MINUTES,
    }),
  ];
  return {
    mail: { to: email, subject: say('Your sign-in code'), text: paragraphs.join('\n\n') },
    async withdraw(db) {
      await withdrawLink(db, link);
      await refundAttempt(db, attemptId);
    },
  };
}

function send({ mailer, database }: Services, { mail, withdraw }: SignInMail): Promise<void> {
  return mailer.send(mail).catch(async () => {
    await database.transaction(withdraw);
    throw new Refusal(
      503,
      'mail_failed',
      'The e-mail could not be sent. Check the address, or tell whoever runs this server.',
    );
  });
}

export function deliver(mail: SignInMail): AfterCommit<CodeDelivery> {
  return (services) => {
    const { delivery } = services.mailer;
    return Promise.race([
      send(services, mail).then(() => ({ delivery })),
      pause(REPLY_WAIT_MS, { delivery, delayed: true }, { ref: false }),
    ]);
  };
}

/**
 * A network past its limit can mail no more strangers, while those with an account still get a
 * link. The reply is the same for both, and waits for no mail, so it does not say who has one.
 */
async function refuseNetwork(context: RequestContext, email: string): Promise<AfterCommit<never>> {
  const isOwed = (await hasAccount(context, email)) && !(await hasLiveLink(context, email));
  const owed = isOwed && (await issueMail(context, email));
  return (services) => {
    if (owed) send(services, owed).catch(() => undefined);
    throw tooMany(NETWORK_CODES.message);
  };
}

/** Whatever limits others have used up, the address's owner is left with a link that works. */
export async function requestSignInMail(
  context: RequestContext,
  email: string,
): Promise<AfterCommit<CodeDelivery>> {
  const { config, network } = context;
  assertAllowedAddress(config, email);
  const isNetworkAtLimit = await isAtLimit(context, NETWORK_CODES, network);
  await lockAddress(context, email);
  if (isNetworkAtLimit) return refuseNetwork(context, email);
  if ((await isAtLimit(context, CODES, email)) && (await hasLiveLink(context, email))) {
    throw tooMany(CODES.message);
  }

  await countAttempt(context, NETWORK_CODES, network);
  return deliver(await issueMail(context, email));
}
