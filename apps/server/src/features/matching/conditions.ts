import { searchWords } from '@office/core/common';
import { and, eq, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { KeyedTable } from '../../db/columns';
import type { Bound } from '../../db/prepared';
import { isAnyOf, patternOf } from '../../db/sql';
import type { MemberContext } from '../../http/context';
import type { Search, SearchedText, Searcher } from '../subjects';
import { findCandidates } from './candidates';

export function withTexts(search: Search, more: SearchedText[]): Search {
  return (searcher) => {
    const fields = search(searcher);
    return { ...fields, texts: [...fields.texts, ...more] };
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
  return sql`coalesce(${or(...each)}, false)`;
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
type Conditions = [mayMatch?: SQL, matches?: SQL];

type Matching = (
  context: MemberContext,
  query?: string,
  /** Where else a word counts, such as in a tag. */
  elsewhere?: (word: string) => SQL | undefined,
) => Promise<Conditions>;

/** The search box of a list that has an order of its own. */
export function matching(search: Search): Matching {
  const searches = [search];
  return async (context, query = '', elsewhere = () => undefined) => {
    const words = searchWords(query);
    if (words.length === 0) return [];
    const { table, texts } = search({ ...context.caller, now: context.now });
    const inTextsAlone = words.filter((word) => !elsewhere(word));
    const looked = inTextsAlone.length > 0 ? inTextsAlone : words;
    const [candidates] = await findCandidates(context, searches, looked);
    const ids = candidates?.anywhere;
    return [
      ids ? or(isAnyOf(table.id, ids), ...looked.map(elsewhere)) : undefined,
      and(
        ...words.map((word) => or(elsewhere(word), holds(table, texts, sql`${patternOf(word)}`))),
      ),
    ];
  };
}
