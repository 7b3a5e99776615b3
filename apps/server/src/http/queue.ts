import { setImmediate as nextLoop } from 'node:timers/promises';

import { withPriority } from '../priority';
import { Refusal } from './refusal';

/** Long enough to absorb a burst, and well within the app's own timeout. */
const LONGEST_WAIT_MS = 5000;
/** Once a request has been refused, the rest wait only this long, until nobody is waiting. */
const SHORT_WAIT_MS = 500;
/** Writes go first, but never so many in a row that nobody can open a screen. */
const WRITES_PER_READ = 4;
/** Writes can all be waiting for one lock, so some connections are kept from them. */
const WRITES_SHARE = 0.7;
const MOST_LOOPS_BETWEEN_TURNS = 100;

export const BUSY = 'busy';
export const RETRY_AFTER_SECONDS = 1;

type Kind = 'read' | 'write';

interface Waiter {
  since: number;
  client: Pick<Request, 'signal'>;
  start: () => void;
  refuse: (refusal: Refusal) => void;
}

interface Line {
  /** Oldest first. */
  waiters: Waiter[];
  running: number;
  /** A request has been refused since the line was last empty. */
  isOverloaded: boolean;
}

/** Runs a request's work when a connection is free. Past the bound, it refuses without running it. */
type Queue = <T>(kind: Kind, client: Waiter['client'], work: () => Promise<T>) => Promise<T>;

function refuseOverdue(line: Line, now: number): void {
  const bound = (): number => (line.isOverloaded ? SHORT_WAIT_MS : LONGEST_WAIT_MS);
  while (line.waiters[0] && now - line.waiters[0].since > bound()) {
    line.waiters.shift()?.refuse(new Refusal(503, BUSY, 'The server is busy. Try again shortly.'));
    line.isOverloaded = true;
  }
  if (line.waiters.length === 0) line.isOverloaded = false;
}

export function createQueue(connections: number, clock = (): number => performance.now()): Queue {
  const reads: Line = { waiters: [], running: 0, isOverloaded: false };
  const writes: Line = { waiters: [], running: 0, isOverloaded: false };
  let writesInARow = 0;
  let arrivals = 0;
  let isServing = false;
  let overdueCheck: NodeJS.Timeout | undefined;

  const waiting = (): number => reads.waiters.length + writes.waiters.length;
  const running = (): number => reads.running + writes.running;

  function nextLine(): Line | undefined {
    if (running() >= connections) return undefined;
    const mayWrite = writes.waiters.length > 0 && writes.running < connections * WRITES_SHARE;
    if (reads.waiters.length === 0) return mayWrite ? writes : undefined;
    return mayWrite && writesInARow < WRITES_PER_READ ? writes : reads;
  }

  function startOne(line: Line, now: number): void {
    // Behind a backlog the newest read goes first, so that reading is quick as soon as a rush ends.
    const isBehind = line === reads && now - (line.waiters[0]?.since ?? now) > SHORT_WAIT_MS;
    const waiter = isBehind ? line.waiters.pop() : line.waiters.shift();
    if (waiter?.client.signal.aborted) {
      return waiter.refuse(new Refusal(400, 'abandoned', 'The client has gone.'));
    }
    line.running += 1;
    writesInARow = line === writes ? writesInARow + 1 : 0;
    waiter?.start();
  }

  /**
   * Turns the event loop until no more requests arrive. Node accepts one connection in a turn, and
   * the embedded database blocks this thread, so they would otherwise wait unseen and unbounded.
   */
  async function takeInArrivals(): Promise<void> {
    for (let loop = 0, seen = -1; seen < arrivals && loop < MOST_LOOPS_BETWEEN_TURNS; loop += 1) {
      seen = arrivals;
      await nextLoop();
    }
  }

  async function serve(): Promise<void> {
    if (isServing) return;
    isServing = true;
    if (waiting() > 0) await takeInArrivals();
    isServing = false;

    const now = clock();
    for (const line of [reads, writes]) refuseOverdue(line, now);
    for (let line = nextLine(); line; line = nextLine()) startOne(line, now);
    clearTimeout(overdueCheck);
    if (waiting() > 0) overdueCheck = setTimeout(() => void serve(), SHORT_WAIT_MS);
  }

  function waitIn(line: Line, client: Waiter['client']): Promise<void> {
    return new Promise((start, refuse) => {
      line.waiters.push({ since: clock(), client, start, refuse });
      arrivals += 1;
      void serve();
    });
  }

  return async (kind, client, work) => {
    const line = kind === 'read' ? reads : writes;
    // A lone request starts at once, except on the embedded database: see `takeInArrivals`.
    if (connections > 1 && waiting() + running() === 0) line.running += 1;
    else await waitIn(line, client);
    try {
      return await withPriority(work());
    } finally {
      line.running -= 1;
      void serve();
    }
  };
}
