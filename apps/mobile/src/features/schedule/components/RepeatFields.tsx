import { changedFields, isSame, type PlainDate } from '@office/core/common';
import {
  isoWeekdayOf,
  NO_REPEAT,
  Repeat,
  RepeatEdit,
  repeatFrom,
  repeatOf,
  weeksNaming,
} from '@office/core/schedule';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip, OptionSheet, Row, Stack } from '@/components';
import {
  Field,
  MomentField,
  PickerBox,
  SelectField,
  TextField,
  useBoundField,
  useCaption,
  type CheckedForm,
} from '@/components/form';
import { formatWeekday, weekInOrder } from '@/i18n/dates';

import { dateOfWeekday, describeMonthDay, describeRepeat, usualRepeats } from '../repeatWording';

const REPEAT_FIELDS = Repeat.keyof().options;
const UNITS = ['daily', 'weekly', 'monthly'] as const;
const isoWeek = (): number[] => weekInOrder().map((day) => day || 7);
const CUSTOM = -1;

interface PartProps {
  form: CheckedForm<Repeat>;
  /** The date from which the rule counts, and is worded. */
  start: PlainDate;
}

function enterRepeat(form: CheckedForm<Repeat>, values: Partial<Repeat>): void {
  for (const [name, value] of Object.entries(changedFields(form.getValues(), values))) {
    form.setValue(name as keyof Repeat, value, { shouldDirty: true });
    form.clearErrors(name as keyof Repeat);
  }
}

function WeekdaysField({ form, start }: PartProps): ReactElement {
  const { t } = useTranslation('schedule');
  const label = t('custom.weekdays');
  const nameOf = (day: number): string => formatWeekday(dateOfWeekday(day, start));
  const { field, fieldState } = useBoundField({ form, name: 'repeatWeekdays', label }, (days) =>
    days?.map(nameOf).join(', '),
  );
  const ofStart = [isoWeekdayOf(start)];
  const chosen = field.value ?? ofStart;

  function toggle(day: number): void {
    const days = isoWeek()
      .filter((other) => chosen.includes(other) !== (other === day))
      .sort();
    // Null means the start's weekday, and so follows the start when that moves.
    field.onChange(isSame(days, ofStart) ? null : days);
  }

  return (
    <Field label={label} error={fieldState.error?.message}>
      <Row wrap gap="tiny" role="group" aria-label={label}>
        {isoWeek().map((day) => (
          <Chip
            key={day}
            label={nameOf(day)}
            selected={chosen.includes(day)}
            onPress={() => toggle(day)}
          />
        ))}
      </Row>
    </Field>
  );
}

function CustomFields({ form, start }: PartProps): ReactElement {
  const { t } = useTranslation('schedule');
  const unit = useWatch({ control: form.control, name: 'repeatRule' });
  return (
    <>
      <Row style={styles.pair}>
        <Stack fill>
          <TextField form={form} name="repeatEvery" label={t('custom.every')} numeric />
        </Stack>
        <Stack fill>
          <SelectField
            form={form}
            name="repeatRule"
            label={t('custom.unit')}
            options={UNITS.map((value) => ({ value, label: t(`custom.units.${value}`) }))}
          />
        </Stack>
      </Row>
      {unit === 'weekly' && <WeekdaysField form={form} start={start} />}
      {unit === 'monthly' && (
        <SelectField
          form={form}
          name="repeatWeek"
          label={t('custom.monthDay')}
          options={[null, ...weeksNaming(start)].map((repeatWeek) => ({
            value: repeatWeek,
            label: t('custom.on', { day: describeMonthDay({ repeatWeek }, start) }),
          }))}
        />
      )}
    </>
  );
}

/** Keeps the fields in agreement: with the unit, with the start, and with one end at a time. */
function useAgreement({ form, start }: PartProps): void {
  const onEntered = useEffectEvent((name?: string) => {
    const values = form.getValues();
    if (name === 'repeatRule') enterRepeat(form, repeatOf(values));
    if (name === 'repeatUntil' && values.repeatUntil) enterRepeat(form, { repeatCount: null });
    if (name === 'repeatCount' && values.repeatCount !== null) {
      enterRepeat(form, { repeatUntil: null });
    }
  });
  const { subscribe } = form;
  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ name }) => onEntered(name) }),
    [subscribe],
  );

  const lastStart = useRef(start);
  const onStart = useEffectEvent(() => {
    const { repeatWeek } = repeatFrom(form.getValues(), start);
    if (lastStart.current !== start) enterRepeat(form, { repeatWeek });
    lastStart.current = start;
  });
  useEffect(() => onStart(), [start]);
}

interface RepeatFieldsProps<Values extends Repeat> extends Pick<PartProps, 'start'> {
  form: CheckedForm<Values>;
  describe?: (repeat: Repeat) => string;
  /** Stands under the end, to say what it comes to. */
  outcome?: string;
}

/** How something repeats, and when that ends, for any form that holds the fields of a `Repeat`. */
export function RepeatFields<Values extends Repeat>({
  start,
  describe = (repeat) => describeRepeat(repeat, start),
  outcome,
  ...props
}: RepeatFieldsProps<Values>): ReactElement {
  const { t } = useTranslation('schedule');
  // A form's type is invariant in its values, though this touches only the six that it knows.
  const form = props.form as unknown as CheckedForm<Repeat>;
  const [open, setOpen] = useState(false);
  const [wantsCustom, setWantsCustom] = useState(false);
  const label = t('fields.repeat');
  useWatch({ control: form.control, name: REPEAT_FIELDS });
  useCaption(form, 'repeatRule', { label });
  useAgreement({ form, start });
  const { errors } = useFormState({ control: form.control, name: 'repeatRule' });

  const repeat = repeatOf(form.getValues());
  const { repeatUntil, repeatCount } = repeat;
  const rule = { ...repeat, repeatUntil: null, repeatCount: null };
  const repeats = rule.repeatRule !== 'none';
  const usual = usualRepeats(start);
  const chosen = wantsCustom && repeats ? CUSTOM : usual.findIndex((other) => isSame(other, rule));

  function choose(index: number): void {
    const next = usual[index] ?? (repeats ? rule : { ...NO_REPEAT, repeatRule: 'weekly' as const });
    setWantsCustom(index === CUSTOM);
    enterRepeat(form, repeatOf({ ...next, repeatUntil, repeatCount }));
  }

  // Its fields must not vanish when what is typed in them happens to be one of the usual rules.
  if (chosen === CUSTOM && !wantsCustom) setWantsCustom(true);

  return (
    <>
      <Field label={label} error={errors.repeatRule?.message}>
        <PickerBox
          label={label}
          value={RepeatEdit.safeParse(rule).success ? describe(rule) : t('custom.title')}
          onPress={() => setOpen(true)}
        />
      </Field>
      {open && (
        <OptionSheet
          title={label}
          options={[
            ...usual.map((each, value) => ({ value, label: describe(each) })),
            { value: CUSTOM, label: t('custom.title') },
          ]}
          value={chosen}
          onChoose={choose}
          onClose={() => setOpen(false)}
        />
      )}
      {chosen === CUSTOM && <CustomFields form={form} start={start} />}
      {repeats && (
        <>
          <MomentField
            form={form}
            name="repeatUntil"
            mode="date"
            label={t('fields.until')}
            clearable
          />
          <TextField
            form={form}
            name="repeatCount"
            label={t('fields.times')}
            hint={outcome}
            numeric
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({ pair: { alignItems: 'flex-start' } });
