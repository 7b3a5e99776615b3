import { useMutation, type MutationScope, type QueryKey } from '@tanstack/react-query';

import { queryCache } from '@/api/queryCache';
import { queryClient, type Mutation } from '@/api/queryClient';
import { thisMoment, trustReply } from '@/api/refresh';
import type { ChangePattern } from '@/api/watches';

/** A write whose reply is the whole thing, just as reading it gives. It shows with no refetch. */
export function useSave<Input, Thing extends { id: string }>(
  keyOf: (id: string) => QueryKey,
  changes: ChangePattern[],
  send: (input: Input) => Promise<Thing>,
  scope?: MutationScope,
): Mutation<Input, Thing> {
  return useMutation({
    mutationFn: send,
    scope,
    onMutate: thisMoment,
    onSuccess(thing, _input, sentAt) {
      const queryKey = keyOf(thing.id);
      queryClient.setQueryData(queryKey, thing);
      for (const query of queryCache.findAll({ queryKey, exact: true })) trustReply(query, sentAt);
    },
    meta: { changes },
  });
}
