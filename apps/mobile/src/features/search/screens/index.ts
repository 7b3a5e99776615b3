import type { ScreenTable, SearchRoutes } from '@/navigation/routes';

import { SearchScreen } from './SearchScreen';

export const searchScreens: ScreenTable<SearchRoutes> = {
  Search: SearchScreen,
};
