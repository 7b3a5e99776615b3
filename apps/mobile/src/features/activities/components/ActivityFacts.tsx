import { isComing, type Activity, type ActivityDetail } from '@office/core/activities';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FactTile, FactTiles } from '@/components';
import { WhenTile } from '@/features/schedule';
import { formatDay, formatTime } from '@/i18n/dates';
import { inOneLine } from '@/i18n/lines';

import type { Timed } from '../hooks/clock';
import { describeSeatsLeft } from '../wording';

export function ActivityFacts({
  activity,
  now,
}: Timed<Activity & Partial<ActivityDetail>>): ReactElement {
  const { t } = useTranslation('activities');
  const { signupDeadline, capacity, signupCount, waitingCount = 0 } = activity;
  const place = inOneLine(activity.roomName, activity.place);
  const coming = isComing(activity, now);
  const outlook =
    waitingCount > 0 ? t('seats.waiting', { waitingCount }) : describeSeatsLeft(activity);

  return (
    <FactTiles>
      <WhenTile event={activity} />
      {place ? <FactTile label={t('fields.place')} value={place} /> : null}
      <FactTile
        label={t('facts.seats')}
        value={
          capacity
            ? t('seats.takenOf', { signupCount, capacity })
            : t('seats.taken', { signupCount })
        }
        detail={coming ? outlook : undefined}
      />
      {coming && (
        <FactTile
          label={t('fields.deadline')}
          value={formatDay(signupDeadline)}
          detail={formatTime(signupDeadline)}
        />
      )}
    </FactTiles>
  );
}
