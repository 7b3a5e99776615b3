import type { Passkey, PasskeyOptions } from '@office/core/auth';

import { RequestFailure } from '@/api/failure';
import { deviceStorage } from '@/api/session';
import { i18n } from '@/i18n';
import { passkeyDevice } from '@/platform/passkeys';

import { finishSignIn, signInService } from './signIn';

const NAME_LENGTH = 60;
const USED_HERE = 'passkey';

/** Whether a passkey has been made or used on this device. It does not say whose. */
export async function isPasskeyUsedHere(): Promise<boolean> {
  return (await deviceStorage.read(USED_HERE)) !== null;
}

/** Shows the system's own dialog. Gives nothing when the member closes it. */
async function askDevice<Request, Credential>(
  ask: ((request: Request) => Promise<Credential | null>) | undefined,
  options: PasskeyOptions,
): Promise<Credential | null | undefined> {
  try {
    // In a browser, the library raises an alert over any extension that goes unanswered.
    return await ask?.({ ...options, extensions: undefined } as Request);
  } catch (error) {
    if (/NotAllowedError|cancel/i.test(String(error))) return null;
    const isRepeated = String(error).includes('InvalidStateError');
    if (isRepeated) await deviceStorage.write(USED_HERE, 'yes');
    throw new Error(i18n.t(isRepeated ? 'auth:passkey.repeated' : 'auth:passkey.failed'));
  }
}

/** A device does not say whether its dialog was closed or it has no passkey: both are `unused`. */
export type PasskeyMiss = 'unused' | 'removed';

export async function signInWithPasskey(): Promise<PasskeyMiss | null> {
  const options = await signInService.passkeyChallenge();
  const body = await askDevice(passkeyDevice.authenticator?.get, options);
  if (!body) return 'unused';
  try {
    const session = await signInService.verifyPasskey({ body });
    await deviceStorage.write(USED_HERE, 'yes');
    await finishSignIn(session);
    return null;
  } catch (error) {
    if (!(error instanceof RequestFailure && error.fields.id)) throw error;
    await deviceStorage.remove(USED_HERE);
    return 'removed';
  }
}

export async function addPasskey(): Promise<Passkey | null> {
  const options = await signInService.newPasskeyChallenge();
  const credential = await askDevice(passkeyDevice.authenticator?.create, options);
  if (!credential) return null;
  const name = Array.from(passkeyDevice.name).slice(0, NAME_LENGTH).join('');
  const added = await signInService.addPasskey({ body: { name, credential } });
  await deviceStorage.write(USED_HERE, 'yes');
  return added;
}

export async function listPasskeys(): Promise<Passkey[]> {
  const { items } = await signInService.listPasskeys();
  if (items.length === 0) await deviceStorage.remove(USED_HERE);
  return items;
}
