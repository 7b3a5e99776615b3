// Stands in for expo-notifications.
import { Platform } from 'react-native';

import { state } from './state';

const tapListeners = new Set();

/** Android 13 follows `NotificationPermissionsModule.kt`; iOS, Expo's `EXPermissionsService.m`. */
function permissions() {
  const granted = state.permission === 'granted';
  return Platform.OS === 'android'
    ? { granted, status: granted ? 'granted' : 'denied', canAskAgain: state.questions < 2 }
    : { granted, status: state.permission, canAskAgain: state.permission !== 'denied' };
}

export function tap(request) {
  state.lastTap = { notification: { request } };
  tapListeners.forEach((listener) => listener(state.lastTap));
}

export const notifications = {
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  PermissionStatus: { GRANTED: 'granted', UNDETERMINED: 'undetermined', DENIED: 'denied' },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler() {},
  setNotificationChannelAsync: async (id) => void state.channels.add(id),

  getPermissionsAsync: async () => permissions(),
  async requestPermissionsAsync() {
    const { granted, canAskAgain } = permissions();
    if (!granted && canAskAgain) {
      state.questions++;
      state.permission = state.answer;
    }
    return permissions();
  },

  getAllScheduledNotificationsAsync: async () => [...state.pending],
  // Stricter than a phone, where a second request with one identifier replaces the first, and an
  // unknown channel gives way to a default one.
  async scheduleNotificationAsync(request) {
    const { date, channelId } = request.trigger;
    if (Platform.OS === 'android' && !state.channels.has(channelId)) {
      throw new Error(`There is no channel “${channelId}”`);
    }
    (date ? state.pending : state.shown).push(request);
    return request.identifier;
  },
  async cancelScheduledNotificationAsync(cancelled) {
    state.pending = state.pending.filter(({ identifier }) => identifier !== cancelled);
  },
  cancelAllScheduledNotificationsAsync: async () => void (state.pending = []),
  dismissAllNotificationsAsync: async () => void (state.shown = []),

  // As in `EmitterModule.swift` and `NotificationsEmitter.kt`, a tap stays until it is cleared.
  getLastNotificationResponse: () => state.lastTap,
  clearLastNotificationResponse: () => void (state.lastTap = null),
  addNotificationResponseReceivedListener(listener) {
    tapListeners.add(listener);
    return { remove: () => tapListeners.delete(listener) };
  },
};
