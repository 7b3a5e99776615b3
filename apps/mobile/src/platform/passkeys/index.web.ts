import { create, get, isSupported } from 'react-native-passkeys';

import type { PasskeyDevice } from './types';

// A user agent also names those that it descends from, so the order matters.
const BROWSERS = {
  Edge: /Edg/,
  Firefox: /Firefox|FxiOS/,
  Chrome: /Chrome|CriOS/,
  Safari: /Safari/,
};
const SYSTEMS = {
  Android: /Android/,
  iOS: /iPhone|iPad/,
  ChromeOS: /CrOS/,
  Windows: /Windows/,
  macOS: /Mac/,
  Linux: /Linux/,
};

function recognised(patterns: Record<string, RegExp>): string[] {
  return Object.keys(patterns)
    .filter((name) => patterns[name]?.test(navigator.userAgent))
    .slice(0, 1);
}

export const passkeyDevice: PasskeyDevice = {
  authenticator: isSupported() ? { create, get } : null,
  holdsPasskeys: async () =>
    isSupported() && (await PublicKeyCredential.isUserVerifyingPlatformAuthenticatorAvailable()),
  name: [BROWSERS, SYSTEMS].flatMap(recognised).join(', ') || 'Web',
};
