import { onlineManager } from '@tanstack/react-query';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

import { endSession, useSession } from '@/api/session';
import { storageArea } from '@/platform/storage';

import { signInService } from './signIn';

/** Sign-outs that the server has yet to hear of. A token's hash can end a session, but not use it. */
const untold = storageArea('signed-out');

async function tellServer(): Promise<void> {
  for (const [tokenHash, server] of await untold.readAll()) {
    if (server !== useSession.getState().server) continue;
    await signInService.revokeSession({ body: { tokenHash } }).then(
      () => untold.remove(tokenHash),
      () => undefined,
    );
  }
}

/** The device forgets the session at once, and the server is told as soon as it can be. */
export async function signOut(): Promise<void> {
  const { token, server } = useSession.getState();
  await endSession();
  if (!token || !server) return;
  await untold.write(await digestStringAsync(CryptoDigestAlgorithm.SHA256, token), server);
  void tellServer();
}

onlineManager.subscribe((online) => online && void tellServer());
useSession.subscribe(({ restored }, before) => restored && !before.restored && void tellServer());
