import { HOUR } from '@office/core/common';
import { inviteCodeIn } from '@office/core/organization';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { Linking } from 'react-native';
import { create } from 'zustand';

import { deviceStorage } from '@/api/session';

import { inviteService } from '../services/organization';

// The device keeps an invite link for a while, since whoever opened it may first have to sign out,
// or may sign in from their e-mail, in another tab.

interface OpenedLink {
  code: string;
  expiresAt: number;
}

const KEY = 'invite-link';
const JOIN_LINK = /\/join\/?(\?.*)?$/;

export const useOpenedLink = create<{ link?: OpenedLink }>(() => ({}));

export function forgetInviteLink(): void {
  useOpenedLink.setState({ link: undefined });
  void deviceStorage.remove(KEY);
}

async function noteLink(url: string | null): Promise<void> {
  const [isJoinLink, query = ''] = JOIN_LINK.exec(url ?? '') ?? [];
  if (isJoinLink) {
    const opened: OpenedLink = { code: inviteCodeIn(query), expiresAt: Date.now() + HOUR };
    await deviceStorage.write(KEY, JSON.stringify(opened));
  }
  const link = JSON.parse((await deviceStorage.read(KEY)) ?? 'null') as OpenedLink | null;
  if (link && link.expiresAt > Date.now()) useOpenedLink.setState({ link });
  else forgetInviteLink();
}

export function useInviteLinks(): void {
  useEffect(() => {
    void Linking.getInitialURL().then(noteLink);
    const opening = Linking.addEventListener('url', ({ url }) => void noteLink(url));
    return () => opening.remove();
  }, []);
}

/** The name of the organization whose link a member has opened, unless it is their own. */
export function useOtherInviter(ownId: string): string | undefined {
  const code = useOpenedLink(({ link }) => link?.code);
  const { mutate: check, data: inviter } = useMutation({
    mutationFn: (inviteCode: string) => inviteService.check({ body: { inviteCode } }),
    onSuccess: ({ id }) => id === ownId && forgetInviteLink(),
    onError: forgetInviteLink,
  });
  useEffect(() => {
    if (code) check(code);
  }, [code, check]);
  return code && inviter?.id !== ownId ? inviter?.name : undefined;
}
