import type { Endpoint } from '@office/core/common';
import { Hono } from 'hono';

import { liveRoutes, startHub } from './features/live';
import { identify } from './features/organization';
import { createDispatcher } from './http/dispatch';
import { answerFailure } from './http/failures';
import { limitBody } from './http/limitBody';
import { logRequests } from './http/logging';
import { describeApi } from './http/openapi';
import { notFound } from './http/refusal';
import { featureRoutes } from './routes';
import type { Services } from './services';

interface App {
  /** Answers everything under `/api`. */
  http: Hono;
  /** The contracts of all that it answers. */
  endpoints: Endpoint[];
  /** Ends the live streams, which would otherwise hold the server open. */
  stop(): void;
}

export async function createApp(services: Services): Promise<App> {
  const hub = await startHub(services);
  const routes = [...featureRoutes, ...liveRoutes(hub, identify)];
  const endpoints = routes.map(({ endpoint }) => endpoint);
  const dispatch = createDispatcher(services, identify);
  const api = new Hono().basePath('/api').onError(answerFailure);

  api.use(logRequests(services.log));
  for (const route of routes) {
    const { method, path, upload } = route.endpoint;
    // An upload has a limit of its own.
    if (!upload && method !== 'get') api.on(method, path, limitBody);
    api.on(method, path, dispatch(route));
  }

  let document: object | undefined;
  api.get('/openapi.json', (http) => {
    document ??= describeApi(endpoints);
    return http.json(document);
  });
  api.all('*', () => {
    throw notFound();
  });

  return { http: api, endpoints, stop: hub.stop };
}
