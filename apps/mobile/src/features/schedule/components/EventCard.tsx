import type { Instant } from '@office/core/common';
import { isMeeting } from '@office/core/schedule';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Fact, Text } from '@/components';
import { FileCount } from '@/features/files';
import { rowIdOf } from '@/navigation/panes';
import { colors, size, space, useIsShort } from '@/theme';

import { isDimmed, type CalendarEvent } from '../calendarEvents';
import { useOpenEvent } from '../hooks/calendarEvents';
import { describeRule } from '../repeatWording';
import { describeInvitees } from '../wording';
import { EventPills } from './EventPills';
import { TaskTickSlot } from './TaskTickSlot';

interface EventCardProps {
  event: CalendarEvent;
  now: Instant;
  when: string;
}

export const EventCard = memo(function EventCard({
  event,
  now,
  when,
}: EventCardProps): ReactElement {
  const open = useOpenEvent();
  const { item, task, place } = event;
  const isShort = useIsShort();
  const dimmed = isDimmed(event);

  return (
    <View>
      <Card
        opens={rowIdOf(event)}
        onPress={() => open(event)}
        style={[isShort && styles.low, dimmed && styles.dimmed, task && styles.besideTick]}
      >
        {task && <Text variant="overline">{place}</Text>}
        <Text
          variant="cardTitle"
          color={dimmed ? 'muted' : 'accentText'}
          style={dimmed && styles.struck}
        >
          {event.title}
        </Text>
        {!task && (
          <View style={styles.facts}>
            <Fact icon="time-outline" color={dimmed ? 'muted' : 'text'} text={when} />
            {place ? <Fact icon="location-outline" text={place} /> : null}
            {item && isMeeting(item) && (
              <Fact icon="people-outline" text={describeInvitees(item)} />
            )}
            {item && item.repeatRule !== 'none' && <Fact icon="repeat" text={describeRule(item)} />}
            {item && <FileCount count={item.fileCount} />}
          </View>
        )}
        <EventPills event={event} now={now} />
      </Card>
      {task && (
        <View style={styles.tick}>
          <TaskTickSlot.View task={task} />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  low: { gap: 2, paddingVertical: space.small },
  dimmed: { backgroundColor: colors.bar },
  besideTick: { paddingRight: size.touch + space.small },
  tick: { position: 'absolute', top: space.tiny, right: space.tiny },
  struck: { textDecorationLine: 'line-through' },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.medium, rowGap: space.tiny },
});
