import { articleThread } from '@office/core/articles';

import { conflict, forbidden } from '../../http/refusal';
import { holds } from '../organization';
import type { ThreadedSubject } from '../threads';
import { getArticleState, type ArticleState } from './getArticle';
import { rememberWhoWasAsked } from './movedReaders';
import { articleNeeds } from './needs';
import { audienceOf, visibleArticle } from './policy';
import { articleSearch } from './search';
import { articleComments, articleRevisions, articles, tagTallies } from './tables';

export const articleSubject = {
  kind: 'article',
  table: articles,
  title: () => articles.title,
  visibleTo: visibleArticle,
  search: articleSearch,
  get: getArticleState,
  audienceOf,
  audienceColumns: [
    articles.audience,
    articles.publishedTo,
    articleRevisions.audience,
    tagTallies.audience,
  ],
  beforeDepartmentChange: rememberWhoWasAsked,
  refusalToAdd: ({ status }) =>
    status === 'draft' ? conflict('draft', 'Comments open once this is published.') : undefined,
  needsOf: articleNeeds,
  files: {
    ownersOf: ({ authorId, holderId }) => [authorId, holderId],
    refusalToAttach: (_article, { caller }) =>
      holds(caller, 'publish_article') ? undefined : forbidden('Only editors add to an article.'),
  },
  thread: {
    kind: articleThread,
    entries: articleComments,
    rulesFor: ({ authorId }) => ({ followers: [authorId] }),
  },
} satisfies ThreadedSubject<ArticleState>;
