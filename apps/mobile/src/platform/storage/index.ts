import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

/** One part of the device's storage. That can be full or forbidden, so nothing here throws. */
interface StorageArea {
  read: (key: string) => Promise<string | null>;
  readAll: () => Promise<[key: string, text: string][]>;
  /** A text that can't be stored still replaces the older one, which would mislead. */
  write: (key: string, text: string) => Promise<void>;
  remove: (key: string) => Promise<void>;
  clear: () => Promise<void>;
  onChangeInAnotherTab: (listener: (key: string, text: string | null) => void) => void;
}

export function storageArea(name: string): StorageArea {
  const prefix = `${name}:`;
  const ignore = (): void => undefined;
  const paths = async (): Promise<string[]> =>
    (await AsyncStorage.getAllKeys()).filter((path) => path.startsWith(prefix));
  const remove = (key: string): Promise<void> =>
    AsyncStorage.removeItem(prefix + key).catch(ignore);

  async function readAll(): Promise<[string, string][]> {
    const stored = await AsyncStorage.multiGet(await paths());
    return stored.flatMap(([path, text]) => (text ? [[path.slice(prefix.length), text]] : []));
  }

  async function clear(): Promise<void> {
    await Promise.all((await paths()).map((path) => AsyncStorage.removeItem(path)));
  }

  return {
    read: (key) => AsyncStorage.getItem(prefix + key).catch(() => null),
    readAll: () => readAll().catch(() => []),
    write: (key, text) => AsyncStorage.setItem(prefix + key, text).catch(() => remove(key)),
    remove,
    clear: () => clear().catch(ignore),
    onChangeInAnotherTab(listener) {
      if (Platform.OS !== 'web') return;
      window.addEventListener('storage', ({ key, newValue }) => {
        if (key?.startsWith(prefix)) listener(key.slice(prefix.length), newValue);
      });
    },
  };
}
