import { bestMatchAmong, EXCERPT_LENGTH, passageOf } from '@office/core/common';
import { plainTextOf } from '@office/core/markdown';
import type { SearchResult } from '@office/core/search';
import { replaceMentions } from '@office/core/threads';
import { and, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { Db } from '../../db/database';
import { preparedForEach, type Slots } from '../../db/prepared';
import { isAnyOf, onlyRow, subquery } from '../../db/sql';
import { areInParts, firstHolding, missingFrom } from '../matching';
import type { SearchFields } from '../subjects';
import { highestFirst, isBelow, patternsIn, rankOf, type Question, type Rank } from './rank';
import type { FoundPart, Searchable } from './searchables';

interface Wanted extends Question {
  ids: string[];
  /** Null for a search of several words. */
  onlyWord: string | null;
}

interface RankedResult {
  rank: Rank;
  result: SearchResult;
}

const valueOf = <Value>(field: SQLWrapper = sql`null`): SQL<Value> => subquery(sql`${field}`);

/**
 * The body that a passage is cut from. For a single word the passage is at its first match, so the
 * rest of a long text is not sent. Markdown is sent whole, since it may hide that match in a link.
 */
function passageSource(
  { body, isMarkdown }: SearchFields,
  slots: Slots<Wanted>,
): SQLWrapper | undefined {
  if (!body || isMarkdown) return body;
  const reach = sql.raw(String(EXCERPT_LENGTH));
  return sql`select coalesce(left(whole, nullif(strpos(whole, word), 0) + length(word) + ${reach}), whole)
    from (select ${body} || '', ${slots.onlyWord}::text offset 0) as body (whole, word)`;
}

const selectShown = preparedForEach((db, slots: Slots<Wanted>, searchable: Searchable) => {
  const fields = searchable.search(slots);
  const { table, visible } = fields;
  const { inTitle, at } = rankOf(fields, slots);
  const missing = sql`case when in_title then '{}' else array(${missingFrom(fields, patternsIn(slots))}) end`;
  // Its parts are read only for the words that its own texts lack.
  const matches = areInParts(table, searchable.parts, sql`select unnest(missing.patterns)`);
  const parts = searchable.parts.map((part) => firstHolding(table, part, sql`missing.patterns`));
  return db
    .select({
      id: valueOf<string>(table.id),
      inTitle: sql<boolean>`in_title`,
      recency: valueOf<number>(sql`date_part('epoch', ${at})`),
      title: valueOf<string>(searchable.title(slots)),
      status: valueOf<SearchResult['status']>(searchable.status),
      place: valueOf<string | null>(fields.place),
      date: valueOf<string | null>(fields.date),
      body: valueOf<string | null>(passageSource(fields, slots)),
      isMarkdown: valueOf<boolean | null>(fields.isMarkdown),
      parts: valueOf<(FoundPart | null)[] | null>(
        sql`case when missing.patterns <> '{}' then json_build_array(${sql.join(parts, sql`, `)}) end`,
      ),
    })
    .from(
      sql`${table}, lateral (
        select in_title, ${missing} from (select ${inTitle} offset 0) as title (in_title)
        offset 0) as missing (in_title, patterns)`,
    )
    .where(
      and(
        isAnyOf(table.id, slots.ids),
        visible,
        isBelow(slots, sql`in_title`, at, table.id),
        matches,
      ),
    );
});

function withNames({ text, mentions }: FoundPart): string {
  return replaceMentions(
    text,
    (memberId) => `@${mentions.find(({ id }) => id === memberId)?.displayName ?? ''}`,
  );
}

async function resultsOfKind(
  db: Db,
  searchable: Searchable,
  wanted: Wanted,
): Promise<RankedResult[]> {
  const query = wanted.words.join(' ');
  const rows = await selectShown(db, wanted, searchable);
  return rows.map(
    ({ id, inTitle, recency, title, status, place, date, body, isMarkdown, parts }) => {
      const partTexts = parts?.map((part) => part?.text ?? '');
      const found = partTexts && parts?.[bestMatchAmong(partTexts, query)];
      const ownText = (): string => (isMarkdown ? plainTextOf(body ?? '') : (body ?? ''));
      return {
        rank: { inTitle, recency, id },
        result: {
          kind: searchable.kind,
          id,
          title,
          passage: passageOf(found ? withNames(found) : ownText(), query),
          part: found?.part ?? null,
          entryNumber: found?.entryNumber ?? null,
          place: place || null,
          date,
          status,
        },
      };
    },
  );
}

/** What is shown of those among a few things that answer a question, in order. */
export async function resultsAmong(
  db: Db,
  question: Question,
  things: { searchable: Searchable; id: string }[],
): Promise<SearchResult[]> {
  const onlyWord = question.words.length === 1 ? onlyRow(question.words) : null;
  const ofEachKind = [...new Set(things.map(({ searchable }) => searchable))].map((searchable) => {
    const ids = things.filter((thing) => thing.searchable === searchable).map(({ id }) => id);
    return resultsOfKind(db, searchable, { ids, onlyWord, ...question });
  });
  const ranked = (await Promise.all(ofEachKind)).flat();
  return ranked.sort(highestFirst).map(({ result }) => result);
}
