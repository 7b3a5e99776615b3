import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { onSessionEnd } from '@/api/session';
import { storageArea } from '@/platform/storage';

/** A store of choices, such as a view or a filter, that the device keeps until the session ends. */
export function createRemembered<Choices extends object>(
  area: string,
  initial: Choices,
): UseBoundStore<StoreApi<Choices>> {
  const { read: getItem, write: setItem, remove: removeItem } = storageArea(area);
  const store = create(
    persist(() => initial, {
      name: 'choices',
      storage: createJSONStorage(() => ({ getItem, setItem, removeItem })),
    }),
  );
  onSessionEnd(() => {
    store.setState(initial, true);
    store.persist.clearStorage();
  });
  return store;
}
