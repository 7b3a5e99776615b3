import { useEffect, useState, type ReactElement } from 'react';
import { Animated, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { size } from '@/theme';

import { SLIDE_MS } from './toasts';

/** A view that arrives from above the top of the screen. */
export function SlideIn({ style, ...view }: ViewProps): ReactElement {
  const { top } = useSafeAreaInsets();
  const [translateY] = useState(() => new Animated.Value(-top - size.header));

  useEffect(() => {
    Animated.timing(translateY, { toValue: 0, duration: SLIDE_MS, useNativeDriver: true }).start();
  }, [translateY]);

  return <Animated.View {...view} style={[style, { transform: [{ translateY }] }]} />;
}
