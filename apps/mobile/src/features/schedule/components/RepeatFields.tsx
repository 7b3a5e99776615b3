import { wholeNumber } from '@office/core/common';
import { RepeatRule, tallyUntil, untilAfter, type Series } from '@office/core/schedule';
import { useState, type ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Field,
  MomentField,
  SelectField,
  TextBox,
  ZoneField,
  type CheckedForm,
} from '@/components/form';

import { useEnteredSeries } from '../hooks/enteredTiming';
import { enter, type ItemValues } from '../itemValues';
import { describeRule } from '../wording';

const Times = wholeNumber(1, 999);

interface RepeatProps {
  form: CheckedForm<ItemValues>;
  stored?: Series;
}

/** Another way to set the until-date. Except while it is typed in, it shows what that date gives. */
function TimesField({
  form,
  series,
}: {
  form: CheckedForm<ItemValues>;
  series: Series;
}): ReactElement {
  const { t } = useTranslation('schedule');
  const [typed, setTyped] = useState<string>();
  const count = series.repeatUntil ? String(tallyUntil(series, series.repeatUntil).count) : '';
  const error = typed ? Times.safeParse(Number(typed)).error?.issues[0]?.message : undefined;

  function change(text: string): void {
    setTyped(text);
    const times = Times.safeParse(Number(text)).data;
    if (times) enter(form, { repeatUntil: untilAfter(series, times) });
    else if (text === '') enter(form, { repeatUntil: null });
  }

  return (
    <Field label={t('fields.times')} error={error}>
      <TextBox
        label={t('fields.times')}
        inputMode="numeric"
        value={typed ?? count}
        invalid={Boolean(error)}
        onChangeText={change}
        onBlur={() => setTyped(undefined)}
      />
    </Field>
  );
}

function RuleFields({ form, stored }: RepeatProps): ReactElement {
  const { t } = useTranslation('schedule');
  const series = useEnteredSeries(form, stored);
  return (
    <>
      <MomentField
        form={form}
        name="repeatUntil"
        mode="date"
        label={t('fields.until')}
        hint={series && describeRule(series)}
        clearable
      />
      {series && <TimesField form={form} series={series} />}
      {!series?.allDay && (
        <ZoneField
          form={form}
          name="timeZone"
          label={t('fields.timeZone')}
          hint={t('fields.timeZoneHint')}
        />
      )}
    </>
  );
}

export function RepeatFields({ form, stored }: RepeatProps): ReactElement {
  const { t } = useTranslation('schedule');
  const repeatRule = useWatch({ control: form.control, name: 'repeatRule' });
  const { errors } = useFormState({ control: form.control, name: 'repeatUntil' });
  return (
    <>
      <SelectField
        form={form}
        name="repeatRule"
        label={t('fields.repeat')}
        options={RepeatRule.options.map((value) => ({ value, label: t(`repeat.${value}`) }))}
      />
      {(repeatRule !== 'none' || errors.repeatUntil) && <RuleFields form={form} stored={stored} />}
    </>
  );
}
