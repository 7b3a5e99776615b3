import type { EmailCodeProof, EmailCodeRequest, Session, SignInLinkProof } from '@office/core/auth';
import { useMutation } from '@tanstack/react-query';

import { failedWith } from '@/api/failure';
import type { Mutation } from '@/api/queryClient';
import { endSession } from '@/api/session';

import type { SentCode } from '../services/sentCode';
import { finishSignIn, requestCode, signInService } from '../services/signIn';
import { signOut } from '../services/signOut';
import { useOfferPasskey } from './passkeys';

/** Called when an address has used up its codes or tries. The link in its e-mail still works. */
export type OnLimit = (email: string) => void;

function noticingLimit(onLimit?: OnLimit): (error: Error, request: EmailCodeRequest) => void {
  return (error, { email }) => failedWith(error, 'too_many') && onLimit?.(email);
}

export function useRequestCode(onLimit: OnLimit): Mutation<EmailCodeRequest, SentCode> {
  return useMutation({ mutationFn: requestCode, onError: noticingLimit(onLimit) });
}

function useSignInByMail<Proof extends EmailCodeRequest>(
  verify: (request: { body: Proof }) => Promise<Session>,
  onLimit?: OnLimit,
): Mutation<Proof> {
  const offerPasskey = useOfferPasskey();
  return useMutation({
    mutationFn: (body: Proof) => verify({ body }).then(finishSignIn),
    onSuccess: () => void offerPasskey(),
    onError: noticingLimit(onLimit),
  });
}

export function useVerifyCode(onLimit: OnLimit): Mutation<EmailCodeProof> {
  return useSignInByMail(signInService.verifyCode, onLimit);
}

export function useVerifyLink(): Mutation<SignInLinkProof> {
  return useSignInByMail(signInService.verifyLink);
}

export function useSignOut(): Mutation {
  return useMutation({ mutationFn: signOut });
}

export function useSignOutEverywhere(): Mutation {
  return useMutation({ mutationFn: () => signInService.signOutEverywhere().then(endSession) });
}
