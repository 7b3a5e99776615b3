import type { PlainDate } from '@office/core/common';
import { eachDate } from '@office/core/schedule';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tappable, Text } from '@/components';
import { formatWeekday } from '@/i18n/dates';
import { radius, space } from '@/theme';

import { showView, useShowDate } from '../hooks/calendarState';
import { PERIODS } from '../periods';
import { formatLongDay } from '../wording';
import { DayNumber } from './DayNumber';

interface WeekStripProps {
  around: PlainDate;
  today: PlainDate;
  marked: PlainDate;
}

/** The days of a week, each of which opens its day. */
export function WeekStrip({ around, today, marked }: WeekStripProps): ReactElement {
  const showDate = useShowDate();
  return (
    <View style={styles.week}>
      {eachDate(PERIODS.week.around(around)).map((date) => (
        <Tappable
          key={date}
          aria-label={formatLongDay(date)}
          style={styles.day}
          onPress={() => {
            showDate(date);
            showView('day');
          }}
        >
          <Text variant="overline">{formatWeekday(date)}</Text>
          <DayNumber date={date} isToday={date === today} filled={date === marked} />
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  day: { flex: 1, alignItems: 'center', paddingBottom: space.tiny, borderRadius: radius.field },
});
