import AsyncStorage from '@react-native-async-storage/async-storage';

import type { TokenStore } from './types';

const KEY = 'session-token';

export const tokenStore: TokenStore = {
  read: () => AsyncStorage.getItem(KEY),
  write: (token) => AsyncStorage.setItem(KEY, token),
  clear: () => AsyncStorage.removeItem(KEY),
  onChangeInAnotherTab(listener) {
    window.addEventListener('storage', ({ key, newValue }) => {
      // Without a key, the whole storage was cleared.
      if (key === KEY || key === null) listener(newValue);
    });
  },
};
