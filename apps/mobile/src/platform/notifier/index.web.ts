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
const showing = new Set<Notification>();
let options: NotifierOptions;
let pending: TimedNotification[] = [];
let timer: ReturnType<typeof setTimeout> | undefined;

function access(): NotificationAccess {
  if (!('Notification' in window)) return 'unsupported';
  return Notification.permission === 'default' ? 'unasked' : Notification.permission;
}

function open(path: string): void {
  window.focus();
  for (const opener of openers) opener(path);
}

function showInPage(notification: DeviceNotification): void {
  options.showInPage(notification, () => open(notification.path));
}

function showOnDesktop({ key, title, body, path }: DeviceNotification): void {
  const shown = new Notification(title, { body, tag: key, icon: '/favicon.ico' });
  showing.add(shown);
  shown.onclose = () => showing.delete(shown);
  shown.onclick = () => {
    open(path);
    shown.close();
  };
}

/** The first tab to get there shows it, and holds its lock for as long as another might try. */
function show(notification: DeviceNotification): void {
  if (access() !== 'granted') return showInPage(notification);
  navigator.locks
    .request(notification.key, { ifAvailable: true }, async (lock) => {
      if (!lock) return;
      showOnDesktop(notification);
      await new Promise((release) => setTimeout(release, LATEST_MS));
    })
    // Phone browsers grant the permission, and then let no page make a notification.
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

function clear(): void {
  pending = [];
  for (const shown of showing) shown.close();
}

export const notifier: Notifier = {
  configure: (given) => void (options = given),
  access: () => Promise.resolve(access()),
  ask: () => Notification.requestPermission().then(access),
  show: (notification) => Promise.resolve(show(notification)),
  schedule: (notifications) => Promise.resolve(schedule(notifications)),
  clear: () => Promise.resolve(clear()),
  onOpen(listener) {
    openers.add(listener);
    return () => openers.delete(listener);
  },
};
