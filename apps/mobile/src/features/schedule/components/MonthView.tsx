import type { Instant, PlainDate } from '@office/core/common';
import { useState, type ReactElement } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';

import { refresh } from '@/api/refresh';
import { localDateOf } from '@/i18n/dates';
import { layout, space, useIsWide } from '@/theme';

import { eventsOn, type CalendarEvent } from '../calendarEvents';
import { Agenda } from './Agenda';
import { MonthGrid } from './MonthGrid';
import { MonthSwipe } from './MonthSwipe';
import type { OnPage } from './Swipe';

export interface CalendarViewProps {
  dates: PlainDate[];
  chosen: PlainDate;
  now: Instant;
  events: CalendarEvent[];
  /** Says why there are no events yet. */
  notLoaded?: ReactElement;
  onPage: OnPage;
}

/** The month with the chosen day's agenda: beneath it on a phone, beside it on a wide screen. */
export function MonthView({
  dates,
  chosen,
  now,
  events,
  notLoaded,
  onPage,
}: CalendarViewProps): ReactElement {
  const isWide = useIsWide();
  const [pulled, setPulled] = useState(false);
  const grid = (
    <MonthSwipe onPage={onPage} style={isWide ? styles.wideGrid : styles.narrowGrid}>
      <MonthGrid
        dates={dates}
        chosen={chosen}
        today={localDateOf(now)}
        events={events}
        roomy={isWide}
      />
    </MonthSwipe>
  );

  function reload(): void {
    setPulled(true);
    void refresh(['scheduleItem', 'task', 'activity']).finally(() => setPulled(false));
  }

  return (
    <View style={styles.view}>
      {isWide && grid}
      <View style={isWide ? styles.aside : layout.fill}>
        <ScrollView
          tabIndex={0}
          contentContainerStyle={layout.scrollEnd}
          refreshControl={<RefreshControl refreshing={pulled} onRefresh={reload} />}
        >
          {!isWide && grid}
          {notLoaded ?? <Agenda date={chosen} now={now} events={eventsOn(events, chosen)} />}
        </ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1, flexDirection: 'row' },
  wideGrid: { flex: 1, paddingLeft: space.medium, paddingBottom: space.medium },
  narrowGrid: { paddingHorizontal: space.tiny },
  aside: { width: '28%', maxWidth: 380 },
});
