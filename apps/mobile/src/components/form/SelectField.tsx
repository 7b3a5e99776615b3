import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { OptionSheet, type Option } from '@/components';

import { Field, type BoundFieldProps } from './Field';
import { PickerBox } from './PickerBox';

export function SelectField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  options,
}: BoundFieldProps<Values> & { options: Option<unknown>[] }): ReactElement {
  const [open, setOpen] = useState(false);
  const { field, fieldState } = useController({ control: form.control, name });
  const chosen = options.find(({ value }) => value === field.value);

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <PickerBox
        label={label}
        value={chosen?.label}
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
