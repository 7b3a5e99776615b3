import { authApi } from '@office/core/auth';

import { route, type Route } from '../../http/route';
import { requestCode, verifyCode } from './emailCodes';
import {
  addPasskey,
  challengeForNewPasskey,
  challengeForSignIn,
  listPasskeys,
  removePasskey,
  verifyPasskey,
} from './passkeys';
import { endSession, endSessions } from './sessions';

export const authRoutes: Route[] = [
  route(authApi.requestCode, (context, { body }) => requestCode(context, body.email)),
  route(authApi.verifyCode, (context, { body }) => verifyCode(context, body)),
  route(authApi.passkeyChallenge, challengeForSignIn),
  route(authApi.verifyPasskey, (context, { body }) => verifyPasskey(context, body)),
  route(authApi.newPasskeyChallenge, challengeForNewPasskey),
  route(authApi.addPasskey, (context, { body }) => addPasskey(context, body)),
  route(authApi.listPasskeys, listPasskeys),
  route(authApi.removePasskey, (context, { params }) => removePasskey(context, params.id)),
  route(authApi.signOut, ({ db, sessionId }) => endSession(db, sessionId)),
  route(authApi.signOutEverywhere, ({ db, account }) => endSessions(db, account.id)),
];
