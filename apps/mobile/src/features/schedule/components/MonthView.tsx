import type { Instant, PlainDate } from '@office/core/common';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';

import { refresh } from '@/api/refresh';
import { IconButton } from '@/components';
import { localDateOf } from '@/i18n/dates';
import { layout, space, useIsWide } from '@/theme';

import { eventsOn } from '../calendarEvents';
import type { Period } from '../hooks/calendarEvents';
import { showAgenda, useCalendarChoices } from '../hooks/calendarState';
import { Agenda } from './Agenda';
import { MonthGrid } from './MonthGrid';
import { MonthSwipe } from './MonthSwipe';
import type { OnPage } from './swiping';

const CARDS_UNDER_THE_GRID = 3;

export interface CalendarViewProps extends Period {
  chosen: PlainDate;
  now: Instant;
  /** Says why there are no events yet. */
  notLoaded?: ReactElement;
  onPage: OnPage;
  /** It is drawn before it is shown, so only what will be in view at first. */
  isAhead?: boolean;
}

/** The month with the chosen day's agenda: beneath it on a phone, beside a wide one once a day is tapped. */
export function MonthView({
  dates,
  chosen,
  now,
  events,
  notLoaded,
  onPage,
  isAhead,
}: CalendarViewProps): ReactElement {
  const { t } = useTranslation('schedule');
  const isWide = useIsWide();
  // Beside an empty month, the agenda says why it is empty and what to do next.
  const isClosable = isWide && events.length > 0 && !notLoaded;
  const hasAgenda = useCalendarChoices(({ showsAgenda }) => showsAgenda) || !isClosable;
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
    void refresh(['scheduleItem', 'myTask', 'activity']).finally(() => setPulled(false));
  }

  return (
    <View style={styles.view}>
      {isWide && grid}
      {hasAgenda && (
        <View style={isWide ? styles.aside : layout.fill}>
          <ScrollView
            tabIndex={0}
            contentContainerStyle={layout.scrollEnd}
            refreshControl={<RefreshControl refreshing={pulled} onRefresh={reload} />}
          >
            {!isWide && grid}
            {notLoaded ?? (
              <Agenda
                date={chosen}
                now={now}
                events={eventsOn(events, chosen).slice(
                  0,
                  isAhead ? CARDS_UNDER_THE_GRID : undefined,
                )}
                screenful={isWide ? undefined : CARDS_UNDER_THE_GRID}
                action={
                  isClosable && (
                    <IconButton
                      icon="close"
                      color="text"
                      label={t('closeAgenda')}
                      onPress={() => showAgenda(false)}
                    />
                  )
                }
              />
            )}
          </ScrollView>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1, flexDirection: 'row' },
  wideGrid: { flex: 1, paddingHorizontal: space.medium, paddingBottom: space.medium },
  narrowGrid: { paddingHorizontal: space.tiny },
  aside: { width: '28%', maxWidth: 380, marginLeft: -space.medium },
});
