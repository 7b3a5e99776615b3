// Screens reach Gesture Handler and Reanimated only through here. Those two are a quarter of the
// app's code, so a browser loads them after the first screen.
export { GestureHandlerRootView as GestureRoot } from 'react-native-gesture-handler';

export { Swipe } from '@/features/schedule/components/Swipe';

export * from './dragViews';
