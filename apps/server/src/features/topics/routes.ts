import type { Route } from '../../http/route';

export const topicRoutes: Route[] = [];
