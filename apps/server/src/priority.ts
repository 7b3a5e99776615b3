import { setTimeout as pause } from 'node:timers/promises';

// Requests and file transfers share one thread. Somebody is waiting for each request, so it goes first.

/** Transfers keep moving, however busy the server is. */
const LONGEST_WAIT_MS = 15;

let underWay = 0;

export function withPriority<T>(request: Promise<T>): Promise<T> {
  underWay += 1;
  return request.finally(() => (underWay -= 1));
}

export async function giveWayToRequests(): Promise<void> {
  const deadline = performance.now() + LONGEST_WAIT_MS;
  while (underWay > 0 && performance.now() < deadline) await pause(1);
}
