import { HOUR } from '@office/core/common';
import { inviteCodeIn, type Me } from '@office/core/organization';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { Linking } from 'react-native';
import { create } from 'zustand';

import { expiringValue } from '@/api/expiringValue';

import { inviteService } from '../services/organization';

const JOIN_LINK = /\/join\/?(?:(\?.*\bcode=.*)|\?.*)?$/;

/** Whoever opens a link may first have to sign out, or may sign in from their e-mail in another tab. */
const keptCode = expiringValue<string>('invite-link', HOUR);

/** The code of the invite link that was opened. The link in an invitation's e-mail has a blank one. */
export const useOpenedLink = create<{ code?: string }>(() => ({}));

export function forgetInviteLink(): void {
  useOpenedLink.setState({ code: undefined });
  void keptCode.remove();
}

async function noteLink(url: string | null): Promise<void> {
  const kept = await keptCode.read();
  const [isJoinLink, query = kept ?? ''] = JOIN_LINK.exec(url ?? '') ?? [];
  if (!isJoinLink) return useOpenedLink.setState({ code: kept });
  const code = inviteCodeIn(query);
  useOpenedLink.setState({ code });
  await keptCode.write(code);
}

/** Takes note of the invite links that open the app, and says whether one waits for an answer. */
export function useInviteLinks(): boolean {
  useEffect(() => {
    void Linking.getInitialURL().then(noteLink);
    const opening = Linking.addEventListener('url', ({ url }) => void noteLink(url));
    return () => opening.remove();
  }, []);
  return useOpenedLink(({ code }) => code !== undefined);
}

/** The name of the organization whose link a member has opened, unless it is their own. */
export function useOtherInviter({ organization, invitations }: Me): string | undefined {
  const ownId = organization?.id;
  const { code } = useOpenedLink();
  const { mutate: check, data: inviter } = useMutation({
    mutationFn: (inviteCode: string) => inviteService.check({ body: { inviteCode } }),
    onSuccess: ({ id }) => id === ownId && forgetInviteLink(),
    onError: forgetInviteLink,
  });
  useEffect(() => {
    if (code) check(code);
  }, [code, check]);
  if (code === '') return invitations.at(-1)?.organizationName;
  return code && inviter?.id !== ownId ? inviter?.name : undefined;
}
