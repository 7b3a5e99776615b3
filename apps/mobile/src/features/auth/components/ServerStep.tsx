import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components';
import { TextField, useCheckedForm } from '@/components/form';
import { OnboardingScreen } from '@/components/screen';

import { connectTo, ServerAddress } from '../services/server';

interface ServerStepProps {
  current: string | null;
  onClose: () => void;
}

export function ServerStep({ current, onClose }: ServerStepProps): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const form = useCheckedForm({
    schema: ServerAddress,
    initial: { address: current ?? '' },
    send: (typed) => connectTo(ServerAddress.parse(typed).address),
    onDone(connected): void {
      if (connected) onClose();
      else form.setError('address', { message: t('server.silent') });
    },
  });
  const { isSubmitting } = useFormState({ control: form.control });

  return (
    <OnboardingScreen title={t('server.title')} lead={t('server.lead')}>
      <TextField
        form={form}
        name="address"
        label={t('server.address')}
        placeholder={t('server.example')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Button label={t('server.continue')} busy={isSubmitting} onPress={form.submit} />
      {current !== null && <Button kind="link" label={t('common:cancel')} onPress={onClose} />}
    </OnboardingScreen>
  );
}
