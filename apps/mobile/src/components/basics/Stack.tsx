import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { layout, space, styleFor } from '@/theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof space;
  fill?: boolean;
}

const gapOf = styleFor((name: keyof typeof space) => ({ gap: space[name] }));

export function Stack({ gap = 'medium', fill, style, ...rest }: StackProps): ReactElement {
  return <View style={[gapOf(gap), fill && layout.fill, style]} {...rest} />;
}

export function Row({
  gap = 'small',
  fill,
  wrap,
  style,
  ...rest
}: StackProps & { wrap?: boolean }): ReactElement {
  return (
    <View
      style={[styles.row, gapOf(gap), fill && layout.fill, wrap && styles.wrap, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
