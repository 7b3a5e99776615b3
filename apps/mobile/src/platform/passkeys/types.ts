import type * as Library from 'react-native-passkeys';

export interface PasskeyDevice {
  /** Null where passkeys can't work. */
  authenticator: Pick<typeof Library, 'create' | 'get'> | null;
  /** Whether it can hold a passkey itself, with no security key or second device. */
  holdsPasskeys(): Promise<boolean>;
  /** Tells this device's passkey from the member's others. */
  name: string;
}
