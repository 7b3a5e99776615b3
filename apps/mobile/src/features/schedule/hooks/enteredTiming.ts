import { Repeat, TimingFields, type Series, type Span } from '@office/core/schedule';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import type { CheckedForm } from '@/components/form';

import { seriesOf, type ItemValues } from '../itemValues';

const TIMING_FIELDS = [
  'startAt',
  'endAt',
  'allDay',
  'timeZone',
  ...Repeat.keyof().options,
] as const;

/** The start and the end as they last were, since each is blank while it is being typed. */
export function useLastWhole(entered: Span): Span {
  const [whole, setWhole] = useState(entered);
  const startAt = entered.startAt || whole.startAt;
  const endAt = entered.endAt || whole.endAt;
  if (startAt !== whole.startAt || endAt !== whole.endAt) setWhole({ startAt, endAt });
  return { startAt, endAt };
}

/** The series as it would be saved, once its times are filled in. */
export function useEnteredSeries(
  form: CheckedForm<ItemValues>,
  stored?: Series,
): Series | undefined {
  useWatch({ control: form.control, name: TIMING_FIELDS });
  const values = form.getValues();
  return TimingFields.safeParse(values).success ? seriesOf(values, stored) : undefined;
}
