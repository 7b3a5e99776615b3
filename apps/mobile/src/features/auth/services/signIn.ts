import { authApi, Email, type EmailCodeRequest, type Session } from '@office/core/auth';

import { serviceFor } from '@/api/service';
import { beginSession } from '@/api/session';

import { lastSentCode, type SentCode } from './sentCode';

export const signInService = serviceFor(authApi);

export async function requestCode(body: EmailCodeRequest): Promise<SentCode> {
  const sent = { ...(await signInService.requestCode({ body })), email: Email.parse(body.email) };
  await lastSentCode.write(sent);
  return sent;
}

export async function finishSignIn({ token }: Session): Promise<void> {
  await lastSentCode.remove();
  await beginSession(token);
}
