import { tasksApi } from '@office/core/boards';
import type { TimeRange } from '@office/core/common';
import { inboxApi } from '@office/core/inbox';
import { isFullMonth, reminderRanges, scheduleApi, type ScheduleItem } from '@office/core/schedule';
import { settingsApi } from '@office/core/settings';
import { focusManager, queryOptions } from '@tanstack/react-query';

import { serviceFor } from '@/api/service';
import { deviceZone, localDateOf } from '@/i18n/dates';

// Tasks come by due date, and a page of this size holds more than can be pending.
const TASK_LIMIT = 100;
const NOTICE_LIMIT = 5;

const service = serviceFor({
  settings: settingsApi.get,
  items: scheduleApi.list,
  tasks: tasksApi.mine,
  notices: inboxApi.list,
});

async function loadItems(range: TimeRange): Promise<ScheduleItem[]> {
  const { items } = await service.items({ query: range });
  return items.filter(({ reminderMinutes }) => reminderMinutes !== null);
}

/** No key holds a date, so that a device that stays offline for days still finds its data. */
export const sources = {
  settings: queryOptions({
    queryKey: ['reminders', 'settings'],
    queryFn: () => service.settings(),
    meta: { watches: ['settings'] },
  }),
  items: queryOptions({
    queryKey: ['reminders', 'items'],
    async queryFn({ client, queryKey }): Promise<ScheduleItem[]> {
      const now = new Date().toISOString();
      const { month, year } = reminderRanges(now);
      const last = client.getQueryData<ScheduleItem[]>(queryKey);
      // If a month held too few reminders last time, ask for the whole year at once.
      if (last && !isFullMonth(last, now, deviceZone)) return loadItems(year);
      const items = await loadItems(month);
      return isFullMonth(items, now, deviceZone) ? items : loadItems(year);
    },
    meta: { watches: ['scheduleItem'] },
  }),
  tasks: queryOptions({
    queryKey: ['reminders', 'tasks'],
    async queryFn() {
      const dueFrom = localDateOf(new Date().toISOString());
      return (await service.tasks({ query: { dueFrom, done: false, limit: TASK_LIMIT } })).items;
    },
    meta: { watches: ['myTask', 'board'] },
  }),
  notices: queryOptions({
    queryKey: ['reminders', 'notices'],
    async queryFn() {
      return (await service.notices({ query: { unread: true, limit: NOTICE_LIMIT } })).items;
    },
    // While the bell is in sight, nothing is announced.
    enabled: () => !focusManager.isFocused(),
    meta: { watches: ['notice'] },
  }),
};
