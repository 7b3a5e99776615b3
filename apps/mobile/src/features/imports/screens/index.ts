import type { ImportRoutes, ScreenTable } from '@/navigation/routes';

import { ImportPeopleScreen } from './ImportPeopleScreen';

export const importScreens: ScreenTable<ImportRoutes> = {
  ImportPeople: ImportPeopleScreen,
};
