import type { RefCallback } from 'react';
import type { View } from 'react-native';

/** What the platform does while something is being dragged. */
export interface DragCapture {
  /** The ref of the view that drags start on. */
  attach?: RefCallback<View>;
  capture: () => void;
  releaseCapture: () => void;
}
