import type { PlainDate } from '@office/core/common';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Tappable, Text } from '@/components';
import { formatWeekday } from '@/i18n/dates';
import {
  background,
  colors,
  layout,
  radius,
  size,
  space,
  tones,
  useIsShort,
  type ColorName,
} from '@/theme';

import { eventsOn, isDimmed, KIND_LOOKS, type CalendarEvent } from '../calendarEvents';
import { useOpenEvent } from '../hooks/calendarEvents';
import { showAgenda, useShowDate } from '../hooks/calendarState';
import { formatLongDay } from '../wording';
import { DAY_NUMBER_SIZE, DayNumber } from './DayNumber';
import { DayTitles } from './DayTitles';

const DOTS_SHOWN = 4;
const TITLES_TOP = DAY_NUMBER_SIZE + space.tiny;

const Dot = memo(function Dot({ fill }: { fill: ColorName }): ReactElement {
  return <View style={[styles.dot, background(colors[fill])]} />;
});

function Dots({ events }: { events: CalendarEvent[] }): ReactElement {
  return (
    <View style={styles.dots}>
      {events.slice(0, DOTS_SHOWN).map((event, place) => (
        <Dot
          key={place}
          fill={isDimmed(event) ? 'outline' : tones[KIND_LOOKS[event.kind].tone].fill}
        />
      ))}
    </View>
  );
}

interface MonthGridProps {
  dates: PlainDate[];
  chosen: PlainDate;
  today: PlainDate;
  events: CalendarEvent[];
  /** Fills its height, with titles in place of dots. */
  roomy: boolean;
}

/** Cells are keyed by their place, so that paging updates them instead of making them anew. */
export const MonthGrid = memo(function MonthGrid({
  dates,
  chosen,
  today,
  events,
  roomy,
}: MonthGridProps): ReactElement {
  const { t } = useTranslation('schedule');
  const showDate = useShowDate();
  const open = useOpenEvent();
  const isShort = useIsShort();
  const [height, setHeight] = useState(0);
  const weeks = Array.from({ length: dates.length / 7 }, (_, row) =>
    dates.slice(row * 7, row * 7 + 7),
  );
  const titlesHeight = height / weeks.length - TITLES_TOP;

  function cell(date: PlainDate, column: number, own: CalendarEvent[]): ReactElement {
    return (
      <Tappable
        key={column}
        aria-label={t('day', { day: formatLongDay(date), count: own.length })}
        onPress={() => {
          showDate(date);
          if (roomy) showAgenda();
        }}
        style={[
          styles.day,
          isShort && styles.low,
          roomy && styles.ruled,
          roomy && date === chosen && styles.chosen,
        ]}
      >
        <DayNumber
          date={date}
          isToday={date === today}
          filled={date === chosen}
          faint={date.slice(0, 7) !== chosen.slice(0, 7)}
        />
        {roomy ? (
          <DayTitles date={date} events={own} height={titlesHeight} onOpen={open} />
        ) : (
          <Dots events={own} />
        )}
      </Tappable>
    );
  }

  function cellsOf(week: PlainDate[]): ReactElement[] {
    const inWeek = eventsOn(events, week[0] ?? chosen, week.at(-1));
    return week.map((date, column) => cell(date, column, eventsOn(inWeek, date)));
  }

  return (
    <View style={roomy && layout.fill}>
      <View aria-hidden style={styles.week}>
        {dates.slice(0, 7).map((date, column) => (
          <Text key={column} variant="overline" centered style={styles.weekday}>
            {formatWeekday(date)}
          </Text>
        ))}
      </View>
      <View
        style={roomy && styles.frame}
        onLayout={({ nativeEvent }) => roomy && setHeight(nativeEvent.layout.height)}
      >
        {weeks.map((week, row) => (
          <View key={row} style={[styles.week, roomy && layout.fill]}>
            {cellsOf(week)}
          </View>
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { flex: 1, borderRightWidth: 1, borderBottomWidth: 1, borderColor: colors.control },
  ruled: {
    gap: 2,
    overflow: 'hidden',
    borderLeftWidth: 1,
    borderTopWidth: 1,
    borderColor: colors.control,
  },
  week: { flexDirection: 'row' },
  weekday: { flex: 1, paddingBottom: space.tiny },
  day: {
    flex: 1,
    alignItems: 'center',
    minHeight: size.touch,
    paddingTop: 2,
    outlineOffset: -2,
  },
  low: { minHeight: 0, paddingTop: 0 },
  chosen: { backgroundColor: colors.card },
  dots: { flexDirection: 'row', gap: 2, height: 6, paddingTop: 1 },
  dot: { width: 5, height: 5, borderRadius: radius.round },
});
