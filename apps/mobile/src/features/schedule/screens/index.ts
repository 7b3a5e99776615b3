import type { ScheduleRoutes } from '@/navigation/routes';
import type { ScreenTable } from '@/navigation/screenTable';

import { AbsenceScreen } from './AbsenceScreen';
import { DuplicateItemScreen, EditItemScreen, NewItemScreen } from './ItemEditorScreens';
import { ItemScreen } from './ItemScreen';
import { RoomsScreen } from './RoomsScreen';
import { SearchScreen } from './SearchScreen';
import { TeamScreen } from './TeamScreen';

export { ScheduleScreen } from './ScheduleScreen';

export const scheduleScreens: ScreenTable<ScheduleRoutes> = {
  ScheduleSearch: { path: 'schedule/search', tab: 'Schedule', component: SearchScreen },
  TeamSchedule: { path: 'schedule/team', tab: 'Schedule', component: TeamScreen },
  NewScheduleItem: { path: 'schedule/new', tab: 'Schedule', component: NewItemScreen },
  ScheduleItem: { path: 'schedule/:id', tab: 'Schedule', component: ItemScreen },
  EditScheduleItem: { path: 'schedule/:id/edit', tab: 'Schedule', component: EditItemScreen },
  DuplicateScheduleItem: {
    path: 'schedule/:id/duplicate',
    tab: 'Schedule',
    component: DuplicateItemScreen,
  },
  Absence: { path: 'schedule/:id/absence', tab: 'Schedule', component: AbsenceScreen },
  Rooms: { path: 'rooms', tab: 'More', component: RoomsScreen },
};
