import { createContext, use } from 'react';
import { Platform, useWindowDimensions } from 'react-native';

export const WIDE_FROM = 900;
const SHORT_BELOW = 700;

const HAS_MOUSE = Platform.OS === 'web' && matchMedia('(pointer: fine)').matches;

/** True in a screen that shares a wide window with another, and is left too little of it. */
export const NarrowPane = createContext(false);

export function useIsWideWindow(): boolean {
  return useWindowDimensions().width >= WIDE_FROM;
}

/** Whether this screen has room for its desktop layout. */
export function useIsWide(): boolean {
  const isNarrowPane = use(NarrowPane);
  return useIsWideWindow() && !isNarrowPane;
}

/** Whether rows may be lower than a thumb needs. */
export function useIsCompact(): boolean {
  return useIsWideWindow() && HAS_MOUSE;
}

export function useIsShort(): boolean {
  return useWindowDimensions().height < SHORT_BELOW;
}
