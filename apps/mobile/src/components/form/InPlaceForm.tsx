import type { KeyboardEvent, ReactElement, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Row, Stack } from '@/components';

import { ConflictNotice } from './ConflictNotice';
import { useGuardedClose } from './discard';
import { Fields } from './Fields';
import { SubmitButton } from './SubmitButton';
import type { CheckedForm } from './useCheckedForm';

interface InPlaceFormProps<Values extends FieldValues> {
  form: CheckedForm<Values>;
  submitLabel?: string;
  closeLabel?: string;
  onClose: () => void;
  children: ReactNode;
}

/** A form that stands where its value is shown. It asks before dropping what was typed. */
export function InPlaceForm<Values extends FieldValues>({
  form,
  submitLabel,
  closeLabel,
  onClose,
  children,
}: InPlaceFormProps<Values>): ReactElement {
  const { t } = useTranslation();
  const close = useGuardedClose(form, onClose);
  const keyboard = {
    onKeyUp(event: KeyboardEvent): void {
      // Keys also arrive from a dialog that the form has opened, whose Escape is its own.
      if (event.key !== 'Escape' || !event.currentTarget.contains(event.target as Node)) return;
      // The same key would go on to dismiss the question.
      event.stopPropagation();
      close();
    },
  };

  return (
    <Stack gap="small" {...keyboard}>
      <Fields form={form}>{children}</Fields>
      <ConflictNotice form={form} />
      <Row style={styles.buttons}>
        <Stack fill>
          <SubmitButton form={form} label={submitLabel} />
        </Stack>
        <Button kind="secondary" label={closeLabel ?? t('cancel')} onPress={close} />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({ buttons: { alignItems: 'flex-end' } });
