import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, layout, space } from '@/theme';

// Any deeper, and a phone would have no room left for the name.
const MOST_LEVELS = 7;

/** Sets a row of the tree in from the edge, with a guide line for each level above it. */
export function Indent({
  levels,
  children,
}: {
  levels: number;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={[layout.readable, layout.gutter, styles.row]}>
      {Array.from({ length: Math.min(levels, MOST_LEVELS) }, (_, level) => (
        <View key={level} style={styles.guide} />
      ))}
      <View style={[layout.fill, styles.content]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  guide: { width: space.small, marginLeft: 6, borderLeftWidth: 2, borderColor: colors.control },
  content: { paddingVertical: space.tiny },
});
