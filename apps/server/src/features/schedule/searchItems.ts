import { Id, searchWords, type Page } from '@office/core/common';
import type { ItemSearch, ScheduleItem } from '@office/core/schedule';
import { and, count, desc, gt, isNotNull, max, ne, or, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';

import { holdsEveryWord, jsonObject } from '../../db/sql';
import type { MemberContext } from '../../http/context';
import { keyset, toPage, wholePage } from '../../http/paging';
import { activeColleague, matchingNames, members } from '../organization';
import { itemFields } from './getItem';
import { visibleItem } from './policy';
import { sharesInThisItem } from './shares';
import { scheduleItems as items, scheduleParticipants as participants } from './tables';

const LOCATIONS_OFFERED = 100;
const SearchKey = z.tuple([z.boolean(), z.number(), Id]);

/** A word may be in an item's own texts, or in the name of anyone else in it. */
async function inTextsOrNames(context: MemberContext, word: string): Promise<SQL | undefined> {
  const { caller } = context;
  const isNamed = and(
    activeColleague(caller),
    ne(members.id, caller.memberId),
    ...(await matchingNames(context, word)),
  );
  const named = sql`select ${members.id} from ${members} where ${isNamed}`;
  return or(
    holdsEveryWord(items.searchText, word),
    sql`exists (${named}) and (${items.ownerId} in (${named})
      or (select bool_or(${participants.memberId} in (${named})) from ${sharesInThisItem} where ${participants.named}))`,
  );
}

export async function searchItems(
  context: MemberContext,
  { q = '', cursor, limit }: ItemSearch,
): Promise<Page<ScheduleItem>> {
  const { db, now, caller } = context;
  const matches = await Promise.all(searchWords(q).map((word) => inTextsOrNames(context, word)));
  const isPast = sql<boolean>`(${items.endsBy} <= ${now})`;
  const remoteness = sql<number>`(case when ${isPast}
    then -date_part('epoch', ${items.endsBy}) else date_part('epoch', ${items.startAt}) end)`;
  const nearestFirst = keyset('asc', [isPast, remoteness, items.id], SearchKey);

  const rows = await db
    .select({ item: jsonObject<ScheduleItem>(itemFields(caller)), isPast, remoteness })
    .from(items)
    .where(
      and(
        visibleItem(caller),
        gt(items.endsBy, items.startAt),
        ...matches,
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
