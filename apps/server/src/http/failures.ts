import type { Failure } from '@office/core/common';
import { DrizzleQueryError } from 'drizzle-orm';
import type { ErrorHandler } from 'hono';
import type { Logger } from 'pino';

import { DatabaseUnavailable } from '../db/database';
import { Refusal } from './refusal';

const UNAVAILABLE: Failure = {
  error: {
    code: 'unavailable',
    message: 'The server can’t reach its database. Try again shortly.',
  },
};
const INTERNAL: Failure = {
  error: { code: 'internal', message: 'Something went wrong on the server. Try again.' },
};

/** A database error's message holds the query's parameters, which are users' text. */
export function loggable(error: Error): object {
  if (!(error instanceof DrizzleQueryError)) return { stack: error.stack };
  const { code, constraint } = error.cause as { code?: string; constraint?: string };
  return { code, constraint };
}

export function answerFailure(log: Logger): ErrorHandler {
  return (error, http) => {
    if (error instanceof Refusal) return http.json(error.toJSON(), error.status);
    if (error instanceof DatabaseUnavailable) return http.json(UNAVAILABLE, 503);
    log.error(loggable(error), 'request failed');
    return http.json(INTERNAL, 500);
  };
}
