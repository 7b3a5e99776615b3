import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { Slots } from '../../db/prepared';
import { holds } from '../matching';
import type { Searcher, SearchFields } from '../subjects';

/** Results run from the highest of these to the lowest. `recency` is in seconds. */
export interface Rank {
  inTitle: boolean;
  recency: number;
  id: string;
}

export const TOP: Rank = {
  inTitle: true,
  recency: Infinity,
  id: '00000000-0000-0000-0000-000000000000',
};

/** Asks for the first `count` matches below a rank. */
export interface Question extends Searcher, Rank {
  words: string[];
  /** One for each word. */
  patterns: string[];
  count: number;
}

/** Hidden from the planner, which would otherwise plan anew for each search. */
export function patternsIn({ patterns }: Slots<Question>): SQL {
  return sql`(select ${patterns}::text[])::text[]`;
}

/** What a row is ranked by. `at` is its recency as an instant. */
export function rankOf(
  { table, titles, recency }: SearchFields,
  slots: Slots<Question>,
): Record<'inTitle' | 'at', SQL> {
  return {
    inTitle: holds(table, titles, sql`all(${patternsIn(slots)})`),
    // What does not age leads even what is under way.
    at: sql`${recency ?? sql`${slots.now}::timestamptz + interval '1 second'`}`,
  };
}

/** Whether a row's rank is below the question's. */
export function isBelow(slots: Slots<Question>, inTitle: SQL, at: SQL, id: SQLWrapper): SQL {
  return sql`(${inTitle}, date_part('epoch', ${at}), ${id})
    < (select ${slots.inTitle}::boolean, ${slots.recency}::float8, ${slots.id}::uuid)`;
}

export function highestFirst(
  { rank: one }: { rank: Rank },
  { rank: other }: { rank: Rank },
): number {
  return (
    Number(other.inTitle) - Number(one.inTitle) ||
    other.recency - one.recency ||
    (other.id > one.id ? 1 : -1)
  );
}
