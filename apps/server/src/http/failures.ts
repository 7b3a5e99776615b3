import type { ErrorHandler } from 'hono';

import { DatabaseUnavailable, driverError } from '../db/database';
import { BUSY, RETRY_AFTER_SECONDS } from './queue';
import { failureOf, Refusal } from './refusal';

/** PostgreSQL's code, and the system's. */
const DISK_FULL_CODES = /^(53100|ENOSPC|EDQUOT)$/;

const UNAVAILABLE = failureOf(
  'unavailable',
  'The server can’t reach its database. Try again shortly.',
);
const DISK_FULL = failureOf('disk_full', 'The server’s disk is full. Tell whoever runs it.');
const INTERNAL = failureOf('internal', 'Something went wrong on the server. Try again.');

/** What of an error may be logged. Its message may not, since it can quote what people typed. */
export function loggable(error: Error): object {
  if (error instanceof Refusal) return { code: error.code };
  if (error instanceof DatabaseUnavailable) return { reason: error.message };
  const { name, code, constraint } = driverError(error);
  const frames = error.stack?.split('\n').slice(error.message.split('\n').length);
  return { name, code, constraint, frames: frames?.map((frame) => frame.trim()) };
}

export const answerFailure: ErrorHandler = (error, http) => {
  if (error instanceof Refusal) {
    if (error.code === BUSY) http.header('retry-after', String(RETRY_AFTER_SECONDS));
    return http.json(error.toJSON(), error.status);
  }
  if (error instanceof DatabaseUnavailable) return http.json(UNAVAILABLE, 503);
  if (DISK_FULL_CODES.test(driverError(error).code ?? '')) return http.json(DISK_FULL, 503);
  return http.json(INTERNAL, 500);
};
