import { requireOptionalNativeModule } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import type * as Library from 'react-native-passkeys';

import type { PasskeyDevice } from './types';

function loadLibrary(): typeof Library | null {
  // A phone gives passkeys only to an app that was built for the server's domain.
  const hasDomain = Boolean(Constants.expoConfig?.extra?.passkeyDomain);
  if (!hasDomain || !requireOptionalNativeModule('ReactNativePasskeys')) return null;
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- importing it throws in Expo Go
  const library = require('react-native-passkeys') as typeof Library;
  return library.isSupported() ? library : null;
}

const authenticator = loadLibrary();

export const passkeyDevice: PasskeyDevice = {
  authenticator,
  holdsPasskeys: () => Promise.resolve(authenticator !== null),
  name: Constants.deviceName || Platform.OS,
};
