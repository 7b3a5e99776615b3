import type { Instant } from '@office/core/common';

export type NotificationAccess = 'granted' | 'denied' | 'unasked' | 'unsupported';

export interface DeviceNotification {
  /** Two with one key are the same notification. */
  key: string;
  title: string;
  body: string;
  /** The path of the screen that it opens. */
  path: string;
}

export interface TimedNotification extends DeviceNotification {
  at: Instant;
}

export type Channel = 'reminders' | 'notices';

/** What the app lends the notifier. */
export interface NotifierOptions {
  /** The name of a channel in Android's settings. */
  channelName: (channel: Channel) => string;
  /** Stands in for a notification that a browser can't show. */
  showInPage: (notification: DeviceNotification, open: () => void) => void;
}

export interface Notifier {
  /** Call it once, before anything else. */
  configure(options: NotifierOptions): void;
  access(): Promise<NotificationAccess>;
  ask(): Promise<NotificationAccess>;
  show(notification: DeviceNotification): Promise<void>;
  /** Leaves exactly these pending. */
  schedule(notifications: TimedNotification[]): Promise<void>;
  /** Removes those that are pending and those that are showing. */
  clear(): Promise<void>;
  /** Also reports the tap that started the app. Returns the function that stops listening. */
  onOpen(listener: (path: string) => void): () => void;
}
