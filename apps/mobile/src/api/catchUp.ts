import { affectedBy, markStale, reload, thisMoment } from './refresh';
import { holdReads } from './service';

/** A proxy may buffer the stream so that it never opens. Screens wait for it only this long. */
const LONGEST_HOLD_MS = 1000;

interface CatchUp {
  /** For when the stream has answered. After a restart, the server gives each app its own wait. */
  finish: (waitMs: number) => void;
  /** For when the stream has ended. The next one catches up anew. */
  abandon: () => void;
}

/**
 * The server does not replay missed changes, so all that was read before a stream opened is read
 * again. Reads that begin while it is opening wait for it, so that they are made only once.
 */
export function beginCatchUp(): CatchUp {
  const heldFrom = thisMoment();
  const release = holdReads();
  let timer = setTimeout(endHold, LONGEST_HOLD_MS);
  let holding = true;

  function endHold(): void {
    holding = false;
    clearTimeout(timer);
    release();
  }

  function finish(waitMs: number): void {
    const stale = markStale(affectedBy(['organization']), holding ? heldFrom : thisMoment());
    endHold();
    void reload(stale.filter(({ meta }) => waitMs === 0 || meta?.urgent));
    if (waitMs > 0) timer = setTimeout(() => void reload(stale), waitMs);
  }

  return { finish, abandon: endHold };
}
