import { sql, type SQL } from 'drizzle-orm';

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

/** A row's rank, and whether that is below the question's. `at` is its recency as an instant. */
export function rankOf(
  { table, titles, recency }: SearchFields,
  slots: Slots<Question>,
): Record<'inTitle' | 'at' | 'isBelow', SQL> {
  // What does not age leads even what is under way.
  const at = sql`${recency ?? sql`${slots.now}::timestamptz + interval '1 second'`}`;
  const inTitle = holds(table, titles, sql`all(${patternsIn(slots)})`);
  const isBelow = sql`(${inTitle}, date_part('epoch', ${at}), ${table.id})
    < (select ${slots.inTitle}::boolean, ${slots.recency}::float8, ${slots.id}::uuid)`;
  return { inTitle, at, isBelow };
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
