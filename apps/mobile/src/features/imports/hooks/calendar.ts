import type { CalendarImport, ImportReport } from '@office/core/imports';
import { useMutation } from '@tanstack/react-query';

import type { PagedQuery } from '@/api/paging';
import type { Mutation } from '@/api/queryClient';
import { usePagedList } from '@/hooks/usePagedList';
import { deviceZone } from '@/i18n/dates';

import { calendarImportService } from '../services/calendar';
import { useImport, type ImportFlow } from './useImport';

export function useCalendarImport(): ImportFlow<object, ImportReport> {
  return useImport({
    initial: {},
    send: ({ query, ...request }) =>
      calendarImportService.run({
        ...request,
        query: { ...query, fileName: request.file.name, timeZone: deviceZone },
      }),
    changes: ['scheduleItem'],
  });
}

export function useImportedCalendars(): PagedQuery<CalendarImport> {
  return usePagedList({
    key: ['imports', 'calendar'],
    fetchPage: ({ cursor }) => calendarImportService.list({ query: { cursor } }),
    watches: ['scheduleItem'],
  });
}

export function useTakeBack(): Mutation<string, { kept: number }> {
  return useMutation({
    mutationFn: (id) => calendarImportService.takeBack({ params: { id } }),
    meta: { changes: ['scheduleItem'] },
  });
}
