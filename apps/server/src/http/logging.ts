import { randomUUID } from 'node:crypto';

import type { HttpBindings } from '@hono/node-server';
import type { MiddlewareHandler } from 'hono';
import { routePath } from 'hono/route';
import type { Level, Logger } from 'pino';

import { loggable } from './failures';

function levelOf(method: string, status: number): Level {
  if (status >= 500) return 'error';
  return method === 'GET' && status < 400 ? 'debug' : 'info';
}

/** One line a request. It names the route's pattern, since a URL can hold what people typed. */
export function logRequests(log: Logger): MiddlewareHandler {
  return async (http, next) => {
    const startedAt = performance.now();
    await next();

    const { method } = http.req;
    const { status } = http.res;
    const requestId = randomUUID();
    const ms = Math.round(performance.now() - startedAt);
    const error = http.error && loggable(http.error);
    // Set as `DEFAULT_HEADERS` are. A request that is made within this process has no such response.
    (http.env as HttpBindings | undefined)?.outgoing.setHeader('x-request-id', requestId);
    log[levelOf(method, status)](
      { requestId, method, route: routePath(http), status, ms, error },
      'request',
    );
  };
}
