import type { ScreenTable } from '@/navigation/screenTable';

import { EditItemScreen, NewItemScreen } from './ItemEditorScreens';
import { ItemScreen } from './ItemScreen';

export { ScheduleScreen } from './ScheduleScreen';

export type ScheduleRoutes = {
  NewScheduleItem: { date?: string; participantId?: string } | undefined;
  ScheduleItem: { id: string; occurrence?: string };
  EditScheduleItem: { id: string; occurrence?: string };
};

export const scheduleScreens: ScreenTable<ScheduleRoutes> = {
  NewScheduleItem: { path: 'schedule/new', tab: 'Schedule', component: NewItemScreen },
  ScheduleItem: { path: 'schedule/:id', tab: 'Schedule', component: ItemScreen },
  EditScheduleItem: { path: 'schedule/:id/edit', tab: 'Schedule', component: EditItemScreen },
};
