import {
  itemsToRemindOf,
  reminderRanges,
  upcomingReminders,
  type Reminder,
  type ScheduleItem,
} from '@office/core/schedule';

import { queryClient } from '@/api/queryClient';
import { useNotificationAccess } from '@/hooks/useNotificationAccess';
import { i18n } from '@/i18n';
import { deviceZone, formatDay, formatDayAndTime } from '@/i18n/dates';
import { inOneLine } from '@/i18n/lines';
import { notifier } from '@/platform/notifier';
import type { TimedNotification } from '@/platform/notifier.types';

import { sources } from './sources';

function notificationOf(reminder: Reminder): TimedNotification {
  const { key, at, title, opens, startAt, allDay, location } = reminder;
  if (opens.kind === 'task') {
    return { key, at, title, body: i18n.t('reminders:due'), path: `/tasks/${opens.id}` };
  }
  const body = inOneLine((allDay ? formatDay : formatDayAndTime)(startAt), location);
  return { key, at, title, body, path: `/schedule/${opens.id}?occurrence=${opens.occurrence}` };
}

/** Makes the device's pending reminders match the last-loaded data. */
export async function rescheduleReminders(): Promise<void> {
  const settings = queryClient.getQueryData(sources.settings.queryKey);
  const soon = queryClient.getQueryData(sources.soonItems.queryKey);
  const later = queryClient.getQueryData(sources.laterItems.queryKey);
  const tasks = queryClient.getQueryData(sources.tasks.queryKey);
  if (!settings || !soon || !tasks) return;

  const items = itemsToRemindOf(soon, later?.items ?? []);
  const needed = settings.reminders && items.length + tasks.length > 0;
  useNotificationAccess.setState({ needed });
  const now = new Date().toISOString();
  const reminders = needed ? upcomingReminders(items, tasks, now, deviceZone) : [];
  await notifier.schedule(reminders.map(notificationOf));
}

/** An item that the member saves gets its reminder at once, however far off it is. */
export function remindOfSaved({ startAt }: ScheduleItem): void {
  if (startAt < reminderRanges(new Date().toISOString()).later.from) return;
  void queryClient.invalidateQueries({ queryKey: sources.laterItems.queryKey });
}
