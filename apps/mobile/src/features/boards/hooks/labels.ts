import type { Label, LabelEdit, NewLabel } from '@office/core/boards';
import { useMutation } from '@tanstack/react-query';

import type { Mutation } from '@/api/queryClient';

import { labelsService } from '../services/boards';

export function useCreateLabel(boardId: string): Mutation<NewLabel, Label> {
  return useMutation({
    mutationFn: (body) => labelsService.create({ params: { id: boardId }, body }),
    meta: { changes: [{ kind: 'board', id: boardId }] },
  });
}

export function useEditLabel(boardId: string): Mutation<LabelEdit & { id: string }, Label> {
  return useMutation({
    mutationFn: ({ id: labelId, ...body }) =>
      labelsService.edit({ params: { id: boardId, labelId }, body }),
    meta: { changes: [{ kind: 'board', id: boardId }] },
  });
}

export function useDeleteLabel({ id: labelId, boardId }: Label): Mutation {
  return useMutation({
    mutationFn: () => labelsService.remove({ params: { id: boardId, labelId } }),
    meta: { changes: [{ kind: 'board', id: boardId }] },
  });
}
