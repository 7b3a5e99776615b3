import { useEffect, useEffectEvent } from 'react';

import { itemsOf, type PagedQuery } from '@/api/paging';

/** Hands over a list's items once they answer its present filter, and not the one before. */
export function useWhenAnswered<Item extends { id: string }>(
  query: PagedQuery<Item>,
  isWanted: boolean,
  onAnswer: (items: Item[]) => void,
): void {
  const isDue = isWanted && !query.isFetching && !query.isPlaceholderData;
  const handOver = useEffectEvent(() => onAnswer(itemsOf(query.data)));
  useEffect(() => {
    if (isDue) handOver();
  }, [isDue]);
}
