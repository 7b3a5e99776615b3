import { DAY, type Instant, type PlainDate } from '@office/core/common';
import { durationOf, MINUTES_IN_A_DAY, minutesInto } from '@office/core/schedule';
import { memo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Tappable, Text } from '@/components';
import { deviceZone, formatClockTime, formatDay, localDateOf } from '@/i18n/dates';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { colors, layout, radius, space, useIsWide } from '@/theme';

import type { CalendarEvent } from '../calendarEvents';
import { AllDayRow } from './AllDayRow';
import { DayColumns } from './DayColumns';
import type { CalendarViewProps } from './MonthView';
import { Swipe } from './Swipe';
import { WeekStrip } from './WeekStrip';

// The grid is one point high for each minute.
const HOUR_HEIGHT = 60;
const HOURS_WIDTH = 56;
const MORNING = 7.5 * HOUR_HEIGHT;
const KEPT_ABOVE_NOW = 4 * HOUR_HEIGHT;

const HOURS = Array.from({ length: 24 }, (_, hour) => `${String(hour).padStart(2, '0')}:00`);

function isDayLong(event: CalendarEvent): boolean {
  return durationOf(event) >= DAY;
}

/** The keyboard passes over these: the + button does the same. */
const EmptySlots = memo(function EmptySlots({ date }: { date: PlainDate }): ReactElement {
  const { t } = useTranslation('schedule');
  const navigation = useAppNavigation();
  const day = formatDay(date);
  return (
    <View style={styles.column}>
      {HOURS.map((time) => (
        <Tappable
          key={time}
          tabIndex={-1}
          aria-label={t('newItemAt', { day, time: formatClockTime(time) })}
          style={styles.slot}
          onPress={() => navigation.navigate('NewScheduleItem', { date, time })}
        />
      ))}
    </View>
  );
});

function NowLine({ dates, now }: { dates: PlainDate[]; now: Instant }): ReactElement {
  const today = localDateOf(now);
  return (
    <View style={[styles.now, { top: minutesInto(today, now, deviceZone) - 1 }]}>
      {dates.map((date) => (
        <View key={date} style={[layout.fill, date === today && styles.line]}>
          {date === today && <View style={styles.knob} />}
        </View>
      ))}
    </View>
  );
}

/** A week or a day, hour by hour. */
export function TimeGrid({
  dates,
  chosen,
  now,
  events,
  notLoaded,
  onPage,
}: CalendarViewProps): ReactElement {
  const today = localDateOf(now);
  const isOneDay = dates.length === 1;
  const isWide = useIsWide();
  const scroll = useRef<ScrollView>(null);
  const hasScrolled = useRef(false);

  function scrollOnce(_width: number, height: number): void {
    if (hasScrolled.current || height === 0) return;
    hasScrolled.current = true;
    const present = dates.includes(today) ? minutesInto(today, now, deviceZone) : 0;
    scroll.current?.scrollTo({ y: Math.max(MORNING, present - KEPT_ABOVE_NOW), animated: false });
  }

  return (
    <View style={layout.fill}>
      <Swipe onPage={onPage} style={styles.head}>
        {isOneDay && !isWide && <WeekStrip around={chosen} today={today} marked={chosen} />}
        <View style={styles.overColumns}>
          {!isOneDay && <WeekStrip around={chosen} today={today} marked={today} />}
          <AllDayRow dates={dates} events={events.filter(isDayLong)} />
        </View>
      </Swipe>
      <View style={layout.fill}>
        <ScrollView
          ref={scroll}
          tabIndex={0}
          showsVerticalScrollIndicator={false}
          contentContainerStyle={layout.scrollEnd}
          onContentSizeChange={scrollOnce}
        >
          <Swipe onPage={onPage} style={styles.body}>
            <View aria-hidden style={styles.hours}>
              {HOURS.slice(1).map((time) => (
                <Text key={time} variant="meta" allowFontScaling={false} style={styles.hour}>
                  {formatClockTime(time)}
                </Text>
              ))}
            </View>
            <DayColumns dates={dates} events={events.filter((event) => !isDayLong(event))}>
              <View style={styles.row}>
                {dates.map((date, column) => (
                  <EmptySlots key={column} date={date} />
                ))}
              </View>
            </DayColumns>
            <NowLine dates={dates} now={now} />
          </Swipe>
        </ScrollView>
        {notLoaded && <View style={[StyleSheet.absoluteFill, styles.cover]}>{notLoaded}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  head: { paddingBottom: 2, borderBottomWidth: 1, borderColor: colors.secondary },
  overColumns: { paddingLeft: HOURS_WIDTH },
  body: { flexDirection: 'row', height: MINUTES_IN_A_DAY },
  hours: { width: HOURS_WIDTH, paddingTop: HOUR_HEIGHT - space.small },
  hour: { height: HOUR_HEIGHT, paddingRight: space.tiny, fontSize: 11, textAlign: 'right' },
  column: { flex: 1, borderLeftWidth: 1, borderColor: colors.control },
  slot: { height: HOUR_HEIGHT, borderBottomWidth: 1, borderColor: colors.card },
  now: {
    position: 'absolute',
    left: HOURS_WIDTH,
    right: 0,
    height: 2,
    flexDirection: 'row',
    pointerEvents: 'none',
  },
  line: { backgroundColor: colors.overdue },
  knob: {
    width: 10,
    height: 10,
    margin: -4,
    borderRadius: radius.round,
    backgroundColor: colors.overdue,
  },
  cover: { backgroundColor: colors.page },
});
