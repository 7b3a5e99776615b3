import { EMAIL_CODE_LENGTH, EmailCodeProof } from '@office/core/auth';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, showSuccess } from '@/components';
import { CodeField, SubmitButton, useCheckedForm } from '@/components/form';
import { OnboardingScreen } from '@/components/screen';

import { useRequestCode, useVerifyCode, type OnLimit } from '../hooks/session';
import type { SentCode } from '../services/sentCode';

interface CodeStepProps extends SentCode {
  onLimit: OnLimit;
  onBack: () => void;
}

export function CodeStep({
  email,
  delivery,
  delayed,
  onLimit,
  onBack,
}: CodeStepProps): ReactElement {
  const { t } = useTranslation('auth');
  const requestCode = useRequestCode(onLimit);
  const form = useCheckedForm({
    schema: EmailCodeProof,
    initial: { email, code: '' },
    send: useVerifyCode(onLimit).mutateAsync,
  });

  function resend(): void {
    form.reset();
    requestCode.mutate({ email }, { onSuccess: () => showSuccess(t('resent')) });
  }

  return (
    <OnboardingScreen
      title={t('codeTitle')}
      lead={t(`sent.${delayed ? 'delayed' : delivery}`, { email })}
    >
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
