import { lazy, memo, Suspense, type ReactElement } from 'react';

import { Spinner, Text } from '@/components';

export interface BodyProps {
  /** Whose pictures the text shows. An article that was never saved has none. */
  articleId: string | undefined;
  body: string;
}

function UnformattedBody({ body }: BodyProps): ReactElement {
  return <Text selectable>{body}</Text>;
}

// The parser is large, so the web build loads it on demand. If that fails, the words still show.
const FormattedBody = lazy(() =>
  import('./FormattedBody').catch(() => ({ default: UnformattedBody })),
);

/** An article's text as readers see it, which is also the editor's preview. */
export const ArticleBody = memo(function ArticleBody(props: BodyProps): ReactElement {
  return (
    <Suspense fallback={<Spinner />}>
      <FormattedBody {...props} />
    </Suspense>
  );
});
