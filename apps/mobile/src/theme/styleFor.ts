import { StyleSheet, type TextStyle } from 'react-native';

import { colors, type ColorName } from './colors';

/**
 * For a style that depends on one of a few values. React Native for Web compiles a style that is
 * written inline at every render, and one from a style sheet once.
 */
export function styleFor<Value, Style extends TextStyle>(
  describe: (value: Value) => Style,
): (value: Value) => Style {
  const made = new Map<Value, Style>();
  return (value) => {
    const style = made.get(value) ?? StyleSheet.create({ style: describe(value) }).style;
    made.set(value, style);
    return style;
  };
}

export const textColor = styleFor((name: ColorName) => ({ color: colors[name] }));
export const background = styleFor((backgroundColor: string) => ({ backgroundColor }));
