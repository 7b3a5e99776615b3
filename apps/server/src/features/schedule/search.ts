import { sql } from 'drizzle-orm';

import { titleLine } from '../../db/searchIndex';
import { instantText } from '../../db/sql';
import { nearness } from '../matching';
import { roomNameOf } from '../rooms';
import type { Search } from '../subjects';
import { visibleItem } from './policy';
import { scheduleItems as items } from './tables';

/** A member's own items are few, and are written by the thousand, so they have no index. */
export const itemSearch: Search = (searcher) => {
  const visible = sql`(${visibleItem(searcher)} and ${items.endsBy} > ${items.startAt})`;
  return {
    table: items,
    visible,
    titles: [{ subjectId: items.id, folded: titleLine(items.searchText), among: visible }],
    texts: [{ subjectId: items.id, folded: items.searchText, among: visible }],
    recency: nearness(items.startAt, items.endsBy, searcher),
    body: items.description,
    place: sql`concat_ws(', ', ${roomNameOf(items.roomId)}, ${items.location})`,
    date: sql`case when ${items.repeatRule} <> 'none' then null
      when ${items.allDay} then left(${instantText(items.startAt)}, 10)
      else ${instantText(items.startAt)} end`,
  };
};
