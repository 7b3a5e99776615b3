import type { CodeDelivery, EmailCodeProof, EmailCodeRequest, Session } from '@office/core/auth';
import { useMutation } from '@tanstack/react-query';

import type { Mutation } from '@/api/queryClient';
import { beginSession, endSession } from '@/api/session';

import { signInService } from '../services/signIn';

export function useRequestCode(): Mutation<EmailCodeRequest, CodeDelivery> {
  return useMutation({ mutationFn: (body) => signInService.requestCode({ body }) });
}

export function useVerifyCode(): Mutation<EmailCodeProof, Session> {
  return useMutation({
    mutationFn: (body) => signInService.verifyCode({ body }),
    onSuccess: ({ token }) => beginSession(token),
  });
}

export function useSignOut(): Mutation {
  return useMutation({
    // The device forgets the session even when the server can't be told.
    mutationFn: () => signInService.signOut().then(endSession, endSession),
  });
}
