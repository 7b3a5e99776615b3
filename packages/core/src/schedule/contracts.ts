import { z } from 'zod';

import { pageOf, PlainDate, TimeRange, type Endpoint } from '../common';
import { NewScheduleItem, ScheduleItem, ScheduleItemDetail, ScheduleItemEdit } from './item';

export const scheduleApi = {
  list: {
    method: 'get',
    path: '/schedule',
    summary: 'List my items that can fall in a range, with series not expanded',
    query: TimeRange,
    reply: pageOf(ScheduleItem),
  },
  create: {
    method: 'post',
    path: '/schedule',
    summary: 'Create an item',
    body: NewScheduleItem,
    reply: ScheduleItemDetail,
  },
  get: { method: 'get', path: '/schedule/:id', summary: 'Get an item', reply: ScheduleItemDetail },
  edit: {
    method: 'patch',
    path: '/schedule/:id',
    summary: 'Edit my item',
    body: ScheduleItemEdit,
    reply: ScheduleItemDetail,
  },
  remove: {
    method: 'delete',
    path: '/schedule/:id',
    summary: 'Delete my item, or one occurrence of it',
    query: z.object({ occurrence: PlainDate.optional() }),
  },
} as const satisfies Record<string, Endpoint>;
