import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

// Online means that the server answers, so requests set it, and not the browser's own events.
onlineManager.setEventListener(() => undefined);

focusManager.setEventListener((setFocused) => {
  const listener = AppState.addEventListener('change', (to) => setFocused(to !== 'background'));
  return () => listener.remove();
});

const onOnlineChange = (listener: () => void): (() => void) => onlineManager.subscribe(listener);
const onFocusChange = (listener: () => void): (() => void) => focusManager.subscribe(listener);

export function useOnline(): boolean {
  return useSyncExternalStore(onOnlineChange, () => onlineManager.isOnline());
}

/** False in a hidden tab, and while a phone has the app in the background. */
export function useInForeground(): boolean {
  return useSyncExternalStore(onFocusChange, () => focusManager.isFocused());
}
