import type { Article } from '@office/core/articles';
import type { Audience } from '@office/core/audiences';
import { and, not, type SQL } from 'drizzle-orm';

import type { MemberContext } from '../../http/context';
import { publish } from '../live';
import { notify } from '../notices';
import { membersIn, membersWhere } from '../organization';
import { notifyOfWidening } from '../sharing';
import { announcedTo, audienceOf } from './policy';
import { articleSubject } from './subject';

/** The members whom an article is announced to; nothing unless it is a published announcement. */
function addressees(article: Article): SQL | undefined {
  if (article.type !== 'announcement' || article.status !== 'published') return undefined;
  return and(membersIn(announcedTo(article), article), membersIn(audienceOf(article), article));
}

/** Tells those whom the article is announced to, and was not `before`. */
export async function announce(
  context: MemberContext,
  article: Article,
  before?: Article,
): Promise<void> {
  const addressed = addressees(article);
  if (!addressed) return;
  if (article.mustRead) {
    const asked = article.audience ? audienceOf(article) : announcedTo(article);
    publish(context, asked, { kind: 'articleReading', id: article.id });
  }
  // Being asked to confirm is news also to those who were told.
  const told = before && (before.mustRead || !article.mustRead) ? addressees(before) : undefined;
  await notify(context, membersWhere(and(addressed, told && not(told))), {
    kind: 'announcement',
    subjectKind: 'article',
    subjectId: article.id,
  });
}

/** Tells those who commented while the article was `publishedTo` fewer people than it is now. */
export async function notifyCommenters(
  context: MemberContext,
  article: Article,
  publishedTo: Audience,
): Promise<void> {
  if (article.status !== 'published') return;
  await notifyOfWidening(context, articleSubject, { ...article, audience: publishedTo }, article);
}
