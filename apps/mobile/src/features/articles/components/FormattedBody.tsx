import { markdown } from '@office/core/markdown';
import type { ReactElement } from 'react';
import Markdown from 'react-native-markdown-display';

import type { BodyProps } from './ArticleBody';
import { PictureOwner } from './BodyPicture';
import { bodyRules } from './bodyRules';

export default function FormattedBody({ articleId, body }: BodyProps): ReactElement {
  return (
    <PictureOwner value={articleId}>
      <Markdown markdownit={markdown} rules={bodyRules}>
        {body}
      </Markdown>
    </PictureOwner>
  );
}
