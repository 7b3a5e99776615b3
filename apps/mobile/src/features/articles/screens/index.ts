import type { ArticleRoutes, ScreenTable } from '@/navigation/routes';

import { ArticleEditorScreen } from './ArticleEditorScreen';
import { ArticleScreen } from './ArticleScreen';
import { ConfirmationsScreen } from './ConfirmationsScreen';
import { RevisionsScreen } from './RevisionsScreen';
import { TagsScreen } from './TagsScreen';

export { ArticlesScreen } from './ArticlesScreen';

export const articleScreens: ScreenTable<ArticleRoutes> = {
  NewArticle: ArticleEditorScreen,
  Tags: TagsScreen,
  Article: ArticleScreen,
  EditArticle: ArticleEditorScreen,
  Revisions: RevisionsScreen,
  Confirmations: ConfirmationsScreen,
};
