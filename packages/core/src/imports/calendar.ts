import { z } from 'zod';

import { Id, Instant, pageOf, PageQuery, TimeZone, type Endpoint } from '../common';
import { ImportQuery, ImportReport } from './report';

export const CalendarImportQuery = ImportQuery.extend({
  /** For times that name no zone. The caller's own by default. */
  timeZone: TimeZone.optional(),
  /** Names a calendar that has no name of its own. */
  fileName: z.string().optional(),
});
export type CalendarImportQuery = z.infer<typeof CalendarImportQuery>;

/** A calendar that the caller has imported, and can take back. */
export const CalendarImport = z.object({
  id: Id,
  name: z.string(),
  eventCount: z.int(),
  createdAt: Instant,
});
export type CalendarImport = z.infer<typeof CalendarImport>;

export const calendarImportApi = {
  run: {
    method: 'post',
    path: '/imports/calendar',
    summary: 'Add the events of an iCalendar file to my schedule',
    query: CalendarImportQuery,
    upload: true,
    reply: ImportReport,
  },
  list: {
    method: 'get',
    path: '/imports/calendar',
    summary: 'List the calendars that I have imported, newest first',
    query: PageQuery,
    reply: pageOf(CalendarImport),
  },
  takeBack: {
    method: 'delete',
    path: '/imports/calendar/:id',
    summary: 'Delete the items of an import, except those that I have edited since',
    reply: z.object({ kept: z.int() }),
  },
} as const satisfies Record<string, Endpoint>;
