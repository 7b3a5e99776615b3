import {
  EMAIL_CODE_LENGTH,
  type CodeDelivery,
  type EmailCodeProof,
  type Session,
} from '@office/core/auth';
import { MINUTE, shiftInstant } from '@office/core/common';
import { and, eq, gt, lt } from 'drizzle-orm';

import { onlyRow } from '../../db/sql';
import type { RequestContext } from '../../http/context';
import { invalid, type Refusal } from '../../http/refusal';
import { digest, randomCode } from '../../secrets';
import { assertUnderLimit, countAttempt, spendAttempt } from './attempts';
import { CODES, NETWORK_CODES, NETWORK_WRONG_TRIES, WRONG_TRIES } from './limits';
import { assertAllowedAddress } from './policy';
import { startSession } from './sessions';
import { accounts, emailCodes } from './tables';

const CODE_MINUTES = 10;
const TRIES_PER_CODE = 5;
const WRONG_CODE = { code: 'This code is wrong or has expired. Check it, or ask for a new one.' };

export async function requestCode(context: RequestContext, email: string): Promise<CodeDelivery> {
  assertAllowedAddress(context.config, email);
  await spendAttempt(context, NETWORK_CODES, context.network);
  await spendAttempt(context, CODES, email);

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
  context: RequestContext,
  { email, code }: EmailCodeProof,
): Promise<Session | Refusal> {
  const { db, now, network } = context;
  await assertUnderLimit(context, NETWORK_WRONG_TRIES, network);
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
    await countAttempt(context, NETWORK_WRONG_TRIES, network);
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
