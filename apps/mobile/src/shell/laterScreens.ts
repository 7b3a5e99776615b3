import { ActivitiesScreen, activityScreens } from '@/features/activities/screens';
import { articleScreens, ArticlesScreen } from '@/features/articles/screens';
import { boardScreens, BoardsScreen } from '@/features/boards/screens';
import { importScreens } from '@/features/imports/screens';
import { inboxScreens } from '@/features/inbox/screens';
import { offboardingScreens } from '@/features/offboarding/screens';
import { organizationScreens } from '@/features/organization/screens';
import { scheduleScreens } from '@/features/schedule/screens';
import { searchScreens } from '@/features/search/screens';
import { MoreScreen, settingsScreens } from '@/features/settings/screens';
import { topicScreens } from '@/features/topics/screens';

import type { FeatureRoutes, ScreenTable, TabRoutes } from '@/navigation/routes';

export { NewTaskDialog } from '@/features/boards/components/NewTaskDialog';

export type LaterRoutes = FeatureRoutes & Omit<TabRoutes, 'Schedule'>;

/** Every screen that the app does not start on. */
export const laterScreens: ScreenTable<LaterRoutes> = {
  Boards: BoardsScreen,
  Activities: ActivitiesScreen,
  Articles: ArticlesScreen,
  More: MoreScreen,
  ...scheduleScreens,
  ...boardScreens,
  ...activityScreens,
  ...articleScreens,
  ...topicScreens,
  ...organizationScreens,
  ...offboardingScreens,
  ...importScreens,
  ...inboxScreens,
  ...searchScreens,
  ...settingsScreens,
};
