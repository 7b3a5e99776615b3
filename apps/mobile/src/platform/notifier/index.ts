import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { storageArea } from '../storage';
import type {
  Channel,
  DeviceNotification,
  NotificationAccess,
  Notifier,
  NotifierOptions,
  TimedNotification,
} from './types';

Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
});

let options: NotifierOptions;

async function channel(id: Channel): Promise<{ channelId: string }> {
  if (Platform.OS === 'android') {
    const { HIGH, DEFAULT } = Notifications.AndroidImportance;
    await Notifications.setNotificationChannelAsync(id, {
      name: options.channelName(id),
      importance: id === 'reminders' ? HIGH : DEFAULT,
    });
  }
  return { channelId: id };
}

const memory = storageArea('notifier');

async function accessOf({
  status,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): Promise<NotificationAccess> {
  if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
  if (status === Notifications.PermissionStatus.UNDETERMINED) return 'unasked';
  // From version 13, Android reports the same before its question as after a first refusal.
  return canAskAgain && (await memory.read('asked')) === null ? 'unasked' : 'denied';
}

async function request(
  { key, title, body, path }: DeviceNotification,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  const content = { title, body, sound: true, data: { path } };
  await Notifications.scheduleNotificationAsync({ identifier: key, content, trigger });
}

/** Touches only what differs, so that a sync that is cut short leaves the rest in place. */
async function replacePending(wanted: TimedNotification[]): Promise<void> {
  // iOS refuses to schedule anything for an app that may not notify.
  const allowed = (await notifier.access()) === 'granted' ? wanted : [];
  const missing = new Map(allowed.map((notification) => [notification.key, notification]));
  for (const { identifier, content } of await Notifications.getAllScheduledNotificationsAsync()) {
    const same = missing.get(identifier);
    if (same?.title === content.title && same.body === content.body) missing.delete(identifier);
    else await Notifications.cancelScheduledNotificationAsync(identifier);
  }

  const { channelId } = await channel('reminders');
  const type = Notifications.SchedulableTriggerInputTypes.DATE;
  for (const notification of missing.values()) {
    const date = Date.parse(notification.at);
    if (date > Date.now()) await request(notification, { type, date, channelId });
  }
}

let lastTurn: Promise<unknown> = Promise.resolve();

function inTurn(work: () => Promise<void>): Promise<void> {
  const turn = lastTurn.then(work, work);
  lastTurn = turn;
  return turn;
}

export const notifier: Notifier = {
  configure: (given) => void (options = given),

  access: async () => accessOf(await Notifications.getPermissionsAsync()),

  async ask() {
    // Android shows its question only once the app has a channel.
    await channel('reminders');
    const answer = await Notifications.requestPermissionsAsync();
    await memory.write('asked', 'yes');
    return accessOf(answer);
  },

  show: (notification) => inTurn(async () => request(notification, await channel('notices'))),

  schedule: (notifications) => inTurn(() => replacePending(notifications)),

  clear: () =>
    inTurn(async () => {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    }),

  onOpen(listener) {
    function open(response: Notifications.NotificationResponse | null): void {
      const path = response?.notification.request.content.data?.path;
      if (typeof path !== 'string') return;
      Notifications.clearLastNotificationResponse();
      listener(path);
    }
    open(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
};
