import { MINUTE } from '@office/core/common';
import type { Change } from '@office/core/live';
import { useEffect, useLayoutEffect } from 'react';

import { pushGateway } from '@/platform/push';

import { beginCatchUp } from './catchUp';
import { readChanges } from './changeStream';
import { useInForeground, useOnline } from './connection';
import { refresh, refreshEverything } from './queryClient';
import { checkConnection } from './recovery';
import { backoff, pause } from './waiting';

const BURST_MS = 120;
const NOTICE_POLL_MS = MINUTE;
const FULL_POLL_MS = 5 * MINUTE;
const FIRST_RETRY_MS = 200;
const LONGEST_RETRY_MS = 15_000;
/** A stream that lasted this long was sound, and its end does not count as a failure. */
const SOUND_MS = 2000;

/** Refreshes at once for a lone change. Those that come meanwhile are refreshed together. */
function mergingBursts(): (change: Change) => void {
  const waiting: Change[] = [];
  let busy = false;

  async function drain(): Promise<void> {
    busy = true;
    while (waiting.length > 0) await Promise.all([refresh(waiting.splice(0)), pause(BURST_MS)]);
    busy = false;
  }

  return (change) => {
    waiting.push(change);
    if (!busy) void drain();
  };
}

async function follow(stop: AbortSignal): Promise<void> {
  const onChange = mergingBursts();
  let failures = 0;
  while (!stop.aborted) {
    const startedAt = Date.now();
    const { finish, abandon } = beginCatchUp();
    await readChanges({ onAnswer: finish, onChange }, stop)
      .finally(abandon)
      .catch(() => stop.aborted || checkConnection());
    if (Date.now() - startedAt > SOUND_MS) failures = 0;
    if (!stop.aborted) await pause(backoff(failures++, FIRST_RETRY_MS, LONGEST_RETRY_MS));
  }
}

function poll(): () => void {
  const timers = [
    setInterval(() => void refresh(['notice']), NOTICE_POLL_MS),
    setInterval(() => void refreshEverything(), FULL_POLL_MS),
  ];
  return () => timers.forEach((timer) => clearInterval(timer));
}

/** Keeps queries current. Out of sight it polls: a browser's tabs share only six connections. */
export function useLiveUpdates(): void {
  const online = useOnline();
  const inForeground = useInForeground();

  // A layout effect runs before the screens' queries start.
  useLayoutEffect(() => {
    if (!online) return;
    if (!inForeground) return poll();
    const following = new AbortController();
    void follow(following.signal);
    return () => following.abort();
  }, [online, inForeground]);

  useEffect(() => {
    void pushGateway.register();
    return pushGateway.onMessage(mergingBursts());
  }, []);
}
