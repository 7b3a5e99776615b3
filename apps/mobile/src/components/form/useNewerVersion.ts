import { useLayoutEffect, useRef } from 'react';

import { failedWith } from '@/api/failure';
import { queryClient } from '@/api/queryClient';
import { pause } from '@/api/waiting';
import { hideFailure, showFailure } from '@/components';

/** A query hands its data to the screens on a timer of its own, which fires before this one. */
const RENDER_MS = 20;

export interface Stored {
  id: string;
  version?: number;
}

/**
 * For an edit that was refused because its version was stale: gives the thing as it is now, once
 * the query behind `stored` has read it. It throws any other error on.
 */
export function useNewerVersion<Thing extends Stored>(
  stored: Thing | undefined,
): (error: unknown, version: number | undefined) => Promise<Thing> {
  const latest = useRef(stored);
  useLayoutEffect(() => void (latest.current = stored));

  return async (error, version = 0) => {
    if (!failedWith(error, 'conflict')) throw error;
    hideFailure();
    const newer = (): Thing | undefined =>
      (latest.current?.version ?? 0) > version ? latest.current : undefined;
    if (!newer()) {
      await queryClient.refetchQueries({ type: 'active' });
      await pause(RENDER_MS);
    }
    const thing = newer();
    if (thing) return thing;
    showFailure((error as Error).message);
    throw error;
  };
}
