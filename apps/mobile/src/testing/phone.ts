// Stand-ins for the parts of a phone that tests look into, made after their libraries' typings.
const tapListeners = new Set();
const pushHandlers = new Set();
const definedTasks = new Map();

const untouched = () => ({
  permission: 'granted',
  /** What the member will say to the system's question. */
  answer: 'granted',
  pending: [],
  shown: [],
  lastTap: null,
  tasks: new Set(),
});

const listenIn = (listeners, listener) => {
  listeners.add(listener);
  return () => listeners.delete(listener);
};

export const phone = {
  ...untouched(),
  reset: () => void Object.assign(phone, untouched()),
  tap(request) {
    phone.lastTap = { notification: { request } };
    tapListeners.forEach((listener) => listener(phone.lastTap));
  },
  pressBack: () => require('react-native').DeviceEventEmitter.emit('hardwareBackPress'),
  runBackgroundTasks: () => Promise.all([...phone.tasks].map((name) => definedTasks.get(name)())),
};

export const fakePushGateway = {
  register: async () => 'a-device-token',
  onMessage: (handler) => listenIn(pushHandlers, handler),
  emit: (message) => pushHandlers.forEach((handler) => handler(message)),
};

export const notifications = {
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  PermissionStatus: { UNDETERMINED: 'undetermined' },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler() {},
  async setNotificationChannelAsync() {},
  getPermissionsAsync: async () => ({ status: phone.permission }),
  requestPermissionsAsync: async () => ({ status: (phone.permission = phone.answer) }),
  getAllScheduledNotificationsAsync: async () => [...phone.pending],
  // Stricter than a phone, where a second request with one identifier replaces the first.
  async scheduleNotificationAsync(request) {
    (request.trigger.date ? phone.pending : phone.shown).push(request);
    return request.identifier;
  },
  async cancelScheduledNotificationAsync(cancelled) {
    phone.pending = phone.pending.filter(({ identifier }) => identifier !== cancelled);
  },
  cancelAllScheduledNotificationsAsync: async () => void (phone.pending = []),
  dismissAllNotificationsAsync: async () => void (phone.shown = []),
  getLastNotificationResponse: () => phone.lastTap,
  clearLastNotificationResponse: () => void (phone.lastTap = null),
  addNotificationResponseReceivedListener: (listener) => ({
    remove: listenIn(tapListeners, listener),
  }),
};

/** Android's date and time dialogs. A test says what `open` resolves to. */
export const androidDialog = { open: jest.fn(), dismiss: async () => true };

export const taskManager = { defineTask: (name, work) => definedTasks.set(name, work) };

export const backgroundTask = {
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: async (name) => void phone.tasks.add(name),
  unregisterTaskAsync: async (name) => void phone.tasks.delete(name),
};
