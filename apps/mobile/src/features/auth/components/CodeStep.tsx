import {
  EMAIL_CODE_LENGTH,
  EmailCodeProof,
  type CodeDelivery,
  type EmailCodeRequest,
} from '@office/core/auth';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, showSuccess } from '@/components';
import { CodeField, SubmitButton, useCheckedForm } from '@/components/form';
import { OnboardingScreen } from '@/components/screen';

import { useRequestCode, useVerifyCode } from '../hooks/session';

export type SentCode = EmailCodeRequest & CodeDelivery;

export function CodeStep({
  email,
  delivery,
  onBack,
}: SentCode & { onBack: () => void }): ReactElement {
  const { t } = useTranslation('auth');
  const requestCode = useRequestCode();
  const form = useCheckedForm({
    schema: EmailCodeProof,
    initial: { email, code: '' },
    send: useVerifyCode().mutateAsync,
  });

  function resend(): void {
    form.reset();
    requestCode.mutate({ email }, { onSuccess: () => showSuccess(t('resent')) });
  }

  return (
    <OnboardingScreen title={t('codeTitle')} lead={t(`sent.${delivery}`, { email })}>
      <CodeField
        form={form}
        name="code"
        label={t('code')}
        length={EMAIL_CODE_LENGTH}
        digitsOnly
        autoFocus
        onFilled={form.submit}
      />
      <SubmitButton form={form} label={t('signIn')} />
      <Button
        kind="link"
        writes
        label={t('resend')}
        busy={requestCode.isPending}
        onPress={resend}
      />
      <Button kind="link" label={t('otherAddress')} onPress={onBack} />
    </OnboardingScreen>
  );
}
