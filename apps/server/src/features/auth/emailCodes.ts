import {
  EMAIL_CODE_LENGTH,
  SIGN_IN_MINUTES,
  type EmailCodeProof,
  type Session,
} from '@office/core/auth';
import { MINUTE, shiftInstant } from '@office/core/common';
import { and, eq, gt, lt } from 'drizzle-orm';

import type { Context, RequestContext } from '../../http/context';
import { invalid, type Refusal } from '../../http/refusal';
import { digest, randomCode } from '../../secrets';
import { assertUnderLimit, countAttempt, lockAddress } from './attempts';
import { NETWORK_WRONG_TRIES, WRONG_TRIES } from './limits';
import { signInAs } from './signIn';
import { emailCodes } from './tables';

const TRIES_PER_CODE = 5;
const WRONG_CODE = { code: 'This code is wrong or has expired. Check it, or ask for a new one.' };

/** A code that makes an address an account's own can't sign in, and leaves the sign-in code alone. */
function keyOf(email: string, accountId?: string): string {
  return digest(accountId ? `${accountId} ${email}` : email);
}

/** Replaces the address's last code. */
export async function issueCode(
  { db, now }: Context,
  email: string,
  accountId?: string,
): Promise<string> {
  const code = randomCode('0123456789', EMAIL_CODE_LENGTH);
  const fresh = {
    codeHash: digest(`${email} ${code}`),
    wrongTries: 0,
    expiresAt: shiftInstant(now, SIGN_IN_MINUTES * MINUTE),
  };
  await db
    .insert(emailCodes)
    .values({ emailHash: keyOf(email, accountId), ...fresh })
    .onConflictDoUpdate({ target: emailCodes.emailHash, set: fresh });
  return code;
}

/** Gives the refusal of a wrong code, which has then been counted. */
export async function checkCode(
  context: RequestContext,
  { email, code }: EmailCodeProof,
  accountId?: string,
): Promise<Refusal | undefined> {
  const { db, now, network } = context;
  await assertUnderLimit(context, NETWORK_WRONG_TRIES, network);
  await lockAddress(context, email);
  await assertUnderLimit(context, WRONG_TRIES, email);

  const ofAddress = eq(emailCodes.emailHash, keyOf(email, accountId));
  const [pending] = await db
    .select()
    .from(emailCodes)
    .where(
      and(ofAddress, gt(emailCodes.expiresAt, now), lt(emailCodes.wrongTries, TRIES_PER_CODE)),
    );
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
  return undefined;
}

export async function verifyCode(
  context: RequestContext,
  proof: EmailCodeProof,
): Promise<Session | Refusal> {
  return (await checkCode(context, proof)) ?? signInAs(context, proof.email);
}
