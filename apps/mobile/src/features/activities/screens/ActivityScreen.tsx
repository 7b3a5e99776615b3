import {
  activityThread,
  isComing,
  mayAttach,
  statusAt,
  type Activity,
  type ActivityDetail,
} from '@office/core/activities';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, LinkedText, PersonRow, Section, Text } from '@/components';
import { DetailTitle, LoadedScreen, Scroll, StackScreen } from '@/components/screen';
import { Files } from '@/features/files';
import { AudienceLine } from '@/features/organization';
import { ClashWarning } from '@/features/schedule';
import { ThreadScreen } from '@/features/threads';
import type { ScreenProps } from '@/navigation/routes';

import { useProfileOpener } from '@/navigation/useProfileOpener';
import { ActivityFacts } from '../components/ActivityFacts';
import { ActivityPills } from '../components/ActivityPills';
import { FeedbackForm } from '../components/FeedbackForm';
import { MyAnswers } from '../components/MyAnswers';
import { OrganizerActions } from '../components/OrganizerActions';
import { OrganizerLinks } from '../components/OrganizerLinks';
import { MyPreparation, PreparationPreview } from '../components/Preparation';
import { SignupBar } from '../components/SignupBar';
import { listedActivity, useActivity } from '../hooks/activities';
import { useActivityClock } from '../hooks/clock';

function Detail({ activity, entry }: { activity: ActivityDetail; entry?: string }): ReactElement {
  const { t } = useTranslation('activities');
  const openerOf = useProfileOpener();
  const now = useActivityClock(activity);
  const { organizer, cancelReason: reason } = activity;
  const status = statusAt(activity, now);
  const coming = isComing(activity, now);
  const isSeated = activity.standing === 'seated';

  return (
    <ThreadScreen
      title={activity.title}
      actions={<OrganizerActions activity={activity} now={now} />}
      kind={activityThread}
      subjectId={activity.id}
      openAt={entry}
      header={
        <>
          <DetailTitle>{activity.title}</DetailTitle>
          <ActivityPills activity={activity} now={now} />
          <AudienceLine audience={activity.audience} on="page" />
          {status === 'cancelled' && (
            <Banner
              tone="overdue"
              icon="close-circle-outline"
              message={reason ? t('cancelledBecause', { reason }) : t('cancelled')}
            />
          )}
          {coming && <ClashWarning event={activity} />}
          <SignupBar activity={activity} now={now} />
          {activity.standing && activity.questions.length > 0 && (
            <MyAnswers activity={activity} now={now} />
          )}
          {isSeated && status === 'ended' && (
            <FeedbackForm key={JSON.stringify(activity.myFeedback)} activity={activity} />
          )}
          {activity.description ? <LinkedText>{activity.description}</LinkedText> : null}
          <ActivityFacts activity={activity} now={now} />
          <Files kind="activity" thing={activity} canAdd={mayAttach(activity, now)} />
          {activity.myTasks.length > 0 && <MyPreparation activity={activity} now={now} />}
          {coming && !isSeated && activity.templates.length > 0 && (
            <PreparationPreview activity={activity} />
          )}
          {activity.can.seeParticipants && <OrganizerLinks activity={activity} now={now} />}
          <Section title={t('facts.organizer')}>
            <PersonRow person={organizer} onPress={openerOf(organizer)} />
          </Section>
        </>
      }
    />
  );
}

/** Offline, an activity that was never opened shows what its list knew. */
function Outline({ activity }: { activity: Activity }): ReactElement {
  const { t } = useTranslation('activities');
  const now = useActivityClock(activity);
  return (
    <StackScreen>
      <Scroll>
        <DetailTitle>{activity.title}</DetailTitle>
        <ActivityPills activity={activity} now={now} />
        <ActivityFacts activity={activity} now={now} />
        <Text color="muted">{t('restWhenOnline')}</Text>
      </Scroll>
    </StackScreen>
  );
}

export function ActivityScreen({ route }: ScreenProps<'Activity'>): ReactElement {
  const { id, entry } = route.params;
  const query = useActivity(id);
  const listed = query.isPaused && !query.data && listedActivity(id);
  if (listed) return <Outline activity={listed} />;
  return (
    <LoadedScreen query={query}>
      {(activity) => <Detail key={activity.id} activity={activity} entry={entry} />}
    </LoadedScreen>
  );
}
