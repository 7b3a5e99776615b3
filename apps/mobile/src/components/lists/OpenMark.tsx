import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { OpenInPanel } from '@/navigation/panes';
import { colors } from '@/theme';

/**
 * Outlines the row that holds it while the panel shows `id`, or any date of the series `id`. The row
 * itself is not drawn again.
 */
export function OpenMark({ id, borderRadius }: { id: string; borderRadius: number }): ReactNode {
  return (
    use(OpenInPanel)?.startsWith(id) && (
      <View aria-current style={[StyleSheet.absoluteFill, styles.mark, { borderRadius }]} />
    )
  );
}

const styles = StyleSheet.create({
  mark: { borderWidth: 2, borderColor: colors.accent, pointerEvents: 'none' },
});
