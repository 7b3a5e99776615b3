const isObject = (value: unknown): value is object => typeof value === 'object' && value !== null;

/** Whether any of these ids stands anywhere in a reply. */
export function mentions(data: unknown, ids: ReadonlySet<unknown>): boolean {
  return isObject(data) ? Object.values(data).some((part) => mentions(part, ids)) : ids.has(data);
}

/** Takes out of each list the rows that mention the ids. Of lists in lists, the innermost loses. */
export function withoutRowsThatMention(data: unknown, ids: ReadonlySet<unknown>): unknown {
  const pruned = (part: unknown): unknown => withoutRowsThatMention(part, ids);
  if (Array.isArray(data)) return data.map(pruned).filter((row) => !mentions(row, ids));
  if (!isObject(data)) return data;
  return Object.fromEntries(Object.entries(data).map(([name, part]) => [name, pruned(part)]));
}
