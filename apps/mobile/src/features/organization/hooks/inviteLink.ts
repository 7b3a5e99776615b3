import { HOUR } from '@office/core/common';
import { inviteCodeIn, type Me } from '@office/core/organization';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { Linking } from 'react-native';
import { create } from 'zustand';

import { deviceStorage } from '@/api/session';

import { inviteService } from '../services/organization';

// The device keeps an invite link for a while, since whoever opened it may first have to sign out,
// or may sign in from their e-mail, in another tab.

interface OpenedLink {
  /** Blank for the link in an invitation's e-mail. */
  code: string;
  expiresAt: number;
}

const KEY = 'invite-link';
const JOIN_LINK = /\/join\/?(?:(\?.*\bcode=.*)|\?.*)?$/;

export const useOpenedLink = create<{ link?: OpenedLink }>(() => ({}));

export function forgetInviteLink(): void {
  useOpenedLink.setState({ link: undefined });
  void deviceStorage.remove(KEY);
}

async function noteLink(url: string | null): Promise<void> {
  const stored = JSON.parse((await deviceStorage.read(KEY)) ?? 'null') as OpenedLink | null;
  const kept = stored && stored.expiresAt > Date.now() ? stored : undefined;
  const [isJoinLink, query = kept?.code ?? ''] = JOIN_LINK.exec(url ?? '') ?? [];
  const link = isJoinLink ? { code: inviteCodeIn(query), expiresAt: Date.now() + HOUR } : kept;
  if (!link) return forgetInviteLink();
  useOpenedLink.setState({ link });
  await deviceStorage.write(KEY, JSON.stringify(link));
}

export function useInviteLinks(): void {
  useEffect(() => {
    void Linking.getInitialURL().then(noteLink);
    const opening = Linking.addEventListener('url', ({ url }) => void noteLink(url));
    return () => opening.remove();
  }, []);
}

/** The name of the organization whose link a member has opened, unless it is their own. */
export function useOtherInviter({ organization, invitations }: Me): string | undefined {
  const ownId = organization?.id;
  const code = useOpenedLink(({ link }) => link?.code);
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
