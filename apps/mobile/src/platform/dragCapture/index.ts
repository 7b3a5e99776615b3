import { impactAsync } from 'expo-haptics';

import type { DragCapture } from './types';

/** A phone's own gesture system already keeps a drag from scrolling and from pressing. */
export function useDragCapture(): DragCapture {
  return { capture: () => void impactAsync(), releaseCapture: () => undefined };
}
