import type { ScreenTable } from '@/navigation/screenTable';

import { ArticleEditorScreen } from './ArticleEditorScreen';
import { ArticleScreen } from './ArticleScreen';
import { ConfirmationsScreen } from './ConfirmationsScreen';
import { TagsScreen } from './TagsScreen';

export { ArticlesScreen } from './ArticlesScreen';

export type ArticleRoutes = {
  /** It gains an `id` when the draft is first saved, so that a reload finds it. */
  NewArticle: { id?: string } | undefined;
  Article: { id: string; entry?: string };
  EditArticle: { id: string };
  Confirmations: { id: string };
  Tags: undefined;
};

export const articleScreens: ScreenTable<ArticleRoutes> = {
  NewArticle: { path: 'articles/new', tab: 'Articles', component: ArticleEditorScreen },
  Tags: { path: 'articles/tags', tab: 'Articles', component: TagsScreen },
  Article: { path: 'articles/:id', tab: 'Articles', component: ArticleScreen },
  EditArticle: { path: 'articles/:id/edit', tab: 'Articles', component: ArticleEditorScreen },
  Confirmations: {
    path: 'articles/:id/confirmations',
    tab: 'Articles',
    component: ConfirmationsScreen,
  },
};
