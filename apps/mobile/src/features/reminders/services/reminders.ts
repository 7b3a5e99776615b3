import { upcomingReminders, type Reminder } from '@office/core/schedule';
import { subjectPath } from '@office/core/subjects';

import { useNotificationAccess } from '../hooks/access';
import { queryClient } from '@/api/queryClient';
import { i18n } from '@/i18n';
import { deviceZone, formatDay, formatDayAndTime } from '@/i18n/dates';
import { inOneLine } from '@/i18n/lines';
import type { TimedNotification } from '@/platform/notifier/types';
import { notifier } from './notifier';

import { sources } from './sources';

function notificationOf(reminder: Reminder): TimedNotification {
  const { key, at, title, opens, startAt, allDay, location } = reminder;
  const path = subjectPath(opens);
  if (opens.kind === 'task') return { key, at, title, body: i18n.t('reminders:due'), path };
  const body = inOneLine((allDay ? formatDay : formatDayAndTime)(startAt), location);
  return { key, at, title, body, path: `${path}?occurrence=${opens.occurrence}` };
}

/** Makes the device's pending reminders match the last-loaded data. */
export async function rescheduleReminders(): Promise<void> {
  const settings = queryClient.getQueryData(sources.settings.queryKey);
  const items = queryClient.getQueryData(sources.items.queryKey);
  const tasks = queryClient.getQueryData(sources.tasks.queryKey);
  if (!settings || !items || !tasks) return;

  const needed = settings.reminders && items.length + tasks.length > 0;
  useNotificationAccess.setState({ needed });
  const now = new Date().toISOString();
  const reminders = needed ? upcomingReminders(items, tasks, now, deviceZone) : [];
  await notifier.schedule(reminders.map(notificationOf));
}
