import { publishingErrors, sameTags, type Article, type ArticleEdit } from '@office/core/articles';
import { isInAudience } from '@office/core/audiences';
import { isEmpty } from '@office/core/common';
import { eq } from 'drizzle-orm';

import { onlyRow } from '../../db/sql';
import type { Caller, MemberContext } from '../../http/context';
import { assertValid } from '../../http/refusal';
import { freshChanges } from '../../http/writes';
import { publishChange } from '../live';
import { assertAudience, assertDepartments, requirePermission } from '../organization';
import { lockTags, replaceTags } from './articleTags';
import { articleTextColumns, freshDates, pinRankOf } from './computedColumns';
import { askToConfirmAgain } from './confirmations';
import { getArticle, getArticleState, lockArticle } from './getArticle';
import { announce, notifyCommenters } from './notices';
import { trackUnusedPictures } from './pictures';
import { announcedTo, audienceOf } from './policy';
import { keepRevision } from './revisions';
import { articleSubject } from './subject';
import { articles, articleTexts } from './tables';
import { keepingTallies } from './tagTallies';

type Columns = Partial<typeof articles.$inferInsert>;

const NO_ABILITIES = { edit: false, unpublish: false, delete: false, seeConfirmations: false };

/** Unpublishing, and repeating that, is the one edit that may be open to a reader. */
function assertMayEdit(article: Article, edit: ArticleEdit, caller: Caller): void {
  const onlyUnpublishes =
    edit.status === 'draft' &&
    Object.keys(edit).every((field) => field === 'status' || field === 'version');
  if (onlyUnpublishes && (article.can.unpublish || article.status === 'draft')) return;
  requirePermission(caller, 'publish_article');
}

async function assertValidEdit(
  context: MemberContext,
  article: Article,
  before: Article,
): Promise<void> {
  const added = article.departmentIds.filter((id) => !before.departmentIds.includes(id));
  assertValid(publishingErrors(article));
  await assertAudience(context, article.audience, 'audience', before.audience);
  await assertDepartments(context, added, 'departmentIds');
}

/** Stores a new title or body. Gives the columns of the article's own row that follow from it. */
async function saveText(context: MemberContext, article: Article): Promise<Columns> {
  const { db, now } = context;
  const computed = articleTextColumns(article);
  await db.update(articleTexts).set(computed.texts).where(eq(articleTexts.articleId, article.id));
  await trackUnusedPictures(context, article);
  return { ...computed.article, title: article.title, updatedAt: now };
}

function statusColumns({ now, caller }: MemberContext, article: Article, before: Article): Columns {
  const wasPublished = before.status === 'published';
  if (article.status === 'published') {
    const dates = !wasPublished && freshDates(article, now);
    return { ...dates, publishedTo: article.audience, holderId: null, unpublishedById: null };
  }
  // A former member has no drafts for it to go back to.
  const holderId = article.author.status === 'removed' ? caller.memberId : null;
  const unpublishing = wasPublished && { holderId, unpublishedById: caller.memberId };
  return { ...freshDates(article, now), ...unpublishing };
}

async function save(context: MemberContext, article: Article, before: Article): Promise<Article> {
  const { id, title, body, type, status, pinned, audience, mustRead, version } = article;
  const isRewritten = title !== before.title || body !== before.body;
  const { holderId, revision, excerpt, publishedAt, updatedAt } = articles;
  const columns: Columns = {
    ...(isRewritten && (await saveText(context, article))),
    ...(status === 'published' && { revision: await keepRevision(context, article) }),
    ...statusColumns(context, article, before),
    ...{ type, status, pinned, audience, mustRead, version },
    pinRank: pinRankOf(article),
    announcedTo: announcedTo(article),
  };
  const saved = await context.db
    .update(articles)
    .set(columns)
    .where(eq(articles.id, id))
    .returning({ holderId, revision, excerpt, publishedAt, updatedAt });
  return { ...article, ...onlyRow(saved) };
}

async function change(
  context: MemberContext,
  stored: Article,
  changes: Partial<Article>,
): Promise<Article> {
  const edited = { ...stored, ...changes, version: stored.version + 1 };
  await assertValidEdit(context, edited, stored);
  const { publishedTo } = await getArticleState(context, stored.id);
  if (changes.tags) await replaceTags(context, stored.id, changes.tags);
  const article = await save(context, edited, stored);
  await announce(context, article, stored);
  await notifyCommenters(context, article, publishedTo);
  publishChange(context, articleSubject, article, stored);
  return article;
}

export async function editArticle(
  context: MemberContext,
  id: string,
  edit: ArticleEdit,
): Promise<Article> {
  const { tags, askAgain, ...fields } = edit;
  const movesTallies = [tags, edit.status, edit.audience].some((field) => field !== undefined);
  if (movesTallies) await lockTags(context);
  const stored = await lockArticle(context, id);
  assertMayEdit(stored, edit, context.caller);

  const newTags = tags && !sameTags(tags, stored.tags) ? tags : undefined;
  const changes = freshChanges(stored, { ...fields, tags: newTags });
  const apply = async (): Promise<Article> =>
    isEmpty(changes) ? stored : change(context, stored, changes);
  const article = await (movesTallies ? keepingTallies(context.db, [id], apply) : apply());
  if (askAgain) await askToConfirmAgain(context, article);

  // The edit may have shut the caller out, by the new audience or by a colleague's drafts.
  return isInAudience(audienceOf(article), context.caller)
    ? getArticle(context, id)
    : { ...article, can: NO_ABILITIES };
}
