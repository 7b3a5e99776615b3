import type { ReactElement } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components';

import type { CheckedForm } from './useCheckedForm';

interface SubmitButtonProps<Values extends FieldValues> extends Partial<
  Pick<ButtonProps, 'label' | 'kind'>
> {
  form: CheckedForm<Values>;
}

export function SubmitButton<Values extends FieldValues>({
  form,
  label,
  kind,
}: SubmitButtonProps<Values>): ReactElement {
  const { t } = useTranslation();
  const { isSubmitting } = useFormState({ control: form.control });
  return (
    <Button
      writes
      kind={kind}
      label={label ?? t('save')}
      busy={isSubmitting}
      onPress={form.submit}
    />
  );
}
