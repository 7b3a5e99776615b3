import { MINUTE } from '@office/core/common';
import type { Change, LiveEvent } from '@office/core/live';
import { useEffect, useLayoutEffect, useRef } from 'react';

import { pushGateway } from '@/platform/push';

import { beginCatchUp } from './catchUp';
import { readChanges } from './changeStream';
import { useInForeground, useOnline } from './connection';
import { forget } from './forget';
import { whenAnswered } from './ownWrites';
import { checkConnection } from './recovery';
import { refreshLive, type Moment } from './refresh';
import { backoff, pause } from './waiting';

const NOTICE_POLL_MS = MINUTE;
const FULL_POLL_MS = 5 * MINUTE;
const FIRST_RETRY_MS = 200;
const LONGEST_RETRY_MS = 15_000;
/** The end of a stream that lasted this long does not count as a failure. */
const HEALTHY_MS = 2000;

function apply(changes: Change[], moment?: Moment): void {
  forget(changes.filter(({ accessChanged }) => accessChanged).map(({ id }) => id));
  void refreshLive(changes, moment);
}

/** The events of my own write wait for its reply, and refetch only what that has not brought. */
function onEvents(events: LiveEvent[]): void {
  for (const writeId of new Set(events.map((event) => event.writeId))) {
    const changes = events.filter((event) => event.writeId === writeId);
    if (writeId) void whenAnswered(writeId).then((moment) => apply(changes, moment));
    else apply(changes);
  }
}

async function follow(stop: AbortSignal): Promise<void> {
  let failures = 0;
  while (!stop.aborted) {
    const startedAt = Date.now();
    const { finish, abandon } = beginCatchUp();
    await readChanges({ onAnswer: finish, onEvents }, stop)
      .finally(abandon)
      .catch(() => stop.aborted || checkConnection());
    if (Date.now() - startedAt > HEALTHY_MS) failures = 0;
    if (!stop.aborted) await pause(backoff(failures++, FIRST_RETRY_MS, LONGEST_RETRY_MS));
  }
}

function poll(wasOffline: boolean): () => void {
  const refreshAll = (): void => void refreshLive(['organization']);
  const timers = [
    setInterval(() => void refreshLive(['notice']), NOTICE_POLL_MS),
    setInterval(refreshAll, FULL_POLL_MS),
  ];
  // Most of a company's tabs are hidden, and after a restart they all come back together.
  const catchUp = wasOffline ? setTimeout(refreshAll, Math.random() * NOTICE_POLL_MS) : undefined;
  return () => {
    timers.forEach((timer) => clearInterval(timer));
    clearTimeout(catchUp);
  };
}

/** Keeps queries current. Out of sight it polls: a browser's tabs share only six connections. */
export function useLiveUpdates(): void {
  const online = useOnline();
  const inForeground = useInForeground();
  const wasOnline = useRef(online);

  // A layout effect runs before the screens' queries start.
  useLayoutEffect(() => {
    const wasOffline = !wasOnline.current;
    wasOnline.current = online;
    if (!online) return;
    if (!inForeground) return poll(wasOffline);
    const following = new AbortController();
    void follow(following.signal);
    return () => following.abort();
  }, [online, inForeground]);

  useEffect(() => {
    void pushGateway.register();
    return pushGateway.onMessage((change) => apply([change]));
  }, []);
}
