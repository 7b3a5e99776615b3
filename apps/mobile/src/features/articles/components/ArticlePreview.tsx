import { startTransition, useEffect, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DetailTitle, Scroll } from '@/components/screen';

import type { ArticleEditor } from '../hooks/editor';
import { ArticleBody } from './ArticleBody';

/** A long text takes long to draw, so it waits for a pause in typing: half a second at most. */
const CHARACTERS_PER_MS = 200;

interface ArticlePreviewProps extends Pick<ArticleEditor, 'form'> {
  articleId: string | undefined;
  pendingIds: string[];
}

export function ArticlePreview({ form, articleId, pendingIds }: ArticlePreviewProps): ReactElement {
  const { t } = useTranslation('articles');
  const [title, body] = useWatch({ control: form.control, name: ['title', 'body'] });
  const [shown, setShown] = useState(body);
  useEffect(() => {
    const timer = setTimeout(
      () => startTransition(() => setShown(body)),
      body.length / CHARACTERS_PER_MS,
    );
    return () => clearTimeout(timer);
  }, [body]);

  return (
    <Scroll>
      <DetailTitle>{title.trim() || t('editor.untitled')}</DetailTitle>
      <ArticleBody
        articleId={articleId}
        pendingIds={pendingIds}
        body={shown.trim() || t('editor.nothingYet')}
      />
    </Scroll>
  );
}
