import { Platform } from 'react-native';
import { create } from 'zustand';

import { tokenStore } from '@/platform/tokenStore';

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
  useSession.setState({ restored: true, token: await tokenStore.read() });
}

export async function beginSession(token: string): Promise<void> {
  await tokenStore.write(token);
  useSession.setState({ token });
}

export async function endSession(): Promise<void> {
  useSession.setState({ token: null });
  await tokenStore.clear();
}
