import { articleThread } from '@office/core/articles';
import type { ReactionChange, ReactionCount, Reactions } from '@office/core/threads';
import { useMutation } from '@tanstack/react-query';

import type { Mutation } from '@/api/queryClient';
import { useSubjectReactions } from '@/features/threads';

import { articlesService } from '../services/articles';

export function useReactions(id: string): ReactionCount[] {
  return useSubjectReactions({ kind: articleThread, subjectId: id });
}

export function useReact(id: string): Mutation<ReactionChange, Reactions> {
  return useMutation({
    mutationFn: (body) => articlesService.react({ params: { id }, body }),
    meta: { changes: [{ kind: 'reaction', id }] },
  });
}
