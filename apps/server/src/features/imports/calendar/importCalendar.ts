import type { CalendarImportQuery, ImportReport } from '@office/core/imports';
import type { Say } from '@office/core/languages';

import type { Transact } from '../../../http/route';
import { finishedImportIds, newEventsAmong, stageEvents } from '../../schedule';
import { adjustmentsTo } from '../problems';
import { storeStaged } from '../storeStaged';
import { nameOf } from '../texts';
import type { CalendarFile } from './read';

const EVENTS_LOOKED_UP_AT_ONCE = 2500;

export async function importCalendar(
  transact: Transact,
  file: CalendarFile,
  query: CalendarImportQuery,
  say: Say,
): Promise<ImportReport> {
  const earlierIds = await transact(finishedImportIds);
  const events: CalendarFile['events'] = [];
  for (let first = 0; first < file.events.length; first += EVENTS_LOOKED_UP_AT_ONCE) {
    const part = file.events.slice(first, first + EVENTS_LOOKED_UP_AT_ONCE);
    events.push(...(await transact((context) => newEventsAmong(context, part))));
  }
  const report = {
    added: events.length,
    unchanged: file.events.length - events.length,
    problems: [...file.leftOut, ...adjustmentsTo(events)],
  };
  if (query.preview || events.length === 0) return report;

  const name = nameOf(file.name, query.fileName) || say('Calendar');
  const isStored = await storeStaged(
    transact,
    await transact((context) => stageEvents(context, name, events)),
    async (context) => (await finishedImportIds(context)).some((id) => !earlierIds.includes(id)),
  );
  return isStored ? report : importCalendar(transact, file, query, say);
}
