import { StyleSheet } from 'react-native';

export const space = { tiny: 4, small: 8, medium: 15, large: 25 } as const;
export const radius = { field: 8, row: 10, card: 15, dialog: 20, round: 999 } as const;
export const size = {
  touch: 44,
  field: 45,
  button: 48,
  floating: 60,
  header: 56,
  /** A list's row under a mouse. */
  compactRow: 40,
  dialog: 460,
  readable: 760,
} as const;

export const layout = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1, minWidth: 0 },
  readable: { width: '100%', maxWidth: size.readable, alignSelf: 'center' },
  gutter: { paddingHorizontal: space.medium },
  /** Keeps the end of a list clear of the floating button. */
  scrollEnd: { paddingBottom: size.floating + 2 * space.large },
});
