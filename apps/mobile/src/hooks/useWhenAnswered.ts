import { useEffect, useEffectEvent } from 'react';

import { itemsOf, type PagedQuery } from '@/api/paging';

/** Hands over a list's items once they answer its present filter, and not the one before. */
export function useWhenAnswered<Item extends { id: string }>(
  query: PagedQuery<Item>,
  /** How many presses of Enter wait for an answer. */
  waiting: number,
  onAnswer: (items: Item[]) => void,
): void {
  const isDue = waiting > 0 && !query.isFetching && !query.isPlaceholderData;
  const handOver = useEffectEvent(() => onAnswer(itemsOf(query.data)));
  useEffect(() => {
    if (isDue) handOver();
  }, [isDue, waiting]);
}
