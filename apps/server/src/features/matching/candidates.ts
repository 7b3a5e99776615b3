import { and, sql, type SQL } from 'drizzle-orm';

import type { Db } from '../../db/database';
import { prepared, type Bound, type Slots } from '../../db/prepared';
import { searchKeys, shortestRunOf } from '../../db/searchIndex';
import { onlyRow, patternOf } from '../../db/sql';
import type { SearchedText, Searcher } from '../subjects';

/** A word in more texts than this is so common that reading things in order soon fills a page. */
export const CANDIDATE_LIMIT = 1000;
/** If so many words are all common, one reading of everything costs less than looking up the rest. */
const WORDS_LOOKED_UP = 5;
/** PostgreSQL keeps a longer text apart from its row, where it takes a while to fetch. */
const IN_ROW_BYTES = 2000;

/**
 * The ids of the things that may hold the words of a search, whoever sees them: all that do, and few
 * others. Null stands for too many to list.
 */
export type Candidates = string[] | null;

export type CandidateFinder = (
  db: Db,
  searcher: Searcher,
  words: string[],
) => Promise<Candidates[]>;

interface Lookup extends Searcher {
  word: string;
  pattern: string;
  shortestRun: number;
}

function mayHoldWord({ folded, among }: SearchedText): SQL {
  const holdsWord = sql`${folded} like word.pattern`;
  if (among) return sql`${among} and ${holdsWord}`;
  // A tiny table is read without its index, and comparing a text costs less than making its keys.
  return sql`(octet_length(${folded}) > ${sql.raw(String(IN_ROW_BYTES))} or ${holdsWord})
    and ${searchKeys(folded)} @> word.keys`;
}

function candidatesIn(texts: SearchedText[], most: number): SQL<Candidates> {
  const selects = texts.map((text) => {
    const { subjectId, only } = text;
    return sql`select ${subjectId} from ${subjectId.table} where ${and(only, mayHoldWord(text))}`;
  });
  const limit = sql.raw(String(most));
  return sql`(select case when count(*) < ${limit} then coalesce(array_agg(id), '{}') end
    from (${sql.join(selects, sql` union all `)} limit ${limit}) as candidate (id))`;
}

function inAll(lists: Candidates[]): Candidates {
  const [first, ...others] = lists.flatMap((ids) => (ids ? new Set(ids) : []));
  return first ? [...first].filter((id) => others.every((ids) => ids.has(id))) : null;
}

/** Takes the texts of each of several kinds, and finds each kind's candidates in one round trip. */
export function candidateFinder(
  textsOfEach: (searcher: Bound<Searcher>) => SearchedText[][],
  limit = CANDIDATE_LIMIT,
): CandidateFinder {
  // `offset 0` has the word's keys computed once, and not again for each text.
  const lookUp = prepared((db, slots: Slots<Lookup>) => {
    // Shown the word, PostgreSQL would compute its keys while planning, and so plan every search anew.
    const keys = searchKeys(sql`(select ${slots.word}::text)`, slots.shortestRun);
    const each = textsOfEach(slots).map((texts) => candidatesIn(texts, limit));
    return db
      .select({ each: sql<Candidates[]>`json_build_array${each}` })
      .from(sql`(select ${keys}, ${slots.pattern}::text offset 0) as word (keys, pattern)`);
  });

  return async (db, searcher, words) => {
    async function lookUpWord(word: string): Promise<Candidates[]> {
      const lookup = { word, shortestRun: shortestRunOf(word), pattern: patternOf(word) };
      return onlyRow(await lookUp(db, { ...searcher, ...lookup })).each;
    }
    const longestFirst = words.toSorted((one, other) => other.length - one.length);
    const byWord = await Promise.all(longestFirst.slice(0, WORDS_LOOKED_UP).map(lookUpWord));
    return onlyRow(byWord).map((_ids, kind) => inAll(byWord.map((each) => each[kind] ?? null)));
  };
}
