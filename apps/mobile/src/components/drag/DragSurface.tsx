import type { ReactElement, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import {
  Gesture,
  GestureDetector,
  PointerType,
  type PanGesture,
} from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useDragCapture } from '@/platform/dragCapture';

const HOLD_MS = 250;
const MOUSE_SLACK = 4;

export interface Point {
  x: number;
  y: number;
}

interface DragSurfaceProps extends Pick<ViewProps, 'style' | 'onLayout'> {
  /** Given where on the surface the pointer went down. Says whether something there was lifted. */
  onLift: (at: Point) => boolean;
  /** How far the pointer is from where it went down. It follows on the UI thread. */
  travel: SharedValue<Point>;
  /** Ends every gesture, whether or not it lifted something. Not `dropped` when it was cut short. */
  onRelease: (dropped: boolean) => void;
  disabled?: boolean;
  children: ReactNode;
}

/** A finger holds to lift, so that a swipe still scrolls and a tap still presses. A mouse just drags. */
export function DragSurface({
  onLift,
  travel,
  onRelease,
  disabled,
  ...view
}: DragSurfaceProps): ReactElement {
  const start = useSharedValue({ x: 0, y: 0, absoluteX: 0, absoluteY: 0 });
  const { attach, capture, releaseCapture } = useDragCapture();

  function lift({ x, y }: Point): void {
    if (onLift({ x, y })) capture();
  }

  function release(dropped: boolean): void {
    releaseCapture();
    onRelease(dropped);
  }

  function pan(pointers: PointerType[]): PanGesture {
    const follow = ({ absoluteX, absoluteY }: { absoluteX: number; absoluteY: number }): void => {
      'worklet';
      travel.set({ x: absoluteX - start.get().absoluteX, y: absoluteY - start.get().absoluteY });
    };
    return Gesture.Pan()
      .enabled(!disabled)
      .onTouchesDown(({ pointerType }, gesture) => {
        'worklet';
        if (!pointers.includes(pointerType)) gesture.fail();
      })
      .onBegin(({ x, y, absoluteX, absoluteY }) => {
        'worklet';
        start.set({ x, y, absoluteX, absoluteY });
      })
      .onStart((event) => {
        'worklet';
        follow(event);
        scheduleOnRN(lift, start.get());
      })
      .onUpdate(follow)
      .onEnd((_event, dropped) => {
        'worklet';
        scheduleOnRN(release, dropped);
      });
  }

  const gesture = Gesture.Race(
    pan([PointerType.TOUCH, PointerType.STYLUS]).activateAfterLongPress(HOLD_MS),
    pan([PointerType.MOUSE]).minDistance(MOUSE_SLACK).activeCursor('grabbing'),
  );
  return (
    <GestureDetector gesture={gesture} touchAction="manipulation">
      <View {...view} ref={attach} collapsable={false} />
    </GestureDetector>
  );
}
