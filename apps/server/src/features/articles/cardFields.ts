import { sql, type SQL } from 'drizzle-orm';

import type { Bound } from '../../db/prepared';
import { subquery } from '../../db/sql';
import type { Viewer } from '../../http/context';
import { fileCountOf } from '../files';
import { personOf } from '../organization';
import { entryCountOf } from '../threads';
import { tagNames } from './articleTags';
import { awaitsConfirmation } from './policy';
import { articleComments, articleReads as reads, articles } from './tables';

/** What a card shows to everyone. */
export const summaryFields = {
  id: articles.id,
  authorId: articles.authorId,
  author: personOf(articles.authorId),
  title: articles.title,
  type: articles.type,
  status: articles.status,
  pinned: articles.pinned,
  audience: articles.audience,
  publishedAt: articles.publishedAt,
  updatedAt: articles.updatedAt,
  tags: tagNames,
  excerpt: articles.excerpt,
  commentCount: entryCountOf(articleComments, articles.id),
  fileCount: fileCountOf('article', articles.id),
};

/** What a card shows to one member. */
export function personalFields(
  viewer: Bound<Viewer>,
): Record<'read' | 'awaitsConfirmation', SQL<boolean>> {
  // Not `exists`, which may be answered by loading all that the member ever read.
  const read = subquery<boolean>(sql`
    select count(*) > 0 or ${articles.authorId} = ${viewer.memberId} from ${reads}
    where ${reads.articleId} = ${articles.id} and ${reads.memberId} = ${viewer.memberId}`);
  return { read, awaitsConfirmation: awaitsConfirmation(viewer) };
}
