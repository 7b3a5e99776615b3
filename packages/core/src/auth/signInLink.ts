import { z } from 'zod';

import { Email } from './email';

export const SignInLinkProof = z.object({
  email: Email,
  secret: z.string().regex(/^[\w-]{43}$/, 'This is not a whole sign-in link.'),
});
export type SignInLinkProof = z.infer<typeof SignInLinkProof>;

/** The proof is in the fragment, which a browser sends to no server and no proxy's log. */
export function signInLinkOf(publicUrl: string, proof: SignInLinkProof): string {
  return `${publicUrl}/sign-in#${new URLSearchParams(proof).toString()}`;
}

export function proofInLink(link: string): SignInLinkProof | undefined {
  const fragment = new URLSearchParams(link.trim().split('#')[1]);
  return SignInLinkProof.safeParse({ email: fragment.get('email'), secret: fragment.get('secret') })
    .data;
}
