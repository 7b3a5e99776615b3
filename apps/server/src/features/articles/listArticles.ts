import type { ArticleQuery, ArticleSummary } from '@office/core/articles';
import {
  Id,
  Instant,
  matchesSearch,
  passageOf,
  searchWords,
  wholeNumber,
  type Page,
} from '@office/core/common';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';

import { preparedList, type Bound, type PreparedList, type Slots } from '../../db/prepared';
import { holdsEveryWord } from '../../db/sql';
import type { MemberContext, Viewer } from '../../http/context';
import { keyset, toPage, type Keyset } from '../../http/paging';
import { matching, titlesOf, type Conditions } from '../matching';
import { audienceFilter } from '../organization';
import { hasAnyTag, inTagNames } from './articleTags';
import { personalFields, summaryFields } from './cardFields';
import { pinRankOf } from './computedColumns';
import { awaitsConfirmation, draftOf, publishedFor } from './policy';
import { articleSearch, plainText } from './search';
import { articles } from './tables';

const Place = z.tuple([wholeNumber(0, 2), Instant, Id]);
const PlaceInSearch = z.tuple([z.boolean(), ...Place.def.items]);

/** Title matches lead a search. Then comes what is pinned, and then the latest. */
function orderOf({ status, q }: Partial<ArticleQuery>): Keyset {
  const date = status === 'draft' ? articles.updatedAt : articles.publishedAt;
  const place = [articles.pinRank, date, articles.id];
  const inTitle = holdsEveryWord(articles.searchTitle, q);
  return inTitle
    ? keyset('desc', [sql`(${inTitle})`, ...place], PlaceInSearch)
    : keyset('desc', place, Place);
}

function placeOf(article: ArticleSummary): unknown[] {
  return [pinRankOf(article), article.publishedAt ?? article.updatedAt, article.id];
}

function listedAs(viewer: Bound<Viewer>, status: ArticleQuery['status']): SQL {
  return status === 'draft' ? draftOf(viewer) : publishedFor(viewer);
}

/** In a search the excerpt is the whole text, from which the matching passage is then cut. */
function summaryList(
  status: ArticleQuery['status'],
  q?: string,
): PreparedList<Viewer, ArticleSummary> {
  return preparedList((db, viewer: Slots<Viewer>, narrowing) =>
    db
      .select({
        ...summaryFields,
        ...personalFields(viewer),
        excerpt: q ? plainText : articles.excerpt,
      })
      .from(articles)
      .where(and(listedAs(viewer, status), narrowing))
      .orderBy(...orderOf({ status, q }).order),
  );
}

const LISTS = { published: summaryList('published'), draft: summaryList('draft') };

async function narrowingOf(context: MemberContext, query: ArticleQuery): Promise<SQL | undefined> {
  const { type, tag, toConfirm, cursor } = query;
  return and(
    type && eq(articles.type, type),
    tag && (await hasAnyTag(context, tag)),
    audienceFilter(articles.audience, query, context.caller),
    toConfirm ? awaitsConfirmation(context.caller) : undefined,
    orderOf(query).after(cursor),
  );
}

const matchingArticles = matching(articleSearch);
const matchingTitles = matching(titlesOf(articleSearch));

/** A page's worth of the articles that match by their titles, and as many that match in any way. */
async function firstMatches(context: MemberContext, query: ArticleQuery, q: string): Promise<SQL> {
  const { status, limit } = query;
  const [narrowing, inTitle, anywhere] = await Promise.all([
    narrowingOf(context, query),
    matchingTitles(context, q),
    inTagNames(context, q).then((inTags) => matchingArticles(context, q, inTags)),
  ]);
  // `offset 0` has the articles put in order first, and their texts read only until there are enough.
  const firstOf = ([mayMatch, matches]: Conditions): SQL => sql`array(
    select id from (
      select * from ${articles} where ${and(listedAs(context.caller, status), narrowing, mayMatch)}
      order by ${sql.join(orderOf({ status }).order, sql`, `)} offset 0) as ${articles}
    where ${matches} limit ${limit + 1})`;
  return sql`${articles.id} = any(${firstOf(inTitle)} || ${firstOf(anywhere)})`;
}

async function searchArticles(
  context: MemberContext,
  query: ArticleQuery,
  q: string,
): Promise<Page<ArticleSummary>> {
  const { status, limit } = query;
  const isFirstMatch = await firstMatches(context, query, q);
  const rows = await summaryList(status, q)(context.db, context.caller, limit + 1, isFirstMatch);
  const matches = rows.map((row) => ({ ...row, excerpt: passageOf(row.excerpt, q) }));
  return toPage(matches, limit, (last) => [matchesSearch(last.title, q), ...placeOf(last)]);
}

export async function listArticles(
  context: MemberContext,
  query: ArticleQuery,
): Promise<Page<ArticleSummary>> {
  const { db, caller } = context;
  const { q = '', status = 'published', limit } = query;
  if (searchWords(q).length > 0) return searchArticles(context, query, q);
  const rows = await LISTS[status](db, caller, limit + 1, await narrowingOf(context, query));
  return toPage(rows, limit, placeOf);
}
