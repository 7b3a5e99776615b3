import {
  midnightOf,
  shiftDate,
  wallClockAt,
  wholeNumber,
  type PageQuery,
} from '@office/core/common';
import { NeedKind, type Need, type NeedPage } from '@office/core/inbox';
import { sql, type SQL } from 'drizzle-orm';

import { prepared, type Slots } from '../../db/prepared';
import { instantText, jsonObject } from '../../db/sql';
import type { Context, Viewer } from '../../http/context';
import { readCursor, toPage } from '../../http/paging';
import type { NeedRows, Subject, ViewerToday } from '../subjects';

export type NeedLister = (
  context: Context,
  member: Viewer & { timeZone: string },
  query: PageQuery,
) => Promise<NeedPage>;

function selectOf(subject: Subject, member: Slots<ViewerToday>, rows: NeedRows): SQL {
  const {
    need,
    at = null,
    dueDate = null,
    parentId = null,
    parentTitle = null,
    body = null,
    revision = null,
  } = rows;
  const item = jsonObject<Need>({
    need: sql`${need}::text`,
    kind: sql`${subject.kind}::text`,
    id: subject.table.id,
    title: subject.title(member),
    at: instantText(sql`${at}::timestamptz`),
    dueDate: sql`${dueDate}::date`,
    parentId: sql`${parentId}::uuid`,
    parentTitle: sql`${parentTitle}::text`,
    body: sql`${body}::text`,
    revision: sql`${revision}::int`,
  });
  return sql`select ${NeedKind.options.indexOf(need)}::int as rank, ${at ?? dueDate}::timestamptz as at,
    ${subject.table.id} as id, ${item} as item from ${subject.table} where ${rows.where}`;
}

/** Reads the things themselves, in one statement, so the list is never out of date. */
export function needListerOf(subjects: Subject[]): NeedLister {
  const select = prepared((db, slots: Slots<ViewerToday & { skipped: number; most: number }>) => {
    const selects = subjects.flatMap(
      (subject) => subject.needsOf?.(slots).map((rows) => selectOf(subject, slots, rows)) ?? [],
    );
    return db.select({ item: sql<Need>`item`, count: sql<number>`total` })
      .from(sql`(select item, (count(*) over ())::int as total
        from (${sql.join(selects, sql` union all `)}) as needs order by rank, at, id
        offset (select ${slots.skipped}::int) limit (select ${slots.most}::int)) as page`);
  });

  return async ({ db, now }, member, { cursor, limit }) => {
    const { date: today } = wallClockAt(now, member.timeZone);
    const endOfToday = midnightOf(shiftDate(today, 1), member.timeZone);
    const skipped = cursor ? readCursor(cursor, wholeNumber(0, 1_000_000)) : 0;
    const rows = await select(db, { ...member, now, today, endOfToday, skipped, most: limit + 1 });
    const page = toPage(
      rows.map(({ item }) => item),
      limit,
      () => skipped + limit,
    );
    return { ...page, count: rows[0]?.count ?? 0 };
  };
}
