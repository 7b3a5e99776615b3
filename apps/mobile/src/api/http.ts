import { onlineManager } from '@tanstack/react-query';
import { create, isAxiosError, isCancel, type AxiosError, type AxiosResponse } from 'axios';
import axiosRetry, { retryAfter } from 'axios-retry';

import { i18n } from '@/i18n';

import { RequestFailure } from './failure';
import { expireSession, useSession } from './session';
import { backoff } from './waiting';

export const TIMEOUT_MS = 10_000;
/** A large body, such as a picture, gets the time that it takes at 80 kbit/s on top. */
export const SLOWEST_BYTES_PER_MS = 10;
const BUSY_RETRIES = { count: 6, firstMs: 500, longestMs: 8000 };

export const http = create({ timeout: TIMEOUT_MS, paramsSerializer: { indexes: null } });

http.interceptors.request.use(
  (request) => {
    const { server, token } = useSession.getState();
    request.baseURL ??= `${server}/api`;
    request.headers.set('Accept-Language', i18n.language);
    // A request that is tried again keeps its token, whoever has signed in since.
    if (token) request.headers.setAuthorization(`Bearer ${token}`, false);
    const bytes = JSON.stringify(request.data ?? '').length;
    if (request.timeout) request.timeout += Math.floor(bytes / SLOWEST_BYTES_PER_MS);
    return request;
  },
  null,
  // A request belongs to the session that made it, even if that ends in the same moment.
  { synchronous: true },
);

// A server that is busy has not run the request, so a write is as safe to repeat as a read.
axiosRetry(http, {
  retries: BUSY_RETRIES.count,
  retryCondition: (error) => new RequestFailure(error).code === 'busy',
  retryDelay: (failures, error) =>
    retryAfter(error) + backoff(failures, BUSY_RETRIES.firstMs, BUSY_RETRIES.longestMs),
  shouldResetTimeout: true,
});

async function fail(outcome: Pick<AxiosError, 'config' | 'response'>): Promise<never> {
  const failure = new RequestFailure(outcome);
  // What becomes of an earlier session's request says nothing about the present one.
  const { token } = useSession.getState();
  if (outcome.config?.headers.Authorization === (token ? `Bearer ${token}` : undefined)) {
    onlineManager.setOnline(failure.code !== 'unreachable');
    if (token && failure.status === 401) {
      await expireSession(failure.code === 'removed' ? 'removal' : 'server');
    }
  }
  throw failure;
}

/** Whether something else has answered in the server's place, as a hotel's network does. */
function isForeign({ status, headers, data, config }: AxiosResponse<unknown>): boolean {
  if (config.responseType) return String(headers['content-type']).startsWith('text/html');
  return status !== 204 && typeof data === 'string';
}

http.interceptors.response.use(
  (response) => {
    if (isForeign(response)) return fail({ config: response.config });
    onlineManager.setOnline(true);
    return response;
  },
  (error: unknown) => {
    if (!isAxiosError(error) || isCancel(error as unknown)) throw error;
    return fail(error);
  },
);
