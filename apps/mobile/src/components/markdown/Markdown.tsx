import { lazy, memo, Suspense, type ReactElement } from 'react';

import { Spinner, Text } from '@/components';

import type { MarkdownProps } from './types';

function UnformattedText({ text }: MarkdownProps): ReactElement {
  return <Text selectable>{text}</Text>;
}

// The parser is large, so the web build loads it on demand. If that fails, the words still show.
const FormattedText = lazy(() =>
  import('./parsingViews').then(
    (views) => ({ default: views.FormattedText }),
    () => ({ default: UnformattedText }),
  ),
);

/** A text in Markdown, as its readers see it. It loads nothing from another host. */
export const Markdown = memo(function Markdown(props: MarkdownProps): ReactElement {
  return (
    <Suspense fallback={<Spinner />}>
      <FormattedText {...props} />
    </Suspense>
  );
});
