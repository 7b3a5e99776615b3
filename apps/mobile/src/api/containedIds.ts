const isObject = (value: unknown): value is object => typeof value === 'object' && value !== null;

/** Whether any of these ids stands anywhere in a reply. */
export function containsAny(data: unknown, ids: ReadonlySet<unknown>): boolean {
  return isObject(data)
    ? Object.values(data).some((part) => containsAny(part, ids))
    : ids.has(data);
}

/** Takes the rows that contain any of these ids out of a reply's lists, the innermost lists first. */
export function withoutRowsContaining(data: unknown, ids: ReadonlySet<unknown>): unknown {
  const pruned = (part: unknown): unknown => withoutRowsContaining(part, ids);
  if (Array.isArray(data)) return data.map(pruned).filter((row) => !containsAny(row, ids));
  if (!isObject(data)) return data;
  return Object.fromEntries(Object.entries(data).map(([name, part]) => [name, pruned(part)]));
}
