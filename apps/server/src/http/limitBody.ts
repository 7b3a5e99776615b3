import { MEGABYTE } from '@office/core/files';
import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';

import { Refusal } from './refusal';

const BODY_LIMIT_BYTES = MEGABYTE;

const measureBody = bodyLimit({
  maxSize: BODY_LIMIT_BYTES,
  onError: () => {
    throw new Refusal(413, 'too_large', 'A request body may hold at most 1 MB.');
  },
});

// Measuring a body builds a web stream around it, which is too slow to do for every request.
export const limitBody: MiddlewareHandler = (http, next) =>
  Number(http.req.header('content-length')) <= BODY_LIMIT_BYTES ? next() : measureBody(http, next);
