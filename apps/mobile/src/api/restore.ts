import { restoreLanguage } from '@/i18n/language';

import { restoreOfflineCache } from './offlineCache';
import { restoreSession, useSession } from './session';

/** Reads what the device kept. The app and a background sync both begin with it. */
export async function restoreFromDevice(): Promise<void> {
  if (useSession.getState().restored) return;
  await Promise.all([restoreSession(), restoreLanguage()]);
  await restoreOfflineCache();
  useSession.setState({ restored: true });
}
