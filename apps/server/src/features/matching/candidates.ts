import { HOUR } from '@office/core/common';
import { and, sql, type SQL } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';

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
  /** For each kind, whether the word is already known to have too many candidates. */
  isCommon: boolean[];
}

function mayHoldWord({ folded, among }: SearchedText): SQL {
  const holdsWord = sql`${folded} like word.pattern`;
  if (among) return sql`${among} and ${holdsWord}`;
  // A tiny table is read without its index, and comparing a text costs less than making its keys.
  return sql`(octet_length(${folded}) > ${sql.raw(String(IN_ROW_BYTES))} or ${holdsWord})
    and ${searchKeys(folded)} @> word.keys`;
}

function candidatesIn(texts: SearchedText[]): SQL<Candidates> {
  const selects = texts.map((text) => {
    const { subjectId, only } = text;
    return sql`select ${subjectId} from ${subjectId.table} where ${and(only, mayHoldWord(text))}`;
  });
  const limit = sql.raw(String(CANDIDATE_LIMIT));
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
): CandidateFinder {
  // Finding that a word is common costs the most, and taking it for common never changes a result.
  const commonWords = new LRUCache<string, boolean[]>({ max: 1000, ttl: HOUR });

  // `offset 0` has the word's keys computed once, and not again for each text.
  const lookUp = prepared((db, slots: Slots<Lookup>) => {
    // Shown the word, PostgreSQL would compute its keys while planning, and so plan every search anew.
    const keys = searchKeys(sql`(select ${slots.word}::text)`, slots.shortestRun);
    const each = textsOfEach(slots).map((texts, kind) => {
      const isCommon = sql.raw(`word.is_common[${kind + 1}]`);
      return sql`case when ${isCommon} then null else ${candidatesIn(texts)} end`;
    });
    return db.select({ each: sql<Candidates[]>`json_build_array${each}` }).from(sql`
      (select ${keys}, ${slots.pattern}::text, ${slots.isCommon}::boolean[] offset 0)
      as word (keys, pattern, is_common)`);
  });

  return async (db, searcher, words) => {
    async function lookUpWord(word: string): Promise<Candidates[]> {
      const isCommon = commonWords.get(word) ?? [false];
      if (isCommon.every(Boolean)) return isCommon.map(() => null);
      const lookup = { word, isCommon, shortestRun: shortestRunOf(word), pattern: patternOf(word) };
      const { each } = onlyRow(await lookUp(db, { ...searcher, ...lookup }));
      const found = each.map((ids) => ids === null);
      if (found.includes(true)) commonWords.set(word, found, { noUpdateTTL: true });
      return each;
    }
    const longestFirst = words.toSorted((one, other) => other.length - one.length);
    const byWord = await Promise.all(longestFirst.slice(0, WORDS_LOOKED_UP).map(lookUpWord));
    return onlyRow(byWord).map((_ids, kind) => inAll(byWord.map((each) => each[kind] ?? null)));
  };
}
