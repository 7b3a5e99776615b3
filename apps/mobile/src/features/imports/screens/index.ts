import type { ImportRoutes, ScreenTable } from '@/navigation/routes';

import { ImportBoardScreen } from './ImportBoardScreen';
import { ImportCalendarScreen } from './ImportCalendarScreen';
import { ImportPeopleScreen } from './ImportPeopleScreen';

export const importScreens: ScreenTable<ImportRoutes> = {
  ImportPeople: ImportPeopleScreen,
  ImportCalendar: ImportCalendarScreen,
  ImportBoard: ImportBoardScreen,
};
