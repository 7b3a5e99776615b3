import type { ScheduleRoutes, ScreenTable } from '@/navigation/routes';

import { AbsenceScreen } from './AbsenceScreen';
import { DuplicateItemScreen, EditItemScreen, NewItemScreen } from './ItemEditorScreens';
import { ItemScreen } from './ItemScreen';
import { RoomsScreen } from './RoomsScreen';
import { SearchScreen } from './SearchScreen';
import { TeamScreen } from './TeamScreen';

export const scheduleScreens: ScreenTable<ScheduleRoutes> = {
  ScheduleSearch: SearchScreen,
  TeamSchedule: TeamScreen,
  NewScheduleItem: NewItemScreen,
  ScheduleItem: ItemScreen,
  EditScheduleItem: EditItemScreen,
  DuplicateScheduleItem: DuplicateItemScreen,
  Absence: AbsenceScreen,
  Rooms: RoomsScreen,
};
