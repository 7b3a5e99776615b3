import { markdown } from '@office/core/markdown';
import { useMemo, type ReactElement } from 'react';
import MarkdownDisplay from 'react-native-markdown-display';

import { Contents, contentsOf } from './Contents';
import { HeadingsContext, useHeadings } from './headings';
import { MatchContext } from './MarkdownBlocks';
import { PicturePaths } from './MarkdownPicture';
import { renderRules } from './renderRules';
import type { MarkdownProps } from './types';

export function FormattedText({ text, picturePathOf, handbook }: MarkdownProps): ReactElement {
  const isHandbook = handbook !== undefined;
  const contents = useMemo(() => (isHandbook ? contentsOf(text) : []), [isHandbook, text]);
  const headings = useHeadings(handbook, contents.length > 0);

  return (
    <HeadingsContext value={headings}>
      <PicturePaths value={picturePathOf}>
        {contents.length > 0 && <Contents headings={contents} onOpen={headings.scrollTo} />}
        <MatchContext value={handbook?.match}>
          <MarkdownDisplay markdownit={markdown} rules={renderRules}>
            {text}
          </MarkdownDisplay>
        </MatchContext>
      </PicturePaths>
    </HeadingsContext>
  );
}
