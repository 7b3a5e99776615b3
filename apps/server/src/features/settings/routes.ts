import type { Route } from '../../http/route';

export const settingsRoutes: Route[] = [];
