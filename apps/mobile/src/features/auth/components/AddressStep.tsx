import { EmailCodeRequest } from '@office/core/auth';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '@/api/session';
import { Banner, Button } from '@/components';
import { SubmitButton, TextField, useCheckedForm } from '@/components/form';
import { OnboardingScreen } from '@/components/screen';
import { passkeyDevice } from '@/platform/passkeys';
import { useIsWide } from '@/theme';

import { usePasskeySignIn } from '../hooks/passkeys';
import { useRequestCode, type OnLimit } from '../hooks/session';
import type { SentCode } from '../services/sentCode';

const LEADS = { member: 'lead', server: 'expired', removal: 'removed' } as const;

interface AddressStepProps {
  /** False once the person has come back from a later step. Until then, a passkey is tried at once. */
  isFirst: boolean;
  onSent: (sent: SentCode) => void;
  onLimit: OnLimit;
  children: ReactNode;
}

export function AddressStep({
  isFirst,
  onSent,
  onLimit,
  children,
}: AddressStepProps): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const isWide = useIsWide();
  const lead = useSession(({ endedBy }) => LEADS[endedBy ?? 'member']);
  const { signIn, comesFirst } = usePasskeySignIn(isFirst);
  const form = useCheckedForm({
    schema: EmailCodeRequest,
    initial: { email: '' },
    send: useRequestCode(onLimit).mutateAsync,
    onDone: onSent,
  });

  const passkeyButton = passkeyDevice.authenticator && (
    <Button
      writes
      kind={comesFirst ? 'main' : 'secondary'}
      icon="key-outline"
      label={t('passkey.signIn')}
      busy={signIn.isPending}
      onPress={() => signIn.mutate()}
    />
  );
  return (
    <OnboardingScreen title={t('common:appName')} lead={t(lead)}>
      {signIn.data && <Banner icon="key-outline" message={t(`passkey.${signIn.data}`)} />}
      {comesFirst && passkeyButton}
      <TextField
        form={form}
        name="email"
        label={t('email')}
        placeholder={t('emailExample')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus={isWide}
      />
      <SubmitButton form={form} label={t('sendCode')} kind={comesFirst ? 'secondary' : 'main'} />
      {!comesFirst && passkeyButton}
      {children}
    </OnboardingScreen>
  );
}
