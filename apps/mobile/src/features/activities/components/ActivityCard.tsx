import { signupState, statusAt, type Activity } from '@office/core/activities';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AvatarRow, Card, Fact, Row, Stack, Text } from '@/components/common';
import { formatDayAndTime, formatSpan } from '@/i18n/dates';
import { inOneLine } from '@/i18n/lines';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { useActivityClock } from '../hooks/clock';
import { describeRating, describeSeatsLeft } from '../wording';
import { ActivityPills } from './ActivityPills';

export function ActivityCard({ activity }: { activity: Activity }): ReactElement {
  const { t } = useTranslation('activities');
  const navigation = useAppNavigation();
  const now = useActivityClock(activity);
  const { id, title, excerpt, place, signupCount, rating } = activity;
  const takesSignups = signupState(activity, now) !== 'closed';
  const seats = inOneLine(
    t('seats.taken', { signupCount }),
    takesSignups && describeSeatsLeft(activity),
  );

  return (
    <Card onPress={() => navigation.navigate('Activity', { id })}>
      <Text variant="cardTitle" color="accentText">
        {title}
      </Text>
      <ActivityPills activity={activity} now={now} />
      {excerpt ? <Text numberOfLines={2}>{excerpt}</Text> : null}
      <Row style={styles.foot}>
        <Stack fill gap="tiny">
          <Fact
            icon="calendar-outline"
            color="body"
            text={formatSpan(activity.startAt, activity.endAt)}
          />
          {place ? <Fact icon="location-outline" text={place} /> : null}
          <Fact icon="people-outline" text={seats} />
          {takesSignups && (
            <Fact
              icon="timer-outline"
              text={t('signUpBy', { deadline: formatDayAndTime(activity.signupDeadline) })}
            />
          )}
          {rating && statusAt(activity, now) === 'ended' && (
            <Fact icon="star-outline" color="body" text={describeRating(rating, signupCount)} />
          )}
        </Stack>
        <AvatarRow people={[activity.organizer]} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ foot: { alignItems: 'flex-end' } });
