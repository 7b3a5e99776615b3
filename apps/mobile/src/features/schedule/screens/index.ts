import type { ScheduleRoutes } from '@/navigation/routes';
import type { ScreenTable } from '@/navigation/screenTable';

import { DuplicateItemScreen, EditItemScreen, NewItemScreen } from './ItemEditorScreens';
import { ItemScreen } from './ItemScreen';
import { SearchScreen } from './SearchScreen';

export { ScheduleScreen } from './ScheduleScreen';

export const scheduleScreens: ScreenTable<ScheduleRoutes> = {
  ScheduleSearch: { path: 'schedule/search', tab: 'Schedule', component: SearchScreen },
  NewScheduleItem: { path: 'schedule/new', tab: 'Schedule', component: NewItemScreen },
  ScheduleItem: { path: 'schedule/:id', tab: 'Schedule', component: ItemScreen },
  EditScheduleItem: { path: 'schedule/:id/edit', tab: 'Schedule', component: EditItemScreen },
  DuplicateScheduleItem: {
    path: 'schedule/:id/duplicate',
    tab: 'Schedule',
    component: DuplicateItemScreen,
  },
};
