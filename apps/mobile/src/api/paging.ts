import { PAGE_LIMIT, type Page, type PageQuery } from '@office/core/common';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';

export type PagedQuery<Item> = UseInfiniteQueryResult<InfiniteData<Page<Item>>>;

/** A row that moved between two pages' loads is kept once. */
export function itemsOf<Item extends { id: string }>(
  data: InfiniteData<Page<Item>> | undefined,
): Item[] {
  const items = data?.pages.flatMap((page) => page.items) ?? [];
  return [...new Map(items.map((item) => [item.id, item])).values()];
}

/** Reads a list to its end. For lists that a filter keeps short. */
export async function everyItem<Item>(
  fetchPage: (page: PageQuery) => Promise<Page<Item>>,
  cursor?: string,
): Promise<Item[]> {
  const { items, nextCursor } = await fetchPage({ cursor, limit: PAGE_LIMIT });
  return nextCursor ? [...items, ...(await everyItem(fetchPage, nextCursor))] : items;
}
