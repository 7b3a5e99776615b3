import { signupState, statusAt, type Activity } from '@office/core/activities';
import { dayOfMonth, placeOf } from '@office/core/schedule';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AvatarRow, Card, Fact, Row, Stack, Text } from '@/components';
import { FileCount } from '@/features/files';
import { AudienceLine } from '@/features/organization';
import { formatDayAndTime, formatSpan, formatter, localDateOf } from '@/i18n/dates';
import { inOneLine } from '@/i18n/lines';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { colors, radius, size, space } from '@/theme';

import { useActivityClock } from '../hooks/clock';
import { describeRating, describeSeatsLeft } from '../wording';
import { ActivityPills } from './ActivityPills';

const formatMonth = formatter({ month: 'short' });

/** Lets the eye run down the dates. The card's facts say the date in full. */
function DateLeaf({ startAt }: Pick<Activity, 'startAt'>): ReactElement {
  return (
    <View aria-hidden style={styles.leaf}>
      <Text variant="overline" color="body">
        {formatMonth(startAt)}
      </Text>
      <Text variant="dialogTitle">{dayOfMonth(localDateOf(startAt))}</Text>
    </View>
  );
}

export function ActivityCard({ activity }: { activity: Activity }): ReactElement {
  const { t } = useTranslation('activities');
  const navigation = useAppNavigation();
  const now = useActivityClock(activity);
  const { id, title, excerpt, roomName, signupCount, rating } = activity;
  const place = placeOf({ roomName, location: activity.place });
  const takesSignups = signupState(activity, now) !== 'closed';
  const closesEarly = activity.signupDeadline < activity.startAt;
  const seats = inOneLine(
    t('seats.taken', { signupCount }),
    takesSignups && describeSeatsLeft(activity),
  );

  return (
    <Card onPress={() => navigation.navigate('Activity', { id })}>
      <Row gap="medium">
        <DateLeaf startAt={activity.startAt} />
        <Stack fill gap="tiny">
          <Text variant="cardTitle" color="accentText">
            {title}
          </Text>
          <ActivityPills activity={activity} now={now} />
        </Stack>
      </Row>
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
          <FileCount count={activity.fileCount} />
          <AudienceLine audience={activity.audience} on="card" />
          {takesSignups && closesEarly && !activity.standing && (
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

const styles = StyleSheet.create({
  leaf: {
    alignItems: 'center',
    alignSelf: 'flex-start',
    minWidth: size.button,
    padding: space.tiny,
    borderRadius: radius.row,
    backgroundColor: colors.control,
  },
  foot: { alignItems: 'flex-end' },
});
