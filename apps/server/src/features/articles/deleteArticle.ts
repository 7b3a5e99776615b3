import { eq, type SQL } from 'drizzle-orm';

import { isAnyOf } from '../../db/sql';
import type { MemberContext } from '../../http/context';
import { forbidden } from '../../http/refusal';
import { deleteSubjects } from '../deletion';
import { publishDeletion } from '../live';
import { lockTags, untag } from './articleTags';
import { lockArticle } from './getArticle';
import { articleSubject } from './subject';
import { articles } from './tables';
import { keepingTallies } from './tagTallies';

/** Erases articles with all that belongs to them. */
export async function eraseArticles(context: MemberContext, which: SQL | undefined): Promise<void> {
  const { db } = context;
  const rows = await db.select({ id: articles.id }).from(articles).where(which);
  const ids = rows.map(({ id }) => id);
  await keepingTallies(db, ids, () => untag(context, ids));
  await deleteSubjects(db, articleSubject, isAnyOf(articles.id, ids));
}

export async function deleteArticle(context: MemberContext, id: string): Promise<void> {
  await lockTags(context);
  const article = await lockArticle(context, id);
  if (!article.can.delete) throw forbidden();
  await eraseArticles(context, eq(articles.id, id));
  publishDeletion(context, articleSubject, article);
}
