import { affectedBy, markStale, reload, thisMoment } from './refresh';
import { holdReads } from './service';

/** A stream that a proxy keeps back must not keep back the screens. */
const LONGEST_HOLD_MS = 1000;

interface CatchUp {
  /** For when the stream has answered. After a restart, the server gives each app its own wait. */
  finish: (waitMs: number) => void;
  abandon: () => void;
}

/**
 * The server keeps no log, so what was read before a stream opened is read again, which also
 * discovers an ended session. Reads that begin while it opens wait for it, and so are made once.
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
