import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, Row } from '@/components';
import { layout } from '@/theme';

import { Field, type BoundFieldProps } from './Field';
import { MomentBox } from './MomentBox';
import type { MomentBoxProps } from './MomentBox.types';

interface MomentFieldProps<Values extends FieldValues> extends BoundFieldProps<Values> {
  mode: MomentBoxProps['mode'];
  clearable?: boolean;
}

/** A plain date or a time on the clock. The form holds null while it is blank. */
export function MomentField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  mode,
  clearable,
}: MomentFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name });
  const value = String(field.value ?? '');

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Row gap="tiny">
        <View style={layout.fill}>
          <MomentBox
            mode={mode}
            label={label}
            value={value}
            invalid={fieldState.invalid}
            onChange={(chosen) => field.onChange(chosen || null)}
          />
        </View>
        {clearable && value !== '' && (
          <IconButton
            icon="close-circle"
            color="muted"
            label={t('clear', { what: label })}
            onPress={() => field.onChange(null)}
          />
        )}
      </Row>
    </Field>
  );
}
