import { and, sql, type SQL } from 'drizzle-orm';

import type { Db } from '../../db/database';
import { preparedForEach, type Slots } from '../../db/prepared';
import { isAnyOf } from '../../db/sql';
import { holds, type Candidates } from '../matching';
import type { SearchedText, Searcher, SearchFields } from '../subjects';
import type { Searchable } from './searchables';

/** Results run from the highest of these to the lowest. `recency` is in seconds. */
export interface Rank {
  inTitle: boolean;
  recency: number;
  id: string;
}

export interface Match extends Rank {
  searchable: Searchable;
}

/** A search, with a pattern for each of its words. */
export interface Question extends Searcher {
  patterns: string[];
}

/** Asks for the first `count` matches below a rank. */
interface PageWanted extends Question, Rank {
  count: number;
}

/** The patterns that none of a row's texts is like, as a select. */
export function missingFrom({ table }: SearchFields, texts: SearchedText[], patterns: SQL): SQL {
  return sql`select pattern from unnest(${patterns}) as pattern
    where not ${holds(table, texts, sql`pattern`)}`;
}

/** Hidden from the planner, which would otherwise plan anew for each search. */
export function patternsIn({ patterns }: Slots<Question>): SQL {
  return sql`(select ${patterns}::text[])::text[]`;
}

/**
 * A statement that puts some things in order, and only then reads their texts, until it has enough.
 * `offset 0` keeps the planner from reading the texts first.
 */
function firstMatches<Values extends object>(
  order: SQL,
  which: (fields: SearchFields, inTitle: SQL, slots: Slots<Values>) => SQL,
): (db: Db, values: PageWanted & Values, searchable: Searchable) => Promise<Rank[]> {
  return preparedForEach((db, given, { search, parts }: Searchable) => {
    const slots = given as Slots<PageWanted> & Slots<Values>;
    const fields = search(slots);
    const { table, visible, titles, texts } = fields;
    // What does not age leads even what is under way.
    const at = fields.recency ?? sql`${slots.now}::timestamptz + interval '1 second'`;
    const inTitle = holds(table, titles, sql`all(${patternsIn(slots)})`);
    const rank = sql`${inTitle}, date_part('epoch', ${at}), ${table.id}`;
    const isBelow = sql`(${rank}) < (select ${slots.inTitle}::boolean, ${slots.recency}::float8, ${slots.id}::uuid)`;
    const everyText = [...texts, ...parts];
    return db.select({
      inTitle: sql<boolean>`in_title`,
      recency: sql<number>`recency`,
      id: sql<string>`id`,
    }).from(sql`(
        select in_title, date_part('epoch', ranked_at) as recency, id
        from (
          select ${table}.*, ${inTitle} as in_title, ${at} as ranked_at from ${table}
          where ${and(visible, which(fields, inTitle, slots), isBelow)}
          order by ${order} offset 0) as ${table}
        where in_title or not exists (${missingFrom(fields, everyText, patternsIn(slots))})
        limit (select ${slots.count}::int)) as found`);
  });
}

const rankCandidates = firstMatches<{ ids: string[] }>(
  sql`in_title desc, ranked_at desc, id desc`,
  ({ table }, _inTitle, { ids }) => isAnyOf(table.id, ids),
);

const readNewestFirst = firstMatches<{ byTitle: boolean }>(
  sql`ranked_at desc, id desc`,
  (_fields, inTitle, { byTitle }) => sql`${inTitle} = (select ${byTitle}::boolean)`,
);

/** The best matches of one kind, in no order, and perhaps with repeats. */
export async function matchesOf(
  db: Db,
  searchable: Searchable,
  { anywhere, inTitle }: Partial<Candidates>,
  wanted: PageWanted,
): Promise<Match[]> {
  const among = async (ids: string[]): Promise<Rank[]> =>
    ids.length > 0 ? rankCandidates(db, { ...wanted, ids }, searchable) : [];
  const read = (byTitle: boolean): Promise<Rank[]> =>
    readNewestFirst(db, { ...wanted, byTitle }, searchable);

  const found = await Promise.all(
    anywhere ? [among(anywhere)] : [inTitle ? among(inTitle) : read(true), read(false)],
  );
  return found.flat().map((rank) => ({ ...rank, searchable }));
}

export function inOrderOfRank(matches: Match[]): Match[] {
  const distinct = new Map(matches.map((match) => [match.searchable.kind + match.id, match]));
  return [...distinct.values()].sort(
    (one, other) =>
      Number(other.inTitle) - Number(one.inTitle) ||
      other.recency - one.recency ||
      (other.id > one.id ? 1 : -1),
  );
}
