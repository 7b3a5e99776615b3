import { MINUTE, type Page } from '@office/core/common';
import { keepPreviousData, useInfiniteQuery, type QueryKey } from '@tanstack/react-query';

import { byCursor, type PagedQuery } from '@/api/paging';
import type { ChangePattern } from '@/api/watches';

interface FilteredList<Filter, Item> {
  key: QueryKey;
  filter: Filter;
  fetchPage: (query: Filter & { cursor?: string }) => Promise<Page<Item>>;
  watches: ChangePattern[];
}

/** A paged list that stays on screen while the answer to its next filter loads. */
export function useFilteredList<Filter extends { q?: string }, Item>({
  key,
  filter,
  fetchPage,
  watches,
}: FilteredList<Filter, Item>): PagedQuery<Item> {
  return useInfiniteQuery({
    queryKey: [...key, filter],
    queryFn: ({ pageParam: cursor }) => fetchPage({ ...filter, cursor }),
    ...byCursor<Item>(),
    placeholderData: keepPreviousData,
    // Kept, the results of every pause in typing would crowd out what is needed offline.
    ...(filter.q && { gcTime: MINUTE }),
    meta: { watches },
  });
}
