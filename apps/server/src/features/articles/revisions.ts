import type { Article, CountedRevision, Revision } from '@office/core/articles';
import { limitedTo } from '@office/core/audiences';
import { Version, type Page, type PageQuery } from '@office/core/common';
import { pictureIdsIn } from '@office/core/pictures';
import { and, arrayContains, eq, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';

import { countOf, isAnyOf } from '../../db/sql';
import type { MemberContext } from '../../http/context';
import { keyset, toPage } from '../../http/paging';
import { found } from '../../http/refusal';
import { personOf, requirePermission } from '../organization';
import { getArticleState } from './getArticle';
import { confirmedRevision, visibleArticle, visibleRevision } from './policy';
import {
  articleConfirmations as confirmations,
  articleRevisions as revisions,
  articles,
} from './tables';

/** A page ends with the revision that takes its texts past this. */
const PAGE_BYTES = 1_000_000;

const newestFirst = keyset('desc', [revisions.number], z.tuple([Version]));
const ofArticle = eq(articles.id, revisions.articleId);

const revisionFields = {
  id: revisions.id,
  number: revisions.number,
  editor: personOf(revisions.editorId),
  title: revisions.title,
  body: revisions.body,
  createdAt: revisions.createdAt,
};

const confirmationCount = countOf(
  confirmations,
  and(
    eq(confirmations.articleId, revisions.articleId),
    eq(confirmations.revision, revisions.number),
  ),
);

function seenRevisionOf({ caller }: MemberContext, articleId: string): SQL | undefined {
  return and(eq(revisions.articleId, articleId), visibleArticle(caller), visibleRevision(caller));
}

export async function addRevision(
  { db, now, caller }: MemberContext,
  { id, revision, title, body, audience }: Article,
): Promise<void> {
  await db.insert(revisions).values({
    articleId: id,
    number: revision,
    editorId: caller.memberId,
    title,
    body,
    pictureIds: pictureIdsIn(body),
    audience,
    createdAt: now,
  });
}

/** Records what a published article now says, and to whom. Gives the number of that revision. */
export async function keepRevision(context: MemberContext, article: Article): Promise<number> {
  const { db } = context;
  const { id, revision, title, body } = article;
  const isLatest = and(eq(revisions.articleId, id), eq(revisions.number, revision));
  const [same] = await db
    .select({ audience: revisions.audience })
    .from(revisions)
    .where(and(isLatest, eq(revisions.title, title), eq(revisions.body, body)));
  if (!same) {
    await addRevision(context, { ...article, revision: revision + 1 });
    return revision + 1;
  }
  const audience = same.audience && article.audience && limitedTo(same.audience, article.audience);
  await db.update(revisions).set({ audience }).where(isLatest);
  return revision;
}

export async function listRevisions(
  context: MemberContext,
  id: string,
  { cursor, limit }: PageQuery,
): Promise<Page<CountedRevision>> {
  const { db, caller } = context;
  await getArticleState(context, id);
  requirePermission(caller, 'publish_article');
  const bytes = sql`octet_length(${revisions.body})`;
  const bytesBefore = sql`sum(${bytes}) over (order by ${revisions.number} desc) - ${bytes}`;
  const rows = await db
    .select({
      id: revisions.id,
      number: revisions.number,
      fits: sql`${bytesBefore} < ${PAGE_BYTES}`,
    })
    .from(revisions)
    .innerJoin(articles, ofArticle)
    .where(and(seenRevisionOf(context, id), newestFirst.after(cursor)))
    .orderBy(...newestFirst.order)
    .limit(limit + 1);
  const length = Math.min(limit, rows.filter(({ fits }) => fits).length);
  const page = toPage(rows, length, ({ number }) => [number]);
  const ids = page.items.map((revision) => revision.id);
  const items = await db
    .select({ ...revisionFields, confirmationCount })
    .from(revisions)
    .where(isAnyOf(revisions.id, ids))
    .orderBy(...newestFirst.order);
  return { ...page, items };
}

export function getConfirmedRevision(context: MemberContext, id: string): Promise<Revision> {
  const { db, caller } = context;
  return db
    .select(revisionFields)
    .from(revisions)
    .innerJoin(articles, ofArticle)
    .where(and(seenRevisionOf(context, id), eq(revisions.number, confirmedRevision(caller))))
    .then(found);
}

/** Whether a confirmation of this revision counts, and the caller could have read it. */
export async function isConfirmable(
  context: MemberContext,
  id: string,
  number: number,
): Promise<boolean> {
  const rows = await context.db
    .select({ id: revisions.id })
    .from(revisions)
    .innerJoin(articles, and(ofArticle, sql`${revisions.number} >= ${articles.askedRevision}`))
    .where(and(seenRevisionOf(context, id), eq(revisions.number, number)));
  return rows.length > 0;
}

/** Whether a picture is in some revisions of an article, but in none that the caller sees. */
export async function isOnlyInUnseenRevisions(
  { db, caller }: MemberContext,
  id: string,
  pictureId: string,
): Promise<boolean> {
  const [uses] = await db
    .select({ isSeen: sql<boolean | null>`bool_or(${visibleRevision(caller)})` })
    .from(revisions)
    .innerJoin(articles, ofArticle)
    .where(and(eq(revisions.articleId, id), arrayContains(revisions.pictureIds, [pictureId])));
  return uses?.isSeen === false;
}
