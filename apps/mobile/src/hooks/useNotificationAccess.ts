import { create } from 'zustand';

import { notifier } from '@/platform/notifier';
import type { NotificationAccess } from '@/platform/notifier.types';

interface AccessState {
  /** Null until the system has said. */
  access: NotificationAccess | null;
  /** The member has reminders, which depend on it. */
  needed: boolean;
}

export const useNotificationAccess = create<AccessState>(() => ({ access: null, needed: false }));

export async function readNotificationAccess(): Promise<void> {
  useNotificationAccess.setState({ access: await notifier.access() });
}

/** Has the system ask its question, unless the member has answered it before. */
export async function askToNotify(): Promise<void> {
  if (useNotificationAccess.getState().access !== 'unasked') return;
  useNotificationAccess.setState({ access: await notifier.ask() });
}
