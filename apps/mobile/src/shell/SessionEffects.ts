import { NavigationContainerRefContext, type NavigationState } from '@react-navigation/native';
import { use, useEffect } from 'react';

import { useLiveUpdates } from '@/api/live';
import { onSessionEnd, useSession } from '@/api/session';
import { eraseUnsentOfOthers } from '@/api/unsent';
import { useNotifications } from '@/features/reminders';

/** The screens that were open when the server ended the session. */
let interrupted: { accountId: string; screens: NavigationState | undefined } | undefined;

/** After an expired session, its owner is taken back to where they were, and to their text. */
function useResuming(accountId: string): void {
  const navigation = use(NavigationContainerRefContext);
  useEffect(() => {
    eraseUnsentOfOthers(accountId);
    if (interrupted?.accountId === accountId && useSession.getState().endedBy === 'server') {
      navigation?.resetRoot(interrupted.screens);
    }
    interrupted = undefined;
    return onSessionEnd(() => (interrupted = { accountId, screens: navigation?.getRootState() }));
  }, [accountId, navigation]);
}

/** What runs unseen for as long as a member is signed in. */
export function SessionEffects({ accountId }: { accountId: string }): null {
  useResuming(accountId);
  useLiveUpdates();
  useNotifications();
  return null;
}
