import { Id, Instant, searchWords, type Page } from '@office/core/common';
import type { SearchQuery, SearchResult } from '@office/core/search';
import { z } from 'zod';

import { patternOf } from '../../db/sql';
import type { MemberContext } from '../../http/context';
import { readCursor, toPage, wholePage } from '../../http/paging';
import { findCandidates, withTexts } from '../matching';
import { inOrderOfRank, matchesOf, type Rank } from './ranking';
import { resultsOf } from './results';
import type { Searchable } from './searchables';

/** Ranks change with the time, so later pages keep that of the first. */
const Cursor = z.object({ now: Instant, inTitle: z.boolean(), recency: z.number(), id: Id });

const TOP: Rank = { inTitle: true, recency: Infinity, id: '00000000-0000-0000-0000-000000000000' };

type Finder = (context: MemberContext, query: SearchQuery) => Promise<Page<SearchResult>>;

/** Looks up the candidates, ranks those of each kind, and reads what is shown of the best. */
export function searchAmong(searchables: Searchable[]): Finder {
  const searches = searchables.map(({ search, parts }) => withTexts(search, parts));

  return async (context, { q = '', cursor, limit }) => {
    const { db, caller } = context;
    const after = cursor ? readCursor(cursor, Cursor) : { ...TOP, now: context.now };
    const words = searchWords(q);
    if (words.length === 0) return wholePage([]);

    const wanted = { ...caller, ...after, patterns: words.map(patternOf), count: limit + 1 };
    const candidates = await findCandidates(context, searches, words);
    const matches = await Promise.all(
      searchables.map((searchable, index) =>
        matchesOf(db, searchable, { ...candidates[index] }, wanted),
      ),
    );
    const page = toPage(inOrderOfRank(matches.flat()), limit, (last) =>
      Cursor.parse({ ...last, now: after.now }),
    );
    return { ...page, items: await resultsOf(db, page.items, wanted, q) };
  };
}
