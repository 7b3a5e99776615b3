import { rebuildOf, type Rebuild } from '../../db/rebuild';
import { entryTextColumns } from './computedColumns';
import type { EntriesTable } from './tables';

export function entriesRebuild(entries: EntriesTable): Rebuild {
  return rebuildOf(entries, 1, ({ text }) => entryTextColumns(text));
}
