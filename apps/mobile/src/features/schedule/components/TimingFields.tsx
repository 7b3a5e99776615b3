import { DAY, HOUR, instantAt, shiftInstant, wallClockAt, type Instant } from '@office/core/common';
import { datesOf, durationOf, spanFrom, wholeDays, type Span } from '@office/core/schedule';
import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Choice } from '@/components/common';
import { Field, InstantField, MomentBox, SwitchField, type CheckedForm } from '@/components/form';
import { useMembership } from '@/features/organization';
import { deviceZone } from '@/i18n/dates';

import { enter, type ItemValues } from '../itemValues';

interface DayFieldProps {
  form: CheckedForm<ItemValues>;
  name: keyof Span;
  label: string;
  onChange?: (instant: Instant) => void;
}

/** An all-day item's first or last day. The form holds UTC midnights, the end excluded. */
function DayField({ form, name, label, onChange }: DayFieldProps): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name });
  const lead = name === 'endAt' ? DAY : 0;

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

/** The start and the end as they last were, since each is blank while it is being typed. */
function useLastWhole(entered: Span): Span {
  const [whole, setWhole] = useState(entered);
  const startAt = entered.startAt || whole.startAt;
  const endAt = entered.endAt || whole.endAt;
  if (startAt !== whole.startAt || endAt !== whole.endAt) setWhole({ startAt, endAt });
  return { startAt, endAt };
}

export function TimingFields({ form }: { form: CheckedForm<ItemValues> }): ReactElement {
  const { t } = useTranslation('schedule');
  const { workingHours } = useMembership().member;
  const [startAt, endAt, allDay] = useWatch({
    control: form.control,
    name: ['startAt', 'endAt', 'allDay'],
  });
  const span = useLastWhole({ startAt, endAt });
  const duration = durationOf(span);
  const [clock, setClock] = useState({ time: workingHours.start, duration: HOUR });
  const EdgeField = allDay ? DayField : InstantField;

  // A start that is moved to mend an end before it leaves that end alone.
  function keepLength(start: Instant): void {
    enter(form, duration > 0 ? spanFrom(start, duration) : {});
  }

  function makeAllDay(): void {
    const timed = spanFrom(span.startAt, duration > 0 ? duration : HOUR);
    setClock({ time: wallClockAt(timed.startAt, deviceZone).time, duration: durationOf(timed) });
    enter(form, { allDay: true, ...wholeDays(datesOf(timed, deviceZone)) });
  }

  function makeTimed(): void {
    const start = instantAt({ date: span.startAt.slice(0, 10), time: clock.time }, deviceZone);
    enter(form, { allDay: false, away: false, ...spanFrom(start, clock.duration) });
  }

  return (
    <>
      <Choice
        role="switch"
        label={t('allDay')}
        checked={allDay}
        onChange={allDay ? makeTimed : makeAllDay}
      />
      <EdgeField
        form={form}
        name="startAt"
        label={t(allDay ? 'fields.firstDay' : 'fields.start')}
        onChange={keepLength}
      />
      <EdgeField form={form} name="endAt" label={t(allDay ? 'fields.lastDay' : 'fields.end')} />
      {allDay && (
        <SwitchField form={form} name="away" label={t('fields.away')} hint={t('fields.awayHint')} />
      )}
    </>
  );
}
