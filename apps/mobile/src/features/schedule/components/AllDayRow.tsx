import { daysBetween, type PlainDate } from '@office/core/common';
import { inLanes, type Lane, type Stretch } from '@office/core/schedule';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Icon, Tappable, Text } from '@/components';
import { DragSurface } from '@/components/drag';
import { size, space } from '@/theme';

import type { CalendarEvent } from '../calendarEvents';
import { useEventDrag, withHeld } from '../hooks/dragEvent';
import { useMoveEvent } from '../hooks/moveEvent';
import { BAR_HEIGHT, EventBlock } from './EventBlock';

const FOLDED_LANES = 3;
const UNFOLDED_LANES = 8;

type Bar = Stretch & Lane & { event: CalendarEvent };

function barsOf(events: CalendarEvent[], dates: PlainDate[]): Bar[] {
  const [first = ''] = dates;
  return inLanes(
    events.map((event) => ({
      event,
      start: Math.max(0, daysBetween(first, event.firstDate)),
      end: Math.min(dates.length, daysBetween(first, event.lastDate) + 1),
    })),
  );
}

/** What lasts a day or more, as bars across its days. */
export function AllDayRow({
  dates,
  events,
}: {
  dates: PlainDate[];
  events: CalendarEvent[];
}): ReactElement {
  const { t } = useTranslation('schedule');
  const [folded, setFolded] = useState(true);
  const { held, surface } = useEventDrag({
    columns: dates.length,
    holdAt({ x, y }) {
      const event = barsOf(events, dates).find(
        ({ start, end, lane }) => x >= start && x < end && lane === Math.floor(y / BAR_HEIGHT),
      )?.event;
      return event?.item?.can.edit ? { event, changes: 'days' } : undefined;
    },
    onDrop: useMoveEvent(),
  });
  const bars = barsOf(withHeld(events, held), dates);
  const upper = bars.filter(({ lane }) => lane < FOLDED_LANES);
  const lower = bars.length - upper.length;
  const shown = folded && !held ? upper : bars;

  return (
    <>
      <ScrollView style={styles.row} showsVerticalScrollIndicator={false}>
        <DragSurface
          {...surface}
          style={{ height: Math.max(0, ...shown.map(({ lane }) => lane + 1)) * BAR_HEIGHT }}
        >
          {shown.map(({ event, start, end, lane }) => (
            <EventBlock
              key={event.key}
              event={event}
              held={event === held}
              place={{ top: lane * BAR_HEIGHT, from: start / dates.length, to: end / dates.length }}
            />
          ))}
        </DragSurface>
      </ScrollView>
      {lower > 0 && (
        <Tappable
          aria-label={folded ? t('showMore', { count: lower }) : t('showLess')}
          onPress={() => setFolded(!folded)}
          style={styles.fold}
        >
          {folded && (
            <Text variant="metaStrong" color="accentText">
              +{lower}
            </Text>
          )}
          <Icon name={folded ? 'chevron-down' : 'chevron-up'} color="accent" size={18} />
        </Tappable>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { maxHeight: (UNFOLDED_LANES + 0.5) * BAR_HEIGHT },
  fold: {
    position: 'absolute',
    left: space.tiny,
    bottom: 0,
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
