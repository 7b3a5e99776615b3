import type { Passkey } from '@office/core/auth';
import { focusManager, useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Mutation } from '@/api/queryClient';
import { useSession } from '@/api/session';
import { confirmed, showSuccess } from '@/components';
import { passkeyDevice } from '@/platform/passkeys';

import {
  addPasskey,
  isPasskeyUsedHere,
  listPasskeys,
  signInWithPasskey,
  type PasskeyMiss,
} from '../services/passkeys';
import { signInService } from '../services/signIn';

export function usePasskeys(): UseQueryResult<Passkey[]> {
  return useQuery({
    queryKey: ['passkeys'],
    queryFn: listPasskeys,
    meta: { watches: ['settings'] },
  });
}

export function useAddPasskey(): Mutation<void, Passkey | null> {
  const { t } = useTranslation('auth');
  return useMutation({
    mutationFn: addPasskey,
    onSuccess: (added) => added && showSuccess(t('passkey.added')),
    meta: { changes: ['settings'] },
  });
}

export function useRemovePasskey(): Mutation<string> {
  return useMutation({
    mutationFn: (id) => signInService.removePasskey({ params: { id } }),
    meta: { changes: ['settings'] },
  });
}

/** For after a sign-in by code, on a device that could have spared the member it. */
export function useOfferPasskey(): () => Promise<void> {
  const { t } = useTranslation('auth');
  const add = useAddPasskey();
  return async () => {
    if (!(await passkeyDevice.holdsPasskeys())) return;
    // The passkey that was used here may have been removed since, or be somebody else's.
    await listPasskeys().catch(() => undefined);
    if (await isPasskeyUsedHere()) return;
    const accepted = await confirmed({
      title: t('passkey.offer'),
      message: t('passkey.about'),
      action: t('passkey.add'),
      cancelLabel: t('passkey.notNow'),
    });
    if (accepted) add.mutate();
  };
}

interface PasskeySignIn {
  signIn: Mutation<void, PasskeyMiss | null>;
  comesFirst: boolean;
}

/** Where a passkey has been used, it `comesFirst`, and is tried unless the member has just left. */
export function usePasskeySignIn(mayTryAtOnce: boolean): PasskeySignIn {
  const signIn = useMutation({ mutationFn: signInWithPasskey });
  const [comesFirst, setComesFirst] = useState(false);
  const { mutate } = signIn;

  useEffect(() => {
    if (!passkeyDevice.authenticator) return;
    void isPasskeyUsedHere().then((used) => {
      setComesFirst(used);
      const { endedBy } = useSession.getState();
      const hasLeft = endedBy === 'member' || endedBy === 'removal';
      if (used && mayTryAtOnce && !hasLeft && focusManager.isFocused()) mutate();
    });
  }, [mayTryAtOnce, mutate]);

  return { signIn, comesFirst: comesFirst && !signIn.data };
}
