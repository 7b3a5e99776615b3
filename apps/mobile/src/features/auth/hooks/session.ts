import type { CodeDelivery, EmailCodeProof, EmailCodeRequest, Session } from '@office/core/auth';
import { useMutation } from '@tanstack/react-query';

import type { Mutation } from '@/api/queryClient';
import { beginSession, endSession } from '@/api/session';

import { signInService } from '../services/signIn';
import { useOfferPasskey } from './passkeys';

export function useRequestCode(): Mutation<EmailCodeRequest, CodeDelivery> {
  return useMutation({ mutationFn: (body) => signInService.requestCode({ body }) });
}

export function useVerifyCode(): Mutation<EmailCodeProof, Session> {
  const offerPasskey = useOfferPasskey();
  return useMutation({
    mutationFn: (body) => signInService.verifyCode({ body }),
    async onSuccess({ token }) {
      await beginSession(token);
      void offerPasskey();
    },
  });
}

export function useSignOut(): Mutation {
  return useMutation({
    mutationFn() {
      // The device forgets the session at once, whether or not the server can be told.
      signInService.signOut().catch(() => undefined);
      return endSession();
    },
  });
}

export function useSignOutEverywhere(): Mutation {
  return useMutation({ mutationFn: () => signInService.signOutEverywhere().then(endSession) });
}
