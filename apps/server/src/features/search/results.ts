import { bestMatchAmong, passageOf } from '@office/core/common';
import { plainTextOf } from '@office/core/markdown';
import type { SearchResult } from '@office/core/search';
import { replaceMentions } from '@office/core/threads';
import { and, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { Db } from '../../db/database';
import { preparedForEach, type Slots } from '../../db/prepared';
import { isAnyOf, subquery } from '../../db/sql';
import { firstHolding } from '../matching';
import { missingFrom, patternsIn, type Match, type Question } from './ranking';
import type { FoundPart, Searchable } from './searchables';

const valueOf = <Value>(field: SQLWrapper = sql`null`): SQL<Value> => subquery(sql`${field}`);

const selectShown = preparedForEach(
  (db, slots: Slots<Question & { ids: string[] }>, searchable: Searchable) => {
    const fields = searchable.search(slots);
    const { table, visible, texts } = fields;
    const parts = searchable.parts.map((part) => firstHolding(table, part, sql`missing.patterns`));
    return db
      .select({
        id: valueOf<string>(table.id),
        title: valueOf<string>(searchable.title(slots)),
        status: valueOf<SearchResult['status']>(searchable.status),
        place: valueOf<string | null>(fields.place),
        date: valueOf<string | null>(fields.date),
        body: valueOf<string | null>(fields.body),
        isMarkdown: valueOf<boolean | null>(fields.isMarkdown),
        // Its parts are read only for the words that its own texts lack.
        parts: subquery<(FoundPart | null)[] | null>(sql`
          select json_build_array(${sql.join(parts, sql`, `)})
          from (select array(${missingFrom(fields, texts, patternsIn(slots))}) offset 0)
            as missing (patterns)
          where missing.patterns <> '{}'`),
      })
      .from(table)
      .where(and(isAnyOf(table.id, slots.ids), visible));
  },
);

function withNames({ text, mentions }: FoundPart): string {
  return replaceMentions(
    text,
    (memberId) => `@${mentions.find(({ id }) => id === memberId)?.displayName ?? ''}`,
  );
}

async function resultsOfKind(
  db: Db,
  searchable: Searchable,
  wanted: Question & { ids: string[] },
  query: string,
): Promise<SearchResult[]> {
  const rows = await selectShown(db, wanted, searchable);
  return rows.map(({ body, isMarkdown, parts, place, ...shown }) => {
    const found =
      parts?.[
        bestMatchAmong(
          parts.map((part) => part?.text ?? ''),
          query,
        )
      ];
    const ownText = isMarkdown ? plainTextOf(body ?? '') : (body ?? '');
    return {
      ...shown,
      kind: searchable.kind,
      passage: passageOf(found ? withNames(found) : ownText, query),
      part: found?.part ?? null,
      entryNumber: found?.entryNumber ?? null,
      place: place || null,
    };
  });
}

/** What is shown of each match, in their order. One that has just gone out of sight is left out. */
export async function resultsOf(
  db: Db,
  matches: Match[],
  question: Question,
  query: string,
): Promise<SearchResult[]> {
  const ofEachKind = [...new Set(matches.map(({ searchable }) => searchable))].map((searchable) => {
    const ids = matches.filter((match) => match.searchable === searchable).map(({ id }) => id);
    return resultsOfKind(db, searchable, { ...question, ids }, query);
  });
  const results = (await Promise.all(ofEachKind)).flat();
  return matches.flatMap(
    (match) =>
      results.find(({ kind, id }) => id === match.id && kind === match.searchable.kind) ?? [],
  );
}
