import type { CalendarImportQuery, ImportReport } from '@office/core/imports';

import type { Transact } from '../../../http/route';
import { newEventsAmong, stageEvents } from '../../schedule';
import { adjustmentsTo } from '../problems';
import { storeStaged } from '../storeStaged';
import { nameOf } from '../texts';
import type { CalendarFile } from './read';

export async function importCalendar(
  transact: Transact,
  file: CalendarFile,
  query: CalendarImportQuery,
): Promise<ImportReport> {
  const events = await transact((context) => newEventsAmong(context, file.events));
  const report = {
    added: events.length,
    unchanged: file.events.length - events.length,
    problems: [...file.leftOut, ...adjustmentsTo(events)],
  };
  if (query.preview || events.length === 0) return report;

  const name = nameOf(file.name, query.fileName) || 'Calendar';
  const isStored = await storeStaged(
    transact,
    await transact((context) => stageEvents(context, name, events)),
    async (context) => (await newEventsAmong(context, events)).length < events.length,
  );
  return isStored ? report : importCalendar(transact, file, query);
}
