import { useState, type ReactElement } from 'react';

import { failedWith } from '@/api/failure';
import { NotLoaded } from '@/components';
import { StackScreen } from '@/components/screen';
import type { ScreenProps } from '@/navigation/routes';

import { ArticleForm } from '../components/ArticleForm';
import { ForEditors } from '../components/ForEditors';
import { useArticle } from '../hooks/articles';

const MUST_READ = { type: 'announcement', mustRead: true } as const;

/** One form stays on screen as a new article is first saved, and also if the article goes away. */
export function ArticleEditorScreen({ route }: ScreenProps<'NewArticle'>): ReactElement {
  const id = route.params?.id;
  const query = useArticle(id);
  const [beganBlank] = useState(id === undefined);
  const [stored, setStored] = useState(query.data);
  if (query.data && query.data !== stored) setStored(query.data);

  return (
    <ForEditors>
      {!beganBlank && !stored ? (
        <StackScreen>
          <NotLoaded query={query} />
        </StackScreen>
      ) : (
        <ArticleForm
          stored={stored}
          preset={route.params?.as === 'mustRead' ? MUST_READ : undefined}
          isGone={failedWith(query.error, 'not_found')}
        />
      )}
    </ForEditors>
  );
}
