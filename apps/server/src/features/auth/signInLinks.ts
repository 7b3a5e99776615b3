import {
  SIGN_IN_MINUTES,
  signInLinkOf,
  type Session,
  type SignInLinkProof,
} from '@office/core/auth';
import { MINUTE, shiftInstant } from '@office/core/common';
import { and, eq, gt, type SQL } from 'drizzle-orm';

import type { Db } from '../../db/database';
import type { Context, RequestContext } from '../../http/context';
import { invalid } from '../../http/refusal';
import { digest, randomToken } from '../../secrets';
import { lockAddress } from './attempts';
import { signInAs } from './signIn';
import { signInLinks } from './tables';

// A link's secret is too long to guess, so it needs no limit that somebody else could use up.

interface SignInLink {
  url: string;
  secretHash: string;
}

export async function issueLink(
  { db, now, config }: RequestContext,
  email: string,
): Promise<SignInLink> {
  const secret = randomToken();
  const secretHash = digest(secret);
  const expiresAt = shiftInstant(now, SIGN_IN_MINUTES * MINUTE);
  await db.insert(signInLinks).values({ secretHash, emailHash: digest(email), expiresAt });
  return { url: signInLinkOf(config.publicUrl, { email, secret }), secretHash };
}

export async function withdrawLink(db: Db, { secretHash }: SignInLink): Promise<void> {
  await db.delete(signInLinks).where(eq(signInLinks.secretHash, secretHash));
}

export async function hasLiveLink(
  { db, now }: Context,
  email: string,
  which?: SQL,
): Promise<boolean> {
  const isLive = and(eq(signInLinks.emailHash, digest(email)), gt(signInLinks.expiresAt, now));
  return (await db.$count(signInLinks, and(isLive, which))) > 0;
}

export async function verifyLink(
  context: Context,
  { email, secret }: SignInLinkProof,
): Promise<Session> {
  await lockAddress(context, email);
  if (!(await hasLiveLink(context, email, eq(signInLinks.secretHash, digest(secret))))) {
    throw invalid({ secret: 'This link has expired or was already used. Ask for a new code.' });
  }
  return signInAs(context, email);
}
