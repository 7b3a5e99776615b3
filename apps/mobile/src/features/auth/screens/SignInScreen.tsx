import { Email, EmailCodeRequest } from '@office/core/auth';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SubmitButton, TextField, useCheckedForm } from '@/components/form';
import { EntryScreen } from '@/components/screen';

import { CodeStep, type SentCode } from '../components/CodeStep';
import { useRequestCode } from '../hooks/session';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const [sent, setSent] = useState<SentCode | null>(null);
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
  return (
    <EntryScreen title={t('common:appName')} lead={t('lead')}>
      <TextField
        form={form}
        name="email"
        label={t('email')}
        placeholder={t('emailExample')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <SubmitButton form={form} label={t('sendCode')} />
    </EntryScreen>
  );
}
