import type { ReactionChange, ReactionCount, Reactions } from '@office/core/threads';
import { useMutation, useQuery } from '@tanstack/react-query';

import type { Mutation } from '@/api/queryClient';
import { PEOPLE_SHOWN } from '@/api/watches';

import { articlesService } from '../services/articles';

export function useReactions(id: string): ReactionCount[] {
  const { data } = useQuery({
    queryKey: ['articles', 'reactions', id],
    queryFn: () => articlesService.reactions({ params: { id } }),
    meta: { watches: [{ kind: 'reaction', id }, PEOPLE_SHOWN] },
  });
  return data?.reactions ?? [];
}

export function useReact(id: string): Mutation<ReactionChange, Reactions> {
  return useMutation({
    mutationFn: (body) => articlesService.react({ params: { id }, body }),
    meta: { changes: [{ kind: 'reaction', id }] },
  });
}
