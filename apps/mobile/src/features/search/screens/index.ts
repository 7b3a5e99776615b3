import type { SearchRoutes } from '@/navigation/routes';
import type { ScreenTable } from '@/navigation/screenTable';

import { SearchScreen } from './SearchScreen';

export const searchScreens: ScreenTable<SearchRoutes> = {
  Search: { path: 'search', tab: 'More', component: SearchScreen },
};
