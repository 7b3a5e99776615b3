import { statusAt, type ActivityDetail } from '@office/core/activities';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, Section } from '@/components';
import { inOneLine } from '@/i18n/lines';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import type { Timed } from '../hooks/clock';
import { describeRating } from '../wording';

export function OrganizerLinks({ activity, now }: Timed<ActivityDetail>): ReactElement {
  const { t } = useTranslation('activities');
  const navigation = useAppNavigation();
  const { id, signupCount, waitingCount, rating } = activity;
  return (
    <Section title={t('organizing.title')}>
      <ListRow
        lead="people-outline"
        title={t('participants.title')}
        detail={inOneLine(
          t('seats.taken', { signupCount }),
          waitingCount > 0 && t('seats.waiting', { waitingCount }),
        )}
        onPress={() => navigation.navigate('ActivityParticipants', { id })}
      />
      {signupCount > 0 && activity.status !== 'cancelled' && (
        <ListRow
          lead="checkmark-done-outline"
          title={t('checkIn.title')}
          detail={t('checkIn.count', { count: activity.checkedInCount ?? 0, signupCount })}
          onPress={() => navigation.navigate('ActivityCheckIn', { id })}
        />
      )}
      {rating && statusAt(activity, now) === 'ended' && (
        <ListRow
          lead="stats-chart-outline"
          title={t('report.title')}
          detail={describeRating(rating, signupCount)}
          onPress={() => navigation.navigate('ActivityFeedback', { id })}
        />
      )}
    </Section>
  );
}
