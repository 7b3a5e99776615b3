import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { pageAfterSwipe, type OnPage } from './swiping';

const SLACK = 20;

/** Turns the page at a sideways swipe. Put it inside a scroll view, or a browser takes the touch. */
export function Swipe({ onPage, ...view }: ViewProps & { onPage: OnPage }): ReactElement {
  // A pan's own translation starts only where it is recognized, which a quick flick has mostly passed.
  const startX = useSharedValue(0);
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SLACK, SLACK])
    .failOffsetY([-SLACK, SLACK])
    .onBegin(({ absoluteX }) => startX.set(absoluteX))
    .onEnd(({ absoluteX }, finished) => {
      if (finished) pageAfterSwipe(absoluteX - startX.get(), onPage);
    });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View {...view} collapsable={false} />
    </GestureDetector>
  );
}
