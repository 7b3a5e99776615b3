import { HOUR, instantAt, shiftDate, wallClockAt } from '@office/core/common';
import { datesOf, durationOf, spanFrom, wholeDays } from '@office/core/schedule';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Choice } from '@/components';
import { SwitchField, type CheckedForm } from '@/components/form';
import { useMembership } from '@/features/organization';
import { deviceZone } from '@/i18n/dates';

import { useLastWhole } from '../hooks/enteredTiming';
import { enter, recheckTiming, type ItemValues } from '../itemValues';
import { SpanFields } from './SpanFields';

export function TimingFields({ form }: { form: CheckedForm<ItemValues> }): ReactElement {
  const { t } = useTranslation('schedule');
  const { workingHours } = useMembership().member;
  const [startAt, endAt, allDay] = useWatch({
    control: form.control,
    name: ['startAt', 'endAt', 'allDay'],
  });
  const span = useLastWhole({ startAt, endAt });
  const duration = durationOf(span);
  const [clock, setClock] = useState({ start: workingHours.start, end: workingHours.end });

  function makeAllDay(): void {
    const timed = spanFrom(span.startAt, duration > 0 ? duration : HOUR);
    const timeOf = (instant: string): string => wallClockAt(instant, deviceZone).time;
    setClock({ start: timeOf(timed.startAt), end: timeOf(timed.endAt) });
    enter(form, { allDay: true, ...wholeDays(datesOf(timed, deviceZone)) });
  }

  function makeTimed(): void {
    const { firstDate, lastDate } = datesOf(span, 'UTC');
    const start = instantAt({ date: firstDate, time: clock.start }, deviceZone);
    // An end at midnight belongs to the day before it.
    const endDate = clock.end.startsWith('00:00') ? shiftDate(lastDate, 1) : lastDate;
    const end = instantAt({ date: endDate, time: clock.end }, deviceZone);
    const timed = end > start ? { startAt: start, endAt: end } : spanFrom(start, HOUR);
    enter(form, { allDay: false, away: false, ...timed });
  }

  return (
    <>
      <Choice
        role="switch"
        label={t('allDay')}
        checked={allDay}
        onChange={allDay ? makeTimed : makeAllDay}
      />
      <SpanFields
        form={form}
        start="startAt"
        end="endAt"
        allDay={allDay}
        onMove={() => recheckTiming(form)}
      />
      {allDay && (
        <SwitchField form={form} name="away" label={t('fields.away')} hint={t('fields.awayHint')} />
      )}
    </>
  );
}
