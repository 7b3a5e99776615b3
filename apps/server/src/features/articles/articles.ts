import { randomUUID } from 'node:crypto';

import {
  publishingErrors,
  sameTags,
  type Article,
  type ArticleEdit,
  type NewArticle,
} from '@office/core/articles';
import { isEmpty, type Instant } from '@office/core/common';
import { eq } from 'drizzle-orm';

import type { MemberContext } from '../../http/context';
import { assertValid, forbidden } from '../../http/refusal';
import { createOnce, freshChanges } from '../../http/writes';
import { publishChange, publishDeletion } from '../live';
import { assertDepartments, requirePermission } from '../organization';
import { replaceTags } from './articleTags';
import { articleTextColumns, pinRankOf } from './computedColumns';
import { eraseArticles } from './eraseArticles';
import { getArticle, lockArticle, lockAsEditor } from './getArticle';
import { announce } from './notices';
import { eraseUnusedPictures } from './pictures';
import { announcedTo } from './policy';
import { articleSubject } from './subject';
import { articles, articleTexts } from './tables';

type Dates = Pick<Article, 'publishedAt' | 'updatedAt'>;

/** The dates of a draft that is being saved, or of an article that is being published. */
function freshDates({ status }: Pick<Article, 'status'>, now: Instant): Dates {
  return status === 'draft'
    ? { publishedAt: null, updatedAt: now }
    : { publishedAt: now, updatedAt: null };
}

export async function createArticle(
  context: MemberContext,
  { id = randomUUID(), body, tags = [], pinned = false, departmentIds = [], ...fields }: NewArticle,
): Promise<Article> {
  const { db, now, caller } = context;
  requirePermission(caller, 'publish_article');
  await assertDepartments(context, departmentIds, 'departmentIds');

  const derived = articleTextColumns({ ...fields, body });
  const isNew = await createOnce(db, articles, ['authorId'], {
    ...fields,
    ...derived.article,
    ...freshDates(fields, now),
    id,
    orgId: caller.orgId,
    authorId: caller.memberId,
    announcedTo: announcedTo({ departmentIds }),
    pinned,
    pinRank: pinRankOf({ ...fields, pinned }),
  });
  if (!isNew) return getArticle(context, id);

  await db.insert(articleTexts).values({ ...derived.texts, articleId: id });
  if (tags.length > 0) await replaceTags(context, id, tags);
  const article = await getArticle(context, id);
  await announce(context, article);
  publishChange(context, articleSubject, article);
  return article;
}

async function rewrite(context: MemberContext, article: Article): Promise<void> {
  const { db, now } = context;
  const derived = articleTextColumns(article);
  await db
    .update(articles)
    .set({ ...derived.article, title: article.title, updatedAt: now })
    .where(eq(articles.id, article.id));
  await db.update(articleTexts).set(derived.texts).where(eq(articleTexts.articleId, article.id));
  await eraseUnusedPictures(context, article);
}

async function saveSettings(
  { db, now }: MemberContext,
  article: Article,
  before: Article,
): Promise<void> {
  const { id, type, status, pinned, mustRead, version } = article;
  const staysPublished = before.status === 'published' && status === 'published';
  await db
    .update(articles)
    .set({
      ...(staysPublished ? {} : freshDates(article, now)),
      type,
      status,
      pinned,
      pinRank: pinRankOf(article),
      announcedTo: announcedTo(article),
      mustRead,
      version,
    })
    .where(eq(articles.id, id));
}

export async function editArticle(
  context: MemberContext,
  id: string,
  { tags, ...edit }: ArticleEdit,
): Promise<Article> {
  const stored = await lockAsEditor(context, id);
  const newTags = tags && !sameTags(tags, stored.tags) ? tags : undefined;
  const changes = freshChanges(stored, { ...edit, tags: newTags });
  if (isEmpty(changes)) return stored;

  const article = { ...stored, ...changes, version: stored.version + 1 };
  const added = article.departmentIds.filter((each) => !stored.departmentIds.includes(each));
  assertValid(publishingErrors(article));
  await assertDepartments(context, added, 'departmentIds');

  if ('title' in changes || 'body' in changes) await rewrite(context, article);
  if (newTags) await replaceTags(context, id, newTags);
  await saveSettings(context, article, stored);
  await announce(context, article, stored);
  publishChange(context, articleSubject, article, stored);

  if (article.status === 'published' || article.authorId === context.caller.memberId) {
    return getArticle(context, id);
  }
  // A colleague's article has gone back to their drafts, where the caller can no longer read it.
  const can = { edit: false, delete: false, seeConfirmations: false };
  return { ...article, ...freshDates(article, context.now), can };
}

export async function deleteArticle(context: MemberContext, id: string): Promise<void> {
  const article = await lockArticle(context, id);
  if (!article.can.delete) throw forbidden();
  await eraseArticles(context, eq(articles.id, id));
  publishDeletion(context, articleSubject, article);
}
