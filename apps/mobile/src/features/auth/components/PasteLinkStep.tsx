import { proofInLink, SignInLinkProof } from '@office/core/auth';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components';
import { SubmitButton, TextField, useCheckedForm } from '@/components/form';
import { OnboardingScreen } from '@/components/screen';
import { i18n } from '@/i18n';

import { useVerifyLink } from '../hooks/session';

// The field is named as the server's is, so that a refusal shows beside it.
const PastedLink = z.object({
  secret: z.string().refine(proofInLink, { error: () => i18n.t('auth:link.malformed') }),
});

interface PasteLinkStepProps {
  email: string;
  onBack: () => void;
}

/** The link itself opens in a browser, which would not sign the phone app in. */
export function PasteLinkStep({ email, onBack }: PasteLinkStepProps): ReactElement {
  const { t } = useTranslation('auth');
  const verify = useVerifyLink();
  const form = useCheckedForm({
    schema: PastedLink,
    initial: { secret: '' },
    send: ({ secret }) => verify.mutateAsync(SignInLinkProof.parse(proofInLink(secret))),
  });

  return (
    <OnboardingScreen title={t('link.title')} lead={t('link.lead', { email })}>
      <TextField
        form={form}
        name="secret"
        label={t('link.field')}
        inputMode="url"
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <SubmitButton form={form} label={t('signIn')} />
      <Button kind="link" label={t('startOver')} onPress={onBack} />
    </OnboardingScreen>
  );
}
