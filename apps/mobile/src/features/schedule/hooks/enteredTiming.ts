import { Instant, PlainDate } from '@office/core/common';
import { anchorOf, editSeries, type Series, type Span } from '@office/core/schedule';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import type { CheckedForm } from '@/components/form';

import type { ItemValues } from '../itemValues';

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
  const [startAt, endAt, allDay, timeZone, repeatRule, until] = useWatch({
    control: form.control,
    name: ['startAt', 'endAt', 'allDay', 'timeZone', 'repeatRule', 'repeatUntil'],
  });
  if (![startAt, endAt].every((instant) => Instant.safeParse(instant).success)) return undefined;
  const repeatUntil = PlainDate.safeParse(until).data ?? null;
  const timing = { startAt, endAt, allDay, timeZone, repeatRule, repeatUntil };
  return stored
    ? editSeries(stored, timing)
    : { ...timing, ...anchorOf(timing), seriesExceptions: [] };
}
