import { firstDateOf, isEndless, tallyOf, type Series } from '@office/core/schedule';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components';
import { ZoneField, type CheckedForm } from '@/components/form';

import { useEnteredSeries, useLastWhole } from '../hooks/enteredTiming';
import { seriesOf, type ItemValues } from '../itemValues';
import { describeEnd, describeRule } from '../repeatWording';
import { RepeatFields } from './RepeatFields';

function countOf(series: Series | undefined): number | undefined {
  return !series || series.repeatRule === 'none' || isEndless(series)
    ? undefined
    : tallyOf(series).count;
}

interface SeriesFieldsProps {
  form: CheckedForm<ItemValues>;
  stored?: Series;
}

export function SeriesFields({ form, stored }: SeriesFieldsProps): ReactElement {
  const { t } = useTranslation('schedule');
  const [startAt, endAt, allDay, timeZone, repeatRule] = useWatch({
    control: form.control,
    name: ['startAt', 'endAt', 'allDay', 'timeZone', 'repeatRule'],
  });
  const timing = { ...useLastWhole({ startAt, endAt }), allDay, timeZone };
  const series = useEnteredSeries(form, stored);
  const [before, after] = [countOf(stored), countOf(series)];

  return (
    <>
      <RepeatFields
        form={form}
        start={firstDateOf(timing)}
        describe={(repeat) => describeRule(seriesOf({ ...timing, ...repeat }, stored))}
        outcome={series && describeEnd(series)}
      />
      {before !== undefined && after !== undefined && before !== after && (
        <Banner icon="repeat" message={t('editing.countChanges', { before, after })} />
      )}
      {repeatRule !== 'none' && !allDay && (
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
