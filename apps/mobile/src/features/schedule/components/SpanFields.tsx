import { DAY, shiftInstant, type Instant } from '@office/core/common';
import { durationOf } from '@office/core/schedule';
import type { ReactElement } from 'react';
import { useController, useWatch, type FieldValues, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Field,
  InstantField,
  MomentBox,
  type CheckedForm,
  type InstantFieldProps,
} from '@/components/form';

import { useLastWhole } from '../hooks/enteredTiming';

/** An all-day item's first or last day. The form holds UTC midnights, the end excluded. */
function DayField<Values extends FieldValues>({
  form,
  name,
  label,
  isLast,
  onChange,
}: InstantFieldProps<Values> & { isLast?: boolean }): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name });
  const lead = isLast ? DAY : 0;

  function change(date: string): void {
    const instant = date && shiftInstant(date, lead);
    field.onChange(instant);
    if (instant) onChange?.(instant);
  }

  return (
    <Field label={label} error={fieldState.error?.message}>
      <MomentBox
        mode="date"
        label={label}
        value={field.value && shiftInstant(field.value, -lead).slice(0, 10)}
        invalid={fieldState.invalid}
        onChange={change}
      />
    </Field>
  );
}

interface SpanFieldsProps<Values extends FieldValues> {
  form: CheckedForm<Values>;
  start: Path<Values>;
  end: Path<Values>;
  allDay?: boolean;
  /** Told by how many milliseconds the start has moved. */
  onMove: (distance: number) => void;
}

/** A start and an end. Moving the start keeps the length. */
export function SpanFields<Values extends FieldValues>({
  form,
  start,
  end,
  allDay,
  onMove,
}: SpanFieldsProps<Values>): ReactElement {
  const { t } = useTranslation('schedule');
  const { field: endField } = useController({ control: form.control, name: end });
  const span = useLastWhole({
    startAt: useWatch({ control: form.control, name: start }),
    endAt: endField.value,
  });

  function move(startAt: Instant): void {
    const distance = Date.parse(startAt) - Date.parse(span.startAt);
    // A start that is moved to mend an end before it leaves that end alone.
    endField.onChange(shiftInstant(span.endAt, durationOf(span) > 0 ? distance : 0));
    onMove(distance);
  }

  return allDay ? (
    <>
      <DayField form={form} name={start} label={t('fields.firstDay')} onChange={move} />
      <DayField form={form} name={end} label={t('fields.lastDay')} isLast />
    </>
  ) : (
    <>
      <InstantField form={form} name={start} label={t('fields.start')} onChange={move} />
      <InstantField form={form} name={end} label={t('fields.end')} />
    </>
  );
}
