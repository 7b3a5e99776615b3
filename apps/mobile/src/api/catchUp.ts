import type { Query } from '@tanstack/react-query';

import { queryClient, refreshEverything } from './queryClient';
import { holdReads } from './service';

/** A stream that a proxy keeps back must not keep back the screens. */
const LONGEST_HOLD_MS = 1000;

interface CatchUp {
  /** For when the stream has answered. */
  finish: () => void;
  abandon: () => void;
}

const fetching = (): Query[] => queryClient.getQueryCache().findAll({ fetchStatus: 'fetching' });

/**
 * The server keeps no log, so what was read before a stream opened is read again, which also
 * discovers an ended session. Reads that begin while it opens wait for it, and so are made once.
 */
export function beginCatchUp(): CatchUp {
  const sentEarlier = fetching();
  const release = holdReads();
  const deadline = setTimeout(endHold, LONGEST_HOLD_MS);
  let holding = true;

  function endHold(): void {
    holding = false;
    clearTimeout(deadline);
    release();
  }

  function finish(): void {
    const held = holding ? fetching().filter((query) => !sentEarlier.includes(query)) : [];
    endHold();
    void refreshEverything({ except: held });
  }

  return { finish, abandon: endHold };
}
