import type { Instant, PlainDate } from '@office/core/common';
import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NothingHere, Section } from '@/components';
import { FirstSteps } from '@/features/organization';
import { layout } from '@/theme';

import type { CalendarEvent } from '../calendarEvents';
import { describeHours, formatLongDay } from '../wording';
import { EventCard } from './EventCard';

const A_SCREENFUL = 6;

interface AgendaProps {
  date: PlainDate;
  now: Instant;
  events: CalendarEvent[];
  action?: ReactNode;
}

/** On a new day, the cards below the first screenful wait until that is painted. */
export function Agenda({ date, now, events, action }: AgendaProps): ReactElement {
  const { t } = useTranslation('schedule');
  const shown = useDeferredValue(date) === date ? events : events.slice(0, A_SCREENFUL);

  return (
    <View style={layout.gutter}>
      <Section title={formatLongDay(date)} action={action}>
        {shown.map((event, row) => (
          <EventCard key={row} event={event} now={now} when={describeHours(event)} />
        ))}
        {events.length === 0 && (
          <>
            <FirstSteps />
            <NothingHere icon="calendar-outline" title={t('empty.title')} hint={t('empty.hint')} />
          </>
        )}
      </Section>
    </View>
  );
}
