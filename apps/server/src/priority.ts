import { setTimeout as pause } from 'node:timers/promises';

// Requests, file transfers and long calculations share one thread.
// Somebody is waiting for each request, so it goes first.

/** Transfers keep moving, however busy the server is. */
const LONGEST_WAIT_MS = 15;

const SLICE_MS = 10;

let underWay = 0;

export function withPriority<T>(request: Promise<T>): Promise<T> {
  underWay += 1;
  return request.finally(() => (underWay -= 1));
}

export async function giveWayToRequests(): Promise<void> {
  const deadline = performance.now() + LONGEST_WAIT_MS;
  while (underWay > 0 && performance.now() < deadline) await pause(1);
}

/** `items.flatMap(work)` for a long calculation, which stops for others. Hold no connection meanwhile. */
export async function flatMapInSlices<Item, Result>(
  items: Item[],
  work: (item: Item) => Result | Result[],
): Promise<Result[]> {
  const results: (Result | Result[])[] = [];
  let began = performance.now();
  for (const item of items) {
    results.push(work(item));
    if (performance.now() - began < SLICE_MS) continue;
    await pause(1).then(giveWayToRequests);
    began = performance.now();
  }
  return results.flatMap((result) => result);
}
