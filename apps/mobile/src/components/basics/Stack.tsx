import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { layout, space } from '@/theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof space;
  fill?: boolean;
}

export function Stack({ gap = 'medium', fill, style, ...rest }: StackProps): ReactElement {
  return <View style={[{ gap: space[gap] }, fill && layout.fill, style]} {...rest} />;
}

export function Row({
  gap = 'small',
  wrap,
  style,
  ...rest
}: StackProps & { wrap?: boolean }): ReactElement {
  return <Stack gap={gap} style={[styles.row, wrap && styles.wrap, style]} {...rest} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
