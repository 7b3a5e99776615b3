import type { ImportRoutes } from '@/navigation/routes';
import type { ScreenTable } from '@/navigation/screenTable';

import { ImportPeopleScreen } from './ImportPeopleScreen';

export const importScreens: ScreenTable<ImportRoutes> = {
  ImportPeople: { path: 'organization/import', tab: 'More', component: ImportPeopleScreen },
};
