// The phone as a test holds it. Each stand-in beside this file names the native source it follows.
import { AppState, DeviceEventEmitter } from 'react-native';

import { runBackgroundTasks } from './backgroundTask';
import { setDisplay } from './display';
import { tap } from './notifications';
import { state, untouched } from './state';

export { fakePushGateway } from './push';

function moveApp(to) {
  AppState.currentState = to;
  DeviceEventEmitter.emit('appStateDidChange', to);
}

export const phone = Object.assign(state, {
  reset: () => void Object.assign(state, untouched()),
  tap,
  runBackgroundTasks,
  setDisplay,
  pressBack: () => DeviceEventEmitter.emit('hardwareBackPress'),
  /** Until a test says so, the phone has no time to spare. */
  becomeIdle: () => state.idleCallbacks.splice(0).forEach((callback) => callback()),
  leaveApp: () => moveApp('background'),
  returnToApp: () => moveApp('active'),
});

globalThis.requestIdleCallback = (callback) => state.idleCallbacks.push(callback);

// React Native's own mock never calls a listener.
AppState.addEventListener = (type, listener) =>
  DeviceEventEmitter.addListener(type === 'change' ? 'appStateDidChange' : type, listener);
