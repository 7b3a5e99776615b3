import type { SQL } from 'drizzle-orm';

import { isAnyOf } from '../../db/sql';
import type { MemberContext } from '../../http/context';
import { deleteSubjects } from '../deletion';
import { untag } from './articleTags';
import { articleSubject } from './subject';
import { articles } from './tables';

/** Erases articles with all that belongs to them. */
export async function eraseArticles(context: MemberContext, which: SQL | undefined): Promise<void> {
  const { db } = context;
  const rows = await db.select({ id: articles.id }).from(articles).where(which);
  const ids = rows.map(({ id }) => id);
  await untag(context, ids);
  await deleteSubjects(db, articleSubject, isAnyOf(articles.id, ids));
}
