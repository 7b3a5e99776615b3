import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { OptionSheet, type Option } from '@/components';

import { Field, type BoundFieldProps } from './Field';
import { PickerBox } from './PickerBox';
import { useBoundField } from './useBoundField';

export function SelectField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  options,
}: BoundFieldProps<Values> & { options: Option<unknown>[] }): ReactElement {
  const [open, setOpen] = useState(false);
  const labelOf = (chosen: unknown): string | undefined =>
    options.find(({ value }) => value === chosen)?.label;
  const { field, fieldState } = useBoundField({ form, name, label }, labelOf);

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <PickerBox
        label={label}
        value={labelOf(field.value)}
        invalid={fieldState.invalid}
        onPress={() => setOpen(true)}
      />
      {open && (
        <OptionSheet
          title={label}
          options={options}
          value={field.value}
          onChoose={field.onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </Field>
  );
}
