import type { ActivityDetail, Signup } from '@office/core/activities';
import { percentOf } from '@office/core/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Choice, nameOf, PagedList, ProgressBar, RowAvatar, SearchBox, Text } from '@/components';
import { LoadedScreen, StackScreen } from '@/components/screen';
import { useSearch } from '@/hooks/useSearch';
import type { ScreenProps } from '@/navigation/routes';

import { useActivity } from '../hooks/activities';
import { useCheckIn, useParticipants } from '../hooks/participants';

function CheckInRow({ activityId, signup }: { activityId: string; signup: Signup }): ReactElement {
  const checkIn = useCheckIn(activityId, signup.id);
  return (
    <Choice
      writes
      role="checkbox"
      lead={<RowAvatar person={signup.member} />}
      label={nameOf(signup.member)}
      detail={signup.departmentName ?? undefined}
      checked={checkIn.isPending ? checkIn.variables : signup.checkedIn}
      onChange={checkIn.mutate}
    />
  );
}

function CheckIn({ activity }: { activity: ActivityDetail }): ReactElement {
  const { t } = useTranslation('activities');
  const search = useSearch();
  const { id, signupCount } = activity;
  const count = activity.checkedInCount ?? 0;
  const empty = search.query ? 'search' : 'seated';

  return (
    <StackScreen title={t('checkIn.title')}>
      <PagedList
        query={useParticipants(id, 'seated', search.query, 'name')}
        gap="small"
        header={
          <>
            <Text variant="overline">{activity.title}</Text>
            <Text variant="cardTitle" role="status">
              {t('checkIn.count', { count, signupCount })}
            </Text>
            <ProgressBar percent={percentOf(count, signupCount)} label={t('checkIn.attendance')} />
            <SearchBox label={t('participants.search')} search={search} />
          </>
        }
        empty={{
          icon: 'people-outline',
          title: t(`participants.empty.${empty}.title`),
          hint: t(`participants.empty.${empty}.hint`),
        }}
        // The list reuses rows, and a pending tick must not pass to another person.
        renderItem={(signup) => <CheckInRow key={signup.id} activityId={id} signup={signup} />}
      />
    </StackScreen>
  );
}

export function CheckInScreen({ route }: ScreenProps<'ActivityCheckIn'>): ReactElement {
  return (
    <LoadedScreen query={useActivity(route.params.id)}>
      {(activity) => <CheckIn activity={activity} />}
    </LoadedScreen>
  );
}
