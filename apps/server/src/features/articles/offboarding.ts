import { and, eq } from 'drizzle-orm';

import type { OffboardingStep } from '../organization';
import { eraseArticles } from './eraseArticles';
import { isDraft } from './policy';
import { articles } from './tables';

/** What they published stays, and any editor can change it, so there is nothing to hand over. */
export const articlesOffboarding: OffboardingStep = {
  erase: (context, memberId) =>
    eraseArticles(context, and(eq(articles.authorId, memberId), isDraft)),
};
