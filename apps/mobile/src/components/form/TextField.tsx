import type { ReactElement, ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Stack, Text } from '@/components';
import { radius, space, tint } from '@/theme';

import { Field, type BoundFieldProps } from './Field';
import { TextBox, type TextBoxProps } from './TextBox';

interface TextFieldProps<Values extends FieldValues> extends BoundFieldProps<Values>, TextBoxProps {
  /** The form holds a whole number, or null while the field is blank. */
  numeric?: boolean;
  /** Stands between the label and the box, as a toolbar does. */
  above?: ReactNode;
}

/** Anything else stays as it was typed, for the schema to refuse. */
function toNumber(typed: string): number | string | null {
  if (typed.trim() === '') return null;
  return /^\s*\d{1,15}\s*$/.test(typed) ? Number(typed) : typed;
}

export function TextField<Values extends FieldValues>({
  form,
  name,
  hint,
  numeric,
  above,
  ...box
}: TextFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name });
  const { ref, value, onChange, onBlur } = field;
  const theirs = form.theirs?.[name] as string | number | null | undefined;

  return (
    <Field label={box.label} hint={hint} error={fieldState.error?.message}>
      {above}
      <TextBox
        ref={ref}
        value={String(value ?? '')}
        onChangeText={(typed) => onChange(numeric ? toNumber(typed) : typed)}
        onBlur={onBlur}
        onSubmitEditing={box.multiline ? undefined : () => void form.submit()}
        inputMode={numeric ? 'numeric' : undefined}
        invalid={fieldState.invalid}
        {...box}
      />
      {theirs !== undefined && (
        <Stack gap="tiny" style={styles.theirs}>
          <Text variant="overline" color="toDo">
            {t('conflict.theirs')}
          </Text>
          <Text selectable>{String(theirs ?? '') || t('conflict.blank')}</Text>
        </Stack>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  theirs: { padding: space.medium, borderRadius: radius.field, backgroundColor: tint('toDo') },
});
