import { statusAt, type Activity } from '@office/core/activities';
import { MINUTE, type Instant } from '@office/core/common';
import { useEffect } from 'react';

import { refresh } from '@/api/refresh';
import { useNow } from '@/hooks/useNow';

/** An activity, and the moment at which to show it. */
export interface Timed<Shown extends Activity> {
  activity: Shown;
  now: Instant;
}

/** The present, renewed at the very moments when the clock changes an activity's state. */
export function useActivityClock(activity: Activity): Instant {
  const { id, signupDeadline, startAt, endAt } = activity;
  const now = useNow(MINUTE, [signupDeadline, startAt, endAt]);
  const hasJustEnded = statusAt(activity, now) !== activity.status;
  // No live event tells of an end, which moves the activity to other lists.
  useEffect(() => {
    if (hasJustEnded) void refresh([{ kind: 'activity', id }]);
  }, [hasJustEnded, id, now]);
  return now;
}
