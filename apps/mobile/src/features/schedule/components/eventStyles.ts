import { StyleSheet, type StyleProp, type TextStyle, type ViewStyle } from 'react-native';

import { colors, tint, tones, typography } from '@/theme';

import { EVENT_KINDS, isDimmed, KIND_LOOKS, type CalendarEvent } from '../calendarEvents';

/** An event's colour and outline, wherever it is drawn on a grid. */
export function eventStyle(event: CalendarEvent): StyleProp<ViewStyle & TextStyle> {
  const isTentative = event.state === 'unanswered' || event.state === 'maybe';
  return [
    styles.patch,
    kinds[event.kind],
    isTentative && styles.outlined,
    isDimmed(event) && [styles.outlined, styles.dimmed],
  ];
}

export function titleStyle(event: CalendarEvent): StyleProp<TextStyle> {
  return [typography.metaStrong, isDimmed(event) ? styles.struck : styles.title];
}

// In a sheet, a browser gets these as classes instead of parsing their colours at each render.
const kinds = StyleSheet.create(
  Object.fromEntries(
    EVENT_KINDS.map((kind) => {
      const { tone } = KIND_LOOKS[kind];
      return [kind, { backgroundColor: tint(tone), borderColor: colors[tones[tone].fill] }];
    }),
  ),
);

const styles = StyleSheet.create({
  patch: { overflow: 'hidden', paddingLeft: 3, paddingTop: 1, borderLeftWidth: 3, borderRadius: 5 },
  outlined: { paddingTop: 0, borderWidth: 1, backgroundColor: 'transparent' },
  dimmed: { borderColor: colors.secondary },
  title: { color: colors.text },
  struck: { color: colors.muted, textDecorationLine: 'line-through' },
});
