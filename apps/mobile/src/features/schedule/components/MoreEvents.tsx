import type { PlainDate } from '@office/core/common';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OptionSheet, Tappable, Text } from '@/components';
import { inOneLine } from '@/i18n/lines';
import { colors, radius } from '@/theme';

import type { CalendarEvent } from '../calendarEvents';
import { useOpenEvent } from '../hooks/calendarEvents';
import { describeHours, formatLongDay } from '../wording';
import { BAR_HEIGHT } from './EventBlock';

interface MoreEventsProps {
  date: PlainDate;
  /** How many of the events the grid has no room for. */
  count: number;
  events: CalendarEvent[];
  /** `to` is a fraction of the grid's width. */
  place: { top: number; height: number; to: number };
}

/** Marks the time of the events that a column has no room for, and lists all events at that time. */
export function MoreEvents({
  date,
  count,
  events,
  place: { top, height, to },
}: MoreEventsProps): ReactElement {
  const { t } = useTranslation('schedule');
  const open = useOpenEvent();
  const [isOpen, setOpen] = useState(false);

  return (
    <View style={[styles.reach, { top, height, right: `${(1 - to) * 100}%` }]}>
      <Tappable
        aria-label={t('showMore', { count })}
        hitSlop={10}
        onPress={() => setOpen(true)}
        style={styles.badge}
      >
        <Text variant="metaStrong" color="text" allowFontScaling={false}>
          +{count}
        </Text>
      </Tappable>
      {isOpen && (
        <OptionSheet
          title={formatLongDay(date)}
          options={events.map((event) => ({
            value: event,
            label: event.title,
            detail: inOneLine(describeHours(event), event.place),
          }))}
          onChoose={open}
          onClose={() => setOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  reach: {
    position: 'absolute',
    justifyContent: 'flex-end',
    borderRightWidth: 3,
    borderColor: colors.outline,
    pointerEvents: 'box-none',
  },
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: BAR_HEIGHT,
    height: BAR_HEIGHT,
    borderRadius: radius.field,
    backgroundColor: colors.secondary,
  },
});
