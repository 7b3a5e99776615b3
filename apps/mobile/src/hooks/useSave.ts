import { useMutation, type QueryKey } from '@tanstack/react-query';

import { queryClient, type Mutation } from '@/api/queryClient';
import type { ChangePattern } from '@/api/watches';

/** A write whose reply is the whole thing, which then shows without waiting for a refetch. */
export function useSave<Input, Thing extends { id: string }>(
  keyOf: (id: string) => QueryKey,
  changes: ChangePattern[],
  send: (input: Input) => Promise<Thing>,
): Mutation<Input, Thing> {
  return useMutation({
    mutationFn: send,
    onSuccess: (thing) => void queryClient.setQueryData(keyOf(thing.id), thing),
    meta: { changes },
  });
}
