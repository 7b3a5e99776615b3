// Stands in for expo-secure-store, after `SecureStoreModule.swift` and `SecureStoreModule.kt`.
import { Platform } from 'react-native';

import { state } from './state';

const WHEN_UNLOCKED = 'when unlocked';
const secrets = new Map();

export const secureStore = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after first unlock',
  canUseBiometricAuthentication: () => state.biometrics,
  async setItemAsync(key, value, { keychainAccessible = WHEN_UNLOCKED } = {}) {
    secrets.set(key, { value, keychainAccessible });
  },
  async getItemAsync(key) {
    const { value = null, keychainAccessible } = secrets.get(key) ?? {};
    if (Platform.OS === 'ios' && state.locked && keychainAccessible === WHEN_UNLOCKED) {
      throw new Error('User interaction is not allowed.');
    }
    return value;
  },
  deleteItemAsync: async (key) => void secrets.delete(key),
};
