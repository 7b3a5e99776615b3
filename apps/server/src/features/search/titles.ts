import { HOUR } from '@office/core/common';
import { and, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';

import type { Db } from '../../db/database';
import { preparedForEach, type Slots } from '../../db/prepared';
import { searchKeys, shortestRunOf } from '../../db/searchIndex';
import { isBelow, patternsIn, rankOf, type Question, type Rank } from './rank';
import type { Searchable } from './searchables';

/** With so many matching titles, reading things newest first soon fills a page. */
const TITLE_LIMIT = 250;

const selectRanks = preparedForEach(
  (db, slots: Slots<Question & { query: string; shortestRun: number }>, searchable: Searchable) => {
    const fields = searchable.search(slots);
    const { table, titles, visible } = fields;
    const { at } = rankOf(fields, slots);
    // The subqueries have the keys computed once, and not while planning.
    const keys = sql`(select ${searchKeys(sql`(select ${slots.query}::text)`, slots.shortestRun)})`;
    const isWanted = and(visible, isBelow(slots, sql`true`, at, table.id));
    const matches = titles.map(
      ({ folded, among = sql`${searchKeys(folded)} @> ${keys}` }) => sql`
        select ${table.id}, date_part('epoch', ${at}), (${isWanted}) is true from ${table}
        where ${among} and ${folded} like all(${patternsIn(slots)})`,
    );
    // `total` counts what is not wanted too, since the limit is on the rows that are read.
    return db.select({
      id: sql<string>`id`,
      recency: sql<number>`recency`,
      isWanted: sql<boolean>`is_wanted`,
      total: sql<number>`total`,
    }).from(sql`(
        select distinct *, count(*) over ()::int as total
        from (${sql.join(matches, sql` union all `)} limit ${sql.raw(String(TITLE_LIMIT))})
          as matched (id, recency, is_wanted)
        order by is_wanted desc, recency desc, id desc
        limit (select ${slots.count}::int)) as best`);
  },
);

// Taking a search for common never changes its results.
const common = new LRUCache<string, true>({ max: 1000, ttl: HOUR });

/** The best things of a kind whose title holds every word. Null stands for too many to rank. */
export async function rankByTitle(
  db: Db,
  question: Question,
  searchable: Searchable,
): Promise<Rank[] | null> {
  const query = question.words.join(' ');
  const key = `${searchable.kind} ${query}`;
  if (common.has(key)) return null;

  const shortestRun = Math.min(...question.words.map(shortestRunOf));
  const rows = await selectRanks(db, { query, shortestRun, ...question }, searchable);
  if (rows[0]?.total === TITLE_LIMIT) {
    common.set(key, true);
    return null;
  }
  return rows.flatMap(({ id, recency, isWanted }) =>
    isWanted ? { inTitle: true, recency, id } : [],
  );
}
