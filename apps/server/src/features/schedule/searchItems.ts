import { Id, searchWords, type Page } from '@office/core/common';
import type { ItemSearch, ScheduleItem } from '@office/core/schedule';
import { and, count, desc, gt, isNotNull, max, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';

import { holdsEveryWord, jsonObject, patternOf } from '../../db/sql';
import type { MemberContext } from '../../http/context';
import { keyset, toPage, wholePage } from '../../http/paging';
import { missingFrom } from '../matching';
import { matchingNames } from '../organization';
import { itemFields } from './getItem';
import { visibleItem } from './policy';
import { itemSearch } from './search';
import { sharesInThisItem } from './shares';
import { scheduleItems as items, scheduleParticipants as participants } from './tables';

const LOCATIONS_OFFERED = 100;
const SearchKey = z.tuple([z.boolean(), z.number(), Id]);

/** A word may be in an item's own texts, or in the name of anyone else in it. */
async function inTextsOrNames(context: MemberContext, q: string): Promise<SQL | undefined> {
  const { now, caller } = context;
  const { words, pairs } = await matchingNames(context, searchWords(q));
  const nobodys = searchWords(q).filter((word) => !words.includes(word));
  const inTexts = holdsEveryWord(items.searchText, nobodys.join(' '));
  if (words.length === 0) return inTexts;

  const patterns = sql`${sql.param(words.map(patternOf))}::text[]`;
  const people = sql`select ${items.ownerId}
    union all select ${participants.memberId} from ${sharesInThisItem} where ${participants.named}`;
  // `is true` has the pairs hashed once, where a join would find them again for each item.
  const inNames = sql`not exists (
    select from (${missingFrom(itemSearch({ ...caller, now }), patterns)}) as wanted
    where not exists (select from (${people} offset 0) as person (id)
      where person.id <> ${caller.memberId} and ((person.id, pattern) in (${pairs})) is true))`;
  return and(inTexts, inNames);
}

export async function searchItems(
  context: MemberContext,
  { q = '', cursor, limit }: ItemSearch,
): Promise<Page<ScheduleItem>> {
  const { db, now, caller } = context;
  const matches = await inTextsOrNames(context, q);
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
        matches,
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
