import { createContext, use, useCallback } from 'react';

import { useSession } from '@/api/session';
import { keepUnsent, useUnsent } from '@/api/unsent';

/** The id of the signed-in account. */
export const UnsentAuthor = createContext<string | undefined>(undefined);

/** Text that outlives a reload and an expired session, for its author only. Blank it once sent. */
export function useUnsentText(key: string): [text: string, setText: (text: string) => void] {
  const ownKey = `${use(UnsentAuthor)}:${key}`;
  const setText = useCallback(
    (text: string) => {
      if (useSession.getState().token) keepUnsent(ownKey, text);
    },
    [ownKey],
  );
  return [useUnsent((texts) => texts[ownKey] ?? ''), setText];
}
