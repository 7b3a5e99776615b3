import type { Route } from '../../http/route';

export const boardRoutes: Route[] = [];
