import { randomUUID } from 'node:crypto';

import type { Article, NewArticle } from '@office/core/articles';

import type { MemberContext } from '../../http/context';
import { createOnce } from '../../http/writes';
import { publishChange } from '../live';
import { assertAudience, assertDepartments, requirePermission } from '../organization';
import { replaceTags } from './articleTags';
import { articleTextColumns, freshDates, pinRankOf } from './computedColumns';
import { getArticle } from './getArticle';
import { announce } from './notices';
import { announcedTo } from './policy';
import { addRevision } from './revisions';
import { articleSubject } from './subject';
import { articles, articleTexts } from './tables';
import { keepingTallies } from './tagTallies';

export async function createArticle(
  context: MemberContext,
  { id = randomUUID(), body, tags = [], pinned = false, departmentIds = [], ...fields }: NewArticle,
): Promise<Article> {
  const { db, now, caller } = context;
  requirePermission(caller, 'publish_article');
  await assertAudience(context, fields.audience, 'audience');
  await assertDepartments(context, departmentIds, 'departmentIds');

  const computed = articleTextColumns({ ...fields, body });
  const isPublished = fields.status === 'published';
  const isNew = await createOnce(db, articles, ['authorId'], {
    ...fields,
    ...computed.article,
    ...freshDates(fields, now),
    ...(isPublished && { revision: 1, publishedTo: fields.audience }),
    id,
    orgId: caller.orgId,
    authorId: caller.memberId,
    announcedTo: announcedTo({ departmentIds }),
    pinned,
    pinRank: pinRankOf({ ...fields, pinned }),
  });
  if (!isNew) return getArticle(context, id);

  await db.insert(articleTexts).values({ ...computed.texts, articleId: id });
  if (tags.length > 0) await keepingTallies(db, [id], () => replaceTags(context, id, tags));
  const article = await getArticle(context, id);
  if (isPublished) await addRevision(context, article);
  await announce(context, article);
  publishChange(context, articleSubject, article);
  return article;
}
