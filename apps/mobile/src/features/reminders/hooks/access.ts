import { create } from 'zustand';

import { deviceStorage } from '@/api/session';
import { notifier } from '@/platform/notifier';
import type { NotificationAccess } from '@/platform/notifier/types';

const DISMISSED = 'notification-offer-declined';

interface AccessState {
  /** Null until the system has said. */
  access: NotificationAccess | null;
  /** The member has reminders, which depend on it. */
  needed: boolean;
  /** The state whose banner was put away on this device. */
  dismissed: string | null;
}

export const useNotificationAccess = create<AccessState>(() => ({
  access: null,
  needed: false,
  dismissed: null,
}));

export async function readNotificationAccess(): Promise<void> {
  const [access, dismissed] = await Promise.all([notifier.access(), deviceStorage.read(DISMISSED)]);
  useNotificationAccess.setState({ access, dismissed });
}

export function dismissBanner(access: NotificationAccess): Promise<void> {
  useNotificationAccess.setState({ dismissed: access });
  return deviceStorage.write(DISMISSED, access);
}

/** Has the system ask its question, unless the member has answered it before. */
export async function askToNotify(): Promise<void> {
  if (useNotificationAccess.getState().access !== 'unasked') return;
  useNotificationAccess.setState({ access: await notifier.ask() });
}
