import { useRef } from 'react';
import { View, type ViewStyle } from 'react-native';

import type { Swipe } from './Swipe';
import { pageAfterSwipe } from './swiping';

// The browser takes an upright touch for scrolling, and then sends no `pointerup`.
const SWIPEABLE = { touchAction: 'pan-y', userSelect: 'none' } as ViewStyle;

/** The month is the first screen, so its swipe uses the browser's own events. */
export const MonthSwipe: typeof Swipe = ({ onPage, style, ...view }) => {
  const startX = useRef<number>(null);
  return (
    <View
      {...view}
      style={[style, SWIPEABLE]}
      onPointerDown={({ nativeEvent }) => (startX.current = nativeEvent.pageX)}
      onPointerLeave={() => (startX.current = null)}
      onPointerUp={({ nativeEvent: { pageX } }) =>
        pageAfterSwipe(pageX - (startX.current ?? pageX), onPage)
      }
    />
  );
};
