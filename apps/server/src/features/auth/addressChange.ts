import { SIGN_IN_MINUTES, type CodeDelivery, type EmailCodeProof } from '@office/core/auth';
import { HOUR } from '@office/core/common';
import { and, eq, inArray, ne, type SQL } from 'drizzle-orm';

import type { AccountContext } from '../../http/context';
import { conflictAt, invalid, type Refusal } from '../../http/refusal';
import type { AfterCommit } from '../../http/route';
import { speakers } from '../../languages';
import { dropMailTo, queueMail } from '../../mail/queue';
import { asciiAddress, canonicalAddress } from './addresses';
import {
  assertUnderLimit,
  countAttempt,
  lockAddress,
  refundAttempt,
  type AttemptLimit,
} from './attempts';
import { checkCode, issueCode } from './emailCodes';
import { assertAllowedAddress } from './policy';
import { endCodesAndLinks } from './signIn';
import { deliver } from './signInMail';
import { accounts } from './tables';

const CHANGE_CODES: AttemptLimit = {
  name: 'address codes',
  most: 10,
  windowMs: HOUR,
  message: 'You have asked for 10 codes in the last hour. Try again later.',
};
const TAKEN = 'Another account has this address. Sign in with it and delete that account first.';

/** The reply is the same whether or not the address has an account. */
export async function requestAddressChange(
  context: AccountContext,
  typed: string,
): Promise<AfterCommit<CodeDelivery>> {
  const { config, account } = context;
  const email = canonicalAddress(typed);
  assertAllowedAddress(config, email);
  if (email === account.email) throw invalid({ email: 'This is your address already.' });
  await assertUnderLimit(context, CHANGE_CODES, account.id);
  const attemptId = await countAttempt(context, CHANGE_CODES, account.id);
  const code = await issueCode(context, email, account.id);
  const say = speakers[context.language];
  const paragraphs = [
    say('Code to change your address to {{email}}: {{code}}', { email, code }),
    say(
      'It was asked for by {{asker}}, and works once, for {{minutes}} minutes. If that is not you, give it to nobody.',
      { asker: account.email, minutes: SIGN_IN_MINUTES },
    ),
  ];
  return deliver({
    mail: { to: email, subject: say('Confirm your new address'), text: paragraphs.join('\n\n') },
    withdraw: (db) => refundAttempt(db, attemptId),
  });
}

/**
 * Gives the refusal of a wrong code. An account that has the address gives way if `isUnused` holds
 * for it, since people try their new address at sign-in first, which makes one.
 */
export async function changeAddress(
  context: AccountContext,
  proof: EmailCodeProof,
  isUnused: SQL,
): Promise<Refusal | undefined> {
  const { db, config, account } = context;
  const { email } = proof;
  const refusal = await checkCode(context, proof, account.id);
  if (refusal) return refusal;

  const isOther = and(
    inArray(accounts.email, [email, asciiAddress(email)]),
    ne(accounts.id, account.id),
  );
  // Locked first, so that an account which is just joining an organization counts as used.
  await db.select({ id: accounts.id }).from(accounts).where(isOther).for('update');
  await db.delete(accounts).where(and(isOther, isUnused));
  if ((await db.$count(accounts, isOther)) > 0) {
    throw conflictAt('code', 'address_taken', TAKEN);
  }

  await lockAddress(context, account.email);
  await endCodesAndLinks(context, account.email);
  await db.update(accounts).set({ email }).where(eq(accounts.id, account.id));
  await dropMailTo(db, account.email);
  const say = speakers[context.language];
  const text = say(
    'You now sign in at {{site}} as {{email}}. If you did not do this, tell an administrator at once.',
    { site: config.publicUrl, email },
  );
  await queueMail(context, [{ to: account.email, subject: say('Your address was changed'), text }]);
  return undefined;
}
