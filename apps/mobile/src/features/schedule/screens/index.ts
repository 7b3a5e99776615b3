import type { ScreenTable } from '@/navigation/screenTable';

import { DuplicateItemScreen, EditItemScreen, NewItemScreen } from './ItemEditorScreens';
import { ItemScreen } from './ItemScreen';
import { SearchScreen } from './SearchScreen';

export { ScheduleScreen } from './ScheduleScreen';

export type ScheduleRoutes = {
  ScheduleSearch: undefined;
  NewScheduleItem:
    { date?: string; time?: string; minutes?: string; participantId?: string } | undefined;
  ScheduleItem: { id: string; occurrence?: string };
  /** Without an extent it edits the whole item, and only returns to the occurrence. */
  EditScheduleItem: { id: string; occurrence?: string; extent?: string };
  DuplicateScheduleItem: { id: string; occurrence?: string };
};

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
