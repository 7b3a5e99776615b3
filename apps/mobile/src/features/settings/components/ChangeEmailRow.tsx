import { EMAIL_CODE_LENGTH, EmailCodeProof, EmailCodeRequest } from '@office/core/auth';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListRow, showSuccess } from '@/components';
import { CodeField, FormDialog, TextField, useCheckedForm } from '@/components/form';
import type { SentCode } from '@/features/auth';
import { useMembership } from '@/features/organization';

import { useChangeEmail, useRequestEmailChange } from '../hooks/email';

interface AddressDialogProps {
  email: string;
  onSent: (sent: SentCode) => void;
  onClose: () => void;
}

function AddressDialog({ email, onSent, onClose }: AddressDialogProps): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'email' });
  const form = useCheckedForm({
    schema: EmailCodeRequest,
    initial: { email },
    send: useRequestEmailChange().mutateAsync,
    onDone: onSent,
  });
  return (
    <FormDialog form={form} title={t('title')} submitLabel={t('send')} onClose={onClose}>
      <TextField
        form={form}
        name="email"
        label={t('address')}
        hint={t('addressHint')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
      />
    </FormDialog>
  );
}

interface CodeDialogProps extends SentCode {
  onBack: () => void;
  onClose: () => void;
}

function CodeDialog({ email, delivery, onBack, onClose }: CodeDialogProps): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'email' });
  const form = useCheckedForm({
    schema: EmailCodeProof,
    initial: { email, code: '' },
    send: useChangeEmail().mutateAsync,
    onDone() {
      onClose();
      showSuccess(t('done', { email }));
    },
  });
  return (
    <FormDialog form={form} title={t('title')} submitLabel={t('action')} onClose={onClose}>
      <CodeField
        form={form}
        name="code"
        label={t('code')}
        hint={t(`sent.${delivery}`, { email })}
        length={EMAIL_CODE_LENGTH}
        digitsOnly
        autoFocus
        onFilled={form.submit}
      />
      <Button kind="link" label={t('again')} onPress={onBack} />
    </FormDialog>
  );
}

export function ChangeEmailRow(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'email' });
  const [step, setStep] = useState<EmailCodeRequest | SentCode>();
  const close = (): void => setStep(undefined);
  return (
    <>
      <ListRow
        lead="mail-outline"
        title={t('title')}
        detail={useMembership().account.email}
        onPress={() => setStep({ email: '' })}
      />
      {step &&
        ('delivery' in step ? (
          <CodeDialog {...step} onBack={() => setStep({ email: step.email })} onClose={close} />
        ) : (
          <AddressDialog {...step} onSent={setStep} onClose={close} />
        ))}
    </>
  );
}
