import { useRef } from 'react';
import { View, type ViewStyle } from 'react-native';

import type { Swipe } from './Swipe';

const PAGING_DISTANCE = 60;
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
      onPointerUp={({ nativeEvent: { pageX } }) => {
        const distance = pageX - (startX.current ?? pageX);
        if (Math.abs(distance) > PAGING_DISTANCE) onPage(distance < 0 ? 1 : -1);
      }}
    />
  );
};
