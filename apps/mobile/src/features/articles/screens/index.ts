import type { ScreenTable } from '@/navigation/screenTable';

export { ArticlesScreen } from './ArticlesScreen';

export type ArticleRoutes = Record<never, never>;

export const articleScreens: ScreenTable<ArticleRoutes> = {};
