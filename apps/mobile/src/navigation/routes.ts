import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';

import type { ActivityRoutes } from '@/features/activities/screens';
import type { ArticleRoutes } from '@/features/articles/screens';
import type { BoardRoutes } from '@/features/boards/screens';
import type { InboxRoutes } from '@/features/inbox/screens';
import type { OffboardingRoutes } from '@/features/offboarding/screens';
import type { OrganizationRoutes } from '@/features/organization/screens';
import type { ScheduleRoutes } from '@/features/schedule/screens';
import type { SettingsRoutes } from '@/features/settings/screens';
import type { TopicRoutes } from '@/features/topics/screens';

import type { TabName } from './screenTable';

export type FeatureRoutes = ScheduleRoutes &
  BoardRoutes &
  ActivityRoutes &
  ArticleRoutes &
  TopicRoutes &
  OrganizationRoutes &
  OffboardingRoutes &
  InboxRoutes &
  SettingsRoutes;

export type TabRoutes = Record<Exclude<TabName, 'Schedule' | 'Boards'>, undefined> & {
  Schedule: { date?: string } | undefined;
  Boards: { view?: string } | undefined;
};

export type Routes = FeatureRoutes & {
  SignIn: undefined;
  Opening: undefined;
  Join: { code?: string } | undefined;
  Tabs: NavigatorScreenParams<TabRoutes>;
};

export interface ScreenProps<Name extends keyof Routes> {
  route: Pick<RouteProp<Routes, Name>, 'params'>;
}
