import type { Entry } from '@office/core/threads';
import { useCallback, useEffect, useMemo, useState } from 'react';

import { itemsOf } from '@/api/paging';

import {
  isLoadedFromStart,
  keepPagesWithin,
  useEntries,
  useLoadAround,
  type EntriesQuery,
  type ThreadRef,
} from './entries';

const LOAD_AHEAD = 8;
const KEEP_AROUND = 60;

/** The numbers of the first and the last entry in view. */
export interface Stretch {
  first: number;
  last: number;
  /** The last one whose end is in view, which is as far as anyone can have read. */
  lastWhole: number;
}

/** An entry to bring into view. Each jump is a new object, also to the same entry. */
export interface Jump {
  number: number;
  /** Outlines the entry, for a reader who came looking for that one. */
  marked?: boolean;
  /** Shows the header above the first entry. */
  toStart?: boolean;
}

export interface Place {
  query: EntriesQuery;
  /** The entry to open at is still on its way. */
  isOpening: boolean;
  entries: Entry[] | undefined;
  lastNumber: number;
  jump: Jump | undefined;
  /** Rises when a jump replaces the loaded entries. */
  generation: number;
  jumpTo: (jump: Jump) => void;
  inView: Stretch | undefined;
  setInView: (inView: Stretch | undefined) => void;
}

/** Loads ahead of the reader in both directions, and lets go of what is far behind. */
function usePagingAround(
  thread: ThreadRef,
  query: EntriesQuery,
  entries: Entry[],
  inView: Stretch | undefined,
): void {
  const { fetchStatus, isError, hasPreviousPage, hasNextPage, fetchPreviousPage, fetchNextPage } =
    query;
  const first = entries[0]?.number ?? 0;
  const last = entries.at(-1)?.number ?? 0;

  useEffect(() => {
    if (
      !inView ||
      inView.first < first ||
      inView.last > last ||
      fetchStatus !== 'idle' ||
      isError
    ) {
      return;
    }
    if (hasPreviousPage && inView.first - first < LOAD_AHEAD) void fetchPreviousPage();
    else if (hasNextPage && last - inView.last < LOAD_AHEAD) void fetchNextPage();
    else keepPagesWithin(thread, inView.first - KEEP_AROUND, inView.last + KEEP_AROUND);
  }, [
    thread,
    inView,
    first,
    last,
    fetchStatus,
    isError,
    hasPreviousPage,
    hasNextPage,
    fetchPreviousPage,
    fetchNextPage,
  ]);
}

/** Where the reader is in a thread, and the entries around there. */
export function usePlace(thread: ThreadRef, opening: Partial<Jump>): Place {
  // An earlier visit may have left only the middle of the thread loaded.
  const [start] = useState(() => (isLoadedFromStart(thread) ? undefined : 1));
  const { number = start, marked } = opening;
  const [jump, setJump] = useState<Jump>();
  const [generation, setGeneration] = useState(0);
  const [inView, setInView] = useState<Stretch>();
  const { mutate: loadAround } = useLoadAround(thread);
  const isOpening = number !== undefined && jump === undefined;
  const query = useEntries(thread, !isOpening);
  const { data } = query;
  const entries = useMemo(() => itemsOf(data), [data]);

  const jumpTo = useCallback(
    (to: Jump) =>
      loadAround(to.number, {
        onSettled(replaced) {
          setJump(to);
          if (replaced) setGeneration((count) => count + 1);
        },
      }),
    [loadAround],
  );

  useEffect(() => {
    if (number !== undefined) jumpTo({ number, marked, toStart: number === 1 && !marked });
  }, [number, marked, jumpTo]);
  usePagingAround(thread, query, entries, inView);

  return {
    query,
    isOpening,
    entries: data && !isOpening ? entries : undefined,
    lastNumber: data?.pages.at(-1)?.lastNumber ?? 0,
    jump,
    generation,
    jumpTo,
    inView,
    setInView,
  };
}
