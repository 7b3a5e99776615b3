import { Platform } from 'react-native';

import { phone } from '@/testing/phone';

import { passkeyDevice } from '.';

jest.mock('expo', () => ({ requireOptionalNativeModule: () => ({}) }));
jest.mock('expo-constants', () => ({ expoConfig: { extra: { passkeyDomain: 'office.test' } } }));
// As in `ReactNativePasskeysModule`, on both systems, this goes by the system's version alone.
jest.mock('react-native-passkeys', () => ({ isSupported: () => true }));

it('offers a passkey only on a phone that can make one', async () => {
  expect(await passkeyDevice.holdsPasskeys()).toBe(true);
  expect(passkeyDevice.authenticator).not.toBeNull();

  phone.biometrics = false;

  expect(await passkeyDevice.holdsPasskeys()).toBe(false);
  // Android may still have a PIN, so the member can add one in Settings.
  expect(passkeyDevice.authenticator !== null).toBe(Platform.OS === 'android');
});
