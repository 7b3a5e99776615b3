import type { ReactionChange, ReactionCount, Reactions } from '@office/core/threads';
import { useMutation, useMutationState } from '@tanstack/react-query';

import type { Mutation } from '@/api/queryClient';
import { refresh } from '@/api/refresh';

const REACTING = ['react'];

/** `id` is the entry's or the subject's. */
export type ReactionTap = ReactionChange & { id: string };

export function useSendReaction(
  subjectId: string,
  send: (request: { params: { id: string }; body: ReactionChange }) => Promise<Reactions>,
): Mutation<ReactionTap, Reactions> {
  return useMutation({
    mutationKey: REACTING,
    mutationFn: ({ id, ...body }) => send({ params: { id }, body }),
    // Taps in quick succession must reach the server in that order.
    scope: { id: `react ${subjectId}` },
    // It counts as on its way until the loaded reactions have it too.
    onSettled: () => refresh([{ kind: 'reaction', id: subjectId }]),
  });
}

function withTap(reactions: ReactionCount[], { reaction, given }: ReactionTap): ReactionCount[] {
  const isKnown = reactions.some((each) => each.reaction === reaction);
  return [...reactions, ...(isKnown ? [] : [{ reaction, count: 0, mine: false, people: [] }])]
    .map((each) =>
      each.reaction === reaction
        ? { ...each, mine: given, count: each.count + Number(given) - Number(each.mine) }
        : each,
    )
    .filter(({ count }) => count > 0);
}

/** The stored reactions of an entry or a subject, with my taps that are still on their way. */
export function useShownReactions(id: string, stored: ReactionCount[]): ReactionCount[] {
  const taps = useMutationState({
    filters: { mutationKey: REACTING, status: 'pending' },
    select: ({ state }) => state.variables as ReactionTap,
  });
  return taps.filter((tap) => tap.id === id).reduce(withTap, stored);
}
