import { MINUTE } from '@office/core/common';

import type {
  DeviceNotification,
  NotificationAccess,
  Notifier,
  NotifierOptions,
  TimedNotification,
} from './types';

// A timer stands still while the computer sleeps, so the clock is read again this often.
const LONGEST_WAIT_MS = MINUTE / 2;
/** One that was missed by more than this is not shown. */
const LATEST_MS = 15 * MINUTE;

const openers = new Set<(path: string) => void>();
let options: NotifierOptions;
let pending: TimedNotification[] = [];
let timer: ReturnType<typeof setTimeout> | undefined;

function access(): NotificationAccess {
  if (!('Notification' in window)) return 'unsupported';
  return Notification.permission === 'default' ? 'unasked' : Notification.permission;
}

function open(path: string): void {
  for (const opener of openers) opener(path);
}

function showInPage(notification: DeviceNotification): void {
  options.showInPage(notification, () => open(notification.path));
}

/** Through the service worker, since a phone's browser lets no page make a notification. */
async function showOnDevice({ key, title, body, path }: DeviceNotification): Promise<void> {
  const worker = await navigator.serviceWorker.getRegistration();
  if (!worker) throw new Error('There is no service worker.');
  await worker.showNotification(title, { body, tag: key, icon: '/icons/icon-192.png', data: path });
}

/** The first tab to get there shows it, and holds its lock for as long as another might try. */
function show(notification: DeviceNotification): void {
  if (access() !== 'granted') return showInPage(notification);
  navigator.locks
    .request(notification.key, { ifAvailable: true }, async (lock) => {
      if (!lock) return;
      await showOnDevice(notification);
      await new Promise((release) => setTimeout(release, LATEST_MS));
    })
    .catch(() => showInPage(notification));
}

function showDue(): void {
  clearTimeout(timer);
  const now = Date.now();
  const waitFor = ({ at }: TimedNotification): number => Date.parse(at) - now;
  for (const notification of pending) {
    if (waitFor(notification) <= 0 && waitFor(notification) > -LATEST_MS) show(notification);
  }
  pending = pending.filter((notification) => waitFor(notification) > 0);
  if (pending.length > 0) {
    timer = setTimeout(showDue, Math.min(LONGEST_WAIT_MS, ...pending.map(waitFor)));
  }
}

function schedule(notifications: TimedNotification[]): void {
  // A hidden tab's timer runs late, and the new list no longer holds what has just come due.
  showDue();
  pending = notifications;
  showDue();
}

async function clear(): Promise<void> {
  pending = [];
  if (access() !== 'granted') return;
  const worker = await navigator.serviceWorker.getRegistration();
  for (const shown of (await worker?.getNotifications()) ?? []) shown.close();
}

// The worker passes on the path of a notification that was tapped. Only HTTPS has workers.
if ('serviceWorker' in navigator) {
  navigator.serviceWorker.onmessage = ({ data }: MessageEvent<string>) => open(data);
}

export const notifier: Notifier = {
  configure: (given) => void (options = given),
  access: () => Promise.resolve(access()),
  ask: () => Notification.requestPermission().then(access),
  show: (notification) => Promise.resolve(show(notification)),
  schedule: (notifications) => Promise.resolve(schedule(notifications)),
  clear,
  onOpen(listener) {
    openers.add(listener);
    return () => openers.delete(listener);
  },
};
