import { Platform } from 'react-native';
import { create } from 'zustand';

import { tokenStore } from '@/platform/tokenStore';

import { eraseUnsent, restoreUnsent } from './unsent';

interface SessionState {
  restored: boolean;
  /** The server's origin. */
  server: string | null;
  token: string | null;
}

const builtInServer = process.env.EXPO_PUBLIC_SERVER_URL;

export const useSession = create<SessionState>(() => ({
  restored: false,
  server: builtInServer ?? (Platform.OS === 'web' ? window.location.origin : null),
  token: null,
}));

export async function restoreSession(): Promise<void> {
  const [token] = await Promise.all([tokenStore.read(), restoreUnsent()]);
  useSession.setState({ restored: true, token });
}

export async function beginSession(token: string): Promise<void> {
  await tokenStore.write(token);
  useSession.setState({ token });
}

/** The server has ended the session. Unsent text stays, for when its author signs in again. */
export async function expireSession(): Promise<void> {
  useSession.setState({ token: null });
  await tokenStore.clear();
}

/** The member has chosen to leave, so nothing of the account stays on the device. */
export async function endSession(): Promise<void> {
  await Promise.all([eraseUnsent(), expireSession()]);
}
