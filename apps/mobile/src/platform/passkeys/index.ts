import { requireOptionalNativeModule } from 'expo';
import Constants from 'expo-constants';
import { canUseBiometricAuthentication } from 'expo-secure-store';
import { Platform } from 'react-native';
import type * as Library from 'react-native-passkeys';

import type { PasskeyDevice } from './types';

function loadLibrary(): typeof Library | null {
  // A phone gives passkeys only to an app that was built for the server's domain.
  const hasDomain = Boolean(Constants.expoConfig?.extra?.passkeyDomain);
  if (!hasDomain || !requireOptionalNativeModule('ReactNativePasskeys')) return null;
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- importing it throws in Expo Go
  const passkeys = require('react-native-passkeys') as typeof Library;
  return passkeys.isSupported() ? passkeys : null;
}

const library = loadLibrary();

export const passkeyDevice: PasskeyDevice = {
  // `isSupported` goes by the system's version alone. On iOS the library also needs Face or Touch ID.
  get authenticator() {
    return Platform.OS === 'ios' && !canUseBiometricAuthentication() ? null : library;
  },
  // Android needs a screen lock, and of that the app can see only a fingerprint or a face.
  holdsPasskeys: () => Promise.resolve(library !== null && canUseBiometricAuthentication()),
  name: Constants.deviceName || Platform.OS,
};
