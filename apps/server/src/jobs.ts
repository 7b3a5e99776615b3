import { setTimeout as pause } from 'node:timers/promises';

import { MINUTE } from '@office/core/common';

import { clearExpired } from './features/auth';
import { loggable } from './http/failures';
import type { Job, Services } from './services';

const JOBS: Record<string, Job> = {
  clearExpired,
};

/** Runs the jobs in turn, now and each minute. Returns the function that stops them. */
export function startJobs(services: Services): () => Promise<void> {
  const stopping = new AbortController();
  const { signal } = stopping;

  async function run(): Promise<void> {
    while (!signal.aborted) {
      for (const [name, job] of Object.entries(JOBS)) {
        await job(services).catch((error: Error) =>
          services.log.error({ job: name, ...loggable(error) }, 'job failed'),
        );
      }
      await pause(MINUTE, undefined, { signal }).catch(() => undefined);
    }
  }

  const running = run();
  return () => {
    stopping.abort();
    return running;
  };
}
