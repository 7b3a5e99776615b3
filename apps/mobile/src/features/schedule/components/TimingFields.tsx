import { HOUR, instantAt, wallClockAt } from '@office/core/common';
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
  const [clock, setClock] = useState({ time: workingHours.start, duration: HOUR });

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
