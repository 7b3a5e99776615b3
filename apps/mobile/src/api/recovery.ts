import { healthApi } from '@office/core/health';
import { useEffect } from 'react';

import { onNetworkChange } from '@/platform/network';

import { useInForeground, useOnline } from './connection';
import { serviceFor } from './service';
import { useSession } from './session';
import { backoff } from './waiting';

const FIRST_CHECK_MS = 1000;
const LONGEST_CHECK_MS = 8000;

const healthService = serviceFor(healthApi);

/** As with any request, whether it is answered sets the app online or offline. */
export function checkConnection(): void {
  if (useSession.getState().server) healthService.check().catch(() => undefined);
}

/** Notices a lost network, and keeps trying the server for as long as the app is offline. */
export function useRecovery(): void {
  const online = useOnline();
  const inForeground = useInForeground();

  useEffect(() => onNetworkChange(checkConnection), []);

  // Coming back to the foreground starts again from the shortest wait.
  useEffect(() => {
    if (online) return;
    let timer: ReturnType<typeof setTimeout>;
    function checkLater(failures: number): void {
      const check = (): void => {
        checkConnection();
        checkLater(failures + 1);
      };
      timer = setTimeout(check, backoff(failures, FIRST_CHECK_MS, LONGEST_CHECK_MS));
    }
    checkLater(0);
    return () => clearTimeout(timer);
  }, [online, inForeground]);
}
