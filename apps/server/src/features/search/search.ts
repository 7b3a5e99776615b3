import { Id, Instant, searchWords, type Page } from '@office/core/common';
import type { SearchQuery, SearchResult } from '@office/core/search';
import { z } from 'zod';

import type { Db } from '../../db/database';
import { patternOf } from '../../db/sql';
import type { MemberContext } from '../../http/context';
import { readCursor, toPage, wholePage } from '../../http/paging';
import { candidateFinder, type Candidates } from '../matching';
import { bestMatches } from './matches';
import { TOP, type Question } from './rank';
import { resultsAmong } from './results';
import type { Searchable } from './searchables';

/** Ranks change with the time, so later pages keep that of the first. */
const Cursor = z.object({ now: Instant, inTitle: z.boolean(), recency: z.number(), id: Id });

type Finder = (context: MemberContext, query: SearchQuery) => Promise<Page<SearchResult>>;

/** The things that a page may show. Candidates that all fit on it need no ranking beforehand. */
async function shortlist(
  db: Db,
  question: Question,
  candidates: Map<Searchable, Candidates>,
): Promise<Page<{ searchable: Searchable; id: string }>> {
  const limit = question.count - 1;
  const total = [...candidates.values()].reduce((sum, ids) => sum + (ids?.length ?? Infinity), 0);
  if (total <= limit) {
    return wholePage(
      [...candidates].flatMap(([searchable, ids]) => ids?.map((id) => ({ searchable, id })) ?? []),
    );
  }
  const matches = await bestMatches(db, question, candidates);
  const page = toPage(matches, limit, ({ rank }) => ({ ...rank, now: question.now }));
  return {
    ...page,
    items: page.items.map(({ searchable, rank }) => ({ searchable, id: rank.id })),
  };
}

/** Looks up the candidates, picks the best of them, and reads what is shown of those. */
export function searchAmong(searchables: Searchable[]): Finder {
  const findCandidates = candidateFinder((searcher) =>
    searchables.map(({ search, parts }) => [...search(searcher).texts, ...parts]),
  );

  return async ({ db, now, caller }, { q = '', cursor, limit }) => {
    const after = cursor ? readCursor(cursor, Cursor) : { ...TOP, now };
    const words = searchWords(q);
    if (words.length === 0) return wholePage([]);

    const patterns = words.map(patternOf);
    const question = { ...caller, ...after, words, patterns, count: limit + 1 };
    const ids = await findCandidates(db, question, words);
    const candidates = new Map(searchables.map((kind, index) => [kind, ids[index] ?? null]));
    const page = await shortlist(db, question, candidates);
    return { ...page, items: await resultsAmong(db, question, page.items) };
  };
}
