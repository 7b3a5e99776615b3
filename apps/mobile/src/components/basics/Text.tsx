import type { ReactElement, Ref } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { textColor, typography, type ColorName, type TextVariant } from '@/theme';

export interface TextProps extends NativeTextProps {
  ref?: Ref<NativeText>;
  variant?: TextVariant;
  color?: ColorName;
  centered?: boolean;
}

const QUIET_VARIANTS: Partial<Record<TextVariant, ColorName>> = {
  body: 'body',
  meta: 'muted',
  overline: 'muted',
};

export function Text({
  variant = 'body',
  color = QUIET_VARIANTS[variant] ?? 'text',
  centered,
  style,
  ...rest
}: TextProps): ReactElement {
  return (
    <NativeText
      style={[typography[variant], textColor(color), centered && styles.centered, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ centered: { textAlign: 'center' } });
