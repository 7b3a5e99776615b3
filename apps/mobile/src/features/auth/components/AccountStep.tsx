import { Email, EmailCodeRequest } from '@office/core/auth';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '@/api/session';
import { Button } from '@/components';
import { SubmitButton, TextField, useCheckedForm } from '@/components/form';
import { OnboardingScreen } from '@/components/screen';
import { passkeyDevice } from '@/platform/passkeys';
import { useIsWide } from '@/theme';

import { usePasskeySignIn } from '../hooks/passkeys';
import { useRequestCode } from '../hooks/session';
import { CodeStep, type SentCode } from './CodeStep';

const LEADS = { member: 'lead', server: 'expired', removal: 'removed' } as const;

export function AccountStep({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const isWide = useIsWide();
  const lead = useSession(({ endedBy }) => LEADS[endedBy ?? 'member']);
  const [sent, setSent] = useState<SentCode | null>(null);
  const { signIn, comesFirst } = usePasskeySignIn();
  const requestCode = useRequestCode();
  const form = useCheckedForm({
    schema: EmailCodeRequest,
    initial: { email: '' },
    send: async ({ email }) => ({
      ...(await requestCode.mutateAsync({ email })),
      email: Email.parse(email),
    }),
    onDone: setSent,
  });

  if (sent) return <CodeStep {...sent} onBack={() => setSent(null)} />;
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
