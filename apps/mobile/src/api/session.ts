import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { create } from 'zustand';

import { storageArea } from '@/platform/storage';
import { tokenStore } from '@/platform/tokenStore';

import { eraseUnsent, restoreUnsent } from './unsent';

interface SessionState {
  restored: boolean;
  /** The server's origin. */
  server: string | null;
  token: string | null;
  /** What ended the last session, if one has ended since the app started. */
  endedBy: 'member' | 'server' | 'removal' | null;
}

/** Only a phone app that was built without an address asks for one. */
export const fixedServer: string | null =
  process.env.EXPO_PUBLIC_SERVER_URL?.replace(/\/+$/, '') ||
  (Platform.OS === 'web' ? window.location.origin : null);

// In development, Expo's own server passes the API through.
const developmentHost = __DEV__ && Constants.expoConfig?.hostUri;

/** What the device remembers whoever is signed in. */
export const deviceStorage = storageArea('device');

export const useSession = create<SessionState>(() => ({
  restored: false,
  server: fixedServer,
  token: null,
  endedBy: null,
}));

async function chosenServer(): Promise<string | null> {
  return (
    (await deviceStorage.read('server')) ?? (developmentHost ? `http://${developmentHost}` : null)
  );
}

export async function restoreSession(): Promise<void> {
  const [server, token] = await Promise.all([
    useSession.getState().server ?? chosenServer(),
    // A token that the keystore can no longer decrypt means signing in again.
    tokenStore.read().catch(() => null),
    restoreUnsent(),
  ]);
  // The iOS keychain outlives the app, so after a reinstall there can be a token and no server.
  if (token && !server) await tokenStore.clear();
  useSession.setState({ server, token: server && token });
}

export async function chooseServer(server: string): Promise<void> {
  await deviceStorage.write('server', server);
  useSession.setState({ server });
}

export async function beginSession(token: string): Promise<void> {
  await tokenStore.write(token);
  useSession.setState({ token });
}

/** Unsent text stays, for when its author signs in again. */
export async function expireSession(endedBy: 'server' | 'removal'): Promise<void> {
  useSession.setState({ token: null, endedBy });
  await tokenStore.clear();
}

/** Nothing of the account stays on the device. */
export async function endSession(): Promise<void> {
  useSession.setState({ token: null, endedBy: 'member' });
  await Promise.all([tokenStore.clear(), eraseUnsent()]);
}

export function onSessionEnd(listener: () => void): () => void {
  return useSession.subscribe(({ token }, before) => {
    if (before.token && token !== before.token) listener();
  });
}

tokenStore.onChangeInAnotherTab?.((token) => useSession.setState({ token, endedBy: 'member' }));
