import { setTimeout as pause } from 'node:timers/promises';

/**
 * Runs `work`, which must not throw, now and again after each pause. Returns the function that
 * stops it, once the run in progress has ended.
 */
export function repeat(
  pauseMs: number,
  work: (stopping: AbortSignal) => Promise<void>,
): () => Promise<void> {
  const stopping = new AbortController();
  const { signal } = stopping;

  async function run(): Promise<void> {
    while (!signal.aborted) {
      await work(signal);
      await pause(pauseMs, undefined, { signal }).catch(() => undefined);
    }
  }

  const running = run();
  return () => {
    stopping.abort();
    return running;
  };
}
