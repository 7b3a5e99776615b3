import type { Route } from '../../http/route';

export const activityRoutes: Route[] = [];
