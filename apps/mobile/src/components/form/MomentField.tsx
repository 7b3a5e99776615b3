import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, Row } from '@/components';
import { formatClockTime, formatDay } from '@/i18n/dates';
import { layout } from '@/theme';

import { Field, type BoundFieldProps } from './Field';
import { MomentBox } from './MomentBox';
import type { MomentBoxProps } from './MomentBox.types';
import { useBoundField } from './useBoundField';

interface MomentFieldProps<Values extends FieldValues> extends BoundFieldProps<Values> {
  mode: MomentBoxProps['mode'];
  clearable?: boolean;
}

function inWords(mode: MomentBoxProps['mode'], moment: string): string {
  return mode === 'date' ? formatDay(moment) : formatClockTime(moment);
}

/** A plain date or a time on the clock. The form holds null if it is empty, a blank if mistyped. */
export function MomentField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  mode,
  clearable,
}: MomentFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useBoundField({ form, name, label }, (moment: string | null) =>
    moment ? inWords(mode, moment) : undefined,
  );
  const value = String(field.value ?? '');
  // Only a new box lets go of mistyped digits.
  const [timesCleared, setTimesCleared] = useState(0);

  function clear(): void {
    field.onChange(null);
    setTimesCleared(timesCleared + 1);
  }

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Row gap="tiny">
        <View style={layout.fill}>
          <MomentBox
            key={timesCleared}
            mode={mode}
            label={label}
            value={value}
            invalid={fieldState.invalid}
            onChange={(chosen, isMistyped) => field.onChange(chosen || (isMistyped ? '' : null))}
          />
        </View>
        {clearable && typeof field.value === 'string' && (
          <IconButton
            icon="close-circle"
            color="muted"
            label={t('clear', { what: label })}
            onPress={clear}
          />
        )}
      </Row>
    </Field>
  );
}
