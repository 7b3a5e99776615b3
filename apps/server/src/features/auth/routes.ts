import { authApi } from '@office/core/auth';

import { route, type Route } from '../../http/route';
import { canonicalAddress } from './addresses';
import { verifyCode } from './emailCodes';
import {
  addPasskey,
  challengeForNewPasskey,
  challengeForSignIn,
  listPasskeys,
  removePasskey,
  verifyPasskey,
} from './passkeys';
import { endSession, endSessions, revokeSession } from './sessions';
import { verifyLink } from './signInLinks';
import { requestSignInMail } from './signInMail';

function canonical<Body extends { email: string }>(body: Body): Body {
  return { ...body, email: canonicalAddress(body.email) };
}

export const authRoutes: Route[] = [
  route(authApi.requestCode, (context, { body }) =>
    requestSignInMail(context, canonical(body).email),
  ),
  route(authApi.verifyCode, (context, { body }) => verifyCode(context, canonical(body))),
  route(authApi.verifyLink, (context, { body }) => verifyLink(context, canonical(body))),
  route(authApi.passkeyChallenge, challengeForSignIn),
  route(authApi.verifyPasskey, (context, { body }) => verifyPasskey(context, body)),
  route(authApi.newPasskeyChallenge, challengeForNewPasskey),
  route(authApi.addPasskey, (context, { body }) => addPasskey(context, body)),
  route(authApi.listPasskeys, listPasskeys),
  route(authApi.removePasskey, (context, { params }) => removePasskey(context, params.id)),
  route(authApi.signOut, ({ db, sessionId }) => endSession(db, sessionId)),
  route(authApi.revokeSession, ({ db }, { body }) => revokeSession(db, body.tokenHash)),
  route(authApi.signOutEverywhere, ({ db, account }) => endSessions(db, account.id)),
];
