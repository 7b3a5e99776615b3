import { plainForm } from '@office/core/common';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { Field, type BoundFieldProps } from './Field';
import { TextBox, type TextBoxProps } from './TextBox';
import { useBoundField } from './useBoundField';

interface TextFieldProps<Values extends FieldValues> extends BoundFieldProps<Values>, TextBoxProps {
  /** The form holds a whole number, or null while the field is blank. */
  numeric?: boolean;
  /** An error of the list that this field is part of. */
  listError?: string;
}

/** Anything else stays as it was typed, for the schema to refuse. */
function toNumber(typed: string): number | string | null {
  const plain = plainForm(typed).trim();
  if (plain === '') return null;
  return /^\d{1,15}$/.test(plain) ? Number(plain) : typed;
}

export function TextField<Values extends FieldValues>({
  form,
  name,
  hint,
  numeric,
  listError,
  ...box
}: TextFieldProps<Values>): ReactElement {
  const { field, fieldState } = useBoundField({ form, name, label: box.label });
  const { ref, value, onChange, onBlur } = field;
  const error = fieldState.error?.message ?? listError;

  return (
    <Field label={box.label} hint={hint} error={error}>
      <TextBox
        ref={ref}
        value={String(value ?? '')}
        onChangeText={(typed) => onChange(numeric ? toNumber(typed) : typed)}
        onBlur={onBlur}
        onSubmitEditing={box.multiline || !form.savesOnEnter ? undefined : () => void form.submit()}
        inputMode={numeric ? 'numeric' : undefined}
        invalid={error !== undefined}
        {...box}
      />
    </Field>
  );
}
