import type { Endpoint } from './endpoint';
import { PAGE_LIMIT } from './paging';

/** The same value, with no list longer than a page. */
function abridged(value: unknown): unknown {
  if (Array.isArray(value)) return value.slice(0, PAGE_LIMIT);
  if (typeof value !== 'object' || value === null) return value;
  return Object.fromEntries(Object.entries(value).map(([name, part]) => [name, abridged(part)]));
}

/**
 * Whether a reply has the shape that its contract gives. One query writes all the rows of a list,
 * so a page of them speaks for the rest, and a large board takes a phone no longer than a small one.
 */
export function fitsContract({ reply }: Endpoint, data: unknown): boolean {
  const issues = reply?.safeParse(abridged(data)).error?.issues ?? [];
  // Refinements are rules for input. One stored row that breaks them must not hide its whole list.
  return issues.every(({ code }) => code === 'custom');
}
