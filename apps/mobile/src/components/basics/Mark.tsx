import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, styleFor } from '@/theme';

// It is designed on a grid of 32.
const frameOf = styleFor((size: number) => ({ width: size, height: size, padding: size / 32 }));
const roomOf = styleFor((size: number) => ({
  width: (14 * size) / 32,
  height: (14 * size) / 32,
  borderRadius: (4 * size) / 32,
  backgroundColor: colors.accent,
}));

/** The product's mark: three rooms and a round table. */
export function Mark({ size }: { size: number }): ReactElement {
  const room = roomOf(size);
  return (
    <View aria-hidden style={[styles.mark, frameOf(size)]}>
      <View style={room} />
      <View style={[room, styles.table]} />
      <View style={room} />
      <View style={room} />
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    alignContent: 'space-between',
  },
  table: { borderRadius: radius.round, backgroundColor: colors.link },
});
