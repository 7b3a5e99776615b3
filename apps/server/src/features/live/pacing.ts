// An app answers an event with a refetch. So the more apps have lately been told of a thing, because
// it changes often or many see it, the longer its events wait, and the more of them merge meanwhile.

/** What telling one app adds to a thing's load. */
export const LOAD = {
  change: 1,
  /** Nobody needs a count to the second, so counts begin to wait sooner than other changes. */
  count: 5,
  /** The app reloads all that it shows, not just a query or two. */
  reload: 10,
  /** An app whose stream has opened again reloads too, from a server that may have just started. */
  catchUp: 20,
};

/** Up to this load, nothing waits. */
const FREE_LOAD = 100;
const WAIT_MS_PER_LOAD = 2;
const LONGEST_WAIT_MS = 120_000;
/** In this time, a load fades to about a third. */
const FADING_MS = 10_000;
const FORGOTTEN_MS = 6 * FADING_MS;

/** Adds to a thing's load, and says how many milliseconds its events may now wait. */
export type Pacer = (thing: string, load: number) => number;

export function createPacer(clock: () => number = () => performance.now()): Pacer {
  /** The least recently changed come first. */
  const recent = new Map<string, { load: number; at: number }>();

  return (thing, added) => {
    const now = clock();
    const last = recent.get(thing);
    const load = added + (last ? last.load * Math.exp((last.at - now) / FADING_MS) : 0);
    recent.delete(thing);
    recent.set(thing, { load, at: now });
    for (const [oldest, { at }] of recent) {
      if (now - at < FORGOTTEN_MS) break;
      recent.delete(oldest);
    }
    return Math.min(Math.max(0, load - FREE_LOAD) * WAIT_MS_PER_LOAD, LONGEST_WAIT_MS);
  };
}

/** From half of a wait to all of it, at random, so that the apps' requests do not come together. */
export function spread(waitMs: number): number {
  return Math.round((waitMs * (1 + Math.random())) / 2);
}
