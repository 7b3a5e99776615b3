import { memo, type ReactElement } from 'react';

import { Markdown, type Handbook } from '@/components/markdown';

import { picturePath } from '../services/articles';

interface ArticleBodyProps {
  /** Whose pictures the text shows. An article that was never saved has none. */
  articleId: string | undefined;
  body: string;
  /** The pictures that are still on their way to the server. */
  pendingIds?: string[];
  handbook?: Handbook;
}

/** An article's text as readers see it, which is also the editor's preview. */
export const ArticleBody = memo(function ArticleBody({
  articleId,
  body,
  pendingIds = [],
  handbook,
}: ArticleBodyProps): ReactElement {
  const pathOf = (pictureId: string): string | undefined =>
    articleId && !pendingIds.includes(pictureId) ? picturePath(articleId, pictureId) : undefined;
  return <Markdown text={body} picturePathOf={pathOf} handbook={handbook} />;
});
