import type { Span } from '@office/core/schedule';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FactTile } from '@/components';
import { formatDay } from '@/i18n/dates';

import { dated } from '../calendarEvents';
import { describeHours, describeWhen } from '../wording';

export function WhenTile({ event }: { event: Span & { allDay?: boolean } }): ReactElement {
  const { t } = useTranslation('schedule');
  const timing = dated({ allDay: false, ...event });
  return timing.firstDate === timing.lastDate ? (
    <FactTile
      label={t('when')}
      value={formatDay(timing.firstDate)}
      detail={describeHours(timing)}
    />
  ) : (
    <FactTile label={t('when')} value={describeWhen(timing)} />
  );
}
