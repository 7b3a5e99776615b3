import { activityBooker, activityRoutes } from './features/activities';
import { articleRoutes } from './features/articles';
import { authRoutes } from './features/auth';
import { boardRoutes } from './features/boards';
import { fileRoutes } from './features/files';
import { healthRoutes } from './features/health';
import { importRoutes } from './features/imports';
import { inboxRoutes } from './features/inbox';
import { linkRoutes, listMade } from './features/links';
import { offboardingRoutes } from './features/offboarding';
import { organizationRoutes } from './features/organization';
import { roomRoutes } from './features/rooms';
import { itemBooker, scheduleRoutes } from './features/schedule';
import { searchRoutes } from './features/search';
import { settingsRoutes } from './features/settings';
import { sharingRoutes } from './features/sharing';
import { assertOwnEntry, threadRoutes } from './features/threads';
import { topicRoutes } from './features/topics';
import type { Route } from './http/route';
import { subjects } from './subjects';

export const featureRoutes: Route[] = [
  ...healthRoutes,
  ...authRoutes,
  ...organizationRoutes(subjects),
  ...scheduleRoutes,
  ...roomRoutes([itemBooker, activityBooker]),
  ...boardRoutes(subjects),
  ...activityRoutes,
  ...articleRoutes,
  ...topicRoutes,
  ...threadRoutes(subjects, (context, from) => listMade(context, subjects, from)),
  ...fileRoutes({ subjects, assertOwnEntry }),
  ...sharingRoutes(subjects),
  ...linkRoutes(subjects),
  ...searchRoutes(subjects),
  ...inboxRoutes(subjects),
  ...importRoutes,
  ...settingsRoutes,
  ...offboardingRoutes,
];
