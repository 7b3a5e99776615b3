import { DeviceEventEmitter, Dimensions, Platform } from 'react-native';
import { create } from 'zustand';

export const useSafeAreaInsets = create(() => ({ top: 0, right: 0, bottom: 0, left: 0 }));

/** Where the layout check last put each view, by its ref. */
export const frames = new WeakMap();

const measured = (height) => (view) => frames.get(view) ?? { x: 0, y: 0, width: 390, height };
const sized = (height) => (view) => ({ ...measured(height)(view), x: 0, y: 0 });

/** Stands in for FlashList's `measureLayout.ts`. What was never laid out has a fixed size. */
export const listMeasures = {
  measureParentSize: sized(800),
  measureFirstChildLayout: measured(800),
  measureItemLayout: sized(60),
};

/** Edge to edge, a keyboard lies over the window, and Android tells of it only afterwards (`ReactRootView.java`). */
export function setDisplay({ width, height, fontScale, insets, keyboard }) {
  const window = { width, height, fontScale, scale: 3 };
  Dimensions.set({ window, screen: window });
  useSafeAreaInsets.setState(insets);
  DeviceEventEmitter.emit(
    `keyboard${Platform.OS === 'ios' ? 'Will' : 'Did'}${keyboard ? 'Show' : 'Hide'}`,
    { endCoordinates: { screenX: 0, screenY: height - keyboard, width, height: keyboard } },
  );
}
