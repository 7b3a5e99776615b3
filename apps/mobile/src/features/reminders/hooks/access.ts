import { create } from 'zustand';

import { deviceStorage } from '@/api/session';
import { notifier } from '@/platform/notifier';
import type { NotificationAccess } from '@/platform/notifier/types';

const DECLINED = 'notification-offer-declined';

interface AccessState {
  /** Null until the system has said. */
  access: NotificationAccess | null;
  /** The member has reminders, which depend on it. */
  needed: boolean;
  /** The offer to allow them was put away on this device. */
  offerDeclined: boolean;
}

export const useNotificationAccess = create<AccessState>(() => ({
  access: null,
  needed: false,
  offerDeclined: false,
}));

export async function readNotificationAccess(): Promise<void> {
  const [access, declined] = await Promise.all([notifier.access(), deviceStorage.read(DECLINED)]);
  useNotificationAccess.setState({ access, offerDeclined: declined !== null });
}

export function declineOffer(): Promise<void> {
  useNotificationAccess.setState({ offerDeclined: true });
  return deviceStorage.write(DECLINED, 'yes');
}

/** Has the system ask its question, unless the member has answered it before. */
export async function askToNotify(): Promise<void> {
  if (useNotificationAccess.getState().access !== 'unasked') return;
  useNotificationAccess.setState({ access: await notifier.ask() });
}
