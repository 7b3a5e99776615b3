import { create } from 'zustand';

import { onSessionEnd } from '@/api/session';
import { i18n } from '@/i18n';
import { notifier } from '@/platform/notifier';
import type { DeviceNotification } from '@/platform/notifier/types';

type PageNotification = DeviceNotification & { open: () => void };

export const usePageNotifications = create<{ shown: PageNotification[] }>(() => ({ shown: [] }));

export function dismissFromPage(key: string): void {
  usePageNotifications.setState(({ shown }) => ({
    shown: shown.filter((other) => other.key !== key),
  }));
}

function showInPage(notification: DeviceNotification, open: () => void): void {
  dismissFromPage(notification.key);
  usePageNotifications.setState(({ shown }) => ({ shown: [...shown, { ...notification, open }] }));
}

onSessionEnd(() => usePageNotifications.setState({ shown: [] }));

notifier.configure({
  channelName: (channel) => i18n.t(`reminders:channels.${channel}`),
  showInPage,
});

export { notifier };
