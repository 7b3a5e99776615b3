import { articleThread } from '@office/core/articles';

import { conflict } from '../../http/refusal';
import type { ThreadHost } from '../threads';
import { standingOf } from './getArticle';
import { audienceOf } from './policy';
import { articleComments, articles } from './tables';

export const commentHost: ThreadHost = {
  kind: articleThread,
  subjects: articles,
  entries: articleComments,
  async open(context, id) {
    const article = await standingOf(context, id);
    return {
      audience: audienceOf(article),
      followers: [article.authorId],
      closed:
        article.status === 'draft'
          ? conflict('draft', 'Comments open once this is published.')
          : undefined,
    };
  },
};
