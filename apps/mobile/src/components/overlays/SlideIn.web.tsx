import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { size } from '@/theme';

import { SLIDE_MS } from './toasts';

/** In CSS, so that the first screen need not wait for the code of `Animated`. */
export function SlideIn({ style, ...view }: ViewProps): ReactElement {
  return <View {...view} style={[style, styles.sliding]} />;
}

const styles = StyleSheet.create({
  sliding: {
    animationKeyframes: { from: { transform: `translateY(${-size.header}px)` } },
    animationDuration: `${SLIDE_MS}ms`,
  } as ViewStyle,
});
