import { MINUTE, type Page } from '@office/core/common';
import { partialMatchKey, useInfiniteQuery, type QueryKey } from '@tanstack/react-query';

import { useOnline } from '@/api/connection';
import type { PagedQuery } from '@/api/paging';
import type { ChangePattern } from '@/api/watches';

interface PagedListOptions<Filter, Item> {
  key: QueryKey;
  /** The list stays on screen while the answer to its next filter loads. */
  filter?: Filter;
  fetchPage: (query: Partial<Filter> & { cursor?: string }) => Promise<Page<Item>>;
  watches: ChangePattern[];
}

export function usePagedList<Filter extends { q?: string }, Item>({
  key,
  filter,
  fetchPage,
  watches,
}: PagedListOptions<Filter, Item>): PagedQuery<Item> {
  const online = useOnline();
  const query: Partial<Filter> = filter ?? {};
  return useInfiniteQuery({
    queryKey: [...key, query],
    queryFn: ({ pageParam: cursor }) => fetchPage({ ...query, cursor }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    // Offline no answer is coming, and the last list would pass for it.
    placeholderData: (shown, last) =>
      online && last && partialMatchKey(last.queryKey, key) ? shown : undefined,
    // Kept, the results of every pause in typing would crowd out what is needed offline.
    ...(query.q && { gcTime: MINUTE }),
    meta: { watches },
  });
}
