import type { SignInLinkProof } from '@office/core/auth';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { failedWith } from '@/api/failure';
import { Button } from '@/components';
import { OnboardingScreen } from '@/components/screen';

import { useVerifyLink } from '../hooks/session';

interface OpenedLinkStepProps {
  proof: SignInLinkProof;
  onBack: () => void;
}

/** Waits for a tap, since a mail scanner that opens the link would otherwise spend it. */
export function OpenedLinkStep({ proof, onBack }: OpenedLinkStepProps): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const verify = useVerifyLink();
  const isDead = failedWith(verify.error, 'invalid') && verify.variables?.secret === proof.secret;

  return (
    <OnboardingScreen
      title={t('common:appName')}
      lead={isDead ? t('link.dead') : t('link.opened', { email: proof.email })}
    >
      {!isDead && (
        <Button
          writes
          label={t('signIn')}
          busy={verify.isPending}
          onPress={() => verify.mutate(proof)}
        />
      )}
      <Button kind={isDead ? 'main' : 'link'} label={t('startOver')} onPress={onBack} />
    </OnboardingScreen>
  );
}
