import { tasksApi } from '@office/core/boards';
import { inboxApi } from '@office/core/inbox';
import { reminderRanges, scheduleApi, type LoadedRange } from '@office/core/schedule';
import { settingsApi } from '@office/core/settings';
import { queryOptions } from '@tanstack/react-query';

import { serviceFor } from '@/api/service';
import { localDateOf } from '@/i18n/dates';

// Tasks come by due date, and a page of this size holds more than can be pending.
const TASK_LIMIT = 100;
const NOTICE_LIMIT = 5;

const service = serviceFor({
  settings: settingsApi.get,
  items: scheduleApi.list,
  tasks: tasksApi.mine,
  notices: inboxApi.list,
});

async function loadItems(part: 'soon' | 'later'): Promise<LoadedRange> {
  const range = reminderRanges(new Date().toISOString())[part];
  const { items } = await service.items({ query: range });
  return { ...range, items: items.filter(({ reminderMinutes }) => reminderMinutes !== null) };
}

/** No key holds a date, so that a device that stays offline for days still finds its data. */
export const sources = {
  settings: queryOptions({
    queryKey: ['reminders', 'settings'],
    queryFn: () => service.settings(),
    meta: { watches: ['settings'] },
  }),
  soonItems: queryOptions({
    queryKey: ['reminders', 'soonItems'],
    queryFn: () => loadItems('soon'),
    meta: { watches: ['scheduleItem'] },
  }),
  // Most of a year, and none of it urgent: it is loaded only when everything is.
  laterItems: queryOptions({
    queryKey: ['reminders', 'laterItems'],
    queryFn: () => loadItems('later'),
    meta: { watches: [] },
  }),
  tasks: queryOptions({
    queryKey: ['reminders', 'tasks'],
    async queryFn() {
      const dueFrom = localDateOf(new Date().toISOString());
      return (await service.tasks({ query: { dueFrom, done: false, limit: TASK_LIMIT } })).items;
    },
    meta: { watches: ['task', 'board'] },
  }),
  notices: queryOptions({
    queryKey: ['reminders', 'notices'],
    async queryFn() {
      return (await service.notices({ query: { unread: true, limit: NOTICE_LIMIT } })).items;
    },
    meta: { watches: ['notice'] },
  }),
};
