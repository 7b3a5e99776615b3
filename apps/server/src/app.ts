import { Hono } from 'hono';
import { bodyLimit } from 'hono/body-limit';

import { liveRoutes, startHub } from './features/live';
import { identify } from './features/organization';
import { createDispatcher } from './http/dispatch';
import { answerFailure } from './http/failures';
import { notFound, Refusal } from './http/refusal';
import { featureRoutes } from './routes';
import type { Services } from './services';

const BODY_LIMIT_BYTES = 1024 * 1024;

export interface App {
  /** Answers everything under `/api`. */
  http: Hono;
  /** Ends the live streams, which would otherwise hold the server open. */
  stop(): void;
}

export async function createApp(services: Services): Promise<App> {
  const hub = await startHub(services);
  const routes = [...featureRoutes, ...liveRoutes(hub, identify)];
  const dispatch = createDispatcher(services, identify);
  const api = new Hono().basePath('/api').onError(answerFailure(services.log));

  api.use(
    bodyLimit({
      maxSize: BODY_LIMIT_BYTES,
      onError: () => {
        throw new Refusal(413, 'too_large', 'A request body may hold at most 1 MB.');
      },
    }),
  );
  for (const route of routes) api.on(route.endpoint.method, route.endpoint.path, dispatch(route));

  let document: object | undefined;
  api.get('/openapi.json', async (http) => {
    const { describeApi } = await import('./http/openapi');
    document ??= describeApi(routes.map(({ endpoint }) => endpoint));
    return http.json(document);
  });
  api.all('*', () => {
    throw notFound();
  });

  return { http: api, stop: hub.stop };
}
