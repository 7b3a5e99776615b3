import { and, sql, type SQL } from 'drizzle-orm';

import type { KeyedTable } from '../../db/columns';
import type { Db } from '../../db/database';
import { preparedForEach, type Slots } from '../../db/prepared';
import { isAnyOf } from '../../db/sql';
import { areInParts, missingFrom, type Candidates } from '../matching';
import { highestFirst, isBelow, patternsIn, rankOf, type Question, type Rank } from './rank';
import type { Searchable } from './searchables';
import { rankByTitle } from './titles';

export interface Match {
  searchable: Searchable;
  rank: Rank;
}

/**
 * A statement that puts some things in order, and only then reads their texts, until it has enough.
 * `offset 0` keeps the planner from reading the texts first.
 */
function firstMatches<Values extends object>(
  order: SQL,
  which: (table: KeyedTable, inTitle: SQL, slots: Slots<Values>) => SQL,
): (db: Db, values: Question & Values, searchable: Searchable) => Promise<Rank[]> {
  return preparedForEach((db, given, searchable: Searchable) => {
    const slots = given as Slots<Question> & Slots<Values>;
    const fields = searchable.search(slots);
    const { table, visible } = fields;
    const { inTitle, at } = rankOf(fields, slots);
    return db.select({
      inTitle: sql<boolean>`in_title`,
      recency: sql<number>`recency`,
      id: sql<string>`id`,
    }).from(sql`(
        select in_title, date_part('epoch', ranked_at) as recency, id
        from (
          select ${table}.*, ${inTitle} as in_title, ${at} as ranked_at from ${table}
          where ${and(which(table, inTitle, slots), visible, isBelow(slots, inTitle, at, table.id))}
          order by ${order} offset 0) as ${table}
        where in_title or ${areInParts(table, searchable.parts, missingFrom(fields, patternsIn(slots)))}
        limit (select ${slots.count}::int)) as found`);
  });
}

const rankListed = firstMatches<{ ids: string[] }>(
  sql`in_title desc, ranked_at desc, id desc`,
  (table, _inTitle, { ids }) => isAnyOf(table.id, ids),
);

const readNewestFirst = firstMatches<{ byTitle: boolean }>(
  sql`ranked_at desc, id desc`,
  (_table, inTitle, { byTitle }) => sql`${inTitle} = (select ${byTitle}::boolean)`,
);

/**
 * The kinds, in the order in which they are asked. What does not age leads the results, so where
 * very many members match, those kinds go first and may spare asking the others.
 */
function roundsOf(question: Question, candidates: Map<Searchable, Candidates>): Searchable[][] {
  const kinds = [...candidates.keys()];
  if (!kinds.some((one) => one.kind === 'member' && !candidates.get(one))) return [kinds];
  const ageless = kinds.filter(({ search }) => !search(question).recency);
  return [ageless, kinds.filter((kind) => !ageless.includes(kind))];
}

/** The best matches of all kinds, in order: as many as the question asks for, or more. */
export async function bestMatches(
  db: Db,
  question: Question,
  candidates: Map<Searchable, Candidates>,
): Promise<Match[]> {
  // By kind and id, since a thing whose title is just being edited can be found twice.
  const matches = new Map<string, Match>();
  async function gather(
    kinds: Searchable[],
    find: (kind: Searchable) => Promise<Rank[]>,
  ): Promise<void> {
    const each = kinds.map(async (searchable) => {
      for (const rank of await find(searchable)) {
        matches.set(searchable.kind + rank.id, { searchable, rank });
      }
    });
    await Promise.all(each);
  }

  async function amongListed(kind: Searchable, ids: string[]): Promise<Rank[]> {
    return ids.length > 0 ? rankListed(db, { ...question, ids }, kind) : [];
  }

  async function byTitle(kind: Searchable): Promise<Rank[]> {
    if (!question.inTitle) return [];
    const ranks = await rankByTitle(db, question, kind);
    return ranks ?? readNewestFirst(db, { ...question, byTitle: true }, kind);
  }

  const titlesFillPage = (): boolean =>
    [...matches.values()].filter(({ rank }) => rank.inTitle).length >= question.count;

  // Titles often fill the page, as they do for the first letters that are typed.
  for (const kinds of roundsOf(question, candidates)) {
    if (titlesFillPage()) break;
    await gather(kinds, (kind) => {
      const ids = candidates.get(kind);
      return ids ? amongListed(kind, ids) : byTitle(kind);
    });
  }
  if (!titlesFillPage()) {
    const unlisted = [...candidates.keys()].filter((kind) => !candidates.get(kind));
    await gather(unlisted, (kind) => readNewestFirst(db, { ...question, byTitle: false }, kind));
  }
  return [...matches.values()].sort(highestFirst);
}
