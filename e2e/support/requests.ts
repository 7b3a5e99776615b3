import type { Page } from '@playwright/test';

/** As in `GET /topics/:id/posts`. */
export function routeOf(method: string, path: string): string {
  return `${method.toUpperCase()} ${path.replace(/[\da-f-]{36}/g, ':id')}`;
}

/** Fills with the route of each request that a page makes to the API. */
export function recordRoutes(page: Page): string[] {
  const routes: string[] = [];
  page.on('request', (request) => {
    const [, path] = new URL(request.url()).pathname.split(/^\/api/);
    if (path) routes.push(routeOf(request.method(), path));
  });
  return routes;
}
