import type { Instant, PlainDate } from '@office/core/common';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { refresh } from '@/api/queryClient';
import { NothingHere, Text } from '@/components/common';
import { FirstSteps } from '@/features/organization';
import { localDateOf } from '@/i18n/dates';
import { layout, space, useIsWide } from '@/theme';

import { entriesOn, type Entry } from '../entries';
import { describeHours, formatLongDay } from '../wording';
import { EntryCard } from './EntryCard';
import { MonthGrid } from './MonthGrid';
import { Swipe, type OnPage } from './Swipe';

export interface CalendarViewProps {
  dates: PlainDate[];
  chosen: PlainDate;
  now: Instant;
  entries: Entry[];
  /** Says why there are no entries yet. */
  notLoaded?: ReactElement;
  onPage: OnPage;
}

/** The month with the chosen day's agenda: beneath it on a phone, beside it on a wide screen. */
export function MonthView({
  dates,
  chosen,
  now,
  entries,
  notLoaded,
  onPage,
}: CalendarViewProps): ReactElement {
  const { t } = useTranslation('schedule');
  const isWide = useIsWide();
  const [pulled, setPulled] = useState(false);
  const grid = (
    <Swipe onPage={onPage} style={isWide ? styles.wideGrid : styles.narrowGrid}>
      <MonthGrid
        dates={dates}
        chosen={chosen}
        today={localDateOf(now)}
        entries={entries}
        roomy={isWide}
      />
    </Swipe>
  );

  return (
    <View style={styles.view}>
      {isWide && grid}
      <View style={isWide ? styles.aside : layout.fill}>
        <FlashList
          data={notLoaded ? [] : entriesOn(entries, chosen)}
          keyExtractor={({ key }) => key}
          renderItem={({ item: entry }) => (
            <View style={styles.row}>
              <EntryCard entry={entry} now={now} when={describeHours(entry)} />
            </View>
          )}
          ListHeaderComponent={
            <>
              {!isWide && grid}
              <Text variant="overline" role="heading" aria-level={2} style={styles.row}>
                {formatLongDay(chosen)}
              </Text>
            </>
          }
          ListEmptyComponent={
            notLoaded ?? (
              <View style={layout.gutter}>
                <FirstSteps />
                <NothingHere
                  icon="calendar-outline"
                  title={t('empty.title')}
                  hint={t('empty.hint')}
                />
              </View>
            )
          }
          contentContainerStyle={layout.scrollEnd}
          refreshing={pulled}
          onRefresh={() => {
            setPulled(true);
            void refresh(['scheduleItem', 'task', 'activity']).finally(() => setPulled(false));
          }}
          maintainVisibleContentPosition={{ disabled: true }}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1, flexDirection: 'row' },
  wideGrid: { flex: 1, paddingLeft: space.medium, paddingBottom: space.medium },
  narrowGrid: { paddingHorizontal: space.tiny, paddingBottom: space.medium },
  aside: { width: '28%', maxWidth: 380 },
  row: { paddingHorizontal: space.medium, paddingBottom: space.small },
});
