import type { Page, TimeRange } from '@office/core/common';
import {
  attends,
  byStart,
  expandUpToLimit,
  occurrenceErrors,
  occurrencesIn,
  type ListedOccurrence,
  type ScheduleItem,
} from '@office/core/schedule';
import { sql } from 'drizzle-orm';

import type { Db } from '../../db/database';
import { prepared, type Slots } from '../../db/prepared';
import { jsonRows, onlyRow } from '../../db/sql';
import type { MemberContext, Viewer } from '../../http/context';
import { JsonText } from '../../http/jsonReply';
import { wholePage } from '../../http/paging';
import { assertValid } from '../../http/refusal';
import { itemFields } from './getItem';
import { visibleItem, within } from './policy';
import { scheduleItems as items } from './tables';

const selectRange = prepared((db, slots: Slots<Viewer & TimeRange>) =>
  db.select({ list: sql<string>`list::text` }).from(
    sql`${jsonRows<ScheduleItem>(
      itemFields(slots),
      sql`from ${items}
        where ${visibleItem(slots, within(slots))}
        order by ${items.startAt}, ${items.id}`,
    )} as found (list)`,
  ),
);

async function itemsAsJson(db: Db, viewer: Viewer, range: TimeRange): Promise<string> {
  return onlyRow(await selectRange(db, { ...viewer, ...range })).list;
}

export async function listItems(context: MemberContext, range: TimeRange): Promise<JsonText> {
  return new JsonText(
    `{"items":${await itemsAsJson(context.db, context.caller, range)},"nextCursor":null}`,
  );
}

export async function itemsIn(db: Db, viewer: Viewer, range: TimeRange): Promise<ScheduleItem[]> {
  return JSON.parse(await itemsAsJson(db, viewer, range)) as ScheduleItem[];
}

export async function listOccurrences(
  context: MemberContext,
  range: TimeRange,
): Promise<Page<ListedOccurrence>> {
  const listed = await itemsIn(context.db, context.caller, range);
  const occurrences = expandUpToLimit(listed, (item) =>
    occurrencesIn(item, range).map((occurrence) => ({
      itemId: item.id,
      title: item.title,
      ...occurrence,
      allDay: item.allDay,
      attends: attends(item, occurrence.date),
    })),
  );
  assertValid(occurrenceErrors(occurrences.length));
  return wholePage(occurrences.sort(byStart));
}
