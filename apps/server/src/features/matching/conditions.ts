import { searchWords } from '@office/core/common';
import { and, eq, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { KeyedTable } from '../../db/columns';
import type { Bound } from '../../db/prepared';
import { isAnyOf, patternOf } from '../../db/sql';
import type { MemberContext } from '../../http/context';
import type { Search, SearchedText, Searcher, SearchFields } from '../subjects';
import { candidateFinder } from './candidates';

export function titlesOf(search: Search): Search {
  return (searcher) => {
    const fields = search(searcher);
    return { ...fields, texts: fields.titles };
  };
}

/** The `recency` of what takes place at some time: next week is as near as last week. */
export function nearness(start: SQLWrapper, end: SQLWrapper, searcher: Bound<Searcher>): SQL {
  const now = sql`${searcher.now}::timestamptz`;
  return sql`least(${end}, ${now}, ${now} - (${start} - ${now}))`;
}

function fromTextsOf(table: KeyedTable, text: SearchedText, pattern: SQL): SQL {
  const { subjectId, folded, only } = text;
  return sql`from ${subjectId.table}
    where ${and(eq(subjectId, table.id), only, sql`${folded} like ${pattern}`)}`;
}

/** Whether any of a row's texts is like a pattern. */
export function holds(table: KeyedTable, texts: SearchedText[], pattern: SQL): SQL<boolean> {
  const each = texts.map((text) =>
    text.subjectId.table === table
      ? sql`${text.folded} like ${pattern}`
      : // Given `exists`, the planner may read the texts of every row first.
        sql`(select true ${fromTextsOf(table, text, pattern)} limit 1)`,
  );
  return sql`coalesce(${or(...each) ?? sql`null`}, false)`;
}

/** Selects each `pattern` that a row's own texts lack. They are fetched once for all the patterns. */
export function missingFrom({ table, texts }: SearchFields, patterns: SQL): SQL {
  const own = texts.map(({ subjectId, folded }) =>
    subjectId.table === table
      ? folded
      : sql`(select ${folded} from ${subjectId.table} where ${subjectId} = ${table.id})`,
  );
  return sql`select pattern from (
      select folded, unnest(${patterns}) as pattern
      from (select concat_ws(' ', ${sql.join(own, sql`, `)}) offset 0) as own (folded)) as compared
    where folded not like pattern`;
}

/** Whether each pattern that `missing` selects is in one of a row's parts, such as its comments. */
export function areInParts(table: KeyedTable, parts: SearchedText[], missing: SQL): SQL {
  return sql`not exists (select from (${missing}) as wanted (pattern)
    where not ${holds(table, parts, sql`pattern`)})`;
}

/** A value from the first of a row's texts that has every pattern, or else the first that has any. */
export function firstHolding<Value>(
  table: KeyedTable,
  text: SearchedText & { order: SQLWrapper; value: SQL<Value> },
  patterns: SQLWrapper,
): SQL<Value | null> {
  const first = (pattern: SQL): SQL =>
    sql`(select ${text.value} ${fromTextsOf(table, text, pattern)} order by ${text.order} limit 1)`;
  return sql`coalesce(${first(sql`all(${patterns})`)}, ${first(sql`any(${patterns})`)})`;
}

/** A row matches when it meets both. The first costs little, and the second reads its texts. */
export type Conditions = [mayMatch?: SQL, matches?: SQL];

type Matching = (
  context: MemberContext,
  query?: string,
  /** Where else a word counts, such as in a tag. */
  elsewhere?: (word: string) => SQL | undefined,
) => Promise<Conditions>;

/** The search box of a list that has an order of its own. */
export function matching(search: Search, parts: SearchedText[] = []): Matching {
  const findCandidates = candidateFinder((searcher) => [[...search(searcher).texts, ...parts]]);

  return async ({ db, now, caller }, query = '', elsewhere = () => undefined) => {
    const words = searchWords(query);
    if (words.length === 0) return [];
    const searcher = { ...caller, now };
    const fields = search(searcher);
    const inTextsAlone = words.filter((word) => !elsewhere(word));
    const looked = inTextsAlone.length > 0 ? inTextsAlone : words;
    const [ids] = await findCandidates(db, searcher, looked);

    // A word that a row has elsewhere leaves a null, which no text lacks.
    const patterns = words.map(
      (word) =>
        sql`case when (${elsewhere(word) ?? sql`false`}) is not true then ${patternOf(word)} end`,
    );
    const missing = missingFrom(fields, sql`array[${sql.join(patterns, sql`, `)}]`);
    return [
      ids ? or(isAnyOf(fields.table.id, ids), ...looked.map(elsewhere)) : undefined,
      areInParts(fields.table, parts, missing),
    ];
  };
}
