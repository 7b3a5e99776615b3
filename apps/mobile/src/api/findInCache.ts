import type { QueryKey } from '@tanstack/react-query';
import type { z } from 'zod';

import { queryCache } from './queryCache';

function findIn<Row>(data: unknown, schema: z.ZodType<Row>, id: string): Row | undefined {
  if (typeof data !== 'object' || data === null) return undefined;
  if ('id' in data && data.id === id) return schema.safeParse(data).data;
  for (const part of Object.values(data)) {
    const row = findIn(part, schema, id);
    if (row) return row;
  }
  return undefined;
}

/** What the latest list says of a thing: of all on the device, or of those under a key. */
export function findInCache<Row>(
  schema: z.ZodType<Row>,
  id: string,
  queryKey?: QueryKey,
): Row | undefined {
  const replies = queryCache
    .findAll({ queryKey })
    .sort((one, other) => other.state.dataUpdatedAt - one.state.dataUpdatedAt)
    .map(({ state }) => state.data);
  return findIn(replies, schema, id);
}
