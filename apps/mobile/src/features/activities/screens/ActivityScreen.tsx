import { isComing, statusAt, type ActivityDetail } from '@office/core/activities';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, LinkedText, PersonRow, Section } from '@/components';
import { DetailTitle, LoadedScreen, Scroll, StackScreen } from '@/components/screen';
import { ClashWarning } from '@/features/schedule';
import type { ScreenProps } from '@/navigation/routes';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { ActivityFacts } from '../components/ActivityFacts';
import { ActivityPills } from '../components/ActivityPills';
import { FeedbackForm } from '../components/FeedbackForm';
import { OrganizerActions } from '../components/OrganizerActions';
import { OrganizerLinks } from '../components/OrganizerLinks';
import { MyPreparation, PreparationPreview } from '../components/Preparation';
import { SignupBar } from '../components/SignupBar';
import { useActivity } from '../hooks/activities';
import { useActivityClock } from '../hooks/clock';

function Detail({ activity }: { activity: ActivityDetail }): ReactElement {
  const { t } = useTranslation('activities');
  const navigation = useAppNavigation();
  const now = useActivityClock(activity);
  const { organizer, cancelReason: reason } = activity;
  const status = statusAt(activity, now);
  const coming = isComing(activity, now);
  const isSeated = activity.standing === 'seated';
  const openOrganizer = (): void => navigation.navigate('Member', { id: organizer.id });

  return (
    <StackScreen actions={<OrganizerActions activity={activity} now={now} />}>
      <Scroll>
        <DetailTitle>{activity.title}</DetailTitle>
        <ActivityPills activity={activity} now={now} />
        {status === 'cancelled' && (
          <Banner
            tone="overdue"
            icon="close-circle-outline"
            message={reason ? t('cancelledBecause', { reason }) : t('cancelled')}
          />
        )}
        {coming && <ClashWarning event={activity} />}
        {isSeated && status === 'ended' && (
          <FeedbackForm key={JSON.stringify(activity.myFeedback)} activity={activity} />
        )}
        {activity.description ? <LinkedText>{activity.description}</LinkedText> : null}
        <ActivityFacts activity={activity} now={now} />
        {activity.myTasks.length > 0 && <MyPreparation activity={activity} now={now} />}
        {coming && !isSeated && activity.templates.length > 0 && (
          <PreparationPreview activity={activity} />
        )}
        {activity.can.review && <OrganizerLinks activity={activity} now={now} />}
        <Section title={t('facts.organizer')}>
          <PersonRow
            person={organizer}
            onPress={organizer.status === 'active' ? openOrganizer : undefined}
          />
        </Section>
      </Scroll>
      <SignupBar activity={activity} now={now} />
    </StackScreen>
  );
}

export function ActivityScreen({ route }: ScreenProps<'Activity'>): ReactElement {
  return (
    <LoadedScreen query={useActivity(route.params.id)}>
      {(activity) => <Detail key={activity.id} activity={activity} />}
    </LoadedScreen>
  );
}
