import type { SQLWrapper } from 'drizzle-orm';

import type { SearchedText } from '../subjects';
import type { EntriesTable } from './tables';

export function searchedEntries(entries: EntriesTable): SearchedText & { order: SQLWrapper } {
  return { subjectId: entries.subjectId, folded: entries.searchText, order: entries.number };
}
