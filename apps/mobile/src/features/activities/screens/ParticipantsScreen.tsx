import { isOver, Standing, type ActivityDetail } from '@office/core/activities';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FloatingAdd, PagedList, SearchBox, Segments, Text } from '@/components';
import { LoadedScreen, StackScreen } from '@/components/screen';
import { useSearch } from '@/hooks/useSearch';
import type { ScreenProps } from '@/navigation/routes';

import { AnswerTotals } from '../components/AnswerTotals';
import { EnrolDialog } from '../components/EnrolDialog';
import { ParticipantRow } from '../components/ParticipantRow';
import { useActivity } from '../hooks/activities';
import { useActivityClock } from '../hooks/clock';
import { useParticipants } from '../hooks/participants';

function Participants({ activity }: { activity: ActivityDetail }): ReactElement {
  const { t } = useTranslation('activities');
  const now = useActivityClock(activity);
  const [standing, setStanding] = useState<Standing>('seated');
  const [enrolling, setEnrolling] = useState(false);
  const search = useSearch();
  const participants = useParticipants(activity.id, standing, search.query);
  const { signupCount, waitingCount } = activity;
  const empty = search.query ? 'search' : standing;

  return (
    <StackScreen title={t('participants.title')}>
      <PagedList
        query={participants}
        gap="small"
        header={
          <>
            <Text variant="overline">{activity.title}</Text>
            {activity.can.review && activity.questions.length > 0 && (
              <AnswerTotals activity={activity} />
            )}
            <Segments
              options={Standing.options.map((value) => ({
                value,
                label: t(`participants.${value}`, { signupCount, waitingCount }),
              }))}
              value={standing}
              onChange={setStanding}
            />
            <SearchBox label={t('participants.search')} search={search} />
          </>
        }
        empty={{
          icon: 'people-outline',
          title: t(`participants.empty.${empty}.title`),
          hint: t(`participants.empty.${empty}.hint`),
        }}
        renderItem={(signup) => <ParticipantRow activity={activity} now={now} signup={signup} />}
      />
      {activity.can.edit && !isOver(activity, now) && (
        <FloatingAdd label={t('enrolling.title')} onPress={() => setEnrolling(true)} />
      )}
      {enrolling && <EnrolDialog activity={activity} onClose={() => setEnrolling(false)} />}
    </StackScreen>
  );
}

export function ParticipantsScreen({ route }: ScreenProps<'ActivityParticipants'>): ReactElement {
  return (
    <LoadedScreen query={useActivity(route.params.id)}>
      {(activity) => <Participants activity={activity} />}
    </LoadedScreen>
  );
}
