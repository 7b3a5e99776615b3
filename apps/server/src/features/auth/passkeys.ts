import type {
  NewPasskey,
  Passkey,
  PasskeyAssertion,
  PasskeyOptions,
  Session,
} from '@office/core/auth';
import { MINUTE, shiftInstant, type Page } from '@office/core/common';
import type * as WebAuthn from '@simplewebauthn/server';
import { and, eq, gt } from 'drizzle-orm';

import type { AccountContext, Context, RequestContext } from '../../http/context';
import { wholePage } from '../../http/paging';
import { conflict, found, invalid } from '../../http/refusal';
import { digest } from '../../secrets';
import { addressOf, canonicalAddress } from './addresses';
import { startSession } from './sessions';
import { endCodesAndLinks } from './signIn';
import { passkeyChallenges, passkeys } from './tables';

const CHALLENGE_MS = 5 * MINUTE;
const SIGNING_IN = 'signing in';
const NOT_CHECKED = 'This passkey could not be checked. Try again.';
const UNKNOWN_PASSKEY = {
  id: 'This passkey was removed from its account. Sign in with a code, then add a new one.',
};

const passkeyFields = {
  id: passkeys.id,
  name: passkeys.name,
  createdAt: passkeys.createdAt,
  lastUsedAt: passkeys.lastUsedAt,
};

// Loaded on first use: its certificate parsers would slow every start.
const loadWebAuthn = (): Promise<typeof WebAuthn> => import('@simplewebauthn/server');

const relyingParty = ({ config }: RequestContext): string => new URL(config.publicUrl).hostname;

/** `purpose` ties a challenge to signing in, or to the account that is adding a passkey. */
async function issue(
  { db, now }: Context,
  purpose: string,
  options: { challenge: string },
): Promise<PasskeyOptions> {
  await db.insert(passkeyChallenges).values({
    challengeHash: digest(`${purpose} ${options.challenge}`),
    expiresAt: shiftInstant(now, CHALLENGE_MS),
  });
  return { ...options };
}

type Expectations = Pick<
  WebAuthn.VerifyAuthenticationResponseOpts,
  'expectedRPID' | 'expectedOrigin' | 'expectedChallenge'
>;

function expectations(context: RequestContext, purpose: string): Expectations {
  const { db, now, config } = context;
  return {
    expectedRPID: relyingParty(context),
    expectedOrigin: [config.publicUrl, ...config.passkeyAppOrigins],
    async expectedChallenge(challenge) {
      const isIssued = eq(passkeyChallenges.challengeHash, digest(`${purpose} ${challenge}`));
      const spent = await db
        .delete(passkeyChallenges)
        .where(and(isIssued, gt(passkeyChallenges.expiresAt, now)))
        .returning();
      return spent.length > 0;
    },
  };
}

/** Has no limit, since a colleague on the same network could use it up. */
export async function challengeForSignIn(context: RequestContext): Promise<PasskeyOptions> {
  const { generateAuthenticationOptions } = await loadWebAuthn();
  const options = await generateAuthenticationOptions({
    rpID: relyingParty(context),
    userVerification: 'required',
  });
  return issue(context, SIGNING_IN, options);
}

export async function verifyPasskey(
  context: RequestContext,
  assertion: PasskeyAssertion,
): Promise<Session> {
  const { db, now } = context;
  const [passkey] = await db
    .select()
    .from(passkeys)
    .where(eq(passkeys.credentialId, assertion.id))
    .for('update');
  if (!passkey) throw invalid(UNKNOWN_PASSKEY);
  const { verifyAuthenticationResponse } = await loadWebAuthn();
  const result = await verifyAuthenticationResponse({
    ...expectations(context, SIGNING_IN),
    response: { ...assertion, clientExtensionResults: {} },
    credential: {
      id: passkey.credentialId,
      publicKey: Buffer.from(passkey.publicKey, 'base64url'),
      counter: passkey.counter,
    },
  }).catch(() => undefined);
  if (!result?.verified) throw invalid({ response: NOT_CHECKED });

  await db
    .update(passkeys)
    .set({ counter: result.authenticationInfo.newCounter, lastUsedAt: now })
    .where(eq(passkeys.id, passkey.id));
  await endCodesAndLinks(context, canonicalAddress(await addressOf(db, passkey.accountId)));
  return startSession(context, passkey.accountId);
}

export async function challengeForNewPasskey(context: AccountContext): Promise<PasskeyOptions> {
  const { db, account } = context;
  const { generateRegistrationOptions } = await loadWebAuthn();
  const options = await generateRegistrationOptions({
    rpName: 'Company Office',
    rpID: relyingParty(context),
    userID: Buffer.from(account.id),
    userName: account.email,
    userDisplayName: account.email,
    // Discoverable, so that signing in needs no lookup that would reveal who has an account.
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
    excludeCredentials: await db
      .select({ id: passkeys.credentialId })
      .from(passkeys)
      .where(eq(passkeys.accountId, account.id)),
  });
  return issue(context, account.id, options);
}

export async function addPasskey(
  context: AccountContext,
  { name, credential }: NewPasskey,
): Promise<Passkey> {
  const { db, now, account } = context;
  const { verifyRegistrationResponse } = await loadWebAuthn();
  const result = await verifyRegistrationResponse({
    ...expectations(context, account.id),
    response: { ...credential, clientExtensionResults: {} },
  }).catch(() => undefined);
  if (!result?.verified) {
    throw invalid({ credential: NOT_CHECKED });
  }

  const { id, publicKey, counter } = result.registrationInfo.credential;
  const [added] = await db
    .insert(passkeys)
    .values({
      accountId: account.id,
      name,
      credentialId: id,
      publicKey: Buffer.from(publicKey).toString('base64url'),
      counter,
      createdAt: now,
    })
    .onConflictDoNothing()
    .returning(passkeyFields);
  if (!added) throw conflict('passkey_exists', 'This passkey has already been added.');
  return added;
}

export function listPasskeys({ db, account }: AccountContext): Promise<Page<Passkey>> {
  return db
    .select(passkeyFields)
    .from(passkeys)
    .where(eq(passkeys.accountId, account.id))
    .orderBy(passkeys.createdAt)
    .then(wholePage);
}

export async function removePasskey({ db, account }: AccountContext, id: string): Promise<void> {
  await db
    .delete(passkeys)
    .where(and(eq(passkeys.id, id), eq(passkeys.accountId, account.id)))
    .returning({ id: passkeys.id })
    .then(found);
}
