import { create, isAxiosError, isCancel } from 'axios';

import { RequestFailure } from './failure';
import { endSession, useSession } from './session';

const TIMEOUT_MS = 10_000;

export const http = create({ timeout: TIMEOUT_MS, paramsSerializer: { indexes: null } });

http.interceptors.request.use((request) => {
  const { server, token } = useSession.getState();
  request.baseURL ??= `${server}/api`;
  if (token) request.headers.setAuthorization(`Bearer ${token}`);
  return request;
});

http.interceptors.response.use(undefined, async (error: unknown) => {
  if (!isAxiosError(error) || isCancel(error as unknown)) throw error;
  // A late answer to an earlier session must not end the present one.
  const isCurrent = error.config?.headers.Authorization === `Bearer ${useSession.getState().token}`;
  if (error.response?.status === 401 && isCurrent) await endSession();
  throw new RequestFailure(error);
});
