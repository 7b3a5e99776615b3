import { Id, type Page } from '@office/core/common';
import type { ItemSearch, ScheduleItem } from '@office/core/schedule';
import { and, count, desc, gt, isNotNull, max, sql } from 'drizzle-orm';
import { z } from 'zod';

import { holdsEveryWord, jsonObject } from '../../db/sql';
import type { MemberContext } from '../../http/context';
import { keyset, toPage, wholePage } from '../../http/paging';
import { activeColleague, members } from '../organization';
import { visibleItem } from './policy';
import { itemFields, ofThisItem } from './reading';
import { scheduleItems as items, scheduleParticipants as participants } from './tables';

const LOCATIONS_OFFERED = 100;
const SearchKey = z.tuple([z.boolean(), z.number(), Id]);

export async function searchItems(
  { db, now, caller }: MemberContext,
  { q, cursor, limit }: ItemSearch,
): Promise<Page<ScheduleItem>> {
  const isPast = sql<boolean>`(${items.endsBy} <= ${now})`;
  const remoteness = sql<number>`(case when ${isPast}
    then -date_part('epoch', ${items.endsBy}) else date_part('epoch', ${items.startAt}) end)`;
  const nearestFirst = keyset('asc', [isPast, remoteness, items.id], SearchKey);
  const otherPeople = sql`(
    select string_agg(${members.sortName}, ' ') as names from ${members}
    where ${members.id} = any(${items.ownerId} || array(select ${participants.memberId} ${ofThisItem}))
      and ${members.id} <> ${caller.memberId} and ${activeColleague(caller)}) as others`;

  const rows = await db
    .select({ item: jsonObject<ScheduleItem>(itemFields(caller)), isPast, remoteness })
    .from(items)
    .crossJoinLateral(otherPeople)
    .where(
      and(
        visibleItem(caller),
        gt(items.endsBy, items.startAt),
        holdsEveryWord(sql`concat_ws(' ', ${items.searchText}, others.names)`, q),
        nearestFirst.after(cursor),
      ),
    )
    .orderBy(...nearestFirst.order)
    .limit(limit + 1);
  const page = toPage(rows, limit, (row) => [row.isPast, row.remoteness, row.item.id]);
  return { ...page, items: page.items.map(({ item }) => item) };
}

export async function listLocations({ db, caller }: MemberContext): Promise<Page<string>> {
  const rows = await db
    .select({ location: sql<string>`${items.location}` })
    .from(items)
    .where(and(visibleItem(caller), isNotNull(items.location)))
    .groupBy(items.location)
    .orderBy(desc(count()), desc(max(items.startAt)))
    .limit(LOCATIONS_OFFERED);
  return wholePage(rows.map(({ location }) => location));
}
