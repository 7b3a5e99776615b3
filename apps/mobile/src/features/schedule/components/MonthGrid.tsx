import type { PlainDate } from '@office/core/common';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Tappable, Text } from '@/components/common';
import { formatWeekday } from '@/i18n/dates';
import { colors, layout, radius, size, space, tones, typography } from '@/theme';

import { entriesOn, isDimmed, KIND_LOOKS, type Entry } from '../entries';
import { useShowDate } from '../hooks/calendarState';
import { formatLongDay } from '../wording';
import { DAY_NUMBER_SIZE, DayNumber } from './DayNumber';
import { BAR_HEIGHT, EntryBlock } from './EntryBlock';

const DOTS_SHOWN = 4;
const TITLES_TOP = DAY_NUMBER_SIZE + space.tiny;

function Dots({ entries }: { entries: Entry[] }): ReactElement {
  return (
    <View style={styles.dots}>
      {entries.slice(0, DOTS_SHOWN).map((entry) => {
        const fill = isDimmed(entry) ? 'outline' : tones[KIND_LOOKS[entry.kind].tone].fill;
        return <View key={entry.key} style={[styles.dot, { backgroundColor: colors[fill] }]} />;
      })}
    </View>
  );
}

function Titles({ entries, room }: { entries: Entry[]; room: number }): ReactElement {
  const { t } = useTranslation('schedule');
  const allFit = entries.length * BAR_HEIGHT <= room;
  const shown = allFit
    ? entries.length
    : Math.max(0, Math.floor((room - typography.meta.lineHeight) / BAR_HEIGHT));
  return (
    <View style={styles.titles}>
      {entries.slice(0, shown).map((entry, row) => (
        <EntryBlock key={row} entry={entry} skipFocus />
      ))}
      {entries.length > shown && (
        <Text aria-hidden variant="meta" style={styles.more}>
          {t('more', { count: entries.length - shown })}
        </Text>
      )}
    </View>
  );
}

interface MonthGridProps {
  dates: PlainDate[];
  chosen: PlainDate;
  today: PlainDate;
  entries: Entry[];
  /** Fills its height, with titles in place of dots. */
  roomy: boolean;
}

/** Cells are keyed by their place, so that paging updates them instead of making them anew. */
export function MonthGrid({ dates, chosen, today, entries, roomy }: MonthGridProps): ReactElement {
  const { t } = useTranslation('schedule');
  const showDate = useShowDate();
  const [height, setHeight] = useState(0);
  const weeks = Array.from({ length: dates.length / 7 }, (_, row) =>
    dates.slice(row * 7, row * 7 + 7),
  );

  function cell(date: PlainDate, column: number, own: Entry[]): ReactElement {
    return (
      <View key={column} style={[layout.fill, roomy && styles.ruled]}>
        <Tappable
          aria-label={t('day', { day: formatLongDay(date), count: own.length })}
          onPress={() => showDate(date)}
          style={[styles.day, roomy && date === chosen && styles.chosen]}
        >
          <DayNumber
            date={date}
            isToday={date === today}
            filled={date === chosen}
            faint={date.slice(0, 7) !== chosen.slice(0, 7)}
          />
          {!roomy && <Dots entries={own} />}
        </Tappable>
        {roomy && height > 0 && <Titles entries={own} room={height / weeks.length - TITLES_TOP} />}
      </View>
    );
  }

  function cellsOf(week: PlainDate[]): ReactElement[] {
    const inWeek = entriesOn(entries, week[0] ?? chosen, week.at(-1));
    return week.map((date, column) => cell(date, column, entriesOn(inWeek, date)));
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
}

const styles = StyleSheet.create({
  frame: { flex: 1, borderRightWidth: 1, borderBottomWidth: 1, borderColor: colors.control },
  ruled: { overflow: 'hidden', borderLeftWidth: 1, borderTopWidth: 1, borderColor: colors.control },
  week: { flexDirection: 'row' },
  weekday: { flex: 1, paddingBottom: space.tiny },
  day: {
    flexGrow: 1,
    alignItems: 'center',
    minHeight: size.touch,
    paddingTop: 2,
    outlineOffset: -2,
  },
  chosen: { backgroundColor: colors.card },
  dots: { flexDirection: 'row', gap: 2, height: 14, paddingTop: 1 },
  dot: { width: 5, height: 5, borderRadius: radius.round },
  titles: { position: 'absolute', top: TITLES_TOP, left: 1, right: 1, pointerEvents: 'box-none' },
  more: { paddingLeft: space.small, pointerEvents: 'none' },
});
