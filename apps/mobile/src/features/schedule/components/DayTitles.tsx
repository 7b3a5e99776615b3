import type { PlainDate } from '@office/core/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text } from 'react-native';

import { OpenMark } from '@/components';
import { formatTime } from '@/i18n/dates';
import { rowIdOf } from '@/navigation/panes';
import { colors, space, typography } from '@/theme';

import type { CalendarEvent } from '../calendarEvents';
import { eventStyle, titleStyle } from './eventStyles';
import { KindMark } from './KindMark';

const LINE_HEIGHT = 20;

interface DayTitlesProps {
  date: PlainDate;
  events: CalendarEvent[];
  height: number;
  onOpen: (event: CalendarEvent) => void;
}

/**
 * The times and titles that fit in a month's cell. Paging redraws a hundred, so each is one bare text.
 * The keyboard and screen readers pass over them: the day's agenda has the same events.
 */
export function DayTitles({ date, events, height, onOpen }: DayTitlesProps): ReactElement | null {
  const { t } = useTranslation('schedule');
  const lines = Math.floor(height / LINE_HEIGHT);
  if (lines < 1) return null;
  const shown = events.length > lines ? events.slice(0, lines - 1) : events;
  return (
    <>
      {shown.map((event, line) => (
        <Text
          key={line}
          numberOfLines={1}
          allowFontScaling={false}
          onPress={() => onOpen(event)}
          style={[eventStyle(event), titleStyle(event), styles.title]}
        >
          <KindMark kind={event.kind} />
          {event.allDay || event.firstDate !== date
            ? event.title
            : `${formatTime(event.startAt)} ${event.title}`}
          <OpenMark id={rowIdOf(event)} borderRadius={space.tiny} />
        </Text>
      ))}
      {shown !== events && (
        <Text allowFontScaling={false} style={[typography.meta, styles.rest]}>
          {t('more', { hidden: events.length - shown.length })}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  title: { alignSelf: 'stretch', height: LINE_HEIGHT - 2, marginHorizontal: 2 },
  rest: { alignSelf: 'flex-start', paddingLeft: space.small, color: colors.muted },
});
