import { z } from 'zod';

export const PAGE_LIMIT = 100;
const DEFAULT_PAGE_SIZE = 30;

export const PageQuery = z.object({
  cursor: z.string().max(2000).optional(),
  limit: z.coerce
    .number<number>(`Ask for 1 to ${PAGE_LIMIT} rows a page.`)
    .int()
    .min(1)
    .max(PAGE_LIMIT)
    .default(DEFAULT_PAGE_SIZE),
});
export type PageQuery = z.infer<typeof PageQuery>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
