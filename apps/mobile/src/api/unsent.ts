import { create } from 'zustand';

import { storageArea } from '@/platform/storage';

const stored = storageArea('unsent');

/** What was typed and has not reached the server. Each key starts with its author's account id. */
export const useUnsent = create<Partial<Record<string, string>>>(() => ({}));

stored.onChangeInAnotherTab((key, text) => useUnsent.setState({ [key]: text ?? '' }));

export async function restoreUnsent(): Promise<void> {
  useUnsent.setState(Object.fromEntries(await stored.readAll()), true);
}

/** A blank text takes the key out of storage. */
export function keepUnsent(key: string, text: string): void {
  if (text === (useUnsent.getState()[key] ?? '')) return;
  useUnsent.setState({ [key]: text });
  void (text ? stored.write(key, text) : stored.remove(key));
}

export function eraseUnsent(): Promise<void> {
  useUnsent.setState({}, true);
  return stored.clear();
}

export function eraseUnsentOfOthers(accountId: string): void {
  for (const key of Object.keys(useUnsent.getState())) {
    if (!key.startsWith(accountId)) keepUnsent(key, '');
  }
}
