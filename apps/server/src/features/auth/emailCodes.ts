import {
  EMAIL_CODE_LENGTH,
  type CodeDelivery,
  type EmailCodeProof,
  type Session,
} from '@office/core/auth';
import { DAY, HOUR, MINUTE, shiftInstant } from '@office/core/common';
import { and, eq, gt, lt } from 'drizzle-orm';

import { onlyRow } from '../../db/sql';
import type { Context, RequestContext } from '../../http/context';
import { invalid, type Refusal } from '../../http/refusal';
import { digest, randomCode } from '../../secrets';
import { assertUnderLimit, countAttempt, type AttemptLimit } from './attempts';
import { assertAllowedAddress } from './policy';
import { startSession } from './sessions';
import { accounts, emailCodes } from './tables';

const CODE_MINUTES = 10;
const TRIES_PER_CODE = 5;
const WRONG_CODE = { code: 'This code is wrong or has expired. Check it, or ask for a new one.' };

const CODES: AttemptLimit = {
  name: 'codes',
  most: 10,
  windowMs: HOUR,
  message:
    'This address has asked for 10 codes in the last hour. Try again later, or use a passkey.',
};
const WRONG_TRIES: AttemptLimit = {
  name: 'wrong codes',
  most: 20,
  windowMs: DAY,
  message:
    'Too many wrong codes were tried for this address. Try again tomorrow, or use a passkey.',
};

export async function requestCode(context: RequestContext, email: string): Promise<CodeDelivery> {
  assertAllowedAddress(context.config, email);
  await assertUnderLimit(context, CODES, email);
  await countAttempt(context, CODES, email);

  const code = randomCode('0123456789', EMAIL_CODE_LENGTH);
  const fresh = {
    codeHash: digest(`${email} ${code}`),
    wrongTries: 0,
    expiresAt: shiftInstant(context.now, CODE_MINUTES * MINUTE),
  };
  await context.db
    .insert(emailCodes)
    .values({ emailHash: digest(email), ...fresh })
    .onConflictDoUpdate({ target: emailCodes.emailHash, set: fresh });

  context.outbox.push({
    to: email,
    subject: 'Your sign-in code',
    text: [
      `Sign-in code for ${email}: ${code}`,
      `It works once, for ${CODE_MINUTES} minutes. If you did not ask for it, ignore it.`,
    ].join('\n'),
  });
  return { delivery: context.mailDelivery };
}

export async function verifyCode(
  context: Context,
  { email, code }: EmailCodeProof,
): Promise<Session | Refusal> {
  const { db, now } = context;
  await assertUnderLimit(context, WRONG_TRIES, email);

  const ofAddress = eq(emailCodes.emailHash, digest(email));
  const [pending] = await db
    .select()
    .from(emailCodes)
    .where(and(ofAddress, gt(emailCodes.expiresAt, now), lt(emailCodes.wrongTries, TRIES_PER_CODE)))
    .for('update');
  if (!pending) throw invalid(WRONG_CODE);
  if (pending.codeHash !== digest(`${email} ${code}`)) {
    await db
      .update(emailCodes)
      .set({ wrongTries: pending.wrongTries + 1 })
      .where(ofAddress);
    await countAttempt(context, WRONG_TRIES, email);
    return invalid(WRONG_CODE);
  }

  await db.delete(emailCodes).where(ofAddress);
  const account = await db
    .insert(accounts)
    .values({ email, createdAt: now })
    .onConflictDoUpdate({ target: accounts.email, set: { email } })
    .returning({ id: accounts.id })
    .then(onlyRow);
  return startSession(context, account.id);
}
