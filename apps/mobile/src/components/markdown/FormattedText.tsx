import { markdown } from '@office/core/markdown';
import type { ReactElement } from 'react';
import MarkdownDisplay from 'react-native-markdown-display';

import { PicturePaths } from './MarkdownPicture';
import { renderRules } from './renderRules';
import type { MarkdownProps } from './types';

export default function FormattedText({ text, picturePathOf }: MarkdownProps): ReactElement {
  return (
    <PicturePaths value={picturePathOf}>
      <MarkdownDisplay markdownit={markdown} rules={renderRules}>
        {text}
      </MarkdownDisplay>
    </PicturePaths>
  );
}
