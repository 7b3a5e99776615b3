import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { Choice } from '@/components';

import type { BoundFieldProps } from './Field';
import { useBoundField } from './useBoundField';

export function SwitchField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
}: BoundFieldProps<Values>): ReactElement {
  const { field } = useBoundField({ form, name, label });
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
