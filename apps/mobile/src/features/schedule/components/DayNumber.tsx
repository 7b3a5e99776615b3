import type { PlainDate } from '@office/core/common';
import { dayOfMonth } from '@office/core/schedule';
import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { colors, typography } from '@/theme';

export const DAY_NUMBER_SIZE = 30;
const RING = 2;

interface DayNumberProps {
  date: PlainDate;
  isToday: boolean;
  filled: boolean;
  faint?: boolean;
}

export function DayNumber({ date, isToday, filled, faint }: DayNumberProps): ReactElement {
  return (
    <Text
      style={[
        styles.number,
        faint && styles.faint,
        isToday && styles.ringed,
        filled && styles.filled,
      ]}
    >
      {dayOfMonth(date)}
    </Text>
  );
}

const styles = StyleSheet.create({
  number: {
    ...typography.bodyStrong,
    overflow: 'hidden',
    minWidth: DAY_NUMBER_SIZE,
    paddingVertical: (DAY_NUMBER_SIZE - typography.body.lineHeight) / 2 - RING,
    borderWidth: RING,
    borderColor: 'transparent',
    borderRadius: DAY_NUMBER_SIZE / 2,
    color: colors.text,
    textAlign: 'center',
  },
  faint: { ...typography.body, color: colors.muted },
  ringed: { borderColor: colors.accent },
  filled: { color: colors.onAccent, backgroundColor: colors.accent },
});
