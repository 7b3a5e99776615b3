import type { z } from 'zod';

import { queryCache } from './queryCache';

function* objectsWithId(data: unknown, id: string): Generator<object> {
  if (typeof data !== 'object' || data === null) return;
  if ('id' in data && data.id === id) yield data;
  else for (const part of Object.values(data)) yield* objectsWithId(part, id);
}

/** What any list on the device says of a thing, from the one that was loaded last. */
export function findInCache<Row>(schema: z.ZodType<Row>, id: string): Row | undefined {
  return queryCache
    .getAll()
    .sort((one, other) => other.state.dataUpdatedAt - one.state.dataUpdatedAt)
    .flatMap(({ state }) => [...objectsWithId(state.data, id)])
    .map((row) => schema.safeParse(row).data)
    .find(Boolean);
}
