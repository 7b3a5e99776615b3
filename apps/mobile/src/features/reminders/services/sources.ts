import { tasksApi } from '@office/core/boards';
import { inboxApi } from '@office/core/inbox';
import { reminderRange, scheduleApi } from '@office/core/schedule';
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

/** No key holds a date, so that a device that stays offline for days still finds its data. */
export const sources = {
  settings: queryOptions({
    queryKey: ['reminders', 'settings'],
    queryFn: () => service.settings(),
    meta: { watches: ['settings'] },
  }),
  items: queryOptions({
    queryKey: ['reminders', 'items'],
    async queryFn() {
      const { items } = await service.items({ query: reminderRange(new Date().toISOString()) });
      return items.filter(({ reminderMinutes }) => reminderMinutes !== null);
    },
    meta: { watches: ['scheduleItem'] },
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
