import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

const SLACK = 20;
const PAGING_DISTANCE = 60;

export type OnPage = (pages: 1 | -1) => void;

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
      const distance = absoluteX - startX.get();
      if (finished && Math.abs(distance) > PAGING_DISTANCE) onPage(distance < 0 ? 1 : -1);
    });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View {...view} collapsable={false} />
    </GestureDetector>
  );
}
