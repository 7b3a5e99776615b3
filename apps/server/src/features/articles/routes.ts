import type { Route } from '../../http/route';

export const articleRoutes: Route[] = [];
