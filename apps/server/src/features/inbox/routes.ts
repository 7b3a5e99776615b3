import type { Route } from '../../http/route';

export const inboxRoutes: Route[] = [];
