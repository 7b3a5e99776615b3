import { queryClient } from '@/api/queryClient';
import { restoreFromDevice } from '@/api/restore';
import { useSession } from '@/api/session';
import { rereadClock } from '@/i18n/clock';
import { defineBackgroundTask } from '@/platform/backgroundTask';

import { announceNotices } from './notices';
import { rescheduleReminders } from './reminders';
import { sources } from './sources';

// The system allows only seconds, so nothing may wait for the network or the foreground.
const ONE_TRY = { staleTime: 0, networkMode: 'always', retry: false } as const;

export const backgroundSync = defineBackgroundTask('sync', async () => {
  await restoreFromDevice();
  if (!useSession.getState().token) return;
  rereadClock();
  await queryClient.cancelQueries({ queryKey: ['reminders'] });
  await Promise.all([
    queryClient.prefetchQuery({ ...sources.settings, ...ONE_TRY }),
    queryClient.prefetchQuery({ ...sources.items, ...ONE_TRY }),
    queryClient.prefetchQuery({ ...sources.tasks, ...ONE_TRY }),
    queryClient.prefetchQuery({ ...sources.notices, ...ONE_TRY }),
  ]);
  await rescheduleReminders();
  await announceNotices({ bellInSight: false });
});
