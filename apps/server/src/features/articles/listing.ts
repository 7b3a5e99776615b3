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
import { and, eq, sql, type Placeholder, type SQL } from 'drizzle-orm';
import { z } from 'zod';

import type { Db } from '../../db/database';
import { prepared, unseenLimit, type Bound, type Slots } from '../../db/prepared';
import { holdsEveryWord, subquery } from '../../db/sql';
import type { MemberContext, Viewer } from '../../http/context';
import { keyset, toPage } from '../../http/paging';
import { pinRankOf } from './derived';
import { awaitsConfirmation, isDraft, isPublished, visibleArticle } from './policy';
import { mayHoldEveryWord } from './signature';
import { personalFields, summaryFields } from './summary';
import { articles, articleTexts as texts } from './tables';
import { hasAnyTag } from './tagging';

interface Selection {
  where: SQL | undefined;
  order: SQL[];
  rows: number | Placeholder;
}

interface SummarySelect extends PromiseLike<ArticleSummary[]> {
  prepare(name: string): { execute(values: Record<string, unknown>): Promise<ArticleSummary[]> };
}

const Place = z.tuple([wholeNumber(0, 2), Instant, Id]);
const PlaceInSearch = z.tuple([z.boolean(), ...Place.def.items]);

/** Title matches lead a search. Then comes what is pinned, and then the latest. */
function orderOf({ status, q }: Partial<ArticleQuery>): ReturnType<typeof keyset> {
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

function onShelf(viewer: Bound<Viewer>, status: ArticleQuery['status']): SQL | undefined {
  // Naming the author again lets the drafts be found by index.
  const shelf =
    status === 'draft' ? [isDraft, eq(articles.authorId, viewer.memberId)] : [isPublished];
  return and(visibleArticle(viewer), ...shelf);
}

function selectionOf(viewer: Viewer, query: ArticleQuery): Selection {
  const { status, type, tag, toConfirm, cursor, limit } = query;
  const paging = orderOf(query);
  const where = and(
    onShelf(viewer, status),
    type && eq(articles.type, type),
    tag && hasAnyTag(viewer, tag),
    toConfirm ? awaitsConfirmation(viewer) : undefined,
    paging.after(cursor),
  );
  return { where, order: paging.order, rows: limit + 1 };
}

function selectSummaries(
  db: Db,
  viewer: Bound<Viewer>,
  { where, order, rows }: Selection,
  excerpt: SQL<string> | typeof articles.excerpt = articles.excerpt,
): SummarySelect {
  return db
    .select({ ...summaryFields, ...personalFields(viewer), excerpt })
    .from(articles)
    .where(where)
    .orderBy(...order)
    .limit(rows);
}

const selectFirstPage = prepared((db, slots: Slots<Viewer & { rows: number }>) =>
  selectSummaries(db, slots, {
    where: onShelf(slots, 'published'),
    order: orderOf({}).order,
    rows: unseenLimit(slots.rows),
  }),
);

/**
 * Sorts the articles whose signatures agree, and only then reads their texts, until it has enough.
 * `offset 0` keeps the planner from reading the texts first.
 */
function firstMatches({ where, order, rows }: Selection, q: string): SQL {
  return sql`${articles.id} = any(array(
    select id from (
      select ${articles.id} from ${articles}
      where ${and(where, mayHoldEveryWord(articles.signature, q))}
      order by ${sql.join(order, sql`, `)} offset 0) as candidate
    where (select ${holdsEveryWord(texts.searchText, q)} from ${texts}
      where ${texts.articleId} = candidate.id)
    limit ${rows}))`;
}

const plainText = subquery<string>(
  sql`select ${texts.plainText} from ${texts} where ${texts.articleId} = ${articles.id}`,
);

async function searchArticles(
  { db, caller }: MemberContext,
  query: ArticleQuery,
  q: string,
): Promise<Page<ArticleSummary>> {
  const selection = selectionOf(caller, query);
  const where = firstMatches(selection, q);
  const rows = await selectSummaries(db, caller, { ...selection, where }, plainText);
  const matches = rows.map((row) => ({ ...row, excerpt: passageOf(row.excerpt, q) }));
  return toPage(matches, query.limit, (last) => [matchesSearch(last.title, q), ...placeOf(last)]);
}

export async function listArticles(
  context: MemberContext,
  query: ArticleQuery,
): Promise<Page<ArticleSummary>> {
  const { db, caller } = context;
  const { q = '', limit, status, ...narrowing } = query;
  if (searchWords(q).length > 0) return searchArticles(context, query, q);
  const rows = await (status === 'draft' || Object.values(narrowing).some(Boolean)
    ? selectSummaries(db, caller, selectionOf(caller, query))
    : selectFirstPage(db, { ...caller, rows: limit + 1 }));
  return toPage(rows, limit, placeOf);
}
