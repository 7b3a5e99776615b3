import type { Context, MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { except } from 'hono/combine';

import { Refusal } from './refusal';

const BODY_LIMIT_BYTES = 1024 * 1024;

// Measuring a body builds a web stream around it, which is too slow to do for every request.
function isPlainlySmall({ req }: Context): boolean {
  return Number(req.header('content-length')) <= BODY_LIMIT_BYTES;
}

export const limitBody = except(
  isPlainlySmall,
  bodyLimit({
    maxSize: BODY_LIMIT_BYTES,
    onError: () => {
      throw new Refusal(413, 'too_large', 'A request body may hold at most 1 MB.');
    },
  }),
);

/** Keeps replies out of the browser's cache, which signing out does not clear. */
export const forbidCaching: MiddlewareHandler = async (http, next) => {
  await next();
  const { headers } = http.res;
  if (!headers.has('cache-control')) headers.set('cache-control', 'no-store');
};
