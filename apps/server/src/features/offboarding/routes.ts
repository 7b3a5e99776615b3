import type { Route } from '../../http/route';

export const offboardingRoutes: Route[] = [];
