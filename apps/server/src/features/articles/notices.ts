import type { Article } from '@office/core/articles';
import { and, not, type SQL } from 'drizzle-orm';

import type { MemberContext } from '../../http/context';
import { notify } from '../notices';
import { members, membersIn } from '../organization';
import { announcedTo } from './policy';

/** The members whom an article is announced to; nothing unless it is a published announcement. */
function addressees(article: Article): SQL | undefined {
  if (article.type !== 'announcement' || article.status !== 'published') return undefined;
  return membersIn(announcedTo(article), article);
}

/** Tells those whom the article is announced to, and was not `before`. */
export async function announce(
  context: MemberContext,
  article: Article,
  before?: Article,
): Promise<void> {
  const addressed = addressees(article);
  if (!addressed) return;
  // Being asked to confirm is news also to those who were told.
  const told = before && (before.mustRead || !article.mustRead) ? addressees(before) : undefined;
  const recipients = context.db
    .select({ id: members.id })
    .from(members)
    .where(and(addressed, told && not(told)));
  await notify(context, recipients, {
    kind: 'announcement',
    subjectKind: 'article',
    subjectId: article.id,
  });
}
