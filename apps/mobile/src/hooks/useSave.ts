import { useMutation, type MutationScope, type QueryKey } from '@tanstack/react-query';

import { queryCache } from '@/api/queryCache';
import { queryClient, type Mutation } from '@/api/queryClient';
import { thisMoment, trustReply } from '@/api/refresh';
import type { ChangePattern } from '@/api/watches';

export interface SaveOptions<Thing> {
  scope?: MutationScope;
  /**
   * Gives the key of other queries that need no refetch: the save has left them as they are, or this
   * function brings them up to date from the reply.
   */
  spare?: (thing: Thing) => QueryKey;
}

/** A write whose reply is the whole thing, just as reading it gives. It shows with no refetch. */
export function useSave<Input, Thing extends object & { id?: string }>(
  keyOf: (id: Thing['id']) => QueryKey,
  changes: ChangePattern[],
  send: (input: Input) => Promise<Thing>,
  { scope, spare }: SaveOptions<Thing> = {},
): Mutation<Input, Thing> {
  return useMutation({
    mutationFn: send,
    scope,
    onMutate: thisMoment,
    onSuccess(thing, _input, sentAt) {
      const queryKey = keyOf(thing.id);
      queryClient.setQueryData(queryKey, thing);
      const saved = queryCache.findAll({ queryKey, exact: true });
      const spared = spare ? queryCache.findAll({ queryKey: spare(thing) }) : [];
      const current = [...saved, ...spared.filter(({ state }) => !state.isInvalidated)];
      for (const query of current) trustReply(query, sentAt);
    },
    meta: { changes },
  });
}
