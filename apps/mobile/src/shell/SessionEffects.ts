import { NavigationContainerRefContext, type NavigationState } from '@react-navigation/native';
import { use, useEffect } from 'react';

import { useInForeground } from '@/api/connection';
import { useLiveUpdates } from '@/api/live';
import { onSessionEnd, useSession } from '@/api/session';
import { eraseUnsentOfOthers } from '@/api/unsent';
import { useUnreadBadge } from '@/features/inbox';
import { useLandingOnWelcome } from '@/features/organization';
import { useNotifications } from '@/features/reminders';
import { useNow } from '@/hooks/useNow';
import { rereadClock } from '@/i18n/clock';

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

/** Android tells nobody of a new zone or clock format, so this looks each minute and at each return. */
function useFollowingClock(): void {
  const now = useNow();
  const inForeground = useInForeground();
  useEffect(() => rereadClock(), [now, inForeground]);
}

/** What runs unseen for as long as a member is signed in. */
export function SessionEffects({ accountId }: { accountId: string }): null {
  useResuming(accountId);
  useLandingOnWelcome();
  useFollowingClock();
  useLiveUpdates();
  useNotifications();
  useUnreadBadge();
  return null;
}
