import { articleThread } from '@office/core/articles';
import type { ReactionChange, ReactionCount } from '@office/core/threads';

import { useSendReaction, useShownReactions, useSubjectReactions } from '@/features/threads';

import { articlesService } from '../services/articles';

export function useReactions(id: string): ReactionCount[] {
  return useShownReactions(id, useSubjectReactions({ kind: articleThread, subjectId: id }));
}

export function useReact(id: string): (change: ReactionChange) => void {
  const { mutate } = useSendReaction(id, articlesService.react);
  return (change) => mutate({ id, ...change });
}
