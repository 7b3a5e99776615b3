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

import type { FeatureRoutes } from '@/navigation/routes';
import type { ScreenTable } from '@/navigation/screenTable';

import { ScheduleTab } from './ScheduleTab';

export const tabs = [
  { name: 'Schedule', path: '', icon: 'calendar', component: ScheduleTab },
  { name: 'Boards', path: 'boards', icon: 'albums', component: BoardsScreen },
  { name: 'Activities', path: 'activities', icon: 'ticket', component: ActivitiesScreen },
  { name: 'Articles', path: 'articles', icon: 'newspaper', component: ArticlesScreen },
  { name: 'More', path: 'more', icon: 'menu', component: MoreScreen },
] as const;

export const featureScreens: ScreenTable<FeatureRoutes> = {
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
