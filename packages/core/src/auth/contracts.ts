import { z } from 'zod';

import { Id, Instant, pageOf, text, tidyCode, type Endpoint } from '../common';
import { Email } from './email';
import { SignInLinkProof } from './signInLink';

export const EMAIL_CODE_LENGTH = 6;
/** How long a code and a link work. */
export const SIGN_IN_MINUTES = 10;

export const EmailCodeRequest = z.object({ email: Email });
export type EmailCodeRequest = z.infer<typeof EmailCodeRequest>;

export const EmailCodeProof = z.object({
  email: Email,
  code: z
    .string('Enter the code.')
    .overwrite(tidyCode)
    .regex(new RegExp(`^\\d{${EMAIL_CODE_LENGTH}}$`), `Enter the ${EMAIL_CODE_LENGTH} digits.`),
});
export type EmailCodeProof = z.infer<typeof EmailCodeProof>;

export const CodeDelivery = z.object({
  delivery: z.enum(['mail', 'console']),
  /** The mail server has not accepted the mail yet, and sending goes on. */
  delayed: z.boolean().optional(),
});
export type CodeDelivery = z.infer<typeof CodeDelivery>;

export const Session = z.object({ token: z.string(), expiresAt: Instant });
export type Session = z.infer<typeof Session>;

export const Passkey = z.object({
  id: Id,
  name: z.string(),
  createdAt: Instant,
  lastUsedAt: Instant.nullable(),
});
export type Passkey = z.infer<typeof Passkey>;

/** WebAuthn's JSON options, which go to the authenticator as they are. */
export const PasskeyOptions = z.looseObject({ challenge: z.string() });
export type PasskeyOptions = z.infer<typeof PasskeyOptions>;

const Encoded = z
  .string()
  .max(20_000)
  .regex(/^[\w=-]*$/, 'This is not base64url.');
const Credential = z.object({ id: Encoded, rawId: Encoded, type: z.literal('public-key') });

export const PasskeyAssertion = Credential.extend({
  response: z.object({ clientDataJSON: Encoded, authenticatorData: Encoded, signature: Encoded }),
});
export type PasskeyAssertion = z.infer<typeof PasskeyAssertion>;

export const NewPasskey = z.object({
  name: text(1, 60),
  credential: Credential.extend({
    response: z.object({ clientDataJSON: Encoded, attestationObject: Encoded }),
  }),
});
export type NewPasskey = z.infer<typeof NewPasskey>;

export const authApi = {
  requestCode: {
    method: 'post',
    path: '/auth/email-code',
    access: 'public',
    summary: 'Send a sign-in code to an address',
    body: EmailCodeRequest,
    reply: CodeDelivery,
  },
  verifyCode: {
    method: 'post',
    path: '/auth/email-code/verify',
    access: 'public',
    summary: 'Sign in with a code',
    body: EmailCodeProof,
    reply: Session,
  },
  verifyLink: {
    method: 'post',
    path: '/auth/email-link/verify',
    access: 'public',
    summary: 'Sign in with the link that came with a code',
    body: SignInLinkProof,
    reply: Session,
  },
  passkeyChallenge: {
    method: 'post',
    path: '/auth/passkey/challenge',
    access: 'public',
    summary: 'Get WebAuthn options for signing in',
    reply: PasskeyOptions,
  },
  verifyPasskey: {
    method: 'post',
    path: '/auth/passkey/verify',
    access: 'public',
    summary: 'Sign in with a passkey',
    body: PasskeyAssertion,
    reply: Session,
  },
  newPasskeyChallenge: {
    method: 'post',
    path: '/auth/passkeys/challenge',
    access: 'account',
    summary: 'Get WebAuthn options for adding a passkey',
    reply: PasskeyOptions,
  },
  addPasskey: {
    method: 'post',
    path: '/auth/passkeys',
    access: 'account',
    summary: 'Add a passkey',
    body: NewPasskey,
    reply: Passkey,
  },
  listPasskeys: {
    method: 'get',
    path: '/auth/passkeys',
    access: 'account',
    summary: 'List my passkeys',
    reply: pageOf(Passkey),
  },
  removePasskey: {
    method: 'delete',
    path: '/auth/passkeys/:id',
    access: 'account',
    summary: 'Remove one of my passkeys',
  },
  signOut: {
    method: 'delete',
    path: '/auth/session',
    access: 'account',
    summary: 'End this session',
  },
  revokeSession: {
    method: 'post',
    path: '/auth/session/revoke',
    access: 'public',
    summary: 'End a session, given the SHA-256 of its token in hexadecimal',
    body: z.object({ tokenHash: z.string().regex(/^[\da-f]{64}$/, 'This is not a SHA-256.') }),
  },
  signOutEverywhere: {
    method: 'delete',
    path: '/auth/sessions',
    access: 'account',
    summary: 'End all my sessions',
  },
} as const satisfies Record<string, Endpoint>;
