/** So many recent deliveries about one thing cost no wait. */
const FREE_DELIVERIES = 100;
const MS_PER_DELIVERY = 2;
const LONGEST_WAIT_MS = 120_000;
/** After this long, a delivery counts for about a third. */
const FADING_MS = 10_000;
const FORGOTTEN_MS = 6 * FADING_MS;

/** Counts some deliveries about one thing, and says how many milliseconds they may wait. */
export type Pacer = (thing: string, deliveries: number) => number;

/**
 * Each delivery can bring a request back. So the more a thing has caused of late, by changing often
 * or by having many listeners, the longer its events wait, and the more of them merge meanwhile.
 */
export function createPacer(clock: () => number = () => performance.now()): Pacer {
  /** The least recently changed come first. */
  const recent = new Map<string, { deliveries: number; at: number }>();

  return (thing, added) => {
    const now = clock();
    const last = recent.get(thing);
    const deliveries = added + (last ? last.deliveries * Math.exp((last.at - now) / FADING_MS) : 0);
    recent.delete(thing);
    recent.set(thing, { deliveries, at: now });
    for (const [oldest, { at }] of recent) {
      if (now - at < FORGOTTEN_MS) break;
      recent.delete(oldest);
    }
    return Math.min(Math.max(0, deliveries - FREE_DELIVERIES) * MS_PER_DELIVERY, LONGEST_WAIT_MS);
  };
}

/** One listener's part of a wait. It is random, so that their requests do not come back together. */
export function spread(waitMs: number): number {
  return Math.round((waitMs * (1 + Math.random())) / 2);
}
