import type { ArticleRoutes } from '@/navigation/routes';
import type { ScreenTable } from '@/navigation/screenTable';

import { ArticleEditorScreen } from './ArticleEditorScreen';
import { ArticleScreen } from './ArticleScreen';
import { ConfirmationsScreen } from './ConfirmationsScreen';
import { RevisionsScreen } from './RevisionsScreen';
import { TagsScreen } from './TagsScreen';

export { ArticlesScreen } from './ArticlesScreen';

export const articleScreens: ScreenTable<ArticleRoutes> = {
  NewArticle: { path: 'articles/new', tab: 'Articles', component: ArticleEditorScreen },
  Tags: { path: 'articles/tags', tab: 'Articles', component: TagsScreen },
  Article: { path: 'articles/:id', tab: 'Articles', component: ArticleScreen },
  EditArticle: { path: 'articles/:id/edit', tab: 'Articles', component: ArticleEditorScreen },
  Revisions: { path: 'articles/:id/revisions', tab: 'Articles', component: RevisionsScreen },
  Confirmations: {
    path: 'articles/:id/confirmations',
    tab: 'Articles',
    component: ConfirmationsScreen,
  },
};
