import type { PlainDate } from '@office/core/common';
import { dayOfMonth } from '@office/core/schedule';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/common';
import { colors, radius } from '@/theme';

interface DayNumberProps {
  date: PlainDate;
  isToday: boolean;
  filled: boolean;
  faint?: boolean;
}

export const DAY_NUMBER_SIZE = 30;

export function DayNumber({ date, isToday, filled, faint }: DayNumberProps): ReactElement {
  const ink = faint ? 'muted' : 'text';
  return (
    <View style={[styles.circle, isToday && styles.ringed, filled && styles.filled]}>
      <Text variant={faint ? 'body' : 'bodyStrong'} color={filled ? 'onAccent' : ink}>
        {dayOfMonth(date)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: DAY_NUMBER_SIZE,
    minHeight: DAY_NUMBER_SIZE,
    borderRadius: radius.round,
  },
  ringed: { borderWidth: 2, borderColor: colors.accent },
  filled: { backgroundColor: colors.accent },
});
