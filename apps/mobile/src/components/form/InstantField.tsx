import {
  instantAt,
  PlainDate,
  wallClockAt,
  type Instant,
  type WallClock,
} from '@office/core/common';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components';
import { deviceZone, formatDayAndTime } from '@/i18n/dates';

import { Field, type BoundFieldProps } from './Field';
import { MomentBox } from './MomentBox';
import { useBoundField } from './useBoundField';

const BLANK: WallClock = { date: '', time: '' };

export interface InstantFieldProps<Values extends FieldValues> extends BoundFieldProps<Values> {
  onChange?: (instant: Instant) => void;
}

/** A date and a time in the device's zone. The form holds a blank while either is unfinished. */
export function InstantField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  onChange,
}: InstantFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useBoundField(
    { form, name, label },
    (instant: string) => instant && formatDayAndTime(instant),
  );
  const [unfinished, setUnfinished] = useState(BLANK);
  const shown = field.value ? wallClockAt(field.value, deviceZone) : unfinished;

  function change(entered: WallClock): void {
    setUnfinished(entered);
    const instant =
      entered.time && PlainDate.safeParse(entered.date).success
        ? instantAt(entered, deviceZone)
        : '';
    field.onChange(instant);
    if (instant) onChange?.(instant);
  }

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Row wrap>
        <View style={styles.date}>
          <MomentBox
            mode="date"
            label={t('dateOf', { what: label })}
            value={shown.date}
            invalid={fieldState.invalid}
            onChange={(date) => change({ ...shown, date })}
          />
        </View>
        <View style={styles.time}>
          <MomentBox
            mode="time"
            label={t('timeOf', { what: label })}
            value={shown.time.slice(0, 5)}
            invalid={fieldState.invalid}
            onChange={(time) => change({ ...shown, time })}
          />
        </View>
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  date: { flexGrow: 3, flexBasis: 150 },
  time: { flexGrow: 2, flexBasis: 125 },
});
