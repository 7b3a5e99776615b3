import { onlineManager } from '@tanstack/react-query';
import { create, isAxiosError, isCancel } from 'axios';

import { RequestFailure } from './failure';
import { expireSession, useSession } from './session';

export const TIMEOUT_MS = 10_000;

export const http = create({ timeout: TIMEOUT_MS, paramsSerializer: { indexes: null } });

http.interceptors.request.use(
  (request) => {
    const { server, token } = useSession.getState();
    request.baseURL ??= `${server}/api`;
    if (token) request.headers.setAuthorization(`Bearer ${token}`);
    return request;
  },
  null,
  // A request belongs to the session that made it, even if that ends in the same moment.
  { synchronous: true },
);

http.interceptors.response.use(
  (response) => {
    onlineManager.setOnline(true);
    return response;
  },
  async (error: unknown) => {
    if (!isAxiosError(error) || isCancel(error as unknown)) throw error;
    const failure = new RequestFailure(error);
    // What becomes of an earlier session's request says nothing about the present one.
    const { token } = useSession.getState();
    if (error.config?.headers.Authorization === (token ? `Bearer ${token}` : undefined)) {
      onlineManager.setOnline(failure.code !== 'unreachable');
      if (token && failure.status === 401) {
        await expireSession(failure.code === 'removed' ? 'removal' : 'server');
      }
    }
    throw failure;
  },
);
