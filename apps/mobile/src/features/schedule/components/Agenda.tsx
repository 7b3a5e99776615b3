import type { Instant, PlainDate } from '@office/core/common';
import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NothingHere, Section, Stack } from '@/components';
import { FirstSteps } from '@/features/organization';
import { layout, size, space, useIsShort } from '@/theme';

import type { CalendarEvent } from '../calendarEvents';
import { describeHours, formatLongDay } from '../wording';
import { EventCard } from './EventCard';

interface AgendaProps {
  date: PlainDate;
  now: Instant;
  events: CalendarEvent[];
  action?: ReactNode;
  /** About how many cards are in view without scrolling. */
  screenful?: number;
}

/** On a new day, the cards below the first screenful wait until that is painted. */
export function Agenda({ date, now, events, action, screenful = 6 }: AgendaProps): ReactElement {
  const { t } = useTranslation('schedule');
  const shown = useDeferredValue(date, '') === date ? events : events.slice(0, screenful);

  const cards = shown.map((event, row) => (
    <EventCard key={row} event={event} now={now} when={describeHours(event)} />
  ));

  // A short phone has no room to name the day that is marked just above.
  if (useIsShort() && !action && cards.length > 0) {
    return (
      <Stack gap="small" style={layout.gutter}>
        {cards}
      </Stack>
    );
  }
  return (
    <View style={layout.gutter}>
      <Section title={formatLongDay(date)} action={action}>
        {cards}
        {events.length === 0 && (
          <>
            <FirstSteps />
            <View style={styles.clearOfAdd}>
              <NothingHere
                icon="calendar-outline"
                title={t('empty.title')}
                hint={t('empty.hint')}
              />
            </View>
          </>
        )}
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  clearOfAdd: { paddingHorizontal: size.floating - space.small },
});
