import { activityRoutes } from './features/activities';
import { articleRoutes } from './features/articles';
import { authRoutes } from './features/auth';
import { boardRoutes } from './features/boards';
import { healthRoutes } from './features/health';
import { inboxRoutes } from './features/inbox';
import { offboardingRoutes } from './features/offboarding';
import { organizationRoutes } from './features/organization';
import { scheduleRoutes } from './features/schedule';
import { settingsRoutes } from './features/settings';
import { topicRoutes } from './features/topics';
import type { Route } from './http/route';

export const featureRoutes: Route[] = [
  ...healthRoutes,
  ...authRoutes,
  ...organizationRoutes,
  ...scheduleRoutes,
  ...boardRoutes,
  ...activityRoutes,
  ...articleRoutes,
  ...topicRoutes,
  ...inboxRoutes,
  ...settingsRoutes,
  ...offboardingRoutes,
];
