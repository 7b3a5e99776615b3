import type { BoardColumn, ColumnEdit, NewColumn } from '@office/core/boards';
import { useMutation } from '@tanstack/react-query';

import type { Mutation } from '@/api/queryClient';

import { columnsService } from '../services/boards';

export function useCreateColumn(boardId: string): Mutation<NewColumn, BoardColumn> {
  return useMutation({
    mutationFn: (body) => columnsService.create({ params: { id: boardId }, body }),
    meta: { changes: [{ kind: 'board', id: boardId }] },
  });
}

export function useEditColumn(boardId: string): Mutation<ColumnEdit & { id: string }, BoardColumn> {
  return useMutation({
    mutationFn: ({ id: columnId, ...body }) =>
      columnsService.edit({ params: { id: boardId, columnId }, body }),
    meta: { changes: [{ kind: 'board', id: boardId }] },
  });
}

export function useDeleteColumn(boardId: string): Mutation<{ id: string; replacementId?: string }> {
  return useMutation({
    mutationFn: ({ id: columnId, ...query }) =>
      columnsService.remove({ params: { id: boardId, columnId }, query }),
    meta: { changes: [{ kind: 'board', id: boardId }] },
  });
}
