import { memo, type ReactElement } from 'react';

import { Markdown } from '@/components/markdown';

import { picturePath } from '../services/articles';

interface ArticleBodyProps {
  /** Whose pictures the text shows. An article that was never saved has none. */
  articleId: string | undefined;
  body: string;
}

/** An article's text as readers see it, which is also the editor's preview. */
export const ArticleBody = memo(function ArticleBody({
  articleId,
  body,
}: ArticleBodyProps): ReactElement {
  return (
    <Markdown
      text={body}
      picturePathOf={articleId ? (pictureId) => picturePath(articleId, pictureId) : undefined}
    />
  );
});
