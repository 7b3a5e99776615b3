import { createContext, use, useMemo } from 'react';

import { useSession } from '@/api/session';
import { keepUnsent, useUnsent } from '@/api/unsent';

/** The id of the signed-in account. */
export const UnsentAuthor = createContext<string | undefined>(undefined);

interface UnsentSlot {
  read: () => string;
  write: (text: string) => void;
}

export function useUnsentSlot(key: string): UnsentSlot {
  const ownKey = `${use(UnsentAuthor)}:${key}`;
  return useMemo(
    () => ({
      read: () => useUnsent.getState()[ownKey] ?? '',
      write(text) {
        if (useSession.getState().token) keepUnsent(ownKey, text);
      },
    }),
    [ownKey],
  );
}

/** Gives a way to list the keys that hold text and start with `prefix`, each without it. */
export function useUnsentKeys(prefix: string): () => string[] {
  const start = `${use(UnsentAuthor)}:${prefix}`;
  return () =>
    Object.entries(useUnsent.getState()).flatMap(([key, text]) =>
      text && key.startsWith(start) ? key.slice(start.length) : [],
    );
}

/** Text that outlives a reload and an expired session, for its author only. Blank it once sent. */
export function useUnsentText(key: string): [text: string, setText: (text: string) => void] {
  const { read, write } = useUnsentSlot(key);
  return [useUnsent(read), write];
}
