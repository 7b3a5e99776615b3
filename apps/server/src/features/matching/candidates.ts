import { and, sql, type SQL } from 'drizzle-orm';

import { preparedForEach, type Slots } from '../../db/prepared';
import { searchKeys, shortestRunOf } from '../../db/searchIndex';
import { jsonObject, onlyRow, patternOf } from '../../db/sql';
import type { MemberContext } from '../../http/context';
import type { Search, SearchedText, Searcher, SearchFields } from '../subjects';

/** A word in more texts than this is so common that reading things in order soon fills a page. */
export const CANDIDATE_LIMIT = 500;
/** Further words are looked up only while those so far leave too many candidates. */
const WORDS_AT_ONCE = 4;

/**
 * The things that may hold the words of a search, whoever sees them: all that do, and few others.
 * Null stands for too many to list.
 */
export interface Candidates {
  anywhere: string[] | null;
  /** Looked up only when `anywhere` is null. */
  inTitle: string[] | null;
}

interface Lookup extends Searcher {
  word: string;
  pattern: string;
  shortestRun: number;
}

function idsIn(texts: SearchedText[]): SQL {
  const selects = texts.map(({ subjectId, folded, only, among }) => {
    const mayHold = among
      ? sql`${folded} like word.pattern`
      : sql`${searchKeys(folded)} @> word.keys`;
    return sql`select ${subjectId} from ${subjectId.table} where ${and(only, among, mayHold)}`;
  });
  const limit = sql.raw(String(CANDIDATE_LIMIT));
  return sql`(select case when count(*) < ${limit} then coalesce(array_agg(id), '{}') end
    from (${sql.join(selects, sql` union all `)} limit ${limit}) as candidate (id))`;
}

function candidatesIn({ texts, titles }: SearchFields): SQL<Candidates> {
  const candidates = jsonObject<Candidates>({
    anywhere: sql`found.ids`,
    inTitle: sql`case when found.ids is null then ${idsIn(titles)} end`,
  });
  return sql`(select ${candidates} from ${idsIn(texts)} as found (ids))`;
}

// `offset 0` has the word's keys computed once, and not again for each text.
const lookUp = preparedForEach((db, slots: Slots<Lookup>, searches: Search[]) => {
  const each = searches.map((search) => candidatesIn(search(slots)));
  // Shown the word, PostgreSQL would compute its keys while planning, and so plan every search anew.
  const keys = searchKeys(sql`(select ${slots.word}::text)`, slots.shortestRun);
  return db.select({ each: sql<Candidates[]>`json_build_array${each}` }).from(
    sql`(select ${keys}, ${slots.pattern}::text offset 0)
      as word (keys, pattern)`,
  );
});

function inAll(lists: (string[] | null | undefined)[]): string[] | null {
  const [first, ...others] = lists.flatMap((ids) => (ids ? new Set(ids) : []));
  return first ? [...first].filter((id) => others.every((ids) => ids.has(id))) : null;
}

/** The candidates of each kind. A statement is prepared for the list, so pass the same one again. */
export async function findCandidates(
  { db, now, caller }: MemberContext,
  searches: Search[],
  words: string[],
): Promise<Candidates[]> {
  function lookUpWord(word: string): Promise<{ each: Candidates[] }> {
    const shortestRun = shortestRunOf(word);
    const lookup = { ...caller, now, word, shortestRun, pattern: patternOf(word) };
    return lookUp(db, lookup, searches).then(onlyRow);
  }

  const longestFirst = words.toSorted((one, other) => other.length - one.length);
  const byWord: { each: Candidates[] }[] = [];
  let candidates: Candidates[];
  do {
    byWord.push(...(await Promise.all(longestFirst.splice(0, WORDS_AT_ONCE).map(lookUpWord))));
    candidates = searches.map((_search, index) => ({
      anywhere: inAll(byWord.map(({ each }) => each[index]?.anywhere)),
      inTitle: inAll(byWord.map(({ each }) => each[index]?.inTitle)),
    }));
  } while (longestFirst.length > 0 && candidates.some(({ anywhere }) => anywhere === null));
  return candidates;
}
