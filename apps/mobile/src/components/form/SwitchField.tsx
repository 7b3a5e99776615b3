import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { Choice } from '@/components';

import type { BoundFieldProps } from './Field';

export function SwitchField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
}: BoundFieldProps<Values>): ReactElement {
  const { field } = useController({ control: form.control, name });
  return (
    <Choice
      role="switch"
      label={label}
      detail={hint}
      checked={Boolean(field.value)}
      onChange={field.onChange}
    />
  );
}
