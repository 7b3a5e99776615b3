import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const SLACK = 20;
const PAGING_DISTANCE = 50;

export type OnPage = (pages: 1 | -1) => void;

/** Turns the page at a sideways swipe. Put it inside a scroll view, or a browser takes the touch. */
export function Swipe({ onPage, ...view }: ViewProps & { onPage: OnPage }): ReactElement {
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SLACK, SLACK])
    .failOffsetY([-SLACK, SLACK])
    .onEnd(({ translationX }, finished) => {
      if (finished && Math.abs(translationX) > PAGING_DISTANCE) onPage(translationX < 0 ? 1 : -1);
    });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View {...view} collapsable={false} />
    </GestureDetector>
  );
}
