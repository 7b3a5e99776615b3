import type { Instant, PlainDate } from '@office/core/common';
import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NothingHere, Section } from '@/components/common';
import { FirstSteps } from '@/features/organization';
import { layout } from '@/theme';

import type { Entry } from '../entries';
import { describeHours, formatLongDay } from '../wording';
import { EntryCard } from './EntryCard';

const A_SCREENFUL = 6;

interface AgendaProps {
  date: PlainDate;
  now: Instant;
  entries: Entry[];
}

/** On a new day, the cards below the first screenful wait until that is painted. */
export function Agenda({ date, now, entries }: AgendaProps): ReactElement {
  const { t } = useTranslation('schedule');
  const shown = useDeferredValue(date) === date ? entries : entries.slice(0, A_SCREENFUL);

  return (
    <View style={layout.gutter}>
      <Section title={formatLongDay(date)}>
        {shown.map((entry, row) => (
          <EntryCard key={row} entry={entry} now={now} when={describeHours(entry)} />
        ))}
        {entries.length === 0 && (
          <>
            <FirstSteps />
            <NothingHere icon="calendar-outline" title={t('empty.title')} hint={t('empty.hint')} />
          </>
        )}
      </Section>
    </View>
  );
}
